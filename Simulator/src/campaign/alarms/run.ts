import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@companion/core';
import { advertisementOf, createDice, EXAMPLE_THERAPY, PATIENT } from '../../testing';
import { count, demand, type Campaign, type Tally } from '../campaign';
import { createHousehold, type Household } from './household';
import { judgeScreens } from './judge-claims';
import type { Person } from './person';
import { SITUATIONS, type Situation } from './situations';
import { makeStory, settingFor, type Step, type Who } from './story';
import { dangerOf, LATE_MS } from './table';

const PAUSE_HOURS = 1;
const INJECTION_HOURS = 4;
/** Longer than the longest pause between two attempts to connect. */
const RECONNECT_MS = 100 * SECOND_MS;
const FAULT_STEPS: Step['do'][] = [
  'sensorStops',
  'burst',
  'outOfRange',
  'expiry',
  'unansweredBolus',
  'kill',
  'powerOff',
  'sleep',
  'offline',
  'clockJump',
  'serverClockJump',
  'serverDown',
];

interface Run extends Household {
  readonly outOfRange: Set<string>;
}

async function advance(run: Run, ms: number): Promise<void> {
  await run.rig.time.advance(ms);
  if (run.violation) throw run.violation;
}

/** A sleeping phone loses its links, as one does whose system has suspended the app. */
function setRanges({ rig, sensor, outOfRange }: Run): void {
  for (const { serial } of [...rig.patches, ...(sensor ? [sensor.device] : [])]) {
    rig.radio.setFaults(serial, { outOfRange: rig.isAsleep() || outOfRange.has(serial) });
  }
}

function isConnecting({ rig, patient, sensor, patch, outOfRange }: Run): boolean {
  if (!patient.isRunning()) return false;
  const { glucose, pump } = rig.engine;
  const wantsSensor = sensor && !outOfRange.has(sensor.device.serial);
  return (
    (wantsSensor === true && glucose.state.getState().sensor?.link !== 'connected') ||
    (patch?.isInReach() === true && pump.state.getState().patch?.link !== 'connected')
  );
}

/** Waits for the links, and then until all news is a minute old, so that no step races another. */
async function letConsequencesShow(run: Run): Promise<void> {
  const now = run.rig.time.clock.wallMs;
  const startedAtMs = (run.changedAtMs = now());
  await advance(run, SECOND_MS);
  while (isConnecting(run)) {
    demand(
      now() - Math.max(startedAtMs, run.patient.resumedAtMs()) < RECONNECT_MS,
      'a device in range was not connected again',
    );
    await advance(run, 5 * SECOND_MS);
  }
  while (now() <= run.changedAtMs + LATE_MS) {
    await advance(run, run.changedAtMs + LATE_MS + 2 * SECOND_MS - now());
  }
}

function readScreens(run: Run): void {
  const { patient, caregiver } = run;
  if (patient.isRunning()) judgeScreens(run, patient, patient.phone.engine.status.now());
  if (caregiver.isRunning())
    judgeScreens(run, caregiver, caregiver.phone.engine.care.statusOf(PATIENT.id));
}

function open(run: Run, person: Person): void {
  const { situations } = run.tally;
  if (!person.phone.isAlive() && Object.values(person.judge.of).some(({ sounds }) => sounds > 0))
    situations.add('startWithAlarmUnanswered');
  person.open((restart) => {
    situations.add(restart.aheadMs + restart.behindMs > 0 ? 'restartWithNewDate' : 'phoneRestart');
    if (person === run.patient) run.send([restart]);
  });
  setRanges(run);
  run.changedAtMs = run.rig.time.clock.wallMs();
  run.update();
}

function killAtWrite(run: Run, person: Person, after: number): void {
  const { hooks, time } = person.phone;
  hooks.onWrite = () => {
    if (after-- > 0) return;
    hooks.onWrite = undefined;
    count(run.tally.faults, 'killAtWrite');
    person.stop('kill');
    run.changedAtMs = time.clock.wallMs();
    time.clock.after(0, () => open(run, person));
  };
}

/** An action that the app died in would leave the judge unsure whether it was done. */
async function withoutKills({ phone }: Person, act: () => Promise<void> | void): Promise<void> {
  const { onWrite } = phone.hooks;
  phone.hooks.onWrite = undefined;
  await act();
  phone.hooks.onWrite = onWrite;
}

/** The person answers what the app lists as unanswered, or only what is in front of them. */
function answer(run: Run, who: Who, onlyFirst: boolean): void {
  const { phone, judge } = run[who];
  const { alerts } = phone.engine;
  const state = alerts.state.getState();
  const unanswered = state.alerts.filter(({ answered }) => !answered);
  const listed = new Set(unanswered.flatMap(({ alarm }) => dangerOf(alarm.code) ?? []));
  const first = dangerOf((state.takeover ?? state.banner)?.alarm.code ?? '');
  for (const danger of listed) {
    if (onlyFirst && danger !== first) continue;
    for (const { id, alarm } of unanswered) if (dangerOf(alarm.code) === danger) alerts.answer(id);
    judge.answered(danger);
    if (who === 'patient' && danger === 'bolus_corrected') run.patch?.answerCorrection();
  }
}

function useInjections(run: Run): void {
  const { alerts } = run.rig.engine;
  if (run.patient.judge.of.no_insulin.certainty !== 'sure') return;
  alerts.usingInjections(INJECTION_HOURS);
  const untilMs = run.rig.time.clock.wallMs() + INJECTION_HOURS * HOUR_MS;
  run.patient.judge.learn([{ about: 'injections', untilMs }]);
  run.send([{ about: 'injections', untilMs }]);
}

function setPaused({ caregiver: { phone, judge } }: Run, isPaused: boolean): void {
  judge.paused(phone.time.clock.wallMs() + (isPaused ? PAUSE_HOURS * HOUR_MS : 0));
  if (isPaused) phone.engine.alerts.pause(PATIENT.id, PAUSE_HOURS);
  else phone.engine.alerts.resume(PATIENT.id);
}

async function burst(run: Run, values: number[]): Promise<void> {
  const { sensor } = run;
  if (!sensor) return;
  await advance(run, sensor.halt());
  sensor.device.setHeld(true);
  for (const [index, mgdl] of values.entries()) {
    if (index > 0) await advance(run, sensor.everyMs);
    sensor.setLevel(mgdl);
    if (index < values.length - 1) sensor.halt();
  }
  sensor.device.setHeld(false);
}

function jumpClock(run: Run, person: Person, ms: number): void {
  if (Object.values(person.judge.of).some(({ certainty }) => certainty === 'sure'))
    run.tally.situations.add('clockJumpWithAlarm');
  person.setDate(ms);
}

function heal(run: Run): void {
  run.outOfRange.clear();
  run.patch?.device()?.setFaults({ silent: false, dropsReplies: false });
  run.rig.server.setUp(true);
  for (const person of [run.patient, run.caregiver]) {
    person.phone.network.setOnline(true);
    open(run, person);
  }
}

/** What a person does in the app. Nothing happens if it is not running. */
function act(run: Run, step: Step): Promise<void> | void {
  const isPause = step.do === 'pause' || step.do === 'resume';
  const person = 'who' in step ? run[step.who] : isPause ? run.caregiver : run.patient;
  if (!person.isRunning()) return;
  return withoutKills(person, () => {
    if (step.do === 'answer') return answer(run, step.who, step.onlyFirst);
    if (isPause) return setPaused(run, step.do === 'pause');
    if (step.do === 'useInjections') return useInjections(run);
    if (step.do === 'unansweredBolus') return run.patch?.sendUnansweredBolus(step.isTaken);
    if (step.do === 'removePatch') return run.patch?.remove(step.takesOff);
    return step.do === 'pairPatch' ? run.patch?.pair() : run.patch?.startBasal();
  });
}

async function playStep(run: Run, step: Step): Promise<void> {
  const { rig, sensor, patch } = run;
  switch (step.do) {
    case 'wait':
      return advance(run, step.min * MINUTE_MS);
    case 'glucose':
      await advance(run, sensor?.halt() ?? 0);
      return sensor?.setLevel(step.mgdl);
    case 'sensorStops':
      return void sensor?.halt();
    case 'burst':
      return burst(run, step.mgdl);
    case 'outOfRange':
      run.outOfRange.add(
        (step.device === 'sensor' ? sensor?.device : patch?.device())?.serial ?? '',
      );
      return setRanges(run);
    case 'patchFault':
      count(run.tally.faults, step.fault);
      if (step.fault === 'occlusion') return patch?.device()?.occlude();
      return patch?.device()?.drainTo(step.fault === 'empty' ? 0 : 9);
    case 'expiry':
      return patch?.expireIn(step.inMin * MINUTE_MS);
    case 'kill':
    case 'powerOff':
    case 'sleep':
      run[step.who].stop(step.do);
      return setRanges(run);

    case 'offline':
      return run[step.who].phone.network.setOnline(false);
    case 'killAtWrite':
      return killAtWrite(run, run[step.who], step.after);
    case 'clockJump':
      return jumpClock(run, run[step.who], step.ms);
    case 'serverClockJump':
      rig.server.skewMs += step.ms;
      return;
    case 'open':
      return open(run, run[step.who]);
    case 'serverDown':
      return rig.server.setUp(false);
    case 'heal':
      return heal(run);
    default:
      return act(run, step);
  }
}

async function setUp(seed: number, tally: Tally<Situation>): Promise<Run> {
  const setting = settingFor(createDice(seed));
  if (setting.sensorMin === 1) tally.situations.add('sensorEveryMinute');
  if (setting.sensorMin === 15) tally.situations.add('sensorEvery15Minutes');
  const household = createHousehold(seed, setting, tally);
  const { rig, sensor, patch } = household;
  rig.engine.settings.saveTherapy(EXAMPLE_THERAPY);
  await rig.radio.open();
  await patch?.pair();
  await patch?.startBasal();
  if (sensor) {
    rig.radio.add(sensor.device);
    await rig.time.until(rig.engine.glucose.pair('sensor', advertisementOf(sensor.device)));
    await rig.time.advance(SECOND_MS);
    sensor.setLevel(120);
  }
  await rig.time.advance(SECOND_MS);
  return Object.assign(household, { outOfRange: new Set<string>() });
}

async function play(seed: number, story: Step[], tally: Tally<Situation>): Promise<void> {
  const run = await setUp(seed, tally);
  for (const step of [...story, { do: 'heal' } as const]) {
    if (FAULT_STEPS.includes(step.do)) count(tally.faults, step.do);
    run.update();
    await playStep(run, step);
    run.update();
    await letConsequencesShow(run);
    readScreens(run);
  }
}

export const alarmCampaign: Campaign<Step, Situation> = { situations: SITUATIONS, makeStory, play };
