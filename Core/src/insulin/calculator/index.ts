export * from './calculator';
export { printSum, type Calculated, type PrintedSum } from '../formula/printed';
export { suggestBolus, type Suggestion, type SuggestionInput } from '../formula/suggest';
export type * from './types';
