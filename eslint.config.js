import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const SOURCE = ['*/src/**/*.{ts,tsx}', 'scripts/**/*.ts', 'bench/**/*.ts'];

/** Imports run downward only, and reach another workspace only through its package name. */
function forbidImports(files, packages) {
  const patterns = [
    { group: packages, message: 'Imports run downward only: see docs/architecture.md.' },
    { regex: '\\.\\./(Core|Simulator|Server|App)/', message: 'Import the workspace by name.' },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const NOT_IN_HERMES = 'Hermes, which runs the phone app, lacks this.';
const ITERATOR_HELPERS = 'map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray';

const HERMES_SYNTAX = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Iterator"]',
  // As in `map.values().filter(…)`. The forms on `Object` take an argument, and give arrays.
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]`,
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name="matchAll"]`,
].map((selector) => ({ selector, message: NOT_IN_HERMES }));

const CORE_SYNTAX = [
  ...HERMES_SYNTAX,
  {
    selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
    message: 'Use the clock port.',
  },
];

const AGES_BY_DATE = [
  'CallExpression[callee.property.name="wallMs"]',
  'BinaryExpression > MemberExpression[property.name="wallMs"]',
  'BinaryExpression > CallExpression[callee.name=/^date(Ms|Iso)$/]',
].map((selector) => ({ selector, message: 'A date is only a label. Ask model/time for an age.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.stryker-tmp/', 'reports/', '**/uniwind-env.d.ts']),
  js.configs.recommended,
  ts.configs.strict,
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { process: 'readonly', console: 'readonly', URL: 'readonly' } },
  },
  {
    files: ['App/*.js', 'App/plugins/*.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['App/src/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: ['**/test/**', 'tests/**', 'App/e2e/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  forbidImports(['Core/src/**'], ['@companion/*', 'react*', 'expo*', 'node:*']),
  forbidImports(['Simulator/src/**'], ['@companion/app', '@companion/server', 'react*', 'expo*']),
  forbidImports(['Server/src/**'], ['@companion/app', '@companion/simulator']),
  forbidImports(['App/src/**'], ['@companion/server', '@companion/simulator/testing', 'node:*']),
  {
    files: ['{App,Simulator}/src/**', 'App/index.ts'],
    ignores: ['Simulator/src/{campaign,replay,testing}/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_SYNTAX] },
  },
  {
    files: ['Core/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use the clock port.' },
        { object: 'Math', property: 'random', message: 'Use the random port.' },
      ],
      'no-restricted-syntax': ['error', ...CORE_SYNTAX],
    },
  },
  {
    files: ['Core/src/{devices,insulin,alarms,engine,data/sync}/**'],
    rules: { 'no-restricted-syntax': ['error', ...CORE_SYNTAX, ...AGES_BY_DATE] },
  },
);
