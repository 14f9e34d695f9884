import { decodeRequest, joinFragments, TAG_BYTES, toPulses, type PumpState } from '@companion/core';
import type { Rig } from '../testing';

/** One tap on the last confirmation, however many times the finger came down. */
export interface Confirmation {
  pulses: number;
  actionHours: number;
  transmissions: number;
}

export interface Transmission {
  serial: string;
  commandId: number;
  atMs: number;
  confirmation: Confirmation;
  recordId: string;
}

export class Violation extends Error {}

/** Watches the air and the screen from outside the app, and outlives its deaths. */
export interface Witness {
  readonly transmissions: Transmission[];
  /** Pulses by record id, for each bolus whose outcome the app has shown as final. */
  readonly claims: Map<string, number>;
  readonly problems: string[];
  /** Bolus commands may go on the air only while `send` runs. */
  confirming(confirmation: Confirmation, send: () => void): void;
  onSent(serial: string, fragment: Uint8Array): void;
  onShown(state: PumpState): void;
}

export function createWitness(rig: Rig): Witness {
  const transmissions: Transmission[] = [];
  const claims = new Map<string, number>();
  const problems: string[] = [];
  const joiners = new Map<string, (fragment: Uint8Array) => void>();
  let current: Confirmation | undefined;
  let wasOpen = false;

  function onFrame(serial: string, frame: Uint8Array): void {
    const action = decodeRequest(frame.subarray(0, -TAG_BYTES))?.action;
    if (action?.kind !== 'bolus') return;
    if (!current) return void problems.push('a bolus was transmitted without a confirmation');
    if (++current.transmissions > 1) problems.push('one confirmation was transmitted twice');
    if (action.pulses !== current.pulses)
      problems.push('another dose than the confirmed one was sent');
    if (wasOpen)
      problems.push('a bolus was sent while another was pending, running or unconfirmed');
    const deviceId = rig.engine.pump.state.getState().patch?.deviceId;
    transmissions.push({
      serial,
      commandId: action.id,
      atMs: rig.time.clock.wallMs(),
      confirmation: current,
      recordId: `${deviceId}:${action.id}`,
    });
  }

  return {
    transmissions,
    claims,
    problems,

    confirming(confirmation, send) {
      wasOpen = rig.engine.pump.state.getState().boluses.some(({ open }) => open);
      current = confirmation;
      send();
      current = undefined;
    },

    onSent(serial, fragment) {
      const join = joiners.get(serial) ?? joinFragments((frame) => onFrame(serial, frame));
      joiners.set(serial, join);
      join(fragment);
    },

    onShown({ boluses }) {
      for (const { id, open, bolus } of boluses) {
        // A bolus that was never saved leaves its id free for another.
        if (open || bolus.unconfirmed || bolus.failure === 'notSaved') continue;
        const pulses = toPulses(bolus.deliveredU);
        if ((claims.get(id) ?? pulses) !== pulses) problems.push('a final amount changed');
        claims.set(id, pulses);
      }
    },
  };
}
