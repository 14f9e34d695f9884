import { bytesToHex } from '@noble/hashes/utils.js';
import { accept, DONE, newId, refuse, toIso, type Outcome } from '../../model';
import { agreePatchKey, PATCH_SERVICE, type MakeKeyPair } from '../../devices/patch';
import { NOT_SAVED } from '../../data/store';
import { endTemp, setProgram } from './basal-events';
import { draft, type BoundPatch } from './journal';
import { patchElsewhere, replaceOtherPatches, startDoubt } from './other-phones';
import { abandoned } from './outcomes';
import type { Station, StationOptions } from './station';
import type { Pump } from './types';
import { deviceRecord, viewPatch } from './view';

/** Pairing a patch with this phone, and letting go of it. */
export function createBinding(
  station: Station,
  options: StationOptions,
  makeKeyPair: MakeKeyPair,
): Pick<Pump, 'pair' | 'removePatch' | 'confirmOffBody'> {
  const { journal, clock } = station;

  function pairingProblem(): string | undefined {
    if (journal.awaitingOffBody) return 'First confirm that the old patch is off your body.';
    if (journal.patch || patchElsewhere(station)) return 'Remove the current patch first.';
    return undefined;
  }

  function release(patch: BoundPatch): void {
    const nowMs = clock.wallMs();
    if (patch.condition !== 'stopped') journal.awaitingOffBody = { serial: patch.serial };
    abandoned(station, patch);
    endTemp(journal, patch, Math.max(0, nowMs - patch.zeroAtMs));
    setProgram(station, patch);
    const device = deviceRecord(viewPatch(patch, 'disconnected'));
    const data = { ...device, state: 'removed' as const, removedAt: toIso(nowMs) };
    draft(journal, { type: 'device', id: patch.deviceId, data });
    journal.patch = undefined;
    journal.basalOutcome = undefined;
    station.connect();
    station.commit();
  }

  // Also ends a removal that the app died in, once the patch says that it has stopped.
  station.state.subscribe(() => journal.patch?.condition === 'stopped' && release(journal.patch));

  return {
    async pair(found): Promise<Outcome> {
      if (!found.services.includes(PATCH_SERVICE)) return refuse('That is not a matching patch.');
      const early = pairingProblem();
      if (early) return refuse(early);
      const key = await agreePatchKey(options, found, makeKeyPair(options.random));
      if (!key.ok) return key;
      const late = pairingProblem();
      if (late) return refuse(late);

      const nowMs = clock.wallMs();
      journal.patch = {
        deviceId: `${journal.phoneTag}-${newId(options.random).slice(0, 8)}`,
        serial: found.serial,
        address: found.address,
        key: bytesToHex(key.value),
        pairedAtMs: nowMs,
        lastHeardAtMs: nowMs,
        zeroAtMs: nowMs,
        condition: 'ok',
        lastCommandId: 0,
        eventsRead: 0,
        commands: [],
      };
      replaceOtherPatches(station);
      // The first use of the key binds the patch for good, so the key must be safe before that.
      if (!station.save()) {
        journal.patch = undefined;
        return refuse(NOT_SAVED);
      }
      station.connect();
      station.driver?.check();
      await station.until(() => station.driver?.linkState() === 'connected');
      return DONE;
    },

    async removePatch() {
      const { patch } = journal;
      if (patch) {
        station.stopping = true;
        station.driver?.check();
        await station.until(() => journal.patch !== patch);
        if (journal.patch === patch) release(patch);
        return accept(patch.condition === 'stopped' ? 'stopped' : 'unanswered');
      }
      const elsewhere = patchElsewhere(station);
      if (!elsewhere) return refuse('No patch is paired.');
      journal.awaitingOffBody = { serial: elsewhere.data.serial };
      replaceOtherPatches(station);
      startDoubt(station);
      station.commit();
      return accept('unanswered');
    },

    confirmOffBody() {
      journal.awaitingOffBody = undefined;
      station.commit();
      return DONE;
    },
  };
}
