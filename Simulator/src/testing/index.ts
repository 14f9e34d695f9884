export * from './dice';
export * from './memory-storage';
export * from './offline-server';
export * from './virtual-time';
