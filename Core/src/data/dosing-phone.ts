import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  claimSchema,
  isNewerClaim,
  isSimulatedSerial,
  newId,
  recordMs,
  type Claim,
  type PhoneReport,
  type DeviceKind,
  type Live,
  type Random,
} from '../model';
import type { RealAccount } from './real-account';
import { isSame, type RecordStore, type Stored } from './store';

/** Once another phone doses, this one is `former` while it has a device, and else a `viewer`. */
export type PhoneRole = 'unclaimed' | 'dosing' | 'former' | 'viewer';

/** The one place that says which of an account's phones doses (D15, D16). */
export interface DosingPhone {
  readonly state: Live<{ role: PhoneRole }>;
}

/** The record id of each device that is paired with this phone. */
const ownDevicesSchema = z.partialRecord(z.enum(['patch', 'sensor', 'meter']), z.string());
type OwnDevices = z.infer<typeof ownDevicesSchema>;

export interface DosingPhoneCore extends DosingPhone {
  /** Claims the role if the patch or the sensor is new. */
  noteDevices(devices: Partial<Record<DeviceKind, { deviceId: string; serial: string }>>): void;
  /** Claims the role, since the phone that had the removed patch may be gone. */
  noteOtherPatchRemoved(): void;
  /** Claims the role if no phone has it. */
  noteReading(): void;
  /** The claim that the server holds. An older one than this phone knows of is ignored. */
  take(claim: Claim | undefined): void;
  /** Who this phone is, and the newest claim that it knows of. */
  report(): PhoneReport;
}

const savedSchema = z.object({
  installationId: z.string(),
  /** The newest that this phone knows of. */
  claim: claimSchema.optional(),
  /** Absent until they are first noted: on a new phone, after an upgrade and after damage. */
  devices: ownDevicesSchema.optional(),
});
type Saved = z.infer<typeof savedSchema>;

/** A reading's claim is lower than any pairing's. */
const BY_READING = 0;
const CLAIMING_KINDS = ['patch', 'sensor'] as const;

interface DosingPhoneOptions {
  random: Random;
  records: RecordStore;
  realAccount: RealAccount;
}

export function installationIdOf(records: Pick<RecordStore, 'slot'>, random: Random): string {
  const slot = records.slot('alarms.installation', z.string());
  const stored = slot.read();
  const id = stored ?? newId(random);
  if (stored === undefined) slot.tryWrite(id);
  return id;
}

function roleOf({ installationId, claim, devices = {} }: Saved): PhoneRole {
  if (!claim) return 'unclaimed';
  if (claim.installationId === installationId) return 'dosing';
  return Object.values(devices).some(Boolean) ? 'former' : 'viewer';
}

export function openDosingPhone(options: DosingPhoneOptions): DosingPhoneCore {
  const { random, records, realAccount } = options;
  const slot = records.slot('dosingPhone', savedSchema);
  let saved: Saved = slot.read() ?? { installationId: installationIdOf(records, random) };
  let isStored = true;
  const state = createStore(() => ({ role: roleOf(saved) }));

  /** It holds from now on, even if storage refuses it. */
  function update(changes: Partial<Saved>): void {
    const next = { ...saved, ...changes };
    if (!isStored || !isSame(next, saved)) isStored = slot.tryWrite(next);
    saved = next;
    const role = roleOf(saved);
    if (role !== state.getState().role) state.setState({ role });
  }

  const pairings = (): Stored<'device'>[] =>
    records.all('device').filter(({ data }) => data.kind !== 'meter');

  function nextNumber(atLeast: number): number {
    const { installationId, claim } = saved;
    const known = claim?.number ?? BY_READING;
    // The holder keeps its number, so that a spare phone which was long offline can still pass it.
    if (claim?.installationId === installationId && known > BY_READING) return known;
    return Math.max(known + 1, atLeast);
  }

  function holdsNewestDevice(devices: OwnDevices): boolean {
    const open = pairings()
      .filter((record) => record.data.state !== 'removed' && realAccount.counts(record))
      .sort((a, b) => recordMs(b) - recordMs(a));
    const newest = open.find(({ data }) => data.kind === 'patch') ?? open[0];
    return newest !== undefined && newest.id === devices[newest.data.kind];
  }

  /**
   * Phones that have just upgraded may know of no claim at all. Their claims count the account's
   * pairings, so that the phone which knows of the later pairing wins.
   */
  function numberClaimedBy(devices: OwnDevices): number | undefined {
    const before = saved.devices;
    if (!before) return holdsNewestDevice(devices) ? nextNumber(pairings().length) : undefined;
    const isNew = CLAIMING_KINDS.some((kind) => devices[kind] && devices[kind] !== before[kind]);
    return isNew ? nextNumber(pairings().length + 1) : undefined;
  }

  function ownClaim(number: number, hasRealDevice = false): Claim {
    const real = hasRealDevice || realAccount.state.getState();
    return { installationId: saved.installationId, number, real };
  }

  return {
    state,
    noteDevices({ patch, sensor, meter }) {
      const devices = { patch: patch?.deviceId, sensor: sensor?.deviceId, meter: meter?.deviceId };
      const number = numberClaimedBy(devices);
      // A new patch's record, which makes the account real, is not written yet.
      const isReal = patch && !isSimulatedSerial(patch.serial);
      update({ devices, claim: number === undefined ? saved.claim : ownClaim(number, isReal) });
    },
    noteOtherPatchRemoved: () => update({ claim: ownClaim(nextNumber(pairings().length + 1)) }),
    noteReading() {
      const claim = ownClaim(BY_READING);
      // The simulator's claim counts for nothing on a real account (S9).
      if (!saved.claim || (claim.real && !saved.claim.real)) update({ claim });
    },
    take(claim) {
      if (claim && isNewerClaim(claim, saved.claim)) update({ claim });
    },
    report: () => ({ installationId: saved.installationId, claim: saved.claim }),
  };
}
