/** What a caregiver's phone shares with a patient's. It is not part of Core's public face. */
export { createBoard, type Board } from './board';
export { createBookings, unheeded, type NoticePorts } from './bookings';
export { createErrand } from './errand';
export { isGlucoseCode, isPast, supersedes } from './glucose-rules';
export { lineIdOf, type Line } from './lines';
export type { AlertingOptions } from './patient-alerting';
export { registerInstallation } from './registration';
export { runSelfTest } from './self-test';
export { createSteadyClock } from './steady-clock';
export { createSteps } from './steps';
export type { LocalCode } from './wording';
