export * from './glucose';
export * from './insulin';
