import { decodeRequest, joinFragments, TAG_BYTES, toPulses, type PumpState } from '@companion/core';
import { Violation } from '../campaign';
import { pumpState, type Confirmation, type Context } from './context';

// Watches the radio and the screen from outside the app.

function report(context: Context, rule: string | false | undefined): void {
  if (rule) context.violation ??= new Violation(rule);
}

/** The app may transmit before it has answered the tap, and so before it has named the bolus. */
function confirmationOf({ confirmations }: Context, recordId: string): Confirmation | undefined {
  return confirmations.findLast(({ outcome }) => !outcome || outcome.recordId === recordId);
}

function noteBolus(
  context: Context,
  serial: string,
  command: { id: number; pulses: number },
): void {
  const { rig, transmissions, shownFinal, damagedKeys } = context;
  const recordId = `${pumpState(context).patch?.deviceId}:${command.id}`;
  const confirmation = confirmationOf(context, recordId);
  if (!confirmation) return report(context, 'a bolus was sent without a confirmation');

  confirmation.transmissions += 1;
  const isSaved = [...rig.stored.values()].some((text) => text.includes(recordId));
  const before = transmissions.findLast((earlier) => earlier.serial === serial);
  // Damage can take a bolus off the screen before its outcome is shown.
  const isBeforeOpen = before && !shownFinal.has(before.recordId) && damagedKeys.length === 0;
  report(context, confirmation.transmissions > 1 && 'one confirmation was sent twice');
  report(
    context,
    command.pulses !== confirmation.pulses && 'another dose than the confirmed one was sent',
  );
  report(context, confirmation.objection);
  report(context, isBeforeOpen && 'a bolus was sent before the outcome of the last was known');
  report(context, !isSaved && 'a bolus was sent before it was saved');
  const atMs = rig.time.clock.wallMs();
  transmissions.push({ serial, commandId: command.id, recordId, atMs, confirmation });
}

/** Gives the listener for each fragment that the phone sends. */
export function watchRadio(context: Context): (serial: string, fragment: Uint8Array) => void {
  const joiners = new Map<string, (fragment: Uint8Array) => void>();

  function onFrame(serial: string, frame: Uint8Array): void {
    const action = decodeRequest(frame.subarray(0, -TAG_BYTES))?.action;
    if (action?.kind === 'bolus') noteBolus(context, serial, action);
    const undoesStop = action?.kind === 'tempBasal' && action.percent > 0 && context.isStopWanted;
    report(context, undoesStop && 'an earlier basal change undid a stop');
  }

  return (serial, fragment) => {
    const join = joiners.get(serial) ?? joinFragments((frame) => onFrame(serial, frame));
    joiners.set(serial, join);
    join(fragment);
  };
}

/** Notes every outcome that this run of the app shows as final. */
export function watchScreen(context: Context): void {
  const { rig, shownFinal } = context;
  const { engine } = rig;

  function onShown({ boluses }: PumpState): void {
    if (rig.engine !== engine || !rig.isAlive()) return;
    for (const { id, open, bolus } of boluses) {
      // A bolus that was never saved leaves its id free for another.
      if (open || bolus.unconfirmed || bolus.failure === 'notSaved') continue;
      const pulses = toPulses(bolus.deliveredU);
      report(context, (shownFinal.get(id) ?? pulses) !== pulses && 'a final amount changed');
      shownFinal.set(id, pulses);
    }
  }

  engine.pump.state.subscribe(onShown);
  onShown(engine.pump.state.getState());
}
