export * from './dosing-phone';
export * from './log';
export * from './real-account';
export * from './settings';
export * from './store';
export * from './sync';
export * from './unlock';
