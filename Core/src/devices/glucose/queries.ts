import { isWithin, LIMITS, type Clock } from '../../model';
import type { RealAccount } from '../../data';
import type { RecordStore } from '../../data/store';
import { READING_FRESH_MS, READING_GAP_MS } from './gap';
import type { RecentReadings } from './recent';
import type { AgedReading, Glucose } from './types';

interface QueryOptions {
  clock: Clock;
  records: Pick<RecordStore, 'between'>;
  realAccount: RealAccount;
  recent: RecentReadings;
}

const isFresh = ({ ageMs }: AgedReading): boolean => ageMs <= READING_FRESH_MS;

/** A difference means nothing if either value is flagged, off the scale or of unsure age. */
const isExact = ({ reading }: AgedReading): boolean =>
  !reading.flag && !reading.ageUnsure && isWithin(reading.valueMgdl, LIMITS.glucoseMgdl);

/** What screens, the calculator and the alarms ask about the readings. */
export function createQueries({
  clock,
  records,
  realAccount,
  recent,
}: QueryOptions): Pick<Glucose, 'latest' | 'recent' | 'change' | 'trace'> {
  const counted = (): AgedReading[] =>
    recent.all().filter(({ reading }) => !(reading.simulated && realAccount.state.getState()));

  const latest: Glucose['latest'] = (source) => {
    const readings = counted().filter(({ reading }) => !source || reading.source === source);
    const newestSure = readings.find(({ reading }) => !reading.ageUnsure);
    return newestSure && isFresh(newestSure) ? newestSure : readings[0];
  };

  return {
    latest,
    recent: () => counted().filter(isFresh),

    change() {
      const source = latest()?.reading.source;
      const [newest, before] = counted().filter(({ reading }) => reading.source === source);
      if (!newest || !before || !isExact(newest) || !isExact(before)) return undefined;
      const overMs = before.ageMs - newest.ageMs;
      if (overMs > READING_GAP_MS) return undefined;
      return { deltaMgdl: newest.reading.valueMgdl - before.reading.valueMgdl, overMs };
    },

    trace(spanMs) {
      const nowMs = clock.wallMs();
      return records
        .between(['glucose'], nowMs - spanMs, nowMs + 1)
        .filter((record) => realAccount.counts(record) && !record.data.ageUnsure)
        .map(({ data }) => ({
          ageMs: nowMs - Date.parse(data.takenAt),
          valueMgdl: data.valueMgdl,
        }));
    },
  };
}
