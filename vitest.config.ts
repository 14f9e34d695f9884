import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export const base = defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('App/src', import.meta.url)) } },
  test: { testTimeout: 120_000, hookTimeout: 120_000, maxWorkers: '100%' },
});

export default defineConfig({
  ...base,
  test: {
    ...base.test,
    projects: [
      // These mock no module, so a worker loads Core once for all of them.
      {
        extends: true,
        test: { name: 'engine', include: ['{Core,Simulator}/test/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: { name: 'adapters', include: ['{Server/test,App/test,tests}/**/*.test.ts'] },
      },
    ],
  },
});
