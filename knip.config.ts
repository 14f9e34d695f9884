import type { KnipConfig } from 'knip';

/** `npm run unused` lists the files, exports and dependencies that nothing uses. */
export default {
  workspaces: {
    '.': {
      entry: [
        'scripts/{build-package,build-phones,make-icons,make-sounds}.ts',
        'bench/*.bench.ts',
        'tests/fixtures/make-*.ts',
        'tests/package/*.{spec,config}.ts',
        'tests/shared/*.check.ts',
        'tests/mutation/*',
      ],
      vitest: { config: ['vitest.config.ts', 'tests/**/*.config.ts'] },
      // Scripts run the app's own Expo.
      ignoreDependencies: ['expo'],
      ignoreBinaries: ['pg_dump'],
    },
    Server: { entry: ['src/main.ts', 'test/**/*.test.ts'] },
    Core: { entry: ['test/**/*.test.ts'] },
    Simulator: { entry: ['src/*/{main,worker}.ts', 'test/**/*.test.ts'] },
    App: {
      entry: ['src/**/*.web.{ts,tsx}', 'plugins/*.ts', 'test/**/*.test.ts', 'e2e/*.spec.ts'],
    },
  },
} satisfies KnipConfig;
