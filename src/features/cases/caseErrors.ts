import type { LoadCaseError, WriteCaseError } from '../../storage';
import { LOW_STORAGE_ADVICE } from '../../ui';

export type CaseError = LoadCaseError | WriteCaseError;

const CASE_ERROR_MESSAGES: Record<CaseError['type'], string> = {
  storageFailure: `The case could not be saved. ${LOW_STORAGE_ADVICE}`,
  caseLimitReached: 'Delete old cases to save more.',
  caseNotFound: 'This case is no longer on this device.',
  caseUnreadable: 'The saved data of this case is damaged.',
  invalidCase: 'The case could not be saved, because its name or design is not valid.',
};

/** Tells the user why creating, renaming or duplicating a case failed. */
export function getCaseErrorMessage(error: CaseError): string {
  return CASE_ERROR_MESSAGES[error.type];
}
