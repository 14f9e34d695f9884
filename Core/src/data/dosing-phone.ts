import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  claimSchema,
  isNewerClaim,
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
type OwnDevices = Partial<Record<DeviceKind, string>>;

export interface DosingPhoneCore extends DosingPhone {
  /** Claims the role if the patch or the sensor is new. */
  noteDevices(devices: OwnDevices): void;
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

  function nextClaim(atLeast: number): Claim {
    const { installationId, claim } = saved;
    const known = claim?.number ?? BY_READING;
    // The holder keeps its number, so that a spare phone which was long offline can still pass it.
    if (claim?.installationId === installationId && known > BY_READING) return claim;
    return { installationId, number: Math.max(known + 1, atLeast) };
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
  function claimWith(devices: OwnDevices): Claim | undefined {
    const { devices: before, claim } = saved;
    if (!before) return holdsNewestDevice(devices) ? nextClaim(pairings().length) : claim;
    const isNew = CLAIMING_KINDS.some((kind) => devices[kind] && devices[kind] !== before[kind]);
    return isNew ? nextClaim(pairings().length + 1) : claim;
  }

  return {
    state,
    noteDevices: (devices) => update({ devices, claim: claimWith(devices) }),
    noteReading() {
      const { installationId, claim = { installationId, number: BY_READING } } = saved;
      update({ claim });
    },
    take(claim) {
      if (claim && isNewerClaim(claim, saved.claim)) update({ claim });
    },
    report: () => ({ installationId: saved.installationId, claim: saved.claim }),
  };
}
