import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './expo';

interface Lockfile {
  packages: Record<string, { version?: string; license?: string; dev?: boolean; link?: boolean }>;
}

const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;

/** The licences of all that the server and the app depend on, which covers what their bundles hold. */
export function thirdPartyLicences(): string {
  const { packages } = JSON.parse(
    readFileSync(join(ROOT, 'package-lock.json'), 'utf8'),
  ) as Lockfile;
  const entries = Object.entries(packages).flatMap(([path, { version, license, dev, link }]) => {
    const folder = join(ROOT, path);
    if (dev || link || !path.includes('node_modules/') || !existsSync(folder)) return [];
    const texts = readdirSync(folder, { withFileTypes: true })
      .filter((file) => file.isFile() && LICENCE_FILE.test(file.name))
      .map((file) => readFileSync(join(folder, file.name), 'utf8').trim());
    const heading = [path.split('node_modules/').at(-1), version, license].join(' ');
    return [[`=== ${heading}`, ...texts].join('\n\n')];
  });
  return `${[...new Set(entries)].join('\n\n')}\n`;
}
