import type { GlucoseReading, PumpState, TherapySettings } from '@companion/core';
import type { SimulatedPatch } from '../../patch';
import type { Rig } from '../../testing';
import type { Tally, Violation } from '../campaign';

/** The moments at which a guard matters. The campaign counts the runs that reach each. */
export const SITUATIONS = [
  'doseWhilePending',
  'doseWhileUnconfirmed',
  'doseWhileRunning',
  'doseWhileDisconnected',
  'doseJustAfterSleep',
  'doseFromOutdatedReview',
  'doseNotFullyConfirmed',
  'doubleTap',
  'commandPastDeadline',
  'partialHistory',
  'killBetweenSaveAndSend',
  'saveFailsBeforeSend',
  'cancelWithBolusOpen',
  'removalWithBolusOpen',
  'restartWithBolusOpen',
  'clockJumpWithInsulinActive',
  'filledInDoseWithInsulinActive',
  'injection',
  'secondPhone',
  'damagedSlot',
  'phoneRestartWithInsulinActive',
  'low',
  'readingsDisagree',
  'newestReadingUnusable',
  'loggedMeal',
  'ratioStretch',
  'stopWhileChangeWaits',
] as const;
export type Situation = (typeof SITUATIONS)[number];

/** How much had happened to the phone's sense of time by some moment. */
interface ClockHistory {
  /** Of the phone, and not only of the app. */
  restarts: number;
  /** How far the date was set back while the phone was off. */
  setBackWhileOffMs: number;
  /** On any of the patient's phones. */
  dateChanges: number;
  setForwardMs: number;
  serverSetBackMs: number;
  serverSetForwardMs: number;
}

interface Entered {
  atMs: number;
  /** The app surely has it, and surely knows its age. */
  isHeld: boolean;
}

export interface Reading extends Entered {
  source: GlucoseReading['source'];
  /** Infinite when off the scale. */
  mgdl: number;
  canDose: boolean;
}

/** Insulin that the patient asked for or logged. */
export interface Dose {
  phone: Rig;
  /** The setting at that moment. */
  actionHours: number;
  clockHistory: ClockHistory;
}

/** One review that was confirmed, however many times the finger came down. */
export interface Confirmation extends Dose {
  pulses: number;
  atMs: number;
  /** True time without the phone's sleep. */
  awakeMs: number;
  /** Why the rulings forbid sending it. */
  objection?: string;
  /** Set once the app has answered the tap. */
  outcome?: { recordId?: string };
  transmissions: number;
}

/** A bolus command that went over the radio. */
export interface Transmission {
  serial: string;
  commandId: number;
  recordId: string;
  atMs: number;
  confirmation: Confirmation;
}

export interface Injection extends Dose {
  /** Absent if the app did not say that it was saved. */
  recordId?: string;
  doseU: number;
  atMs: number;
}

/** What has really happened in one run, seen from outside the app. */
export interface Context {
  readonly tally: Tally<Situation>;
  /** The phone that the patient uses now. */
  rig: Rig;
  readonly confirmations: Confirmation[];
  readonly transmissions: Transmission[];
  readonly injections: Injection[];
  /** Newest first. */
  readonly readings: Reading[];
  readonly meals: (Entered & { id: string; grams: number })[];
  /** The last thing that the patient asked of basal was 0%. */
  isStopWanted: boolean;
  sleptMs: number;
  /** By a patch's own clock, for each event in its history that it has reported. */
  readonly eventTimesMs: Map<SimulatedPatch, number[]>;
  /** Pulses by record id, for each bolus whose outcome the app has shown as final. */
  readonly shownFinal: Map<string, number>;
  /** Device ids of patches that were removed without answering. */
  readonly removedUnanswered: Set<string>;
  /** The keys of stored values that were damaged on this phone. */
  readonly damagedKeys: string[];
  readonly clockHistory: ClockHistory;
  /** When the phone last woke from sleep. */
  wokeAtMs: number;
  /** The first broken rule that was seen inside a call from the app, where nothing may be thrown. */
  violation?: Violation;
}

export const pumpState = ({ rig }: Context): PumpState => rig.engine.pump.state.getState();

export const therapyOf = ({ rig }: Context): TherapySettings | undefined =>
  rig.engine.settings.state.getState().therapy;

export const phoneMs = ({ time }: Rig): number => time.clock.wallMs() + time.phone.skewMs;

export const awakeMs = ({ rig, sleptMs }: Context): number => rig.time.clock.wallMs() - sleptMs;

/** The app may have lost what was entered so far, or the age of it. */
export function mayHaveLostEntries({ readings, meals }: Context): void {
  for (const entered of [...readings, ...meals]) entered.isHeld = false;
}

export const hasOpenBolus = (context: Context): boolean =>
  pumpState(context).boluses.some(({ open }) => open);

export function boundPatch(context: Context): SimulatedPatch | undefined {
  const serial = pumpState(context).patch?.serial;
  return context.rig.patches.find((patch) => patch.serial === serial);
}

export function doseNow(context: Context): Dose {
  const { rig, clockHistory } = context;
  const actionHours = therapyOf(context)?.actionHours ?? 0;
  return { phone: rig, actionHours, clockHistory: { ...clockHistory } };
}
