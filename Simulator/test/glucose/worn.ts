import type { AgedReading, GlucoseDeviceKind } from '@companion/core';
import { createSimulatedMeter, createSimulatedSensor, type Peripheral } from '../../src';
import { advertisementOf, createRig, type RigOptions } from '../../src/testing';

/** The real engine with a sensor and a meter in reach. The sensor is silent unless sent a value. */
export function createWornRig(seed = 1, options?: RigOptions) {
  const rig = createRig(seed, options);
  const { time, radio } = rig;
  const sensor = createSimulatedSensor({ serial: 'SIM-S1', clock: time.clock });
  const meter = createSimulatedMeter({ serial: 'SIM-M1', clock: time.clock });
  sensor.setPaused(true);
  const heard: AgedReading[] = [];
  const listen = () => rig.engine.glucose.onReading((reading) => heard.push(reading));
  listen();

  const stored = () => rig.engine.records.between(['glucose'], 0, Date.UTC(2030, 0));

  return {
    rig,
    time,
    radio,
    sensor,
    meter,
    heard,
    stored,
    values: () => stored().map(({ data }) => data.valueMgdl),
    latest: () => rig.engine.glucose.latest()!,
    alarmCodes: () =>
      rig.engine.records.between(['alarm'], 0, Date.UTC(2030, 0)).map(({ data }) => data.code),
    async pair(kind: GlucoseDeviceKind, device: Peripheral = kind === 'sensor' ? sensor : meter) {
      radio.add(device);
      await radio.open();
      return time.until(rig.engine.glucose.pair(kind, advertisementOf(device)));
    },
    restart() {
      rig.restart();
      listen();
    },
    /** Brings a device back in range, and waits until its report has come. */
    async bringBack(serial: string) {
      await time.advance(0);
      radio.setFaults(serial, { outOfRange: false });
      // An attempt that was already failing takes two seconds to end.
      for (const waitMs of [2500, 2500]) {
        rig.engine.glucose.refresh();
        await time.advance(waitMs);
      }
    },
  };
}

export async function wearing(kind: GlucoseDeviceKind, seed = 1) {
  const worn = createWornRig(seed);
  const outcome = await worn.pair(kind);
  if (!outcome.ok) throw new Error(outcome.message);
  return {
    ...worn,
    async send(...args: Parameters<typeof worn.sensor.send & typeof worn.meter.send>) {
      worn[kind].send(...args);
      await worn.time.advance(1000);
    },
  };
}
