import { SECOND_MS } from '@companion/core';
import type { SimulatedPatch } from '../patch';
import { createDice, createRig, EXAMPLE_THERAPY, type Rig } from '../testing';
import { demand, judgeHalt, judgeNow, judgeRecords } from './judge';
import { createMishaps, type FaultCounts } from './mishaps';
import { bindElsewhere } from './neighbour';
import { createPatient, type Patient } from './patient';
import type { Step } from './story';
import { createWitness, Violation } from './witness';

/** Longer than any timeout and than the longest pause between connections. */
const RECOVERY_MS = 100 * SECOND_MS;

export interface RunResult {
  violation?: string;
  faults: FaultCounts;
  /** Boluses that a patch took during the story. */
  boluses: number;
}

function boundPatch(rig: Rig): SimulatedPatch | undefined {
  const serial = rig.engine.pump.state.getState().patch?.serial;
  return rig.patches.find((patch) => patch.serial === serial);
}

/** With no help from the patient but a new patch, the app must come to deliver again. */
async function recover(rig: Rig, patient: Patient): Promise<void> {
  const { time } = rig;
  const { pump, basal, calculator } = rig.engine;
  await time.advance(RECOVERY_MS);
  const { condition, reservoirU = 0, expiresAtMs = 0 } = pump.state.getState().patch ?? {};
  const spent =
    reservoirU < 1 || expiresAtMs - time.phone.skewMs < time.clock.wallMs() + RECOVERY_MS;
  if (condition !== 'ok' || spent) await time.until(patient.replace());
  demand(!calculator.block(), `no bolus is possible after healing: ${calculator.block()?.message}`);

  const ratesAgree = (): boolean =>
    (basal.rateNowUph() ?? 0) === boundPatch(rig)?.panel.getState().basalUph;
  const agreedBefore = ratesAgree();
  patient.act({ do: 'bolus', pulses: 1, carbsG: 0, taps: 1, retry: false });
  await time.advance(3 * SECOND_MS);
  const last = pump.state.getState().boluses[0]?.bolus;
  demand(last?.state === 'completed' && last.deliveredU === 0.05, 'the bolus after healing failed');
  // Twice, because a rate can change in the instant between the patch's clock and the phone's.
  demand(agreedBefore || ratesAgree(), 'the app shows another basal rate than the patch runs');
  await time.until(patient.remove());
}

export async function runStory(seed: number, story: Step[]): Promise<RunResult> {
  const rig = createRig(seed);
  const witness = createWitness(rig);
  const patient = createPatient(rig, witness);
  const mishaps = createMishaps(rig, () => bindElsewhere(rig.addPatch(), createDice(seed)));
  const result: RunResult = { faults: mishaps.counts, boluses: 0 };
  rig.hooks.onSent = (serial, fragment) => {
    witness.onSent(serial, fragment);
    mishaps.overhear(fragment);
  };

  function watch(): void {
    const { engine } = rig;
    const show = (): unknown =>
      rig.engine === engine && rig.isAlive() && witness.onShown(engine.pump.state.getState());
    engine.pump.state.subscribe(show);
    show();
  }

  function revive(): void {
    while (!rig.isAlive()) {
      rig.restart();
      watch();
    }
  }

  try {
    watch();
    rig.engine.settings.saveTherapy(EXAMPLE_THERAPY);
    await rig.time.until(patient.replace());
    patient.act({ do: 'program', ratesUph: [1.5, 0.8] });
    await rig.time.advance(SECOND_MS);

    for (const step of story) {
      const patch = boundPatch(rig) ?? rig.patches.at(-1);
      if (patch) mishaps.cause(step, patch);
      const isClear = mishaps.isCalm() && rig.engine.pump.state.getState().patch?.active;
      patient.act(step);
      if (patch && isClear) await judgeHalt(rig, step, patch);
      await rig.time.advance(step.do === 'wait' ? step.ms : step.do === 'kill' ? step.downMs : 0);
      revive();
      judgeNow(rig, witness);
    }
    result.boluses = rig.patches.reduce((sum, { ledger }) => sum + ledger.boluses.length, 0);

    mishaps.heal();
    await recover(rig, patient);
    judgeNow(rig, witness);
    // What counts is what was stored, not what this run of the app remembers.
    rig.restart();
    judgeNow(rig, witness);
    judgeRecords(rig, witness, patient.abandoned);
  } catch (error) {
    result.violation =
      error instanceof Violation ? error.message : `the app crashed: ${String(error)}`;
  }
  Object.assign(result.faults, rig.radio.counts.faults);
  return result;
}
