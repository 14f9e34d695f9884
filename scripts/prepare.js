// Builds the package for `npm pack` and for an install from git, where npm runs only `prepare`.
// After a plain install it applies the patches to libraries.
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { isAbsolute, join } from 'node:path';
import { applyPatches } from './patches.js';

const { env } = process;

/**
 * For `npm install -g GIT_URL`, npm 11 installs its temporary clone's dependencies with --global
 * still on. That turns the package's folder into a link to the clone, which npm later deletes.
 */
function undoLinkToClone() {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const folder = join(env.npm_config_global_prefix, lib, 'node_modules', env.npm_package_name);
  if (!lstatSync(folder, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  if (realpathSync(folder) !== realpathSync('.')) return;
  unlinkSync(folder);
  mkdirSync(folder);
}

// A plain `npm install` or `npm ci` in the checkout runs `prepare` too, but without this variable.
if (env.npm_package_resolved) {
  await import('./install.js');
  await import('tsx');
  const { buildPackage } = await import('./build-package.ts');
  await buildPackage();

  // Only packing names a folder here. A link that was asked for, as by `npm link`, must stay.
  const isPacking = isAbsolute(env.npm_package_resolved);
  if (isPacking && env.npm_config_global === 'true') undoLinkToClone();
} else {
  applyPatches();
}
