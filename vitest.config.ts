import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const pathOf = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const base = defineConfig({
  resolve: {
    alias: { '@': pathOf('App/src'), './boot-clock': pathOf('tests/support/boot-clock.ts') },
  },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // More workers than cores, since tests also wait for timers and sockets.
    maxWorkers: Math.ceil(1.5 * availableParallelism()),
    // Only the adapters' tests mock modules, so for the rest a worker loads Core and the server once.
    isolate: false,
  },
});

export default defineConfig({
  ...base,
  test: {
    ...base.test,
    projects: [
      {
        extends: true,
        test: {
          name: 'engine and server',
          include: ['{Core/test,Simulator/test,Server/test,tests}/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: { name: 'adapters', include: ['App/test/**/*.test.ts'], isolate: true },
      },
    ],
  },
});
