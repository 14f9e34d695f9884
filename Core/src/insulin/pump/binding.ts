import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import {
  agreePatchKey,
  makeX25519Pair,
  openPatchDriver,
  PATCH_SERVICE,
  type PatchHalt,
} from '../../devices/patch';
import {
  dateIso,
  dateMs,
  DONE,
  isSimulatedSerial,
  MINUTE_MS,
  newId,
  toIso,
  type Device,
} from '../../model';
import type { Advertisement } from '../../ports';
import { patchClockMs } from './basal-checks';
import { endTemp, markBasalStopped, setProgram } from './basal-records';
import { endBasalCommand, endUnanswered } from './commands';
import { allAges } from './dose-age';
import {
  isReplacedElsewhere,
  lastPatch,
  markHistoryIncomplete,
  patchElsewhere,
  closeOtherPatches,
} from './from-records';
import { refusal, type PumpRefusal } from './refusals';
import { applyReport } from './reports';
import {
  bolusRecord,
  commandIdOf,
  newPatch,
  openBolus,
  queueRecord,
  type BoundPatch,
} from './saved-state';
import type { PumpStore } from './store';
import type { Pump } from './types';
import { viewPatch } from './view';

/** While a patch is heard its record says so at least this often, for other phones (A8). */
const HEARD_STEP_MS = 10 * MINUTE_MS;

/** Pairs a patch with this phone, keeps its driver running, and lets go of it. */
export function bindPatch(pump: PumpStore): Pick<Pump, 'pair' | 'removePatch' | 'confirmOffBody'> {
  const { saved, ages, clock, realAccount, random, makeKeyPair = makeX25519Pair } = pump;
  let removing: BoundPatch | undefined;
  let recorded = '';

  function deviceRecord(patch: BoundPatch): Device {
    const { serial, pairedAtMs, lastHeardAtMs } = patch;
    const { expiresAtMs, reservoirU, link } = viewPatch(pump, patch);
    const linked = link === 'connected' ? 'active' : 'disconnected';
    return {
      kind: 'patch',
      serial,
      pairedAt: toIso(pairedAtMs),
      lastHeardAt: toIso(lastHeardAtMs),
      expiresAt: expiresAtMs === undefined ? undefined : toIso(expiresAtMs),
      reservoirUnits: reservoirU,
      condition: patch.condition === 'ok' ? undefined : patch.condition,
      state:
        reservoirU === undefined ? 'pairing' : patch.condition === 'expired' ? 'expired' : linked,
    };
  }

  /** The status tells of the reservoir, so that alone makes no record to sync. */
  function recordDevice(patch: BoundPatch): void {
    if (recorded && pump.driver?.linkState() === 'connecting') return;
    const data = deviceRecord(patch);
    const heard = Math.floor(patch.heardMs / HEARD_STEP_MS);
    const summary = [data.state, data.condition, data.expiresAt, heard].join();
    if (summary !== recorded) queueRecord(saved, { type: 'device', id: patch.deviceId, data });
    recorded = summary;
  }

  function halts(patch: BoundPatch): PatchHalt[] {
    if (removing === patch) return [{ kind: 'stop' }];
    const bolus = openBolus(saved);
    const ids = [bolus?.cancel && commandIdOf(bolus), patch.temp?.cancel && patch.temp.commandId];
    return ids.flatMap((id) => (id ? { kind: 'cancel', id } : []));
  }

  /** The patch must refuse every command that has been shown as not delivered (D5). */
  function highestUnconfirmedId({ commands }: BoundPatch): number {
    const bolus = openBolus(saved);
    const ids = commands.filter(({ status }) => status === 'unconfirmed').map(({ id }) => id);
    return Math.max(bolus?.status.kind === 'unconfirmed' ? commandIdOf(bolus) : 0, ...ids);
  }

  function connect(patch: BoundPatch): void {
    const driver = openPatchDriver({
      ...pump,
      address: patch.address,
      key: hexToBytes(patch.key),
      historyFrom: () => patch.eventsRead,
      barThrough: () => highestUnconfirmedId(patch),
      halts: () => halts(patch),
      onReport(report) {
        pump.update(() => {
          applyReport(pump, patch, report, driver.patchClock());
          // This also finishes a removal that the app died in.
          if (patch.condition === 'stopped') release(patch);
          else recordDevice(patch);
        });
      },
      onChange() {
        const isNews = pump.state.getState().patch?.link !== driver.linkState();
        if (pump.driver === driver && isNews) pump.update(() => recordDevice(patch));
      },
    });
    pump.driver = driver;
    recorded = '';
    pump.update(() => recordDevice(patch));
  }

  function release(patch: BoundPatch): void {
    const { driver } = pump;
    const bolus = openBolus(saved);
    const clockMs = Math.min(patchClockMs(pump, patch), patch.expiryMs ?? Infinity);
    if (patch.condition !== 'stopped') saved.awaitingOffBody = { serial: patch.serial };
    if (bolus) endUnanswered(saved, bolus);
    for (const command of patch.commands) endBasalCommand(saved, patch, command, 'patchRemoved');
    markBasalStopped(pump, patch, clockMs);
    // The phone that replaced it has closed its records, and may run a program of its own.
    if (isReplacedElsewhere(pump)) {
      if (patchElsewhere(pump)) saved.basalStopped = undefined;
    } else {
      endTemp(pump, patch, clockMs, true);
      setProgram(pump);
      const data: Device = { ...deviceRecord(patch), state: 'removed', removedAt: dateIso(clock) };
      queueRecord(saved, { type: 'device', id: patch.deviceId, data });
    }
    saved.patch = undefined;
    saved.basalOutcome = undefined;
    pump.driver = undefined;
    driver?.stop();
  }

  function pairingRefusal({ services, serial }: Advertisement): PumpRefusal | undefined {
    if (!services.includes(PATCH_SERVICE)) return refusal('notAPatch');
    if (realAccount.state.getState() && isSimulatedSerial(serial)) return refusal('simulatedPatch');
    if (saved.awaitingOffBody) return refusal('oldPatchOnBody');
    return saved.patch || patchElsewhere(pump) ? refusal('patchStillPaired') : undefined;
  }

  if (saved.patch) connect(saved.patch);

  return {
    async pair(found) {
      const early = pairingRefusal(found);
      if (early) return early;
      const key = await agreePatchKey(pump, found, makeKeyPair(random));
      if (!key.ok) return key;
      const late = pairingRefusal(found);
      if (late) return late;

      const { serial, address } = found;
      const deviceId = `${saved.phoneTag}-${newId(random).slice(0, 8)}`;
      const pairedAtMs = dateMs(clock);
      const binding = { deviceId, serial, address, pairedAtMs, key: bytesToHex(key.value) };
      const patch = newPatch(binding, ages.stamp(), pairedAtMs);
      const isSaved = pump.update(() => {
        for (const age of allAges(saved)) age.onPatch = undefined;
        // The end of a simulated patch counts for nothing in a real account (S9).
        if (!lastPatch(pump)) saved.basalStopped = undefined;
        markBasalStopped(pump, patch, 0);
        closeOtherPatches(pump);
        saved.patch = patch;
        // Insulin that was not given is still missing, whichever patch is worn.
        for (const old of saved.boluses) old.dismissed ||= bolusRecord(old).state !== 'failed';
      });
      // The first use of the key binds the patch for good, so the key must be safe before that.
      if (!isSaved) {
        pump.update(() => (saved.patch = undefined));
        return refusal('keyNotSaved');
      }
      connect(patch);
      pump.driver?.check();
      await pump.until(() => pump.driver?.linkState() === 'connected');
      return DONE;
    },

    async removePatch() {
      const { patch } = saved;
      if (patch) {
        removing = patch;
        pump.driver?.check();
        await pump.until(() => saved.patch !== patch);
        if (saved.patch === patch) pump.update(() => release(patch));
        return { ok: true, value: patch.condition === 'stopped' ? 'stopped' : 'unanswered' };
      }
      const serial = patchElsewhere(pump)?.data.serial;
      if (!serial) return refusal('noPatch');
      if (pump.simulator && !isSimulatedSerial(serial)) return refusal('simulatedPatch');
      pump.update(() => {
        saved.awaitingOffBody = { serial };
        markHistoryIncomplete(pump);
      });
      return { ok: true, value: 'unanswered' };
    },

    confirmOffBody() {
      const serial = patchElsewhere(pump)?.data.serial;
      const isElsewhere = serial !== undefined && serial === saved.awaitingOffBody?.serial;
      // Only the dosing phone warns that no insulin is running (D15).
      if (isElsewhere) pump.dosingPhone.noteOtherPatchRemoved();
      pump.update(() => {
        if (isElsewhere) closeOtherPatches(pump, serial);
        saved.awaitingOffBody = undefined;
      });
      return DONE;
    },
  };
}
