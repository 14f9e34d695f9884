export * from './accounts';
export * from './alarm';
export * from './entities';
export * from './fields';
export * from './record';
