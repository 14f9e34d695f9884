export * from './calculator';
export { suggestBolus, type Suggestion, type SuggestionInput } from './suggest';
export type * from './types';
