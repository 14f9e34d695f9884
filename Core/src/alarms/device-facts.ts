import { READING_GAP_MS, type AgedReading, type Glucose } from '../devices/glucose';
import type { Pump } from '../insulin/pump';
import { isSimulatedSerial, type AlarmCode } from '../model';
import {
  bolusConditions,
  gapCondition,
  patchConditions,
  type Condition,
  type GapStart,
} from './conditions';
import { createAnchor, type SteadyClock } from './steady-clock';

interface FactsOptions {
  steady: SteadyClock;
  glucose: Pick<Glucose, 'state' | 'latest'>;
  pump: Pick<Pump, 'state'>;
}

/** Reads the patch and the sensor into steady time, and gives the conditions that follow. */
export interface DeviceFacts {
  /** Backfill too old to alarm does not end a gap. */
  heard(aged: AgedReading, nowMs: number): void;
  conditions(nowMs: number, isRaised: (code: AlarmCode) => boolean): Condition[];
}

export function createDeviceFacts({ steady, glucose, pump }: FactsOptions): DeviceFacts {
  // What has happened cannot lie in the future, whatever the clock said at the time.
  const past = (wallMs: number): number => Math.min(steady.nowMs(), steady.fromWallMs(wallMs));
  const sensorPaired = createAnchor(past);
  const patchPaired = createAnchor(past);
  const patchHeard = createAnchor(past);
  const patchExpires = createAnchor(steady.fromWallMs);

  const startOf = ({ reading, ageMs }: AgedReading, nowMs: number): GapStart => ({
    wallMs: Date.parse(reading.takenAt),
    atMs: nowMs - ageMs,
  });
  const latest = glucose.latest('sensor');
  let lastReading = latest && startOf(latest, steady.nowMs());

  function sensorConditions(): Condition[] {
    const { sensor } = glucose.state.getState();
    if (!sensor) return [];
    const pairing = { wallMs: sensor.pairedAtMs, atMs: sensorPaired(sensor.pairedAtMs) };
    const start = lastReading && lastReading.atMs >= pairing.atMs ? lastReading : pairing;
    return [gapCondition(start, isSimulatedSerial(sensor.serial))];
  }

  return {
    heard(aged, nowMs) {
      if (aged.reading.source !== 'sensor' || aged.ageMs > READING_GAP_MS) return;
      const start = startOf(aged, nowMs);
      if (!lastReading || start.atMs >= lastReading.atMs) lastReading = start;
    },

    conditions(nowMs, isRaised) {
      const { patch, program, boluses } = pump.state.getState();
      const found = [...sensorConditions(), ...bolusConditions(boluses)];
      if (!patch) return found;
      const facts = {
        deviceId: patch.deviceId,
        simulated: isSimulatedSerial(patch.serial),
        condition: patch.condition,
        hasProgram: program !== undefined,
        reservoirU: patch.reservoirU,
        pairedMs: patchPaired(patch.pairedAtMs),
        heardMs: patchHeard(patch.lastHeardAtMs),
        heardAtWallMs: patch.lastHeardAtMs,
        expiresMs: patch.expiresAtMs === undefined ? undefined : patchExpires(patch.expiresAtMs),
      };
      return [...found, ...patchConditions(facts, nowMs, isRaised)];
    },
  };
}
