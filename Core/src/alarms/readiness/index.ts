export * from './assess';
export { bluetoothProblem } from './device-checks';
export * from './monitor';
export * from './types';
