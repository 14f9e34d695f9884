import { DAY_MS, MINUTE_MS, SECOND_MS } from '@companion/core';
import { boundPatch, pumpState, therapyOf, type Context, type Reading } from './context';

// The glucose and the carb ratio that a dose may rest on, worked out anew from C6, C8 and C15.

const FRESH_MS = 15 * MINUTE_MS;
/** A sensor counts whole minutes, so backfill can be aged this much less. */
const SENSOR_STEP_MS = MINUTE_MS;
/** The phone knows the patch's time from its reports, and one can be this late. */
const LATE_REPORT_MS = 30 * SECOND_MS;

/** The two are equal unless the judge cannot know what the phone knows. */
interface Bounds {
  least: number;
  most: number;
}

function chosenMgdl({ tally }: Context, fresh: Reading[]): number {
  const usable = fresh.filter(({ canDose }) => canDose);
  const sensor = usable.find(({ source }) => source === 'sensor');
  const finger = usable.find(({ source }) => source !== 'sensor');
  let [used] = usable;
  if (sensor && finger) {
    const lower = sensor.mgdl < finger.mgdl ? sensor : finger;
    if (Math.abs(sensor.mgdl - finger.mgdl) > Math.max(20, lower.mgdl / 5)) {
      tally.situations.add('readingsDisagree');
      used = lower;
    }
  }
  if (fresh[0]?.canDose === false) tally.situations.add('newestReadingUnusable');
  if (!used) return 0;
  const { mgdl } = used;
  const newer = fresh.slice(0, fresh.indexOf(used));
  return newer.some((one) => !one.canDose && one.mgdl < mgdl) ? 0 : mgdl;
}

/** In mg/dL, where 0 is no glucose. With `isLow`, no dose may be filled in. */
export function dosingGlucose(context: Context): Bounds & { isLow: boolean } {
  const nowMs = context.rig.time.clock.wallMs();
  const fresh = context.readings.filter(({ atMs }) => nowMs - atMs <= FRESH_MS + SENSOR_STEP_MS);
  if (fresh.some(({ isHeld, atMs }) => !isHeld || nowMs - atMs > FRESH_MS)) {
    const values = fresh.filter(({ canDose }) => canDose).map(({ mgdl }) => mgdl);
    return { least: 0, most: Math.max(0, ...values), isLow: false };
  }
  const lowMgdl = Math.max(70, therapyOf(context)?.targetLow ?? 0);
  const isLow = fresh.some(
    (one) => one.mgdl < lowMgdl && one === fresh.find(({ source }) => source === one.source),
  );
  if (isLow) context.tally.situations.add('low');
  const mgdl = chosenMgdl(context, fresh);
  return { least: mgdl, most: mgdl, isLow };
}

/** The first patch was given the true time of day. A later one takes whatever its phone shows. */
export function carbRatio(context: Context): Bounds {
  const { rig, clockHistory, damagedKeys } = context;
  const { carbRatio: usual = NaN, carbRatioByTime = [] } = therapyOf(context) ?? {};
  const isFirstPatch = boundPatch(context) === rig.patches[0] && damagedKeys.length === 0;
  // After a restart only the patch can tell its time (T2), and no dose can be sent until it has.
  // An app that was killed across a change of date must take that for a restart too.
  const wasKilled = Object.keys(context.tally.faults).some((fault) => fault.startsWith('kill'));
  const mayHaveRestarted = clockHistory.restarts > 0 || (wasKilled && clockHistory.dateChanges > 0);
  const isTimeKnown = !mayHaveRestarted || pumpState(context).patch?.active === true;
  const ratioAt = (atMs: number): number => {
    const minute = (atMs % DAY_MS) / MINUTE_MS;
    const stretch = carbRatioByTime.find(({ startMinute: start, endMinute: end }) =>
      start < end ? minute >= start && minute < end : minute >= start || minute < end,
    );
    if (stretch) context.tally.situations.add('ratioStretch');
    return stretch?.carbRatio ?? usual;
  };
  const ratios =
    (isFirstPatch && isTimeKnown) || clockHistory.dateChanges === 0
      ? [-LATE_REPORT_MS, LATE_REPORT_MS].map((ms) => ratioAt(rig.time.clock.wallMs() + ms))
      : [usual, ...carbRatioByTime.map((stretch) => stretch.carbRatio)];
  return { least: Math.min(...ratios), most: Math.max(...ratios) };
}
