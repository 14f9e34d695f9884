export * from './history';
export * from './meter';
export * from './patch';
export * from './radio';
export * from './sensor';
export * from './world';
