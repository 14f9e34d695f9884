// Mutation testing of dosing and delivery: `npm run mutation`.

// Each mutant loads the tests anew, which takes a tenth of the time from one bundle. The alias is
// there because the package's link in node_modules leads to the checkout, not to the mutated copy.
const bundle = [
  'esbuild tests/mutation/suite.ts --outfile=tests/bundle/suite.js',
  '--bundle --format=esm --platform=node --external:vitest',
  '--alias:@companion/core=./Core/src/index.ts',
];

export default {
  mutate: [
    'Core/src/{insulin/{formula,calculator,pump,basal},devices/{patch,link},model/{input,units}}/*.ts',
  ],
  buildCommand: bundle.join(' '),
  testRunner: 'vitest',
  vitest: { configFile: 'tests/mutation/vitest.config.ts', related: false },
  ignorePatterns: ['App', 'Server', 'data', 'bench'],
  reporters: ['progress-append-only', 'clear-text', 'json', 'html'],
  clearTextReporter: { reportMutants: false, reportTests: false },
  disableTypeChecks: false,
  thresholds: { break: 90 },
};
