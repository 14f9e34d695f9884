import type { Backend } from '../ports';
import { isEditable, recordMs, type RecordType } from '../model';
import type { Settings } from '../data/settings';
import type { RecordStore } from '../data/store';
import type { Sync } from '../data/sync';
import type { Source } from './source';

interface Options {
  userId: string;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
  sync: Pick<Sync, 'state'>;
  backend: Backend;
}

/** A patient's own records: the phone's store, and the server for what it dropped or still lacks. */
export function createOwnSource(options: Options, types: readonly RecordType[]): Source {
  const { userId, records, settings, sync, backend } = options;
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
    reachMs(toMs, count) {
      const reached = records.newest(types, toMs, count)[count - 1];
      return reached ? recordMs(reached) : -Infinity;
    },
    overrides: ({ type, id }) =>
      isEditable(type) &&
      (!isRestoring() || records.isDeleted(type, id) || !!records.find(type, id)),
    request: (query) => backend.history(userId, query),
    target: () => settings.state.getState().therapy,
    standing: () => ({ accessRemoved: false }),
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
