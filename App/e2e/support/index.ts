export { expect } from '@playwright/test';
export * from './dosing';
export * from './fixtures';
export * from './looks';
export * from './seed';
export * from './simulator';
export * from './steps';
