// Plain JavaScript, because it runs as part of installing.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const root = new URL('..', import.meta.url);
const read = (path) => readFileSync(new URL(path, root), 'utf8');

/** Each patch in patches/, all of which change one file. */
export function listPatches() {
  return readdirSync(new URL('patches', root)).map((name) => {
    const [library, version] = name.replace(/\.patch$/, '').split('+');
    const lines = read(`patches/${name}`).split(/\r?\n/);
    const file = lines.find((line) => line.startsWith('+++ b/')).slice('+++ b/'.length);
    const added = lines.filter((line) => /^\+(?!\+\+)/.test(line)).map((line) => line.slice(1));
    const isInstalled = existsSync(new URL(`node_modules/${library}`, root));
    const source = existsSync(new URL(file, root)) ? read(file) : '';
    const isApplied = added.every((line) => source.includes(line));
    return { library, version, file, isInstalled, isApplied };
  });
}

/** Quick when there is nothing to do, and safe to repeat. */
export function applyPatches() {
  if (listPatches().every(({ isInstalled, isApplied }) => isApplied || !isInstalled)) return;
  const cli = createRequire(import.meta.url).resolve('patch-package');
  // Its output goes to stderr, so that a command's own JSON stays clean.
  execFileSync(process.execPath, [cli, '--error-on-fail'], { cwd: root, stdio: ['ignore', 2, 2] });
}
