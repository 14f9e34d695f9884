export * from './calculator';
export { printSum, type Calculated, type PrintedSum } from '../formula/printed';
export { suggestBolus, type Suggestion, type SuggestionInput } from '../formula/suggest';
export type { UsableReading } from './glucose-choice';
export { explainsResult } from './notices';
export * from './types';
