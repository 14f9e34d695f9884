import { readdirSync, rmSync, unlinkSync, writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { SECOND_MS } from '@companion/core';
import lockfile from 'proper-lockfile';

const STALE_MS = 30 * SECOND_MS;
const OWNER_PREFIX = `owner-${hostname()}-`;

const heldHere = new Set<string>();

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** A killed server's lock would go stale by itself, but alarms should not wait for that. */
function clearDeadOwner(dataDir: string, lockfilePath: string): void {
  for (const name of readdirSync(dataDir).filter((file) => file.startsWith(OWNER_PREFIX))) {
    const pid = Number(name.slice(OWNER_PREFIX.length));
    // A restarted container gives its server the same process id again.
    if (pid === process.pid ? heldHere.has(dataDir) : isRunning(pid)) continue;
    // Of two servers that start together only one can unlink it, so only one clears the lock.
    unlinkSync(join(dataDir, name));
    rmSync(lockfilePath, { recursive: true, force: true });
  }
}

/** Two processes on one embedded database would silently lose rows. Returns the release. */
export function lockDataDir(dataDir: string): () => void {
  const lockfilePath = join(dataDir, 'lock');
  const ownerPath = join(dataDir, OWNER_PREFIX + process.pid);
  let release: () => void;
  try {
    clearDeadOwner(dataDir, lockfilePath);
    release = lockfile.lockSync(dataDir, { lockfilePath, stale: STALE_MS });
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    if (code !== 'ELOCKED' && code !== 'ENOENT') throw cause;
    throw new Error(`Another server is using ${dataDir}. Stop it, or set another DATA_DIR.`, {
      cause,
    });
  }
  // An earlier owner whose process id was reused must not later pass for this lock's dead owner.
  for (const name of readdirSync(dataDir)) {
    if (name.startsWith('owner-')) rmSync(join(dataDir, name));
  }
  writeFileSync(ownerPath, '');
  heldHere.add(dataDir);
  return () => {
    heldHere.delete(dataDir);
    rmSync(ownerPath, { force: true });
    release();
  };
}
