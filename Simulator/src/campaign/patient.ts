import { formatUnits, toUnits, type Review } from '@companion/core';
import { advertisementOf, type Rig } from '../testing';
import type { Step } from './story';
import type { Confirmation, Witness } from './witness';

/** Does a story's user actions through the engine, as the screens would. */
export interface Patient {
  /** Device ids of patches that were removed without answering. */
  readonly abandoned: Set<string>;
  act(step: Step): void;
  /** Removes the patch, if there is one. Never settles if the app dies meanwhile. */
  remove(): Promise<void>;
  replace(): Promise<void>;
}

export function createPatient(rig: Rig, witness: Witness): Patient {
  const abandoned = new Set<string>();
  let held: { review: Review; confirmation: Confirmation } | undefined;

  function review(pulses: number, carbsG = 0, retryOf?: string): typeof held {
    const form = { carbs: String(carbsG), retryOf };
    const outcome = rig.engine.calculator.review(form, formatUnits(toUnits(pulses)));
    const confirmation = { pulses, actionHours: 0, transmissions: 0 };
    return outcome.ok ? { review: outcome.value, confirmation } : undefined;
  }

  function send(reviewed: typeof held): void {
    if (!reviewed) return;
    const { calculator, settings } = rig.engine;
    if (reviewed.confirmation.transmissions === 0) {
      reviewed.confirmation.actionHours = settings.state.getState().therapy?.actionHours ?? 0;
    }
    witness.confirming(reviewed.confirmation, () => calculator.send(reviewed.review, 2));
  }

  async function program(ratesUph: number[]): Promise<void> {
    const { basal } = rig.engine;
    // The second rate starts half an hour after the story does.
    const segments = ratesUph.map((rate, index) => ({
      startMinute: index * 750,
      rate: formatUnits(rate),
    }));
    const running = basal.programs().find(({ active }) => active);
    const saved = await basal.saveProgram({ name: 'Day', segments }, running?.id);
    if (saved.ok && !running) await basal.activate(saved.value);
  }

  async function remove(): Promise<void> {
    const { pump } = rig.engine;
    const deviceId = pump.state.getState().patch?.deviceId;
    const removed = await pump.removePatch();
    if (deviceId && removed.ok && removed.value === 'unanswered') abandoned.add(deviceId);
    pump.confirmOffBody();
  }

  async function replace(): Promise<void> {
    const { pump } = rig.engine;
    await remove();
    await pump.pair(advertisementOf(rig.addPatch()));
  }

  function act(step: Step): void {
    const { pump, basal, settings } = rig.engine;
    switch (step.do) {
      case 'bolus': {
        const retryOf = step.retry ? pump.state.getState().boluses[0]?.id : undefined;
        const reviewed = review(step.pulses, step.carbsG, retryOf);
        for (let tap = 0; tap < step.taps; tap++) send(reviewed);
        return;
      }
      case 'review':
        held = review(step.pulses);
        return;
      case 'sendReviewed':
        return send(held);
      case 'cancel':
        return pump.cancelBolus();
      case 'tempBasal':
        return void basal.startTemp(step);
      case 'cancelTemp':
        return basal.cancelTemp();
      case 'program':
        return void program(step.ratesUph);
      case 'actionHours':
        return void settings.saveTherapy({
          ...settings.therapyForm(),
          actionHours: String(step.hours),
        });
      case 'wake':
        rig.engine.wake();
        return pump.refresh();
      case 'replacePatch':
        return void replace();
      default:
        return;
    }
  }

  return { abandoned, act, remove, replace };
}
