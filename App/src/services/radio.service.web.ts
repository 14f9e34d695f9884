export { createSimulatorRadio as createRadio } from './simulator.service';
