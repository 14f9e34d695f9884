import { defineConfig } from 'vitest/config';
import { base } from '../vitest.config.ts';

/** The database tests again, on a throw-away PostgreSQL, and the tests that need one. */
export default defineConfig({
  ...base,
  test: {
    ...base.test,
    include: ['{Server/test,tests}/**/*.db.test.ts', 'tests/**/*.postgres.ts'],
    globalSetup: 'tests/support/postgres-setup.ts',
  },
});
