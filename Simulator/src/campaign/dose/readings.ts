import { SECOND_MS } from '@companion/core';
import { createSimulatedMeter, type SimulatedMeter } from '../../meter';
import { createSimulatedSensor, type SimulatedSensor } from '../../sensor';
import { advertisementOf, type Rig } from '../../testing';
import type { Context } from './context';
import type { Action } from './steps';

const ARRIVAL_MS = SECOND_MS / 2;
/** As a real sensor sends them off its scale: a malfunction, and calibration required. */
const OFF_SCALE_BITS = 0x0a08;
const METER_TOO_COLD = 1 << 8;

const devicesOf = new WeakMap<Rig, { sensor: SimulatedSensor; meter: SimulatedMeter }>();

function devicesNear(rig: Rig): { sensor: SimulatedSensor; meter: SimulatedMeter } {
  const known = devicesOf.get(rig);
  if (known) return known;
  const { clock } = rig.time;
  const sensor = createSimulatedSensor({ serial: `SIM-S${clock.wallMs()}`, clock });
  const meter = createSimulatedMeter({ serial: `SIM-M${clock.wallMs()}`, clock });
  sensor.setPaused(true);
  rig.radio.add(sensor);
  rig.radio.add(meter);
  devicesOf.set(rig, { sensor, meter });
  return { sensor, meter };
}

/** Measures glucose. A sensor or meter is paired when a story first uses it. */
export async function measure(
  context: Context,
  { source, mgdl, flagged }: Extract<Action, { do: 'reading' }>,
): Promise<void> {
  const { rig } = context;
  const { glucose } = rig.engine;
  const atMs = (): number => rig.time.clock.wallMs();
  const canDose = source === 'manual' || (Number.isFinite(mgdl) && !flagged);
  const reading = { source, mgdl, canDose, atMs: atMs(), isHeld: false };
  if (source === 'manual') {
    if (!Number.isFinite(mgdl)) return;
    reading.isHeld = glucose.enterManual(String(mgdl)).ok;
  } else {
    const devices = devicesNear(rig);
    if (!glucose.state.getState()[source]) {
      void glucose.pair(source, advertisementOf(devices[source]));
      await rig.time.advance(ARRIVAL_MS);
    }
    reading.isHeld = glucose.state.getState()[source]?.link === 'connected';
    reading.atMs = atMs();
    const status = Number.isFinite(mgdl) ? 0 : OFF_SCALE_BITS;
    if (source === 'meter') devices.meter.send(mgdl, { status: flagged ? METER_TOO_COLD : 0 });
    else devices.sensor.send(mgdl, { status, flag: flagged ? 'calibration' : undefined });
  }
  context.readings.unshift(reading);
  await rig.time.advance(ARRIVAL_MS);
  reading.isHeld &&= rig.isAlive();
}
