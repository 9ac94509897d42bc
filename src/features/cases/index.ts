export { getCaseErrorMessage, type CaseError } from './caseErrors';
export { CaseDraftProvider, useCaseActions } from './drafts/CaseDraftProvider';
export type { SaveStatus } from './drafts/CaseDraftStore';
export * from './drafts/history';
export { useCaseDraft, type CaseDraft } from './drafts/useCaseDraft';
