export * from './accounts';
export * from './care';
export * from './errors';
export * from './readable';
export * from './records';
export * from './stream';
export * from './summary-change';
