export * from './amount';
export * from './glucose';
export * from './insulin';
