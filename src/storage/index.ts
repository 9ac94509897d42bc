export type { Database } from '@nozbe/watermelondb';

export * from './caseRepository';
export type { CaseSummary } from './caseRows';
export { createDatabase } from './database';
export { migrations } from './migrations';
export type { StorageError } from './rows';
export { schema } from './schema';
export * from './scoreRepository';
export * from './settingsRepository';
export * from './topicRepository';
