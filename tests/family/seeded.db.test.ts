import { HOUR_MS, MINUTE_MS, SECOND_MS, statusSchema } from '@companion/core';
import { createDice } from '@companion/simulator/testing';
import { expect, it } from 'vitest';
import { useServer } from '../../Server/test/harness';
import { onThisDatabase } from '../support/server';
import { useServerDatabase } from '../support/server-database';
import { createFamily, QUICK_SERVER } from './family';

const database = useServerDatabase();
const server = useServer(QUICK_SERVER);

const STEPS = 40;
const SEEDS = Array.from({ length: Number(process.env.FAMILY_SEEDS ?? 2) }, (_, n) => n + 1);

/** Equal figures, and times that differ by no more than their way took. */
function like(shown: unknown, name = ''): unknown {
  if (typeof shown === 'number' && name.endsWith('Ms')) return expect.closeTo(shown, -4);
  if (typeof shown === 'number' && name.endsWith('U')) return expect.closeTo(shown, 1.5);
  if (Array.isArray(shown)) return shown.map((item) => like(item));
  if (typeof shown !== 'object' || !shown) return shown;
  return Object.fromEntries(Object.entries(shown).map(([key, part]) => [key, like(part, key)]));
}

it.each(onThisDatabase(SEEDS))(
  'D15, A10: after outages, restores and three wrong clocks, one phone doses and all see its Home (seed %i)',
  async (seed) => {
    const family = createFamily(server.url, { seed });
    const { advance, until, within } = family;
    const dice = createDice(seed);
    const { a, caregiver, followed } = await family.start();
    await a.pairPatch();
    const sensors = [await a.pairSensor()];
    const b = await family.signIn(a);
    const phones = [a, b, caregiver];
    const backups = [await database.backUp()];
    const wrongByMs = () => dice.pick([-30, -3, -0.1, 0.1, 3, 30]) * HOUR_MS;
    const restore = () => dice.pick(backups)();

    async function changePatch(phone: typeof a) {
      const { patch, patchElsewhere } = phone.bench.state;
      if (patch ?? patchElsewhere) await phone.bench.remove();
      if (phone.bench.state.patchElsewhere) await phone.bench.remove();
      await phone.pairPatch(dice.pick(['0.5', '1', '1.5']));
    }

    const actions: ((own: typeof a) => unknown)[] = [
      changePatch,
      async (own) => sensors.push(await own.pairSensor()),
      () => dice.pick(sensors).read(dice.int(45, 320)),
      ({ engine: { calculator } }) => {
        const review = calculator.review({ carbs: '' }, '0.5');
        return review.ok && calculator.send(review.value, 2);
      },
      ({ engine }) =>
        until(engine.basal.startTemp({ percent: 10 * dice.int(0, 9), durationMin: 240 })),
      ({ engine, bench }) => engine.log.saveInjection({ dose: '2', atMs: bench.nowMs() }),
      ({ engine, bench }) =>
        engine.log.saveCarbs({ grams: `${dice.int(5, 90)}`, atMs: bench.nowMs() }),
      () => dice.pick(phones).setOnline(dice.chance(50)),
      () => phones.forEach((phone) => phone.setOnline(dice.chance(50))),
      () => dice.pick(phones)[dice.pick(['restart', 'reboot'] as const)](),
      () => (dice.pick(phones).time.phone.skewMs = wrongByMs()),
      () => family.setServerSkew(wrongByMs()),
      async () => backups.push(await database.backUp()),
      restore,
    ];

    family.setServerSkew(wrongByMs());
    for (const { time } of phones) time.phone.skewMs = wrongByMs();
    for (let step = 0; step < STEPS; step++) {
      await dice.pick(actions)(dice.pick([a, b]));
      await advance(dice.int(5, 400) * SECOND_MS);
    }
    await restore();

    for (const phone of phones) phone.setOnline(true);
    await advance(11 * MINUTE_MS);
    const [dosing, ...others] = [a, b].filter((phone) => phone.role() === 'dosing');
    expect([dosing?.role(), others.length]).toEqual(['dosing', 0]);
    const follower = dosing === a ? b : a;
    await dosing!.bench.sync();
    await within(4, () => {
      const home = like(statusSchema.parse(dosing!.engine.status.now()));
      expect([followed(), follower.engine.status.published()]).toEqual([home, home]);
    });

    await follower.pairSensor();
    await within(5, () =>
      expect([dosing!.role() === 'dosing', follower.role()]).toEqual([false, 'dosing']),
    );
  },
);
