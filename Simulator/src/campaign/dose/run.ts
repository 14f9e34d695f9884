import { SECOND_MS } from '@companion/core';
import { createDice, createRig } from '../../testing';
import { count, demand, type Campaign, type Tally } from '../campaign';
import {
  boundPatch,
  hasOpenBolus,
  mayHaveLostEntries,
  pumpState,
  SITUATIONS,
  type Context,
  type Situation,
} from './context';
import { createFaults, type Faults } from './faults';
import { judgeCommands, judgeHalt } from './judge-commands';
import { judgeInsulin } from './judge-insulin';
import { judgeRecords } from './judge-records';
import { judgeMeals } from './meals';
import { watchScreen } from './observer';
import { createPatient, type Patient } from './patient';
import { plainBolus, type Step } from './steps';
import { makeStory } from './story';

/** Longer than any timeout and than the longest pause between connections. */
const RECOVERY_MS = 100 * SECOND_MS;
const JUST_AWAKE_MS = 2 * SECOND_MS;

/** These only prepare a fault, so there is nothing new to judge after them. */
const PREPARATIONS: Step['do'][] = [
  'patchFault',
  'frameFault',
  'holdFrame',
  'killAtWrite',
  'killAtFrame',
  'storageFails',
  'smallFrames',
  'secondPatch',
  'serverClock',
  'heal',
  'review',
];

interface Run {
  context: Context;
  faults: Faults;
  patient: Patient;
}

function restartIfDead({ context, faults }: Run): void {
  const { rig } = context;
  while (!rig.isAlive()) {
    const isTroubled = context.clockHistory.dateChanges + context.damagedKeys.length > 0;
    if (isTroubled || faults.hasLostWrites()) mayHaveLostEntries(context);
    rig.restart();
    watchScreen(context);
    if (hasOpenBolus(context)) context.tally.situations.add('restartWithBolusOpen');
  }
}

function judge({ context }: Run): void {
  judgeCommands(context);
  judgeInsulin(context);
}

function countRadioFaults({ rig, tally }: Context): void {
  for (const [fault, times] of Object.entries(rig.radio.counts.faults))
    count(tally.faults, fault, times);
}

/** The patient loses the phone, signs in on another, and replaces the patch from there. */
async function switchPhone(run: Run): Promise<void> {
  const { context, faults, patient } = run;
  const { time } = context.rig;
  faults.heal();
  countRadioFaults(context);
  context.rig.powerOff();
  context.rig = context.rig.addPhone({ screenLock: patient.screenLock });
  context.damagedKeys.length = 0;
  mayHaveLostEntries(context);
  context.readings.length = 0;
  context.tally.situations.add('secondPhone');
  patient.ownPatches.clear();
  faults.attach();
  watchScreen(context);
  await time.advance(SECOND_MS);
  judge(run);
  await time.until(patient.replacePatch());
}

/** Sleep alone is no reason for a dose to fail. */
async function judgeDoseOnWaking({ context, faults }: Run): Promise<void> {
  context.tally.situations.add('doseJustAfterSleep');
  if (!faults.wasLinkAlwaysClear()) return;
  await context.rig.time.advance(SECOND_MS);
  const [latest] = pumpState(context).boluses;
  demand(latest?.bolus.failure !== 'tooLate', 'a bolus on a clear link was refused as too late');
}

/** The key is stored twice, so one damaged value cannot cost it (D13). */
function judgeKeyKept(run: Run, deviceId: string): void {
  const { context, faults } = run;
  restartIfDead(run);
  // A write that failed or was cut off may have left only one copy.
  if (context.damagedKeys.length > 1 || faults.hasLostWrites()) return;
  demand(pumpState(context).patch?.deviceId === deviceId, "a damaged value cost the patch's key");
}

async function playStep(run: Run, step: Step): Promise<void> {
  const { context, faults, patient } = run;
  const { time } = context.rig;
  if (step.do === 'switchPhone') return switchPhone(run);
  const bound = pumpState(context).patch;
  await faults.cause(step);
  if (step.do === 'damagedSlot' && bound) judgeKeyKept(run, bound.deviceId);

  const clearTo = faults.isLinkClear() && pumpState(context).patch?.active && boundPatch(context);
  await patient.act(step);
  if (clearTo) await judgeHalt(context, step, clearTo);
  if (step.do === 'bolus' && time.clock.wallMs() - context.wokeAtMs <= JUST_AWAKE_MS)
    await judgeDoseOnWaking(run);
  await time.advance(step.do === 'wait' ? step.ms : 0);
}

/** With no help from the patient but a new patch and lost settings, the app must deliver again. */
async function recover({ context, faults, patient }: Run): Promise<void> {
  const { time, engine } = context.rig;
  const { basal, calculator, settings } = engine;
  faults.heal();
  await time.advance(RECOVERY_MS);
  if (!settings.state.getState().therapy) await patient.enterSettings();
  const { condition, reservoirU = 0 } = pumpState(context).patch ?? {};
  // A patch can expire or block between two reports, so this asks the patch as well as the phone.
  const worn = boundPatch(context);
  const isSpent = reservoirU < 1 || (worn?.lifeLeftMs() ?? 0) < RECOVERY_MS;
  const hasHalted = condition !== 'ok' || worn?.panel.getState().condition !== 'ok';
  if (hasHalted || isSpent) await time.until(patient.replacePatch());
  demand(
    !calculator.block(),
    'no bolus is possible after healing',
    () => calculator.block()?.message ?? '',
  );

  // Damage can cost the phone its copy of the program. It must then show no rate, not a wrong one.
  const isLost = context.damagedKeys.length > 0 && basal.rateNowUph() === undefined;
  const ratesAgree = (): boolean =>
    isLost || (basal.rateNowUph() ?? 0) === boundPatch(context)?.panel.getState().basalUph;
  const agreedBefore = ratesAgree();
  await patient.act(plainBolus(1));
  await time.advance(3 * SECOND_MS);
  const last = pumpState(context).boluses[0]?.bolus;
  demand(last?.state === 'completed' && last.deliveredU === 0.05, 'the bolus after healing failed');
  // Twice, because a rate can change in the instant between the patch's clock and the phone's.
  demand(agreedBefore || ratesAgree(), 'the app shows another basal rate than the patch runs');
  await time.until(patient.removePatch());
}

async function setUp(seed: number, story: Step[], tally: Tally<Situation>): Promise<Run> {
  // A later phone can know that there was a patch only if the server has heard of one.
  const online = story.some((step) => step.do === 'switchPhone');
  const context: Context = {
    tally,
    rig: createRig(seed, {
      online,
      screenLock: { ask: (reason) => patient.screenLock.ask(reason) },
    }),
    confirmations: [],
    transmissions: [],
    injections: [],
    eventTimesMs: new Map(),
    shownFinal: new Map(),
    removedUnanswered: new Set(),
    damagedKeys: [],
    wokeAtMs: -Infinity,
    readings: [],
    meals: [],
    isStopWanted: false,
    sleptMs: 0,
    clockHistory: {
      restarts: 0,
      setBackWhileOffMs: 0,
      dateChanges: 0,
      setForwardMs: 0,
      serverSetBackMs: 0,
      serverSetForwardMs: 0,
    },
  };
  const faults = createFaults(context, createDice(seed));
  const patient: Patient = createPatient(context, faults.addPatch);
  const { time, network } = context.rig;
  faults.attach();
  watchScreen(context);
  await patient.enterSettings();
  await time.until(patient.replacePatch());
  await patient.act({ do: 'program', ratesUph: [1.5, 0.8] });
  await time.advance(SECOND_MS);
  network.setOnline(false);
  return { context, faults, patient };
}

async function play(seed: number, story: Step[], tally: Tally<Situation>): Promise<void> {
  const run = await setUp(seed, story, tally);
  const { context, patient } = run;
  for (const step of story) {
    await playStep(run, step);
    restartIfDead(run);
    if (!PREPARATIONS.includes(step.do)) judge(run);
  }
  for (const { ledger } of context.rig.patches)
    count(tally.totals, 'boluses', ledger.boluses.length);
  countRadioFaults(context);

  // Reading an age can write, so the judge itself may have set off a kill that was waiting.
  restartIfDead(run);
  await recover(run);
  judge(run);

  judgeMeals(context);
  judgeRecords(context, patient.ownPatches);
}

export const doseCampaign: Campaign<Step, Situation> = { situations: SITUATIONS, makeStory, play };
