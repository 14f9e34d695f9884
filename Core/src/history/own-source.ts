import type { Backend } from '../ports';
import { isEditable, type RecordType, type User } from '../model';
import type { RealAccount, RecordStore, Settings, Sync } from '../data';
import type { PumpCore } from '../insulin/pump';
import type { Source } from './source';

export interface OwnSourceOptions {
  user: Pick<User, 'id'>;
  realAccount: RealAccount;
  pump?: Pick<PumpCore, 'openBasalSpan'>;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
  sync: Pick<Sync, 'state'>;
  backend: Backend;
}

/** A patient's own records: the phone's store, and the server for what it dropped or still lacks. */
export function createOwnSource(options: OwnSourceOptions, types: readonly RecordType[]): Source {
  const { user, realAccount, pump, records, settings, sync, backend } = options;
  const isRestoring = (): boolean => sync.state.getState().restoring !== undefined;

  return {
    types,
    completeFromMs() {
      if (isRestoring()) return Infinity;
      // The store never drops what a person wrote.
      const droppedBeforeMs = types.every(isEditable) ? 0 : records.completeFromMs();
      return droppedBeforeMs === 0 ? -Infinity : droppedBeforeMs;
    },
    between: ({ fromMs, toMs }) => records.between(types, fromMs, toMs),
    newest: (toMs, count) => records.newest(types, toMs, count),
    allOf: (type) => records.between([type], -Infinity, Infinity),
    knownSince() {
      const data = pump?.openBasalSpan();
      if (!data) return [];
      return [{ type: 'basalSpan', id: 'open', updatedAt: data.endedAt, deleted: false, data }];
    },
    counts: realAccount.counts,
    overrides: ({ type, id }) =>
      isEditable(type) &&
      (!isRestoring() || records.isDeleted(type, id) || !!records.find(type, id)),
    request: (query) => backend.history(user.id, query),
    target: () => settings.state.getState().therapy,
    status: () => ({ accessRemoved: false }),
    subscribe(listener) {
      const subscriptions = [
        records.subscribe(listener),
        settings.state.subscribe(listener),
        sync.state.subscribe((now, before) => {
          if (now.restoring !== before.restoring) listener();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    refresh: () => undefined,
  };
}
