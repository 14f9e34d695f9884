export { fillSampleHistory } from './fill';
export { sampleHistory } from './sample';
