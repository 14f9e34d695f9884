import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';

const MODULES = fileURLToPath(new URL('../../node_modules', import.meta.url));

/**
 * An embedded database with no tables, so that migrations still run in every test. Making one takes
 * most of a server's start, so it is made once for each version of PGlite.
 */
export async function blankCluster(): Promise<Blob> {
  const manifest = readFileSync(`${MODULES}/@electric-sql/pglite/package.json`, 'utf8');
  const file = `${MODULES}/.cache/blank-cluster-${JSON.parse(manifest).version}.tar`;
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const dump = await client.dumpDataDir('none');
    await client.close();
    // Another test file may be making or reading it at this moment.
    const draft = `${file}.${randomUUID()}`;
    mkdirSync(`${MODULES}/.cache`, { recursive: true });
    writeFileSync(draft, new Uint8Array(await dump.arrayBuffer()));
    renameSync(draft, file);
  }
  return new Blob([readFileSync(file)]);
}

export async function writeBlankCluster(path: string): Promise<void> {
  await (await PGlite.create(path, { loadDataDir: await blankCluster() })).close();
}
