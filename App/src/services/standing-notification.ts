import {
  createTimer,
  formatReading,
  formatUnits,
  MINUTE_MS,
  READING_FRESH_MS,
  SECOND_MS,
  type CaregiverEngine,
  type PatientEngine,
  type Trend,
  type Unsubscribe,
} from '@companion/core';
import { Platform } from 'react-native';
import { formatClock } from '@/lib/time';
import { background } from './background.service';
import { clock } from './clock.service';

const ARROWS: Record<Trend, string> = { up2: '⇈', up: '↗', flat: '→', down: '↘', down2: '⇊' };

function describeGlucose({ glucose, settings }: PatientEngine): string {
  const latest = glucose.latest();
  if (!latest || latest.ageUnproven || latest.ageMs > READING_FRESH_MS) return 'No current glucose';
  const { valueMgdl, trend, trendUnknown, flag, simulated } = latest.reading;
  const unit = settings.state.getState().glucoseUnit;
  const value = formatReading(valueMgdl, unit);
  return [
    /\d/.test(value) ? `${value} ${unit}` : value,
    !trendUnknown && ARROWS[trend],
    `at ${formatClock(clock.wallMs() - latest.ageMs)}`,
    flag && '(may be wrong)',
    simulated && '(simulated)',
  ]
    .filter(Boolean)
    .join(' ');
}

function describeInsulin({ pump }: PatientEngine): string {
  const { activeU, unconfirmedU } = pump.insulinOnBoard();
  const unconfirmed = unconfirmedU > 0 ? `, up to ${formatUnits(unconfirmedU)} U unconfirmed` : '';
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
    background.describe({ title: describeGlucose(engine), body: describeInsulin(engine) });
    const freshForMs = READING_FRESH_MS - (engine.glucose.latest()?.ageMs ?? Infinity);
    timer.restart(freshForMs >= 0 ? Math.min(MINUTE_MS, freshForMs + 1) : MINUTE_MS);
  };
  const timer = createTimer(clock, update);
  // Android drops updates that come more than a few a second, as those of a backfill would.
  const soon = createTimer(clock, update);
  const subscriptions = [engine.glucose, engine.pump, engine.settings].map(({ state }) =>
    state.subscribe(() => soon.start(SECOND_MS)),
  );
  update();

  return () => {
    timer.stop();
    soon.stop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
