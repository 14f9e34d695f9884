import type { RealAccount } from '../../data';
import type { RecordStore } from '../../data/store';
import type { RecentReadings } from './recent';
import { READING_FRESH_MS, READING_GAP_MS, trustOf } from './trust';
import type { AgedReading, Glucose } from './types';

interface QueryOptions {
  records: Pick<RecordStore, 'between'>;
  realAccount: RealAccount;
  recent: RecentReadings;
}

/** A difference means something only between values that could be dosed from when they were new. */
const isExact = ({ reading }: AgedReading): boolean =>
  !trustOf({ reading, ageMs: 0 }).notDosedBecause;

/** What screens, the calculator and the alarms ask about the readings. */
export function createQueries({
  records,
  realAccount,
  recent,
}: QueryOptions): Pick<Glucose, 'latest' | 'recent' | 'change' | 'trace'> {
  const counted = (): AgedReading[] =>
    recent.all().filter(({ reading }) => !(reading.simulated && realAccount.state.getState()));

  const latest: Glucose['latest'] = (source) => {
    const readings = counted().filter(({ reading }) => !source || reading.source === source);
    return readings.find((aged) => trustOf(aged).isCurrent) ?? readings[0];
  };

  return {
    latest,

    recent: (spanMs = READING_FRESH_MS) =>
      counted().filter((aged) => aged.ageMs <= spanMs && trustOf(aged).raisesAlarm),

    change() {
      const source = latest()?.reading.source;
      const [newest, before] = counted().filter(({ reading }) => reading.source === source);
      if (!newest || !before || !isExact(newest) || !isExact(before)) return undefined;
      const overMs = before.ageMs - newest.ageMs;
      if (overMs > READING_GAP_MS || before.ageUnproven) return undefined;
      return { deltaMgdl: newest.reading.valueMgdl - before.reading.valueMgdl, overMs };
    },

    trace(spanMs) {
      const last = latest();
      if (!last) return [];
      const lastMs = Date.parse(last.reading.takenAt);
      const endMs = lastMs + last.ageMs;
      return records
        .between(['glucose'], endMs - spanMs, lastMs + 1)
        .filter((record) => realAccount.counts(record) && !record.data.ageUnsure)
        .map(({ data }) => ({
          ageMs: endMs - Date.parse(data.takenAt),
          valueMgdl: data.valueMgdl,
        }));
    },
  };
}
