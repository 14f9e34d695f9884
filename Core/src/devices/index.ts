export * from './glucose';
export * from './link';
export * from './patch';
