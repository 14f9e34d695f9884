import {
  createTimer,
  formatUnits,
  HOUR_MS,
  LIMITS,
  SECOND_MS,
  type FormOutcome,
  type Outcome,
  type PatientEngine,
} from '@companion/core';
import { advertisementOf, EXAMPLE_THERAPY, type VirtualTime } from '../testing';
import type { World } from '../world';

const MAX_BOLUS_U = LIMITS.bolusU.max;
const PROGRAM = { name: 'Replay', segments: [{ startMinute: 0, rate: '0.80' }] };
/** A patch is changed before a bolus unless it will outlast it by this much, basal included. */
const SPARE_U = 1;
const SPARE_MS = HOUR_MS / 2;

/** A person who does what the screens would let them, through the engine's own intents. */
export interface Wearer {
  /** Does not move time itself, so it can run beside the others. */
  pairSensor(): Promise<void>;
  /** Changes a patch that has stopped. */
  attend(): Promise<void>;
  eat(carbs: string): Promise<void>;
  awaitBolus(): Promise<void>;
}

function must<T>(step: string, outcome: Outcome<T> | FormOutcome<T, string>): T {
  if (outcome.ok) return outcome.value;
  const cause = 'message' in outcome ? outcome.message : Object.values(outcome.errors).join(' ');
  throw new Error(`The engine refused to ${step}: ${cause}`);
}

export function createWearer(engine: PatientEngine, world: World, time: VirtualTime): Wearer {
  const { pump, basal, calculator, alerts } = engine;
  const therapy = { ...EXAMPLE_THERAPY, maxBolus: String(MAX_BOLUS_U) };
  must('save the settings', engine.settings.saveTherapy(therapy));
  // Every alert is answered at once, but only when the engine has finished raising it.
  const answerAll = createTimer(time.clock, () => {
    for (const { id, answered } of alerts.state.getState().alerts) if (!answered) alerts.answer(id);
  });
  alerts.state.subscribe(({ unanswered }) => unanswered > 0 && answerAll.start(0));

  async function awaitBolus(): Promise<void> {
    const giveUpMs = time.clock.wallMs() + HOUR_MS;
    while (pump.state.getState().boluses.some((tracked) => tracked.open)) {
      if (time.clock.wallMs() > giveUpMs) throw new Error('A bolus never finished.');
      await time.advance(SECOND_MS);
    }
  }

  async function changePatch(): Promise<void> {
    await awaitBolus();
    if (pump.state.getState().patch) must('remove the patch', await time.until(pump.removePatch()));
    const fresh = world.patches().find((patch) => !patch.panel.getState().paired);
    if (!fresh) throw new Error('No patch is on offer.');
    must('pair a patch', await time.until(pump.pair(advertisementOf(fresh))));
    const programId =
      basal.programs()[0]?.id ??
      must('save the program', await time.until(basal.saveProgram(PROGRAM)));
    must('start the program', await time.until(basal.activate(programId)));
  }

  function patchCanGive(doseU: number): boolean {
    const { active, reservoirU = 0, expiresAtMs = Infinity } = pump.state.getState().patch ?? {};
    const willLast = expiresAtMs - time.clock.wallMs() > SPARE_MS;
    return active === true && willLast && reservoirU >= doseU + SPARE_U;
  }

  return {
    awaitBolus,

    async pairSensor() {
      world.sensor.setPaused(true);
      must('pair the sensor', await engine.glucose.pair('sensor', advertisementOf(world.sensor)));
    },

    async attend() {
      if (!pump.state.getState().patch?.active) await changePatch();
    },

    async eat(carbs) {
      // The app sends no bolus while another runs, so a meal that follows closely waits for it.
      await awaitBolus();
      const form = { carbs };
      const suggest = (): number => must('suggest a dose', calculator.propose(form)).suggestedU;
      if (suggest() <= MAX_BOLUS_U && !patchCanGive(suggest())) await changePatch();
      const doseU = suggest();
      if (doseU === 0 || doseU > MAX_BOLUS_U) return;
      const review = must('review the dose', calculator.review(form, formatUnits(doseU)));
      must('send the dose', calculator.send(review, review.secondConfirmation.length > 0 ? 2 : 1));
    },
  };
}
