import { createTimer, SECOND_MS, type Clock } from '../../model';
import type { Link } from '../../ports';
import type { Driver, DriverHost, DriverOptions } from './driver';
import { trackMeterResults, type MeterResults } from './meter-results';
import { openRequests } from './requests';
import {
  CURRENT_TIME,
  decodeCurrentTime,
  decodeMeterContext,
  decodeMeterMeasurement,
  encodeReportFrom,
  encodeReportLast,
  METER_CONTEXT,
  METER_DATE_TIME,
  METER_FEATURE,
  METER_MEASUREMENT,
  METER_RECORDS,
  RACP,
  type MeterRecord,
} from './sig';

/** Some meters stay connected and send a new result only when they are asked. */
const POLL_MS = 30 * SECOND_MS;

/** Speaks the Glucose profile. */
export function createMeterDriver(options: DriverOptions): Driver {
  const results = trackMeterResults(options);
  return {
    protectedValue: METER_FEATURE,
    attach: (link, host) => serve(link, host, options.clock, results),
  };
}

function serve(link: Link, host: DriverHost, clock: Clock, results: MeterResults): void {
  const requests = openRequests(clock, link, METER_RECORDS);
  /** Measurements that have arrived and are not yet taken, by sequence number. */
  const arrived = new Map<number, MeterRecord>();
  const isKetone = new Map<number, boolean>();
  let isBusy = false;
  let lastAskedMs = clock.bootMs();
  const poll = createTimer(clock, () => (isBusy ? undefined : run(askForNew)));

  /** Skipped results, and those without the context that alone tells ketones from glucose (A1). */
  function missing(): number[] {
    const next = results.nextSequence(host.serial) ?? Infinity;
    const records = [...arrived.values()];
    const isSkipped = (sequence: number): boolean =>
      sequence >= next && !arrived.has(sequence) && records.some((it) => it.sequence > sequence);
    return [
      ...[next, ...records.map(({ sequence }) => sequence + 1)].filter(isSkipped),
      ...records
        .filter(({ sequence, contextFollows }) => contextFollows && !isKetone.has(sequence))
        .map(({ sequence }) => sequence),
    ];
  }

  /** Read anew each time, since its owner can set it while it is connected. */
  const readClock = (): Promise<number | undefined> =>
    requests
      .read(CURRENT_TIME, decodeCurrentTime)
      .catch(() => requests.read(METER_DATE_TIME, decodeCurrentTime))
      .catch(() => undefined);

  async function takeArrived(isLive: boolean): Promise<void> {
    const nowMs = await readClock();
    // Each is asked for once. More can turn up meanwhile, so this looks again after every report.
    const asked = new Set<number>();
    for (let wanted = missing(); wanted.some((it) => !asked.has(it)); wanted = missing()) {
      wanted.forEach((sequence) => asked.add(sequence));
      await requests.report(encodeReportFrom(Math.min(...wanted)));
    }
    const batch = [...arrived.values()].map((record) => ({
      ...record,
      isKetone: record.contextFollows && isKetone.get(record.sequence),
    }));
    arrived.clear();
    results.take(host, { results: batch, isLive, nowMs });
  }

  async function catchUp(): Promise<void> {
    // A meter refuses a request that overtakes the subscriptions, and they signal nothing.
    await requests.read(METER_FEATURE, (value) => ({ ok: true, value }));
    const next = results.nextSequence(host.serial);
    const code = next === undefined ? undefined : await requests.report(encodeReportFrom(next));
    // The last record also shows a meter whose count has started again.
    const lastCode = code === RACP.code.success ? code : await requests.report(encodeReportLast());
    // A meter need not offer that request, and the first poll must not find old results.
    if (next === undefined && lastCode !== RACP.code.success)
      await requests.report(encodeReportFrom(0));
    await takeArrived(false);
    host.onReady();
  }

  async function askForNew(): Promise<void> {
    const previousMs = lastAskedMs;
    lastAskedMs = clock.bootMs();
    await requests.report(encodeReportFrom(results.nextSequence(host.serial) ?? 0));
    // What was not there at the last poll is no older than that poll, unless the phone slept.
    if (arrived.size > 0) await takeArrived(clock.bootMs() - previousMs <= 2 * POLL_MS);
  }

  /** The control point serves one request at a time. After a failure the next link asks again. */
  function run(exchange: () => Promise<void>): void {
    isBusy = true;
    exchange().then(
      () => {
        isBusy = false;
        poll.restart(POLL_MS);
        if (arrived.size > 0) run(() => takeArrived(true));
      },
      () => link.close(),
    );
  }

  link.subscribe(METER_MEASUREMENT, (bytes) => {
    requests.extendReport();
    const decoded = decodeMeterMeasurement(bytes);
    if (!decoded.ok) return link.close();
    arrived.set(decoded.value.sequence, decoded.value);
    if (!isBusy) run(() => takeArrived(true));
  });
  link.subscribe(
    METER_CONTEXT,
    (bytes) => {
      const decoded = decodeMeterContext(bytes);
      if (decoded.ok) isKetone.set(decoded.value.sequence, decoded.value.isKetone);
    },
    { optional: true },
  );
  link.onClose(poll.stop);
  run(catchUp);
}
