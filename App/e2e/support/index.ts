export { expect } from '@playwright/test';
export * from './fixtures';
export * from './looks';
export * from './simulator';
export * from './steps';
