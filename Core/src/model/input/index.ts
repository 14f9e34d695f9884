export * from './fields';
export * from './number';
