const LOCK = 'companion-engine';

/** After a reload, the page before may take a moment to let go. */
const HANDOVER_MS = 1000;

const INSECURE =
  'A browser runs this app only at an https:// address or on localhost. Open it at one of those.';
const IN_USE =
  'It is already open in another tab, and only one may control the patch. Use that tab, or close it and try again. To try the caregiver’s side as well, open this address in a private window.';

let held = false;

function request(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(LOCK, options, (lock) => {
        resolve(lock !== null);
        // Never settled, so the lock is held until the tab is closed.
        return lock && new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

/** Tabs share their storage, so two engines would overwrite each other's record of a dose. */
export async function claimInstance(): Promise<void> {
  if (!window.isSecureContext) throw new Error(INSECURE);
  held ||=
    (await request({ ifAvailable: true })) ||
    (await request({ signal: AbortSignal.timeout(HANDOVER_MS) }));
  if (!held) throw new Error(IN_USE);
}
