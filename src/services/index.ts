export * from './services';
export { ServicesProvider, useServices } from './ServicesProvider';
export { systemClock } from './systemClock';
export { useStoredQuery, type StoredQuery } from './useStoredQuery';
