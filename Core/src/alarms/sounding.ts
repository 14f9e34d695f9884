import { BOOKING_LAG_MS } from './bookings';
import { isGlucoseCode } from './glucose-rules';
import { withLate } from './late-summary';
import type { LineStore } from './line-store';
import { gravestFirst, isActive, isAnswered, isOpen, isRinging, type Line } from './lines';
import { endsEarly, hasRecovered, isRunning, quietEndsAtMs, type Quiet } from './quiet';
import { REPEAT_MS, type Chain, type Repeats } from './repeats';
import { noticeKeyOf, type Voice } from './voice';

/** `sounded`: the reader has been told already. `unquiet`: no quiet period holds it back. */
export type Arrival = 'new' | 'sounded' | 'unquiet';

/** Decides when a line makes a sound. Recording it is another matter, and never waits on this. */
export interface Sounding {
  /** The line has a new alarm. */
  announce(line: Line, arrival: Arrival, nowMs: number): void;
  answer(line: Line, nowMs: number): void;
  /** A person's newest glucose value, which may end their quiet periods. */
  observe(userId: string, valueMgdl: number): void;
  endQuiet(line: Line): void;
  /** Ends the quiet periods and sounds the repeats that are due. */
  run(nowMs: number): void;
  /** What the system must sound if the app is dead by then. */
  chain(): Chain | undefined;
  nextDueMs(): number;
}

function covers(quiet: Quiet, { alarm }: Line): boolean {
  return quiet.userId === alarm.userId && quiet.code === alarm.code;
}

export function createSounding(lines: LineStore, voice: Voice, repeats: Repeats): Sounding {
  const quietOf = (line: Line): Quiet | undefined => lines.quiet().find((q) => covers(q, line));
  const ringing = (): Line[] => lines.all().filter(isRinging).sort(gravestFirst);
  const waiting = (): Line[] =>
    lines.open().filter((line) => line.waiting && !line.recovered && !isRinging(line));

  function dropQuiet(isOver: (quiet: Quiet) => boolean): void {
    if (lines.quiet().some(isOver)) lines.setQuiet(lines.quiet().filter((q) => !isOver(q)));
  }

  function startQuiet(line: Line, nowMs: number): void {
    const { userId, code, valueMgdl } = line.alarm;
    if (!isGlucoseCode(code) || valueMgdl === undefined || line.recovered) return;
    const others = lines.quiet().filter((quiet) => !covers(quiet, line));
    lines.setQuiet([...others, { userId, code, startedMs: nowMs, fromMgdl: valueMgdl }]);
  }

  function soundCaution(line: Line, nowMs: number): void {
    voice.show(line);
    lines.set({ ...line, waiting: undefined });
    startQuiet(line, nowMs);
  }

  function endQuietPeriods(nowMs: number): void {
    for (const line of waiting()) {
      const quiet = quietOf(line);
      if (quiet && isRunning(quiet, nowMs)) continue;
      // Each record earns one such reminder, so a last reading cannot call back for ever.
      const repeatMs = Math.min(quiet ? quietEndsAtMs(quiet) : nowMs, nowMs);
      if (line.alarm.level === 'warning') lines.set({ ...line, waiting: undefined, repeatMs });
      else if (isActive(line, lines.open())) soundCaution(line, nowMs);
      else lines.set({ ...line, waiting: undefined });
    }
    dropQuiet((quiet) => !isRunning(quiet, nowMs));
  }

  function repeat(nowMs: number): void {
    const all = ringing();
    // A repeat further off than it can be shows a clock set back while the app was closed.
    const dueOf = ({ repeatMs = nowMs }: Line): number =>
      repeatMs > nowMs + REPEAT_MS ? nowMs : repeatMs;
    const firstMs = Math.min(...all.map(dueOf));
    if (!all[0] || firstMs > nowMs) return;
    const latestMs = nowMs - ((nowMs - firstMs) % REPEAT_MS);
    const wasBooked = repeats.hasSounded(firstMs, latestMs);
    if (!wasBooked) voice.show(all[0], { othersRinging: all.length - 1 });
    const soundedMs = wasBooked || nowMs - latestMs < BOOKING_LAG_MS ? latestMs : nowMs;
    for (const line of all) lines.set({ ...line, repeatMs: soundedMs + REPEAT_MS });
  }

  return {
    announce(line, arrival, nowMs) {
      if (isAnswered(line)) return;
      const sounded = arrival === 'sounded';
      const { level, code, valueMgdl } = line.alarm;
      if (!isOpen(line)) {
        if (!sounded && !isRinging(line)) lines.setLate(withLate(lines.late(), line, nowMs));
        return;
      }
      if (!isActive(line, lines.open())) return;
      const quiet = arrival === 'unquiet' ? undefined : quietOf(line);
      if (quiet && isRunning(quiet, nowMs) && !isRinging(line)) {
        voice.show(line, { silent: true });
        lines.set({ ...line, waiting: true });
      } else if (level === 'warning') {
        if (!sounded) voice.show(line);
        // Without a value it gets no quiet period, and would call back the moment it was answered.
        const callsBack = isGlucoseCode(code) && valueMgdl !== undefined;
        lines.set({ ...line, waiting: callsBack, repeatMs: nowMs + REPEAT_MS });
      } else if (!sounded) {
        soundCaution(line, nowMs);
      }
    },

    answer(line, nowMs) {
      const key = noticeKeyOf(line.alarm);
      const kin = lines.all().filter((other) => noticeKeyOf(other.alarm) === key);
      lines.set({ ...line, answeredCount: line.alarmIds.length, repeatMs: undefined });
      // Answering an old run must not quieten, or take away the notice of, the one that followed.
      if (!isOpen(line) && kin.at(-1)?.id !== line.id) return;
      voice.dismiss(line);
      if (line.alarm.level === 'warning') startQuiet(line, nowMs);
    },

    observe(userId, valueMgdl) {
      dropQuiet((quiet) => quiet.userId === userId && endsEarly(quiet, valueMgdl));
      for (const line of lines.all()) {
        const { code } = line.alarm;
        if (line.recovered || line.alarm.userId !== userId || !isGlucoseCode(code)) continue;
        if (hasRecovered(code, valueMgdl)) lines.set({ ...line, recovered: true });
      }
    },

    endQuiet: (line) => dropQuiet((quiet) => covers(quiet, line)),

    run(nowMs) {
      endQuietPeriods(nowMs);
      repeat(nowMs);
    },

    chain() {
      const all = ringing();
      const reminders = waiting().filter((line) => line.alarm.level === 'warning');
      const [foremost] = [...all, ...reminders];
      const times = [
        ...all.flatMap((line) => line.repeatMs ?? []),
        ...reminders.flatMap((line) => quietOf(line) ?? []).map(quietEndsAtMs),
      ];
      if (!foremost || times.length === 0) return undefined;
      return { fromMs: Math.min(...times), text: voice.textOf(foremost, all.length - 1) };
    },

    nextDueMs: () =>
      Math.min(
        ...lines.all().flatMap((line) => line.repeatMs ?? []),
        ...lines.quiet().map(quietEndsAtMs),
      ),
  };
}
