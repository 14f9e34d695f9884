import type { Board, LocalCode } from '../shared';
import { toIso, type Clock } from '../../model';

const LOCAL_CODES: readonly string[] = [
  'test',
  'server_silent',
  'alerts_ended',
] satisfies LocalCode[];

/** Raised by this phone, so the server has no such alarm to mark as seen. */
export function isLocal(code: string): boolean {
  return LOCAL_CODES.includes(code);
}

/** Cautions about the watching itself. They sound and are listed like any other. */
export interface LocalAlarms {
  isOpen(userId: string, code: LocalCode): boolean;
  raise(userId: string, code: LocalCode, message: string): void;
  end(userId: string, code: LocalCode): void;
}

export function createLocalAlarms(board: Board, clock: Clock, newId: () => string): LocalAlarms {
  const open = (userId: string, code: LocalCode): ReturnType<Board['open']> =>
    board.open().filter(({ alarm }) => alarm.userId === userId && alarm.code === code);

  function end(userId: string, code: LocalCode): void {
    for (const { alarm } of open(userId, code)) {
      board.take({ ...alarm, endedAt: toIso(clock.wallMs()) });
    }
  }

  return {
    isOpen: (userId, code) => open(userId, code).length > 0,
    end,
    raise(userId, code, message) {
      end(userId, code);
      const raisedAt = toIso(clock.wallMs());
      board.take({ id: newId(), userId, level: 'caution', code, message, raisedAt, seenBy: [] });
    },
  };
}
