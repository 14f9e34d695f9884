import type { Care } from '../alarms/care';
import type { Clock, RecordType, Service, User } from '../model';
import type { Backend } from '../ports';
import type { Settings } from '../data/settings';
import { RECORD_TYPES, type RecordStore } from '../data/store';
import type { Sync } from '../data/sync';
import { TREND_TYPES } from './trends';
import { createFeed } from './feed';
import { createOwnSource } from './own-source';
import { createSharedSources } from './shared-sources';
import type { Source } from './source';
import { createTrendsView } from './trends-view';
import type { History } from './types';

interface HistoryOptions {
  user: Pick<User, 'id'>;
  clock: Clock;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
  sync: Pick<Sync, 'state'>;
  backend: Backend;
  /** A caregiver's, who then reads only those who share with them. */
  care?: Pick<Care, 'state' | 'accessRemoved'>;
}

export function createHistory(options: HistoryOptions): History & Service {
  const { user, clock, care } = options;
  const shared = care && createSharedSources({ ...options, care });
  const sourceOf = (types: readonly RecordType[], patientId: string): Source =>
    shared?.sourceOf(types, patientId) ?? createOwnSource({ ...options, userId: user.id }, types);
  return {
    trends: (patientId, period) =>
      createTrendsView(clock, sourceOf(TREND_TYPES, patientId), period),
    feed: (patientId, types = RECORD_TYPES) => createFeed(clock, sourceOf(types, patientId)),
    // Views hold the only timers, and each catches up when it is watched again.
    wake: () => undefined,
    stop: () => shared?.stop(),
  };
}
