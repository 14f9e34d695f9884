import type { Notifier } from '../ports';
import type { Board } from './board';
import { unheeded } from './bookings';
import { stopUseNotice, type StandingStop } from './stop-use';

/** Keeps Home's stop-use notices, and a notification for each, equal to those that stand. */
export function createStopUseDisplay(
  board: Board,
  notifier: Notifier,
): (stops: readonly StandingStop[]) => void {
  let shown: readonly StandingStop[] | undefined;
  const keyOf = ({ side }: StandingStop): string => `stop-use:${side}`;

  return (stops) => {
    if (stops === shown) return;
    // Those that stand at the start were shown by an earlier run.
    const before = shown ?? stops;
    shown = stops;
    board.setExtras({ stopUse: stops.map(stopUseNotice) });
    for (const stop of before) {
      if (!stops.some(({ side }) => side === stop.side)) unheeded(notifier.dismiss(keyOf(stop)));
    }
    for (const stop of stops) {
      if (before.some(({ raisedAt }) => raisedAt === stop.raisedAt)) continue;
      const { title, body } = stopUseNotice(stop);
      // The warning that brought it makes the sound, or is in its quiet period.
      unheeded(notifier.show({ key: keyOf(stop), level: 'warning', title, body, silent: true }));
    }
  };
}
