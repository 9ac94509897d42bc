export { getCaseErrorMessage, type CaseError } from './caseErrors';
export { CaseDraftBoundary } from './drafts/CaseDraftBoundary';
export { CaseDraftProvider, useCaseActions } from './drafts/CaseDraftProvider';
export type { SaveStatus } from './drafts/CaseDraftStore';
export * from './drafts/history';
export { SaveFailureBanner } from './drafts/SaveFailureBanner';
export { useCaseDraft, type CaseDraft } from './drafts/useCaseDraft';
export { RenameCaseSheet } from './forms/RenameCaseSheet';
export { CasesScreen } from './list/CasesScreen';
