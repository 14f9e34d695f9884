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
import { Platform } from 'react-native';
import { formatClock } from '@/lib/time';
import { background } from './background.service';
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

/** Keeps Android's standing notification saying what is so now. */
export function keepStandingNotification(engine: PatientEngine | CaregiverEngine): Unsubscribe {
  if (Platform.OS !== 'android') return () => undefined;
  if (engine.role === 'caregiver') {
    background.describe({ title: 'Watching for alarms', body: 'Open the app to see glucose.' });
    return () => undefined;
  }

  const update = (): void => {
    const status = engine.status.now() ?? { ageMs: 0 };
    const unit = engine.settings.state.getState().glucoseUnit;
    background.describe({ title: describeGlucose(status, unit), body: describeInsulin(status) });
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
