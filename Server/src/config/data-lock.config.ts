import { readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { SECOND_MS } from '@companion/core';
import lockfile from 'proper-lockfile';

const STALE_MS = 30 * SECOND_MS;
const OWNER_PREFIX = 'owner-';
const LOCAL_PREFIX = `${OWNER_PREFIX}${hostname()}-`;

const heldHere = new Set<string>();

export class DataDirInUseError extends Error {
  constructor(dataDir: string, cause?: unknown) {
    super(`Another server is using ${dataDir}. Stop it, or set another DATA_DIR.`, { cause });
  }
}

/** A process on another host cannot be asked, so it counts as running. */
function mayBeRunning(ownerName: string): boolean {
  if (!ownerName.startsWith(LOCAL_PREFIX)) return true;
  try {
    return process.kill(Number(ownerName.slice(LOCAL_PREFIX.length)), 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

function isRecent(path: string): boolean {
  return (statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0) > Date.now() - STALE_MS;
}

/**
 * Two processes on one embedded database would silently lose rows. Returns the release.
 *
 * A server names itself in an owner file before it takes the lock. So a lock with no running owner
 * was left by a killed server, and is cleared at once: alarms should not wait for it to go stale.
 */
export function lockDataDir(dataDir: string): () => void {
  if (heldHere.has(dataDir)) throw new DataDirInUseError(dataDir);
  const lockfilePath = join(dataDir, 'lock');
  // A restarted container gives its server the same process id, and so this same name.
  const ownName = LOCAL_PREFIX + process.pid;
  const ownPath = join(dataDir, ownName);
  writeFileSync(ownPath, '');
  const others = readdirSync(dataDir).filter(
    (name) => name.startsWith(OWNER_PREFIX) && name !== ownName,
  );
  const running = others.filter(mayBeRunning);

  let release: () => void;
  try {
    // Such a server may be about to clear the lock, so holding it would prove nothing.
    if (running.some((name) => isRecent(join(dataDir, name)))) throw new DataDirInUseError(dataDir);
    if (running.length === 0) rmSync(lockfilePath, { recursive: true, force: true });
    release = lockfile.lockSync(dataDir, { lockfilePath, stale: STALE_MS });
  } catch (error) {
    rmSync(ownPath, { force: true });
    const isLocked = (error as NodeJS.ErrnoException).code === 'ELOCKED';
    throw isLocked ? new DataDirInUseError(dataDir, error) : error;
  }
  for (const name of others) rmSync(join(dataDir, name), { force: true });
  heldHere.add(dataDir);
  return () => {
    heldHere.delete(dataDir);
    release();
    rmSync(ownPath, { force: true });
  };
}
