import {
  openRecordStore,
  recordMs,
  toPulses,
  type RecordStore,
  type Stored,
} from '@companion/core';
import type { SimulatedPatch } from '../../patch';
import { createMemoryStorage, PATIENT } from '../../testing';
import { demand } from '../campaign';
import type { Context } from './context';
import { givenBoluses } from './judge-commands';

function judgeBoluses(
  context: Context,
  store: RecordStore,
  deviceId: string,
  serial: string,
): void {
  const given = givenBoluses(context).filter(({ patch }) => patch.serial === serial);
  const records = store.between(['bolus'], 0, Infinity).filter(({ id }) => id.startsWith(deviceId));
  for (const { sent } of given) {
    const copies = records.filter(({ id }) => id === sent.recordId).length;
    // A storage that refuses writes gives up old days, but only what the server has.
    const isGivenUp = [...context.rig.server.records.values()].some(
      (one) => one.id === sent.recordId && recordMs(one) < store.completeFromMs(),
    );
    demand(copies === 1 || (copies === 0 && isGivenUp), 'a bolus was lost or doubled');
  }
  for (const { id, data } of records) {
    const pulses = given.find(({ sent }) => sent.recordId === id)?.bolus.pulseTimesMs.length ?? 0;
    const details = (): string => `${pulses} pulses were given: ${JSON.stringify(data)}`;
    demand(
      data.state !== 'pending' && data.state !== 'delivering',
      'a bolus was left open',
      details,
    );
    if (!data.unconfirmed) {
      demand(toPulses(data.deliveredU) === pulses, 'a record differs from the ledger', details);
      continue;
    }
    demand(context.removedUnanswered.has(deviceId), 'a bolus stayed unconfirmed', details);
    const covered = toPulses(data.deliveredU) <= pulses && pulses <= toPulses(data.requestedU);
    demand(covered, 'the bounds of an unconfirmed bolus miss the ledger', details);
  }
}

/** A span's id ends in the number of the event that ended it, which places it whatever the phone's clock did. */
function judgeSpans(
  context: Context,
  patch: SimulatedPatch,
  spans: Stored<'basalSpan'>[],
  whole: boolean,
): void {
  const { basalPulseTimesMs } = patch.ledger;
  const eventNumber = ({ id }: Stored): number => Number(/\d+$/.exec(id)?.[0]);
  let recorded = 0;
  for (const span of [...spans].sort((a, b) => eventNumber(a) - eventNumber(b))) {
    const endMs = context.eventTimesMs.get(patch)?.[eventNumber(span)] ?? NaN;
    recorded += toPulses(span.data.deliveredU);
    const given = basalPulseTimesMs.filter((atMs) => atMs <= endMs).length;
    demand(recorded === given, 'a basal span differs from the ledger');
  }
  demand(!whole || recorded === basalPulseTimesMs.length, 'basal is missing from the records');
}

/** What must hold for this phone's patches once everything has healed and the last has stopped. */
export function judgeRecords(context: Context, ownPatches: Map<SimulatedPatch, string>): void {
  const { stored, time, engine } = context.rig;
  // What counts is what was stored, not what this run of the app remembers.
  const storage = createMemoryStorage(stored);
  const records = openRecordStore({ storage, clock: time.startPhoneClock(), userId: PATIENT.id });
  const spans = records.between(['basalSpan'], 0, Infinity);
  const maxBasal = engine.settings.state.getState().therapy?.maxBasal ?? 0;
  demand(
    spans.every(({ data }) => data.rateUph <= maxBasal),
    'basal ran above its maximum',
  );
  for (const [patch, deviceId] of ownPatches) {
    judgeBoluses(context, records, deviceId, patch.serial);
    const own = spans.filter(({ id }) => id.startsWith(deviceId));
    judgeSpans(context, patch, own, !context.removedUnanswered.has(deviceId));
  }
}
