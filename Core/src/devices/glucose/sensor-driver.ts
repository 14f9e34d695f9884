import { MINUTE_MS, SECOND_MS, toLocalMs, type Clock, type Unsubscribe } from '../../model';
import type { Link } from '../../ports';
import { openDialogue, type Driver, type DriverHost } from './driver';
import type { SensorProgress } from './sensor-progress';
import {
  CGM_FEATURE,
  CGM_MEASUREMENT,
  CGM_RECORDS,
  CGM_SESSION_START,
  CGM_STATUS,
  decodeCgmFeature,
  decodeCgmMeasurement,
  decodeCgmSessionStart,
  decodeCgmStatus,
  encodeCgmSessionStart,
  encodeReportFrom,
  RACP,
  type CgmRecord,
} from './sig';
import { sensorFault, sensorValue } from './values';

/** The pause before each catch-up in a row that met a bad frame. The last one repeats. */
const CATCH_UP_DELAYS_MS = [0, 1, 2, 5, 15, 30].map((seconds) => seconds * SECOND_MS);
/** How often in a row a report is asked for again because it left out a record that we hold. */
const MAX_DOUBTS = 4;
/** For this long after a report, frames of it may still turn up. */
const STRAGGLER_MS = MINUTE_MS;

interface SensorDriverOptions {
  clock: Clock;
  progress: SensorProgress;
  /** Gives the id that a reading taken now would have. */
  onSensorTime: (nowId: string) => void;
}

/** Speaks the Continuous Glucose Monitoring profile. */
export function createSensorDriver(options: SensorDriverOptions): Driver {
  return { proof: CGM_FEATURE, attach: (link, host) => serve(link, host, options) };
}

function serve(link: Link, host: DriverHost, options: SensorDriverOptions): void {
  const { clock, progress, onSensorTime } = options;
  const dialogue = openDialogue(clock, link, CGM_RECORDS);
  let crcRequired = true;
  /** The sensor's own time, as last heard. Neither its date nor the phone's is ever used. */
  let present: { offsetMin: number; monotonicMs: number } | undefined;
  let phase: 'idle' | 'waiting' | 'asking' | 'reporting' = 'asking';
  let mayHaveMissed = false;
  let catchUpsInARow = 0;
  /** A record that the report must repeat. A request has no CRC, so this shows that it was whole. */
  let unechoedMin: number | undefined;
  let doubts = 0;
  let reportEndedMs = 0;
  let cancelCatchUp: Unsubscribe | undefined;

  const isSettled = (): boolean =>
    phase === 'idle' && clock.monotonicMs() - reportEndedMs > STRAGGLER_MS;

  async function readSessionStart(): Promise<number | undefined> {
    const read = async (): Promise<number | undefined> =>
      (await dialogue.read(CGM_SESSION_START, (bytes) => decodeCgmSessionStart(bytes, crcRequired)))
        .localMs;
    const startMs = await read();
    if (startMs !== undefined) return startMs;
    // The start time tells one session from the next, and a new sensor learns it from the phone.
    const localMs = toLocalMs(clock, clock.wallMs());
    await dialogue.write(CGM_SESSION_START, encodeCgmSessionStart(localMs, crcRequired));
    return read();
  }

  async function catchUp(): Promise<void> {
    phase = 'asking';
    const newestMin = progress.listedMin().pop() ?? 0;
    const startMs = await readSessionStart();
    const { offsetMin, status } = await dialogue.read(CGM_STATUS, (bytes) =>
      decodeCgmStatus(bytes, crcRequired),
    );
    const hasRewound = offsetMin < newestMin;
    const isNew = progress.enter({ serial: host.serial, startMs, nowMin: offsetMin, hasRewound });
    if (isNew || !present || offsetMin > present.offsetMin) {
      present = { offsetMin, monotonicMs: clock.monotonicMs() };
      onSensorTime(progress.idOf(offsetMin));
    }
    host.onFault(sensorFault(status));

    phase = 'reporting';
    mayHaveMissed = false;
    // With none held there is nothing to repeat, so the next report has to confirm this one.
    unechoedMin = progress.listedMin()[0] ?? (offsetMin > progress.fromMin() ? NaN : undefined);
    const code = await dialogue.report(encodeReportFrom(progress.fromMin()));
    phase = 'idle';
    reportEndedMs = clock.monotonicMs();
    progress.save();
    host.onReady();
    doubts = unechoedMin === undefined ? 0 : doubts + 1;
    const isAnswered = code === RACP.code.success || code === RACP.code.noRecords;
    if (mayHaveMissed || !isAnswered || (doubts > 0 && doubts <= MAX_DOUBTS)) askAgain();
    else catchUpsInARow = doubts = 0;
  }

  function askAgain(): void {
    mayHaveMissed = true;
    if (phase !== 'idle' || !dialogue.isOpen()) return;
    phase = 'waiting';
    const delayMs = CATCH_UP_DELAYS_MS[Math.min(catchUpsInARow, CATCH_UP_DELAYS_MS.length - 1)];
    catchUpsInARow += 1;
    cancelCatchUp = clock.after(delayMs ?? 0, () => void catchUp().catch(() => link.close()));
  }

  function accept(record: CgmRecord, ageMs: number): void {
    progress.add(record.offsetMin);
    const value = sensorValue(record);
    if (value) host.onValue(progress.idOf(record.offsetMin), value, { ageMs });
  }

  function onRecord(record: CgmRecord): void {
    // Until the session is known a record has no id. The report that follows brings it again.
    if (!present) return;
    const { offsetMin } = record;
    if (offsetMin === unechoedMin) unechoedMin = undefined;
    const behindMin = present.offsetMin - offsetMin;
    const isKnown = progress.has(offsetMin);
    if (!isKnown && behindMin <= 0) {
      present = { offsetMin, monotonicMs: clock.monotonicMs() };
      host.onFault(sensorFault(record.status));
      accept(record, 0);
      if (isSettled()) progress.settle();
      progress.save();
    } else if (phase === 'reporting') {
      if (isKnown) return;
      accept(record, behindMin * MINUTE_MS + clock.monotonicMs() - present.monotonicMs);
    } else if (!isKnown || isSettled()) {
      // An old offset that nobody asked for is a late frame, or the start of a new session.
      askAgain();
    }
  }

  link.subscribe(CGM_MEASUREMENT, (bytes) => {
    dialogue.heard();
    const decoded = decodeCgmMeasurement(bytes, crcRequired);
    if (decoded.ok) decoded.value.forEach(onRecord);
    else askAgain();
  });
  link.onClose(() => cancelCatchUp?.());

  dialogue
    .read(CGM_FEATURE, decodeCgmFeature)
    .then((feature) => {
      crcRequired = feature.e2eCrc;
      return catchUp();
    })
    .catch(() => link.close());
}
