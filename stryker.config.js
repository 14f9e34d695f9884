/** Mutation testing of dosing and delivery: `npm run mutation`. */
export default {
  testRunner: 'vitest',
  vitest: { configFile: 'tests/mutation.config.ts', related: false },
  mutate: ['Core/src/{dosing,pump,patch,basal,link,input,units}/*.ts'],
  ignorePatterns: ['App', 'Server', 'data', 'bench'],
  reporters: ['progress-append-only', 'clear-text', 'json', 'html'],
  clearTextReporter: { reportMutants: false, reportTests: false },
  disableTypeChecks: false,
  thresholds: { break: 90 },
};
