export * from './accounts';
export * from './care';
export * from './dosing-phone';
export * from './http';
export * from './readable';
export * from './records';
export * from './status';
export * from './stream';
