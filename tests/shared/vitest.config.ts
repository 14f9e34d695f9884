import { defineConfig } from 'vitest/config';
import { base } from '../../vitest.config.ts';

/** The checks that read reference data from a `shared` folder beside the checkout. */
export default defineConfig({
  ...base,
  test: { ...base.test, include: ['tests/shared/*.check.ts'] },
});
