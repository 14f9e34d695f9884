import * as z from 'zod';
import { DAY_MS, MINUTE_MS, type Clock } from '../../model';
import type { Link } from '../../ports';
import type { RecordStore } from '../../data/store';
import {
  BEFORE_PAIRING_MS,
  noteProgress,
  openDialogue,
  type Driver,
  type DriverHost,
} from './driver';
import { READING_GAP_MS } from './gap';
import { readingId, sessionTag } from './ids';
import {
  CURRENT_TIME,
  decodeCurrentTime,
  decodeMeterMeasurement,
  encodeReportFrom,
  encodeReportLast,
  hasBit,
  METER_FEATURE,
  METER_MEASUREMENT,
  METER_RECORDS,
  RACP,
  type MeterRecord,
} from './sig';
import { meterFault, meterValue } from './values';

const TIME_FAULT_BIT = 11;
const KEPT_IDS = 20;
/** An age beyond this comes from a meter's clock that was reset, and says nothing. */
const OLDEST_MS = 365 * DAY_MS;

const progressSchema = z.object({
  serial: z.string(),
  nextSequence: z.number(),
  recentIds: z.array(z.string()),
});

interface MeterDriverOptions {
  clock: Clock;
  records: Pick<RecordStore, 'slot'>;
  isAllSaved: () => boolean;
}

/** How records came: unasked, in a report, or in the first report after pairing. */
type Occasion = 'live' | 'stored' | 'beforePairing';

/** Undefined when the meter's clock cannot vouch for the record. */
function ageByMeter(record: MeterRecord, meterNowMs: number | undefined): number | undefined {
  if (meterNowMs === undefined || hasBit(record.status ?? 0, TIME_FAULT_BIT)) return undefined;
  const ageMs = meterNowMs - takenLocalMs(record);
  return ageMs >= 0 && ageMs <= OLDEST_MS ? ageMs : undefined;
}

function takenLocalMs({ baseLocalMs = NaN, offsetMin = 0 }: MeterRecord): number {
  return baseLocalMs + offsetMin * MINUTE_MS;
}

/** Speaks the Glucose profile. */
export function createMeterDriver({ clock, records, isAllSaved }: MeterDriverOptions): Driver {
  const slot = records.slot('glucose.meterProgress', progressSchema);
  let progress = slot.read() ?? { serial: '', nextSequence: 0, recentIds: [] };

  function take(host: DriverHost, batch: MeterRecord[], occasion: Occasion, nowMs?: number): void {
    const { serial } = host;
    if (serial !== progress.serial) progress = { serial, nextSequence: 0, recentIds: [] };
    const known = new Set(progress.recentIds);
    const newest = batch.sort((a, b) => a.sequence - b.sequence)[batch.length - 1];
    for (const record of batch) {
      // With its time in the tag, a meter that counts from zero again reuses no id.
      const id = readingId(sessionTag(serial, record.baseLocalMs), record.sequence);
      if (!newest || known.has(id)) continue;
      known.add(id);
      progress.nextSequence = record.sequence + 1;
      const datedMs = ageByMeter(record, nowMs);
      // A result that comes unasked is aged from its receipt, so no wrong date can silence it.
      const isMisdated = occasion === 'live' && (datedMs ?? 0) > READING_GAP_MS;
      const provenMs = isMisdated ? undefined : datedMs;
      if (occasion === 'beforePairing' && (provenMs ?? Infinity) > BEFORE_PAIRING_MS) continue;
      // A meter wakes to report a test, so without its clock the newest counts as just taken: a low
      // must alarm. Nothing is dosed from such an age.
      const guessMs = record === newest ? 0 : ageByMeter(record, takenLocalMs(newest));
      const ageMs = provenMs ?? guessMs;
      const value = meterValue(record);
      host.onFault(meterFault(record.status));
      if (!value || ageMs === undefined) continue;
      host.onValue(id, value, {
        ageMs,
        ageUnproven: isMisdated || (provenMs === undefined && occasion !== 'live'),
      });
    }
    progress.recentIds = [...known].slice(-KEPT_IDS);
    noteProgress(slot, progress, isAllSaved);
  }

  function attach(link: Link, host: DriverHost): void {
    const dialogue = openDialogue(clock, link, METER_RECORDS);
    let report: MeterRecord[] | undefined = [];

    // Read anew each time, since its owner can set it while it is connected.
    const readClock = (): Promise<number | undefined> =>
      dialogue.read(CURRENT_TIME, decodeCurrentTime).catch(() => undefined);

    async function catchUp(): Promise<void> {
      // A meter refuses a request that overtakes the subscriptions, and they signal nothing.
      await dialogue.read(METER_FEATURE, (value) => ({ ok: true, value }));
      const isKnown = progress.serial === host.serial;
      const code = isKnown && (await dialogue.report(encodeReportFrom(progress.nextSequence)));
      // The last record also shows a meter whose count has started again.
      if (code !== RACP.code.success) await dialogue.report(encodeReportLast());
      const nowMs = await readClock();
      const batch = report ?? [];
      report = undefined;
      take(host, batch, isKnown ? 'stored' : 'beforePairing', nowMs);
      host.onReady();
    }

    link.subscribe(METER_MEASUREMENT, (bytes) => {
      dialogue.heard();
      const decoded = decodeMeterMeasurement(bytes);
      // The next link asks again from the last good record.
      if (!decoded.ok) link.close();
      else if (report) report.push(decoded.value);
      else void readClock().then((nowMs) => take(host, [decoded.value], 'live', nowMs));
    });
    catchUp().catch(() => link.close());
  }

  return { proof: METER_FEATURE, attach };
}
