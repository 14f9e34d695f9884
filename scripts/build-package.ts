import { cpSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { buildWeb } from './build-web';
import { ROOT } from './expo';
import { thirdPartyLicences } from './licences';

/** As deep as Server/src/config, so that the paths which modules there work out still hold. */
const BUNDLE_DIR = join(ROOT, 'Server/dist/bin');

/** Libraries written as CommonJS ask for Node's own modules with `require`. */
const REQUIRE = `import { createRequire as requireFor } from 'node:module';
const require = requireFor(import.meta.url);`;

/** PGlite looks for its WebAssembly and its data beside the module that holds its code. */
function copyPglite(): void {
  const folder = dirname(createRequire(import.meta.url).resolve('@electric-sql/pglite'));
  for (const name of readdirSync(folder).filter((file) => /\.(wasm|data)$/.test(file))) {
    cpSync(join(folder, name), join(BUNDLE_DIR, name));
  }
}

/**
 * Builds what the package ships: the browser app, and the server with every library bundled in.
 * It has no dependencies, since npm 11 loses them in a global install from git (see prepare.js).
 */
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
    banner: { js: REQUIRE },
    logLevel: 'warning',
  });
  copyPglite();
  writeFileSync(join(BUNDLE_DIR, '../THIRD-PARTY-LICENSES.txt'), thirdPartyLicences());
}
