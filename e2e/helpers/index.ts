export { expect } from '@playwright/test';

export * from './app';
export * from './chart';
export { test } from './fixtures';
export * from './touch';
