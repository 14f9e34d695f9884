import { SECOND_MS } from '@companion/core';
import { expect, test } from 'vitest';
import { createDice } from '../../src/testing';
import { createPatient, minutes } from './household';

const SEEDS = 40;

/** A night of readings, answers, restarts, sleeps, full storage and changes of the clock. */
async function liveThrough(seed: number) {
  const dice = createDice(seed);
  const phone = await createPatient({ sensor: false });
  const { time } = phone;
  phone.msPerLook = dice.int(0, 1);
  const nowMs = () => time.clock.wallMs();
  const warnings = () => phone.sounds().filter(({ level }) => level === 'warning');
  const story: string[] = [];
  let answeredMs = -Infinity;

  const acts = {
    async read() {
      const value = dice.pick([38, 45, 50, 53, 60, 69, 75, 100, 245, 260, 310]);
      story.push(String(value));
      phone.engine.glucose.enterManual(String(value));
      if (value >= 54 || nowMs() - answeredMs < minutes(15)) return;
      expect(phone.speaker.isSirenOn(), story.join(' ')).toBe(true);
      expect(phone.state().takeover?.alarm.valueMgdl, story.join(' ')).toBe(value);
    },
    async answer() {
      const before = warnings().length;
      const { takeover } = phone.state();
      if (!takeover) return;
      phone.engine.alerts.answer(takeover.id);
      if (takeover.alarm.code === 'glucose_very_low') answeredMs = nowMs();
      expect(phone.state().takeover?.id, story.join(' ')).not.toBe(takeover.id);
      const again = warnings()
        .slice(before)
        .map(({ alarmId }) => alarmId);
      expect(again, story.join(' ')).not.toContain(takeover.id);
    },
    wait: () => time.advance(dice.int(1, 12 * 60) * SECOND_MS),
    async die() {
      phone.kill();
      await acts.wait();
      phone.restart();
    },
    async sleep() {
      phone.sleep();
      await acts.wait();
      phone.wake();
    },
    async fill() {
      phone.storageFails = true;
      await acts.read();
      await acts.wait();
      phone.storageFails = false;
      phone.engine.wake();
    },
    async setClock() {
      time.phone.skewMs += minutes(dice.pick([-600, -9, -1, 1, 9, 600]));
      phone.engine.wake();
    },
  };

  const names = ['read', 'read', 'answer', 'wait', ...Object.keys(acts)] as (keyof typeof acts)[];
  for (let turn = 0; turn < 60; turn += 1) {
    const name = dice.pick(names);
    story.push(name);
    const ringing = phone.state().takeover?.id;
    const lastMs = warnings().at(-1)?.atMs ?? 0;
    await acts[name]();
    await time.advance(SECOND_MS);
    const stillHolds = phone
      .state()
      .alerts.some(({ id, alarm }) => id === ringing && !alarm.endedAt);
    if (!stillHolds || name === 'answer') continue;
    const times = [...warnings().map(({ atMs }) => atMs), nowMs()].filter((at) => at >= lastMs);
    const longestMs = Math.max(...times.map((atMs, index) => atMs - (times[index - 1] ?? atMs)));
    expect(longestMs, story.join(' ')).toBeLessThan(minutes(5) + 10 * SECOND_MS);
  }
}

test('A4, A7: outside a quiet period a low always sounds, and no warning misses a repeat', async () => {
  for (let seed = 1; seed <= SEEDS; seed += 1) await liveThrough(seed);
});
