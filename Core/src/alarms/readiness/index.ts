export * from './assess';
export * from './types';
