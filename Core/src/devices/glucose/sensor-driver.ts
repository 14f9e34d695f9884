import { createTimer, dateMs, MINUTE_MS, SECOND_MS, toLocalMs, type Clock } from '../../model';
import type { Link } from '../../ports';
import type { Driver, DriverHost, DriverOptions, ReadingAge } from './driver';
import { readingId } from './ids';
import { openRequests } from './requests';
import { trackSensorProgress, type SensorProgress } from './sensor-progress';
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
  type CgmStatus,
} from './sig';
import { asksForTime, sensorFault, sensorValue } from './values';

/** The pause before each catch-up in a row that met a bad frame. The last one repeats. */
const CATCH_UP_DELAYS_MS = [0, 1, 2, 5, 15, 30].map((seconds) => seconds * SECOND_MS);
/** How often in a row a report is asked for again because it left out a record that we hold. */
const MAX_INCOMPLETE_REPORTS = 4;
/** For this long after a report, frames of it may still turn up. */
const LATE_FRAME_MS = MINUTE_MS;
/** A record this far from the sensor's expected minute may be one of a burst. */
const OFF_SCHEDULE_MIN = 2;
/** The newest of a burst counts as live, unless the sensor says that it is older than this. */
const LIVE_MIN = 5;

/** Speaks the Continuous Glucose Monitoring profile. */
export function createSensorDriver(options: DriverOptions): Driver {
  const progress = trackSensorProgress(options);
  return {
    protectedValue: CGM_FEATURE,
    attach: (link, host) => serve(link, host, options.clock, progress),
  };
}

function serve(link: Link, host: DriverHost, clock: Clock, progress: SensorProgress): void {
  const requests = openRequests(clock, link, CGM_RECORDS);
  let crcRequired = true;
  /** The sensor's own time, as last heard. Neither its date nor the phone's is ever used. */
  let present: { offsetMin: number; heardMs: number } | undefined;
  /** Records that came off schedule, held until the sensor has said what time it is. */
  let burst: CgmRecord[] | undefined;
  /** Records of the report under way, held until it is known which is the newest. */
  const beforePairing = new Map<number, CgmRecord>();
  let needsTime = false;
  let phase: 'idle' | 'waiting' | 'asking' | 'reporting' = 'asking';
  let mayHaveMissed = false;
  let catchUpsInARow = 0;
  /** A request has no CRC, so the report must repeat a known record to show that it arrived whole. */
  let mustRepeatMin: number | undefined;
  let incompleteReports = 0;
  let reportEndedMs = 0;
  const nextCatchUp = createTimer(clock, () => catchUp().catch(() => link.close()));

  const isReportOver = (): boolean =>
    phase === 'idle' && clock.bootMs() - reportEndedMs > LATE_FRAME_MS;

  const readStatus = (): Promise<CgmStatus> =>
    requests.read(CGM_STATUS, (bytes) => decodeCgmStatus(bytes, crcRequired));

  function setPresent(offsetMin: number): void {
    present = { offsetMin, heardMs: clock.bootMs() };
  }

  async function readSessionStart(): Promise<number | undefined> {
    const read = async (): Promise<number | undefined> =>
      (await requests.read(CGM_SESSION_START, (bytes) => decodeCgmSessionStart(bytes, crcRequired)))
        .localMs;
    const startMs = await read();
    if (startMs !== undefined && !needsTime) return startMs;
    needsTime = false;
    // The start time tells one session from the next, and a new sensor learns it from the phone.
    const localMs = toLocalMs(clock, dateMs(clock));
    await requests.write(CGM_SESSION_START, encodeCgmSessionStart(localMs, crcRequired));
    return read();
  }

  async function catchUp(): Promise<void> {
    phase = 'asking';
    const newestMin = progress.listedMin().pop() ?? 0;
    const startMs = await readSessionStart();
    const { offsetMin, status } = await readStatus();
    // Once for each link, since a sensor may go on asking.
    needsTime ||= !present && asksForTime(status);
    const hasRewound = offsetMin < newestMin;
    const isNew = progress.enter(host, { startMs, nowMin: offsetMin, hasRewound });
    if (isNew || !present || offsetMin > present.offsetMin) setPresent(offsetMin);
    host.onFault(sensorFault({ status }));

    phase = 'reporting';
    mayHaveMissed = false;
    // With none held there is nothing to repeat, so the next report has to confirm this one.
    mustRepeatMin = progress.listedMin()[0] ?? (offsetMin > progress.fromMin() ? NaN : undefined);
    const code = await requests.report(encodeReportFrom(progress.fromMin()));
    phase = 'idle';
    reportEndedMs = clock.bootMs();
    acceptBeforePairing();
    progress.save();
    host.onReady();
    incompleteReports = mustRepeatMin === undefined ? 0 : incompleteReports + 1;
    const isAnswered = code === RACP.code.success || code === RACP.code.noRecords;
    if (
      mayHaveMissed ||
      needsTime ||
      !isAnswered ||
      (incompleteReports > 0 && incompleteReports <= MAX_INCOMPLETE_REPORTS)
    )
      askAgain();
    else catchUpsInARow = incompleteReports = 0;
  }

  function askAgain(): void {
    mayHaveMissed = true;
    if (phase !== 'idle') return;
    phase = 'waiting';
    const delayMs = CATCH_UP_DELAYS_MS[Math.min(catchUpsInARow, CATCH_UP_DELAYS_MS.length - 1)];
    catchUpsInARow += 1;
    nextCatchUp.start(delayMs ?? 0);
  }

  function accept(record: CgmRecord, age: ReadingAge): void {
    progress.add(record.offsetMin);
    const value = sensorValue(record);
    if (value) host.onValue(readingId(progress.tag(), record.offsetMin), value, age);
  }

  function backfillAgeMs({ offsetMin }: CgmRecord): number {
    return present
      ? (present.offsetMin - offsetMin) * MINUTE_MS + clock.bootMs() - present.heardMs
      : 0;
  }

  /** A sensor's first minutes often read low, so of these only the newest can alarm. */
  function acceptBeforePairing(): void {
    const newestMin = Math.max(...beforePairing.keys(), progress.listedMin().pop() ?? 0);
    for (const [offsetMin, record] of [...beforePairing].sort(([a], [b]) => a - b)) {
      accept(record, { ageMs: backfillAgeMs(record), historyOnly: offsetMin < newestMin });
    }
    beforePairing.clear();
  }

  /** Takes records that came unasked, oldest first, when the sensor's count is at `nowMin`. */
  function acceptLive(records: CgmRecord[], nowMin: number): void {
    for (const record of records) {
      if (progress.has(record.offsetMin)) continue;
      host.onFault(sensorFault(record));
      needsTime ||= asksForTime(record.status);
      accept(record, { ageMs: (nowMin - record.offsetMin) * MINUTE_MS });
    }
    if (isReportOver()) progress.forgetOlder();
    progress.save();
    if (needsTime) askAgain();
  }

  /**
   * A phone that was suspended gets its queued readings all at once (A6). The answer to a read
   * comes after them, so it marks the end of the burst without a timer.
   */
  async function collectBurst(first: CgmRecord): Promise<void> {
    const records = (burst = [first]);
    const tag = progress.tag();
    const status = await readStatus().catch(() => undefined);
    burst = undefined;
    // A new session has begun meanwhile, and its report brings whatever belongs to it.
    if (progress.tag() !== tag) return;
    records.sort((a, b) => a.offsetMin - b.offsetMin);
    const newestMin = Math.max(...records.map(({ offsetMin }) => offsetMin));
    const nowMin = Math.max(newestMin, status?.offsetMin ?? 0);
    setPresent(nowMin);
    acceptLive(records, nowMin - newestMin <= LIVE_MIN ? newestMin : nowMin);
  }

  function onRecord(record: CgmRecord): void {
    // Until the session is known a record has no id. The report that follows brings it again.
    if (!present) return;
    const { offsetMin } = record;
    if (offsetMin === mustRepeatMin) mustRepeatMin = undefined;
    const behindMin = present.offsetMin - offsetMin;
    const unheardMs = clock.bootMs() - present.heardMs;
    const isKnown = progress.has(offsetMin);
    if (!isKnown && behindMin <= 0) {
      const driftMin = behindMin + unheardMs / MINUTE_MS;
      if (burst) burst.push(record);
      else if (Math.abs(driftMin) >= OFF_SCHEDULE_MIN) void collectBurst(record);
      else {
        setPresent(offsetMin);
        acceptLive([record], offsetMin);
      }
    } else if (phase === 'reporting') {
      if (isKnown) return;
      if (progress.isBeforePairing(offsetMin)) beforePairing.set(offsetMin, record);
      else accept(record, { ageMs: backfillAgeMs(record) });
    } else if (!isKnown || isReportOver()) {
      // An old offset that nobody asked for is a late frame, or the start of a new session.
      askAgain();
    }
  }

  link.subscribe(CGM_MEASUREMENT, (bytes) => {
    requests.extendReport();
    const decoded = decodeCgmMeasurement(bytes, crcRequired);
    if (decoded.ok) decoded.value.forEach(onRecord);
    else askAgain();
  });
  link.onClose(nextCatchUp.stop);

  requests
    .read(CGM_FEATURE, decodeCgmFeature)
    .then((feature) => {
      crcRequired = feature.e2eCrc;
      return catchUp();
    })
    .catch(() => link.close());
}
