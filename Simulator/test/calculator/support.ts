import type { BolusDraft, BolusField, BolusNotice, GlucoseDeviceKind } from '@companion/core';
import { createSimulatedMeter, createSimulatedSensor } from '../../src';
import { advertisementOf } from '../../src/testing';
import { paired, refusal, value } from '../pump/bench';

export { paired, refusal, unpaired, value } from '../pump/bench';

export const kinds = ({ notices }: { notices: BolusNotice[] }) => notices.map(({ kind }) => kind);

export const said = ({ notices }: { notices: BolusNotice[] }) =>
  notices.map(({ message }) => message);

export const outdated = (reason: string) =>
  refusal(`${reason} Nothing was sent, so check the dose again.`);

export const stretch = (fromHour: number, toHour: number, carbRatio = '7.5') => ({
  startMinute: fromHour * 60,
  endMinute: toHour * 60,
  carbRatio,
});

export function fill(draft: BolusDraft, texts: Partial<Record<BolusField, string>>) {
  for (const [field, text] of Object.entries(texts)) draft.type(field as BolusField, text);
  return draft;
}

/** A patient with a patch and these devices. The sensor is silent unless it is sent a value. */
export async function wearing(...worn: GlucoseDeviceKind[]) {
  const bench = await paired();
  const { radio, time, engine } = bench.rig;
  const devices = {
    sensor: createSimulatedSensor({ serial: 'SIM-S1', clock: time.clock }),
    meter: createSimulatedMeter({ serial: 'SIM-M1', clock: time.clock }),
  };
  devices.sensor.setPaused(true);
  await radio.open();
  for (const kind of worn) {
    radio.add(devices[kind]);
    value(await time.until(engine.glucose.pair(kind, advertisementOf(devices[kind]))));
  }
  async function sense(...args: Parameters<typeof devices.sensor.send>) {
    await time.advance(60_000);
    devices.sensor.send(...args);
    await time.advance(1000);
  }
  return { bench, ...devices, sense };
}
