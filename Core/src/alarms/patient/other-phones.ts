import * as z from 'zod';
import type { RecordChange } from '../../data/store';
import type { GlucoseDevice } from '../../devices/glucose';
import { timeLeftMs, type Patch } from '../../insulin/pump';
import { ageOnArrival, isClosed, recordMs, stampSchema } from '../../model';
import { isGlucoseCode, timeOf, type Copy } from '../rules';
import type { AlertingOptions } from '../runner';
import type { Publisher } from './publisher';

const listSchema = z.array(z.object({ id: z.string(), raised: stampSchema }));

/** Device alarms that the account's other phones have left open. They never sound here. */
export interface OtherPhones {
  note(change: RecordChange): void;
  open(): Copy[];
  ageOf(id: string): number | undefined;
  /**
   * Ends what this phone has taken over or removed, since the phone that raised it may be gone (B6).
   * A later alarm about another patch is still its own phone's to tell of (D15).
   */
  close(patch: Patch | undefined, sensor: GlucoseDevice | undefined): void;
}

export function trackOtherPhones(
  { user, clock, ages, records }: AlertingOptions,
  publisher: Pick<Publisher, 'find' | 'put'>,
  isOwn: (id: string) => boolean,
): OtherPhones {
  const slot = records.slot('alarms.elsewhere', listSchema);
  let list = slot.read() ?? [];

  const open = (): Copy[] =>
    list.flatMap(({ id, raised }) => {
      const data = publisher.find(id);
      if (!data || data.endedAt || isOwn(id)) return [];
      const raisedMs = clock.bootMs() - ages.of(raised).mostMs;
      return { alarm: { ...data, id, userId: user.id }, raisedMs };
    });

  return {
    open,

    note({ record, ageMs }) {
      if (record.type !== 'alarm') return;
      const { id, data } = record;
      const matters = !data.endedAt && !isGlucoseCode(data.code) && data.code !== 'phone_silent';
      if (matters === list.some((one) => one.id === id)) return;
      const raised = ages.stamp(ageMs ?? ageOnArrival(clock, recordMs(record)));
      list = matters ? [...list, { id, raised }] : list.filter((one) => one.id !== id);
      slot.tryWrite(list);
    },

    ageOf(id) {
      const known = list.find((one) => one.id === id);
      return known && ages.of(known.raised).mostMs;
    },

    close(patch, sensor) {
      const { expiry, lifeMs, deviceId } = patch ?? {};
      for (const copy of open()) {
        const { alarm, raisedMs } = copy;
        const patchAgeMs = expiry && lifeMs ? lifeMs - timeLeftMs(ages, expiry) : Infinity;
        const goesWithRole = alarm.code === 'no_reading' || alarm.code === 'no_basal';
        const sensorAgeMs = goesWithRole && sensor ? ages.of(sensor.paired).mostMs : Infinity;
        const nowMs = clock.bootMs();
        const about = alarm.deviceId && records.find('device', alarm.deviceId);
        const isSettled = about && (patch ? about.id === deviceId : isClosed(about));
        if (!isSettled && nowMs - raisedMs < Math.min(patchAgeMs, sensorAgeMs)) continue;
        publisher.put(alarm.id, { ...alarm, endedAt: timeOf(copy, nowMs) });
      }
    },
  };
}
