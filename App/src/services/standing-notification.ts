import {
  createTimer,
  dateMs,
  formatReading,
  formatUnits,
  MINUTE_MS,
  READING_FRESH_MS,
  SECOND_MS,
  type CaregiverEngine,
  type GlucoseUnit,
  type PatientEngine,
  type Status,
  type Trend,
  type Unsubscribe,
} from '@companion/core';
import { formatClock } from '@/lib/time';
import { clock } from './clock.service';

const ARROWS: Record<Trend, string> = { up2: '⇈', up: '↗', flat: '→', down: '↘', down2: '⇊' };

function describeGlucose({ glucose, simulated }: Status, unit: GlucoseUnit): string {
  if (!glucose?.isCurrent) return 'No current glucose';
  const value = formatReading(glucose.valueMgdl, unit);
  return [
    /\d/.test(value) ? `${value} ${unit}` : value,
    glucose.trend && ARROWS[glucose.trend],
    `at ${formatClock(dateMs(clock, glucose.ageMs))}`,
    glucose.flag && '(may be wrong)',
    simulated && '(simulated)',
  ]
    .filter(Boolean)
    .join(' ');
}

function describeInsulin({ activeU, unconfirmedU }: Status): string {
  if (activeU === undefined) return 'Active insulin is not known';
  const unconfirmed = unconfirmedU ? `, up to ${formatUnits(unconfirmedU)} U unconfirmed` : '';
  return `Active insulin ${formatUnits(activeU)} U${unconfirmed}`;
}

/** Gives Android's standing notification its words, now and whenever they may have changed. */
export function followStandingText(
  engine: PatientEngine | CaregiverEngine,
  show: (title: string, body: string) => void,
): Unsubscribe | undefined {
  if (engine.role === 'caregiver') {
    show('Watching for alarms', 'Open the app to see glucose.');
    return undefined;
  }

  const update = (): void => {
    const status = engine.status.now() ?? { ageMs: 0 };
    const unit = engine.settings.state.getState().glucoseUnit;
    show(describeGlucose(status, unit), describeInsulin(status));
    const freshForMs = READING_FRESH_MS - (status.glucose?.ageMs ?? Infinity);
    timer.restart(freshForMs >= 0 ? Math.min(MINUTE_MS, freshForMs + 1) : MINUTE_MS);
  };
  const timer = createTimer(clock, update);
  // Android drops updates that come more than a few a second, as those of a backfill would.
  const soon = createTimer(clock, update);
  const subscriptions = [engine.status, engine.settings].map(({ state }) =>
    state.subscribe(() => soon.start(SECOND_MS)),
  );
  update();

  return () => {
    timer.stop();
    soon.stop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
