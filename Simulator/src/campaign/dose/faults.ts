import { MINUTE_MS, PATCH_REQUESTS, toUnits } from '@companion/core';
import type { SimulatedPatch } from '../../patch';
import { CLEAR_AIR } from '../../radio';
import { bindElsewhere, type Dice } from '../../testing';
import { count } from '../campaign';
import { boundPatch, mayHaveLostEntries, type Context } from './context';
import { damageSlot } from './damage';
import { watchRadio } from './observer';
import { addWatchedPatch, type FrameHold } from './patch-link';
import { PATCH_FAULTS, type Step } from './steps';

/** Faults that can stand between a cancel and the patch. Failing storage must not. */
const LINK_FAULTS: Step['do'][] = [
  'patchFault',
  'frameFault',
  'holdFrame',
  'killAtWrite',
  'killAtFrame',
];

const NO_COUNTDOWNS = { killAtWrite: Infinity, killAtFrame: Infinity, storageFails: Infinity };

/** Makes a story's faults happen, and counts them. */
export interface Faults {
  /** Lets faults reach the phone that the patient uses now. */
  attach(): void;
  addPatch(): SimulatedPatch;
  cause(step: Step): Promise<void> | void;
  heal(): void;
  /** No link fault has been caused since the last healing. */
  isLinkClear(): boolean;
  /** No link fault has been caused in the whole run, so no frame has ever been late. */
  wasLinkAlwaysClear(): boolean;
  hasLostWrites(): boolean;
}

export function createFaults(context: Context, dice: Dice): Faults {
  const { tally, clockHistory } = context;
  /** How many writes or frames pass before each fault. */
  const countdowns = { ...NO_COUNTDOWNS };
  let failingWrites = 0;
  let hold: FrameHold | undefined;
  /** Somebody else's patch, which hears every frame that this phone sends. */
  let otherPatch: SimulatedPatch | undefined;
  let isLinkClear = true;
  let wasLinkAlwaysClear = true;

  const hasLostWrites = (): boolean =>
    'storageFails' in tally.faults || 'killAtWrite' in tally.faults;

  /** The patient has confirmed a bolus in this instant, and it has not gone out. */
  function isAboutToSend(): boolean {
    const tap = context.confirmations.at(-1);
    return tap !== undefined && !tap.outcome && tap.transmissions === 0;
  }

  function countDownToKill(fault: 'killAtWrite' | 'killAtFrame'): void {
    if (countdowns[fault]-- > 0) return;
    countdowns[fault] = Infinity;
    count(tally.faults, fault);
    if (fault === 'killAtFrame' && isAboutToSend()) tally.situations.add('killBetweenSaveAndSend');
    context.rig.kill();
  }

  function attach(): void {
    const { hooks } = context.rig;
    const onSent = watchRadio(context);
    hooks.onSent = (serial, fragment) => {
      onSent(serial, fragment);
      otherPatch?.write(PATCH_REQUESTS, fragment);
    };
    hooks.onFrame = () => countDownToKill('killAtFrame');
    hooks.onWrite = (phase) => {
      countDownToKill('killAtWrite');
      if (phase === 'after' || countdowns.storageFails-- > 0 || failingWrites-- <= 0) return;
      count(tally.faults, 'storageFails');
      if (isAboutToSend()) tally.situations.add('saveFailsBeforeSend');
      throw new Error('The disk is full');
    };
  }

  function heal(): void {
    const { rig } = context;
    isLinkClear = true;
    hold = undefined;
    Object.assign(countdowns, NO_COUNTDOWNS);
    for (const patch of rig.patches) {
      const { faults } = patch.panel.getState();
      for (const fault of PATCH_FAULTS) if (faults[fault]) patch.setFaults({ [fault]: false });
      rig.radio.setFaults(patch.serial, CLEAR_AIR);
    }
  }

  async function sleep(patch: SimulatedPatch, ms: number, linkDrops: boolean): Promise<void> {
    const { rig } = context;
    const wasOutOfRange = rig.radio.panel.getState().faults[patch.serial]?.outOfRange === true;
    context.sleptMs += ms;
    rig.sleep();
    if (linkDrops) rig.radio.setFaults(patch.serial, { outOfRange: true });
    await rig.time.advance(ms);
    rig.radio.setFaults(patch.serial, { outOfRange: wasOutOfRange });
    context.wokeAtMs = rig.time.clock.wallMs();
    rig.wake();
  }

  function jumpClock(ms: number, utcOffsetMin: number): void {
    const { rig } = context;
    if (rig.engine.pump.insulinOnBoard().activeU > 0)
      tally.situations.add('clockJumpWithInsulinActive');
    clockHistory.dateChanges += 1;
    clockHistory.setForwardMs += Math.max(0, ms);
    rig.time.phone.skewMs += ms;
    rig.time.phone.utcOffsetMin = utcOffsetMin;
  }

  /** The app starts `upMs` after the phone does, so the uptime need not have fallen by then. */
  async function restartPhone(offMs: number, upMs: number, setMs: number): Promise<void> {
    const { rig, readings } = context;
    if (rig.engine.pump.insulinOnBoard().activeU > 0)
      tally.situations.add('phoneRestartWithInsulinActive');
    clockHistory.restarts += 1;
    clockHistory.setBackWhileOffMs += Math.max(0, -setMs);
    const uptimeMs = rig.time.clock.wallMs() - rig.time.phone.bootedMs;
    // T2: earlier readings are not filled in. One that was lost is fetched again, as a new one.
    if (upMs < uptimeMs - MINUTE_MS && !hasLostWrites()) {
      for (const reading of readings) reading.canDose &&= !reading.isHeld;
    }
    mayHaveLostEntries(context);
    rig.kill();
    if (setMs !== 0) jumpClock(setMs, rig.time.phone.utcOffsetMin);
    rig.time.phone.bootedMs = rig.time.clock.wallMs() + offMs;
    await rig.time.advance(offMs + upMs);
  }

  /** Faults that wait for a frame or a write are counted when they strike. */
  function arm(step: Step, patch: SimulatedPatch): void {
    switch (step.do) {
      case 'patchFault':
        count(tally.faults, step.fault);
        return patch.setFaults({ [step.fault]: true });
      case 'frameFault':
        return context.rig.radio.setFaults(patch.serial, { [step.fault]: true });
      case 'storageFails':
        failingWrites = step.writes;
        return void (countdowns.storageFails = step.after);
      case 'killAtWrite':
      case 'killAtFrame':
        return void (countdowns[step.do] = step.after);
      case 'network':
        return context.rig.network.setOnline(step.online);
      case 'heal':
        return heal();
      default:
        return;
    }
  }

  function cause(step: Step): Promise<void> | void {
    const { rig } = context;
    const patch = boundPatch(context) ?? rig.patches.at(-1);
    if (!patch) return;
    if (LINK_FAULTS.includes(step.do)) isLinkClear = wasLinkAlwaysClear = false;
    let lasting: Promise<void> | undefined;
    switch (step.do) {
      case 'holdFrame':
        hold = { ...step };
        break;
      case 'occlusion':
        patch.occlude();
        break;
      case 'empty':
        patch.drainTo(toUnits(step.leavePulses));
        break;
      case 'expiry':
        patch.expireIn(step.inMs);
        break;
      case 'secondPatch':
        otherPatch ??= bindElsewhere(rig.addPatch(), dice);
        break;
      case 'smallFrames':
        rig.radio.maxWriteBytes = 20;
        break;
      case 'kill':
        rig.kill();
        lasting = rig.time.advance(step.downMs);
        break;
      case 'sleep':
        lasting = sleep(patch, step.ms, step.linkDrops);
        break;
      case 'damagedSlot':
        rig.kill();
        context.damagedKeys.push(damageSlot(rig.stored, step));
        tally.situations.add('damagedSlot');
        break;
      case 'restartPhone':
        lasting = restartPhone(step.offMs, step.upMs, step.setMs);
        break;
      case 'serverClock':
        clockHistory[step.ms < 0 ? 'serverSetBackMs' : 'serverSetForwardMs'] += Math.abs(step.ms);
        rig.server.skewMs += step.ms;
        break;
      case 'clockJump':
        jumpClock(step.ms, step.utcOffsetMin);
        break;
      default:
        return arm(step, patch);
    }
    count(tally.faults, step.do);
    return lasting;
  }

  return {
    attach,
    addPatch: () => addWatchedPatch(context, () => hold),
    cause,
    heal,
    hasLostWrites,
    isLinkClear: () => isLinkClear,
    wasLinkAlwaysClear: () => wasLinkAlwaysClear,
  };
}
