import type { Clock } from '../model';
import {
  LOOKBACK_MS,
  periodSpan,
  STANDARD_RANGE,
  summarise,
  toChart,
  toSeries,
  type Period,
} from './trends';
import {
  fetchSpan,
  fillSegment,
  lackingSpan,
  openSegment,
  segmentEvents,
  type Segment,
} from './segment';
import type { Source } from './source';
import type { HistoryView, TrendsState } from './types';
import { createView } from './view';

export function createTrendsView(
  clock: Clock,
  source: Source,
  period: Period,
): HistoryView<TrendsState> {
  let span = periodSpan(clock, period);
  const open = (): Segment => openSegment({ ...span, fromMs: span.fromMs - LOOKBACK_MS });
  let segment = open();
  let serverHasEarlier = false;

  return createView(clock, source, {
    adjust() {
      span = periodSpan(clock, period);
      // Only a clock or zone that was set back makes a period start earlier than it did.
      if (span.fromMs - LOOKBACK_MS < segment.fromMs) segment = open();
      segment.fromMs = span.fromMs - LOOKBACK_MS;
      segment.toMs = span.toMs;
    },
    lacksBeforeMs: () => lackingSpan(source, segment) && source.completeFromMs(),
    async fill() {
      const before = { fromMs: -Infinity, toMs: span.fromMs };
      const [earlier] = await Promise.all([
        serverHasEarlier || fetchSpan(source, before, 1),
        fillSegment(source, segment),
      ]);
      serverHasEarlier = earlier === true || earlier.records.length > 0;
    },
    compute({ accessRemoved, fetchedAtMs }) {
      const own = source.target();
      const target = own ?? STANDARD_RANGE;
      const range = { target, standardTarget: own === undefined };
      if (accessRemoved) segment = open();
      const series = toSeries(segmentEvents(source, segment), span);
      if (series.firstMs === Infinity) return range;
      // Days that are missing must not dilute the averages any more than days before the first.
      const hasEarlier =
        !lackingSpan(source, segment) &&
        (serverHasEarlier || source.reachMs(span.fromMs, 1) > -Infinity);
      const asOfMs = fetchedAtMs ?? clock.wallMs();
      const summary = summarise({ series, span, asOfMs, hasEarlier, target, zone: clock });
      const chart = toChart(series, span, clock);
      return { ...range, trends: { summary, chart, simulated: series.simulated } };
    },
  });
}
