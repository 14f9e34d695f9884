import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The package's link in node_modules leads to the checkout, not to the mutated copy.
  resolve: {
    alias: { '@companion/core': fileURLToPath(new URL('../Core/src/index.ts', import.meta.url)) },
  },
  test: {
    include: ['Core/test/{suggest,patch-protocol}.test.ts', 'Simulator/test/pump/*.test.ts'],
    testTimeout: 60_000,
  },
});
