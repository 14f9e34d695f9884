import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expoExport, isEntryPoint, ROOT } from './expo';

export const WEB_DIR = join(ROOT, 'App/dist');

const STAMP = join(WEB_DIR, '.sources');

const SOURCES = [
  'App/app.config.ts',
  'App/assets',
  'App/global.css',
  'App/index.ts',
  'App/metro-minifier.js',
  'App/metro.config.js',
  'App/public',
  'App/src',
  'Core/src',
  'Simulator/src',
  'package-lock.json',
];

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source)))) {
    hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the browser app into App/dist, unless what is there was built from these sources. */
export function buildWeb(): void {
  const wanted = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted) return;
  console.error('Building the browser app…');
  expoExport(['--platform', 'web', '--output-dir', WEB_DIR]);
  // Compressed once here, and not by the server for each visitor.
  for (const file of filesUnder(WEB_DIR).filter((name) => /\.(js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  writeFileSync(STAMP, wanted);
}

if (isEntryPoint(import.meta.url)) buildWeb();
