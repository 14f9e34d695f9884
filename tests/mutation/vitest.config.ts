import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['tests/bundle/suite.js'], testTimeout: 60_000 },
});
