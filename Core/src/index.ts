export * from './model';
export * from './ports';
export * from './data';
export * from './devices';
export * from './insulin';
export * from './alarms';
export * from './history';
export * from './engine';
