import { dateMs, type Ages, type Clock } from '../model';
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
  { clock, ages }: { clock: Clock; ages: Ages },
  source: Source,
  period: Period,
): HistoryView<TrendsState> {
  let nowMs = dateMs(clock);
  let span = periodSpan(clock, period);
  const open = (): Slice => openSlice({ ...span, fromMs: span.fromMs - LOOKBACK_MS });
  let slice = open();

  return createView(clock, source, {
    adjust() {
      nowMs = dateMs(clock);
      span = periodSpan(clock, period);
      // Only a clock or zone that was set back makes a period start earlier than it did.
      if (span.fromMs - LOOKBACK_MS < slice.fromMs) slice = open();
      slice.fromMs = span.fromMs - LOOKBACK_MS;
      slice.toMs = span.toMs;
    },
    missingBeforeMs: () => missingSpan(source, slice) && source.completeFromMs(),
    fetchMissing: () => fillSlice(source, slice),
    compute({ accessRemoved, fetched }) {
      if (accessRemoved) slice = open();
      const records = sliceEvents(source, slice).filter(source.counts);
      const since = source.knownSince(records).filter(source.counts);
      const series = toSeries(records.concat(since), span);
      if (series.firstMs === Infinity) return {};
      const own = source.target();
      const target = own ?? STANDARD_RANGE;
      const fetchedMs = nowMs - (fetched ? ages.of(fetched).mostMs : 0);
      const asOfMs = Math.max(fetchedMs, series.readings.at(-1)?.atMs ?? 0);
      const summary = summarise({ series, span, asOfMs, target, zone: clock });
      const chart = toChart(series, span, clock);
      const { simulated } = series;
      return { trends: { summary, chart, simulated, target, standardTarget: !own } };
    },
  });
}
