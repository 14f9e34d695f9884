import {
  ALREADY_PAIRED,
  answerPairingOffer,
  createSeal,
  createTimer,
  decodeRequest,
  encodeReport,
  HEARTBEAT_MS,
  isPairingOffer,
  joinFragments,
  makeX25519Pair,
  PATCH_REPORTS,
  PATCH_SERVICE,
  PROTOCOL_VERSION,
  toFragments,
  toPulses,
  toUnits,
  type Clock,
  type MakeKeyPair,
  type PatchAction,
  type Random,
  type Seal,
  type Storage,
} from '@companion/core';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Central } from '../radio';
import { openSaved } from '../saved';
import { makeReport, handleRequest } from './firmware';
import { creditPerMs, halt, nextPulseMs, nextStepMs, runUntil } from './motor';
import { newPatchState, type PatchState } from './state';
import type { PatchPanel, SimulatedPatch } from './types';

const OFFERS_KEPT = 4;

export interface SimulatedPatchOptions {
  serial: string;
  clock: Clock;
  random: Random;
  /** With storage, it goes on from its saved state, as if it had run in the meantime. */
  storage?: Storage;
  makeKeyPair?: MakeKeyPair;
}

interface Saved {
  state: PatchState;
  savedAtMs: number;
}

export function createSimulatedPatch(options: SimulatedPatchOptions): SimulatedPatch {
  const { serial, clock, random, storage, makeKeyPair = makeX25519Pair } = options;
  const slot = openSaved(storage, `patch.${serial}`, z.custom<Saved>());
  const saved = slot.value;
  const state = saved?.state ?? newPatchState();
  const awayMs = saved ? Math.max(0, clock.wallMs() - saved.savedAtMs) : 0;
  // While it runs it follows the monotonic clock, so setting the phone's date does not move it.
  let zeroMs = clock.bootMs() - state.clockMs - awayMs;
  let seal = state.key ? createSeal(hexToBytes(state.key)) : undefined;
  let central: Central | undefined;
  let historyFrom = 0;
  let reported = { atMs: 0, facts: '' };
  const nextStep = createTimer(clock, () => update());

  function describe(): PatchPanel {
    const pulses = state.ledger.boluses.reduce((sum, bolus) => sum + bolus.pulseTimesMs.length, 0);
    return {
      serial,
      paired: seal !== undefined,
      condition: state.condition,
      reservoirU: toUnits(state.reservoirPulses),
      bolusU: toUnits(pulses),
      basalUph: toUnits(creditPerMs(state)) / 100,
      bolusCommands: state.ledger.bolusCommandIds.length,
      fast: state.fast,
      faults: state.faults,
    };
  }
  const panel = createStore(describe);

  function transmit(frame: Uint8Array): void {
    if (!central || state.faults.silent || state.muted) return;
    for (const fragment of toFragments(frame, central.maxNotifyBytes)) {
      central?.notify(PATCH_REPORTS, fragment);
    }
  }

  function reportedFacts(): string {
    return `${state.events.length} ${state.bolus?.given} ${state.condition} ${state.expiresAtMs}`;
  }

  function report(echo: number): void {
    reported = { atMs: state.clockMs, facts: reportedFacts() };
    if (seal && central) transmit(seal.close(encodeReport(makeReport(state, echo, historyFrom))));
  }

  /** Catches up with the clock, makes a change, and tells the phone of anything new. */
  function update(change?: () => void): void {
    if (seal) runUntil(state, Math.floor(clock.bootMs() - zeroMs));
    change?.();
    nextStep.cancel();
    if (seal) {
      if (reportedFacts() !== reported.facts || state.clockMs >= reported.atMs + HEARTBEAT_MS)
        report(0);
      const dueMs = Math.min(nextStepMs(state), central ? reported.atMs + HEARTBEAT_MS : Infinity);
      if (dueMs < Infinity) nextStep.start(dueMs - state.clockMs);
    }
    slot.write({ state, savedAtMs: clock.wallMs() });
    panel.setState(describe());
  }

  function answerOffer(frame: Uint8Array): void {
    if (seal) return transmit(ALREADY_PAIRED);
    const agreed = answerPairingOffer(frame, makeKeyPair(random), serial);
    if (!agreed) return;
    state.offeredKeys = [bytesToHex(agreed.key), ...state.offeredKeys].slice(0, OFFERS_KEPT);
    transmit(agreed.answer);
  }

  function bindTo(frame: Uint8Array): Seal | undefined {
    state.key = state.offeredKeys.find((key) => createSeal(hexToBytes(key)).open(frame));
    if (!state.key) return undefined;
    state.offeredKeys = [];
    state.ledger.activatedAtMs = clock.wallMs();
    zeroMs = clock.bootMs();
    return createSeal(hexToBytes(state.key));
  }

  function ignores({ kind }: PatchAction): boolean {
    if (kind === 'read' || kind === 'stop') return false;
    return kind === 'cancel' ? state.faults.ignoresCancel : state.faults.neverAcknowledges;
  }

  function receive(frame: Uint8Array): void {
    if (state.faults.silent) return;
    if (isPairingOffer(frame)) return answerOffer(frame);
    seal ??= bindTo(frame);
    const body = seal?.open(frame);
    const request = body && decodeRequest(body);
    if (!request) return;
    const { action } = request;
    if (action.kind === 'bolus') state.ledger.bolusCommandIds.push(action.id);
    if (ignores(action)) return;
    if (state.faults.dropsReplies && action.kind !== 'read') state.muted = true;
    historyFrom = request.historyFrom;
    handleRequest(state, action);
    report(request.nonce);
  }

  const onFragment = joinFragments((frame) => update(() => receive(frame)));
  update();

  return {
    serial,
    services: [PATCH_SERVICE],
    panel,
    ledger: state.ledger,
    connect: (connected) => update(() => (central = connected)),
    disconnect: () => update(() => (central = undefined)),
    read: () => Uint8Array.of(PROTOCOL_VERSION),
    write: (_, bytes) => onFragment(bytes),
    setFaults: (faults) =>
      update(() => {
        state.faults = { ...state.faults, ...faults };
        state.muted &&= state.faults.dropsReplies;
        report(0);
      }),
    setFast: (fast) =>
      update(() => {
        state.fast = fast;
        if (state.bolus)
          state.bolus.nextPulseMs = Math.min(state.bolus.nextPulseMs, nextPulseMs(state));
      }),
    occlude: () => update(() => halt(state, 'occluded')),
    drainTo: (reservoirU) =>
      update(() => {
        state.reservoirPulses = Math.min(state.reservoirPulses, toPulses(reservoirU));
        if (state.reservoirPulses === 0) halt(state, 'empty');
        report(0);
      }),
    expireIn: (inMs) =>
      update(() => {
        state.expiresAtMs = Math.min(state.expiresAtMs, state.clockMs + inMs);
        if (state.clockMs >= state.expiresAtMs) halt(state, 'expired');
      }),
    lifeLeftMs: () => state.expiresAtMs - (clock.bootMs() - zeroMs),
    stop: nextStep.cancel,
  };
}
