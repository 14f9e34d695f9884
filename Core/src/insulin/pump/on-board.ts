export type { InsulinDose as BolusDose } from './types';
