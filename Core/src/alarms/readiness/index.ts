export * from './assess';
export { bluetoothProblem } from './device-checks';
export * from './types';
