// Format, lint and types, side by side, since each of them uses one core. Types are checked by
// TypeScript 7, installed as `typescript-native`, because ESLint's parser still needs version 6.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

const CHECKS = [
  'eslint --cache --cache-strategy content --cache-location node_modules/.cache/eslint/ --max-warnings 0 .',
  'depcruise Core/src Simulator/src Server/src',
  'prettier --check --cache --log-level warn . && npm run -s types',
];

const exits = await Promise.all(
  CHECKS.map((command) => once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit')),
);
process.exitCode = exits.every(([code]) => code === 0) ? 0 : 1;
