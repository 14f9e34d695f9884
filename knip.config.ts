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
        'tests/support/boot-clock.ts',
      ],
      vitest: { config: ['vitest.config.ts', 'tests/**/*.config.ts'] },
      ignoreDependencies: [
        // Scripts and tests use the copies that the workspaces install.
        ...['expo', 'hermes-compiler', 'patch-package', 'drizzle-orm'],
        // A test loads its grammars by path.
        'tree-sitter-wasms',
        // Started by scripts/check.ts.
        'dependency-cruiser',
        // This is tests/mutation/runner.js.
        '@stryker-mutator/in-process-runner',
      ],
      ignoreBinaries: ['pg_dump'],
    },
    Server: { entry: ['src/main.ts', 'test/**/*.test.ts'] },
    Core: { entry: ['test/**/*.test.ts'] },
    Simulator: { entry: ['src/*/{main,worker}.ts', 'test/**/*.test.ts'] },
    App: {
      entry: ['src/**/*.web.{ts,tsx}', 'plugins/*.ts', 'test/**/*.test.ts', 'e2e/*.spec.ts'],
      ignoreDependencies: ['patch-package'],
    },
  },
} satisfies KnipConfig;
