import { keepConnected, type ConnectionOptions, type LinkState } from '../link';
import { createTimer, MINUTE_MS, SECOND_MS, type Random } from '../../model';
import type { Link } from '../../ports';
import { createSeal, openFrameLink } from './frames';
import { PATCH_SERVICE } from './gatt';
import {
  ANSWER_TIMEOUT_MS,
  decodeReport,
  encodeRequest,
  HEARTBEAT_MS,
  PULSE_INTERVAL_MS,
  type PatchAction,
  type PatchCommand,
  type PatchHalt,
  type PatchReport,
} from './messages';

/** How long each read in a row may go unanswered. After the last, the link is made anew. */
const ANSWER_WAITS_MS = [1, 2, 3, 5, 10, 20, 20].map((seconds) => seconds * SECOND_MS);
/** Reads in a row without an answer, after which the patch no longer counts as connected. */
const MISSES_TOLERATED = 3;
const REPORT_GRACE_MS = 4 * SECOND_MS;
/** How long connection attempts follow closely for a waiting user, and for a halt: a whole bolus. */
const HURRY_MS = { read: 10 * SECOND_MS, halt: 20 * MINUTE_MS };
/** The longest between two transmissions of a halt that has not taken effect. */
const HALT_REPEAT_MS = 1.5 * SECOND_MS;
/** The most by which the patch's clock may run slower than the phone's. */
const CLOCK_DRIFT = 0.0005;

export interface PatchDriverOptions extends Pick<
  ConnectionOptions,
  'clock' | 'radio' | 'records' | 'address' | 'onChange'
> {
  random: Random;
  key: Uint8Array;
  /** How many of the patch's events have been taken in. */
  historyFrom: () => number;
  /** The highest command id that the phone has stopped waiting for. */
  barThrough: () => number;
  /** Cancels and stops still wanted. They go ahead of each read. */
  halts: () => PatchHalt[];
  /** Authentic and newer than any before it. */
  onReport: (report: PatchReport) => void;
}

/** The patch's clock shows `clockMs`, or up to `marginMs` more. */
export interface PatchClock {
  clockMs: number;
  marginMs: number;
  /** False while the margin is wider than a command lives, as after an answer that was held up. */
  isCurrent: boolean;
}

/** All that the pump knows of a patch's protocol. Another maker's driver would implement this. */
export interface PatchDriver {
  /** `connected` only while the patch answers and the phone has its clock and whole history. */
  linkState(): LinkState;
  /** Meaningful once a report has arrived. */
  patchClock(): PatchClock;
  /** A link is up, the patch has reported in this run of the app, and it is not being stopped. */
  canSend(): boolean;
  /** One transmission, never repeated or queued. */
  send(command: PatchCommand): void;
  /** Sends the halts and reads the status, connecting first if need be. */
  check(): void;
  /** Reads the status if a link is up. */
  poll(): void;
  stop(): void;
}

interface Session {
  link: Link;
  write: (frame: Uint8Array) => void;
  firstNonce: number;
  /** When each request on this link was sent, on the boot clock. */
  askedMs: number[];
  /** Unset until the patch has answered on this link, which a replayed report cannot do. */
  counter?: number;
  misses: number;
  waiting: boolean;
  /** The patch answers, and the phone has its clock and whole history. */
  current: boolean;
}

export function openPatchDriver(options: PatchDriverOptions): PatchDriver {
  const { clock, random, onChange } = options;
  const seal = createSeal(options.key);
  let session: Session | undefined;
  let heard: { clockMs: number; bootMs: number } | undefined;
  /** On the boot clock: the earliest that the patch's clock can have shown zero. */
  let zeroMs = -Infinity;
  const nextRead = createTimer(clock, () => session && (session.waiting ? missed : read)(session));

  const isHalting = (): boolean => options.halts().length > 0;

  function readAgainIn(delayMs: number): void {
    nextRead.restart(isHalting() ? Math.min(delayMs, HALT_REPEAT_MS) : delayMs);
  }

  function patchClock(): PatchClock {
    const nowMs = clock.bootMs();
    const clockMs = heard
      ? heard.clockMs + Math.floor((nowMs - heard.bootMs) * (1 - CLOCK_DRIFT))
      : 0;
    const marginMs = Math.max(0, nowMs - zeroMs - clockMs);
    return { clockMs, marginMs, isCurrent: marginMs < ANSWER_TIMEOUT_MS };
  }

  /** A wait is never restarted, or a silent patch that is asked often would never count as lost. */
  function awaitAnswer(open: Session): void {
    if (!open.waiting) readAgainIn(ANSWER_WAITS_MS[open.misses] ?? 0);
    open.waiting = true;
  }

  function request(open: Session, action: PatchAction): void {
    const nonce = open.firstNonce + open.askedMs.push(clock.bootMs());
    const body = encodeRequest({ nonce, historyFrom: options.historyFrom(), action });
    awaitAnswer(open);
    open.write(seal.close(body));
  }

  function read(open: Session): void {
    for (const halt of options.halts()) request(open, halt);
    request(open, { kind: 'read', barThrough: options.barThrough() });
  }

  function missed(open: Session): void {
    open.waiting = false;
    open.misses += 1;
    if (open.misses === ANSWER_WAITS_MS.length) return open.link.close();
    read(open);
    if (open.misses !== MISSES_TOLERATED) return;
    open.current = false;
    onChange();
  }

  function receive(open: Session, frame: Uint8Array): void {
    const body = seal.open(frame);
    const report = body && decodeReport(body);
    if (session !== open) return;
    // A damaged report may have told of a blockage, so it counts as a read without an answer.
    if (!report) return awaitAnswer(open);
    const { echo, counter, clockMs, eventCount, bolusId } = report.status;
    const askedMs = open.askedMs[echo - open.firstNonce - 1];
    const answersThisLink = askedMs !== undefined;
    // A patch that counted as lost has sent a report, so it is read again at once.
    if (echo === 0 && open.misses >= MISSES_TOLERATED) read(open);
    if (open.counter === undefined ? !answersThisLink : counter <= open.counter) return;

    open.counter = counter;
    heard = { clockMs: Math.max(clockMs, patchClock().clockMs), bootMs: clock.bootMs() };
    if (answersThisLink) {
      open.misses = 0;
      zeroMs = Math.max(zeroMs, askedMs - clockMs);
    }
    if (echo === open.firstNonce + open.askedMs.length) open.waiting = false;
    options.onReport(report);
    if (session !== open) return;

    const isKnown = options.historyFrom() >= eventCount && patchClock().isCurrent;
    open.current = isKnown && open.misses < MISSES_TOLERATED;
    if (!open.waiting && !isKnown) read(open);
    if (!open.waiting) readAgainIn((bolusId ? PULSE_INTERVAL_MS : HEARTBEAT_MS) + REPORT_GRACE_MS);
    onChange();
  }

  function begin(link: Link): void {
    // 31 bits, so that counting up never overflows the field or reaches the 0 of unasked reports.
    const firstNonce = new DataView(Uint8Array.from(random.bytes(4)).buffer).getUint32(0) >>> 1;
    const open: Session = {
      link,
      write: openFrameLink(link, (frame) => receive(open, frame)),
      firstNonce,
      askedMs: [],
      misses: 0,
      waiting: false,
      current: false,
    };
    session = open;
    link.onClose(() => {
      session = undefined;
      nextRead.cancel();
      onChange();
    });
    read(open);
  }

  const connection = keepConnected({
    ...options,
    name: 'patch',
    service: PATCH_SERVICE,
    onLink: begin,
  });

  return {
    linkState() {
      if (session?.current) return 'connected';
      const trying = session ? session.misses < MISSES_TOLERATED : connection.isConnecting();
      return trying ? 'connecting' : 'disconnected';
    },
    patchClock,
    canSend: () => !!session && !!heard && !options.halts().some(({ kind }) => kind === 'stop'),
    poll: () => session && read(session),
    send: (command) => session && request(session, command),
    check() {
      // Also with a link up, since it may be about to drop.
      connection.tryNow(isHalting() ? HURRY_MS.halt : HURRY_MS.read);
      if (!session) return;
      // A cancel or stop is repeated soon, however long an earlier read was going to wait.
      if (isHalting()) session.waiting = false;
      read(session);
    },
    stop() {
      session = undefined;
      nextRead.stop();
      connection.stop();
    },
  };
}
