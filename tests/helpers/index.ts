// This comes first because expo-router/testing-library registers module mocks when it loads.
export * from './renderApp';

export * from './announcements';
export * from './chartGestures';
export * from './caseList';
export { allowConsoleError } from './consoleErrors';
export * from './controls';
export * from './databaseFaults';
export * from './deviceEvents';
export * from './practiceActions';
export * from './practiceAnswers';
export * from './seededRandom';
export * from './storedCases';
export * from './testDatabase';
export * from './testServices';
