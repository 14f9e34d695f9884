export * from './calculator';
export { SAME_MEAL_MS } from './meal';
export { GLUCOSE_FRESH_MS } from './proposal';
export { printSum, type Calculated, type PrintedSum } from '../formula/printed';
export { suggestBolus, type Suggestion, type SuggestionInput } from '../formula/suggest';
export type * from './types';
