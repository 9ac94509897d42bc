export { expect } from '@playwright/test';

export * from './app';
export * from './chart';
export * from './controls';
export * from './designer';
export * from './exampleCases';
export { test } from './fixtures';
export * from './touch';
export * from './practice';
