export * from './patch';
export * from './radio';
