// Mutation testing of dosing and delivery: `npm run mutation`. With `-- --incremental` it runs only
// the mutants whose code has changed, or that a new test covers.

/** The alias is there because the package's link in node_modules leads to the unmutated checkout. */
export function bundleCommand(suite) {
  return [
    `esbuild ${suite} --outfile=tests/bundle/suite.cjs`,
    '--bundle --platform=node --external:vitest --alias:@companion/core=./Core/src/index.ts',
    '--define:import.meta.url=bundleUrl',
  ].join(' ');
}

export default {
  mutate: [
    'Core/src/{insulin/{formula,calculator,pump,basal},devices/patch}/*.ts',
    'Core/src/{devices/link,model/{input,units,time/ages}}.ts',
  ],
  buildCommand: bundleCommand('tests/mutation/suite.ts'),
  plugins: ['./tests/mutation/runner.js'],
  testRunner: 'in-process',
  ignorePatterns: ['App', 'Server', '/data', 'bench'],
  reporters: ['progress-append-only', 'clear-text', 'json', 'html'],
  clearTextReporter: { reportMutants: false, reportTests: false },
  disableTypeChecks: false,
  thresholds: { break: 90 },
};
