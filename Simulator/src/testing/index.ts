export * from './dice';
export * from './memory-storage';
export * from './offline-server';
export * from './rig';
export * from './virtual-time';
