import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { buildWeb } from './build-web';
import { ROOT } from './expo';

/** As deep as Server/src/config, so that the paths which modules there work out still hold. */
const BUNDLE_DIR = join(ROOT, 'Server/dist/bin');

/** Libraries written as CommonJS ask for Node's own modules with `require`. */
const REQUIRE = `import { createRequire as requireFor } from 'node:module';
const require = requireFor(import.meta.url);`;

/** Builds what the package ships: the browser app, and the server with its libraries bundled in. */
export async function buildPackage(): Promise<void> {
  buildWeb();
  rmSync(BUNDLE_DIR, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['Server/src/main.ts'],
    outdir: BUNDLE_DIR,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // PGlite loads its WebAssembly from its own folder, so it is installed beside the bundle.
    external: Object.keys(manifest.dependencies),
    banner: { js: REQUIRE },
    logLevel: 'warning',
  });
}
