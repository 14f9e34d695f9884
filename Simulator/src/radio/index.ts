export type * from './peripheral';
