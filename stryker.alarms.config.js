// Mutation testing of the alarm rules against their scenarios: `npm run mutation:alarms`.
import dosing, { bundleCommand } from './stryker.config.js';

export default {
  ...dosing,
  mutate: ['Core/src/alarms/rules/*.ts', 'Core/src/alarms/view.ts'],
  buildCommand: bundleCommand('Core/test/alarms/scenarios.test.ts'),
  htmlReporter: { fileName: 'reports/mutation/alarms.html' },
  jsonReporter: { fileName: 'reports/mutation/alarms.json' },
};
