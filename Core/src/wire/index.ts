export * from './accounts';
export * from './care';
export * from './records';
export * from './stream';
