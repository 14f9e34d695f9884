import type { Clock, SyncRecord } from '../model';
import {
  LOOKBACK_MS,
  periodSpan,
  STANDARD_RANGE,
  summarise,
  toChart,
  toSeries,
  type Period,
} from './trends';
import { fillSlice, missingSpan, openSlice, sliceEvents, type Slice } from './slice';
import type { Source } from './source';
import type { HistoryView, TrendsState } from './types';
import { createView } from './view';

export function createTrendsView(
  clock: Clock,
  source: Source,
  period: Period,
): HistoryView<TrendsState> {
  let nowMs = clock.wallMs();
  let span = periodSpan(clock, period);
  const open = (): Slice => openSlice({ ...span, fromMs: span.fromMs - LOOKBACK_MS });
  let slice = open();

  const counts = (record: SyncRecord): boolean => source.counts(record);

  return createView(clock, source, {
    adjust() {
      nowMs = clock.wallMs();
      span = periodSpan(clock, period);
      // Only a clock or zone that was set back makes a period start earlier than it did.
      if (span.fromMs - LOOKBACK_MS < slice.fromMs) slice = open();
      slice.fromMs = span.fromMs - LOOKBACK_MS;
      slice.toMs = span.toMs;
    },
    missingBeforeMs: () => missingSpan(source, slice) && source.completeFromMs(),
    fetchMissing: () => fillSlice(source, slice),
    compute({ accessRemoved, fetchedAtMs }) {
      const own = source.target();
      const target = own ?? STANDARD_RANGE;
      const range = { target, standardTarget: own === undefined };
      if (accessRemoved) slice = open();
      const records = sliceEvents(source, slice).filter(counts);
      const series = toSeries(records.concat(source.knownSince(records).filter(counts)), span);
      if (series.firstMs === Infinity) return range;
      const asOfMs = Math.max(fetchedAtMs ?? nowMs, series.readings.at(-1)?.atMs ?? 0);
      const summary = summarise({ series, span, asOfMs, target, zone: clock });
      const chart = toChart(series, span, clock);
      return { ...range, trends: { summary, chart, simulated: series.simulated } };
    },
  });
}
