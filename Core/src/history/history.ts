import type { Care } from '../alarms/care';
import type { Ages, Clock, RecordType, Service } from '../model';
import { RECORD_TYPES } from '../data/store';
import { TREND_TYPES } from './trends';
import { createFeed } from './feed';
import { createOwnSource, type OwnSourceOptions } from './own-source';
import { createSharedSources } from './shared-sources';
import type { Source } from './source';
import { createTrendsView } from './trends-view';
import type { History } from './types';

interface HistoryOptions extends OwnSourceOptions {
  clock: Clock;
  ages: Ages;
  /** A caregiver's, who then reads only those who share with them. */
  care?: Pick<Care, 'state' | 'statusOf' | 'accessRemoved'>;
}

export function createHistory(options: HistoryOptions): History & Partial<Service> {
  const { clock, care } = options;
  const shared = care && createSharedSources({ ...options, care });
  const sourceOf = (types: readonly RecordType[], patientId: string): Source =>
    shared?.sourceOf(types, patientId) ?? createOwnSource(options, types);
  return {
    trends: (patientId, period) =>
      createTrendsView(options, sourceOf(TREND_TYPES, patientId), period),
    feed: (patientId, types = RECORD_TYPES, pageEvents) =>
      createFeed(clock, sourceOf(types, patientId), pageEvents),
    stop: shared?.stop,
  };
}
