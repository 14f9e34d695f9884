import { isStatusStale, MINUTE_MS } from '@companion/core';
import { expect, it } from 'vitest';
import { useServer } from '../../Server/test/harness';
import { value } from '../../Simulator/test/pump/bench';
import { PASSWORD } from '../support/client';
import { createFamily, QUICK_SERVER } from './family';

const server = useServer(QUICK_SERVER);

async function sharing() {
  const family = createFamily(server.url);
  return { ...family, ...(await family.start()) };
}

it('A10: sees the rate and the reservoir of the patient’s Home once a temp basal is cancelled', async () => {
  const { a, followed, advance, until, within } = await sharing();
  await a.pairPatch();
  value(await until(a.engine.basal.startTemp({ percent: 200, durationMin: 120 })));
  await advance(42 * MINUTE_MS);
  expect(followed()?.basalUph).toBe(2);
  value(await a.engine.basal.cancelTemp());
  await within(5, () => expect(followed()?.basalUph).toBe(1));
  expect(followed()?.reservoirU).toBe(a.bench.patch.panel.getState().reservoirU);
});

it('sees a change of +2 after sensor 160, finger 100, sensor 162', async () => {
  const { a, followed, advance, within } = await sharing();
  const sensor = await a.pairSensor(160);
  await advance(2 * MINUTE_MS);
  value(a.engine.glucose.enterManual('100'));
  await advance(2 * MINUTE_MS);
  sensor.read(162);
  await within(5, () =>
    expect(followed()?.glucose).toMatchObject({ valueMgdl: 162, changeMgdl: 2 }),
  );
});

it('A8, A10: gets the red badge 15 minutes after a phone with only a patch goes off, then the alarm', async () => {
  const { a, caregiver, followed, advance, within } = await sharing();
  await a.pairPatch();
  await within(5, () => expect(followed()?.basalUph).toBe(1));
  a.powerOff();
  await advance(14.5 * MINUTE_MS);
  expect(isStatusStale(followed()!)).toBe(false);
  await advance(MINUTE_MS);
  expect(isStatusStale(followed()!)).toBe(true);
  expect(caregiver.activeCodes()).not.toContain('phone_silent');
  await advance(6 * MINUTE_MS);
  await within(30, () => expect(caregiver.activeCodes()).toContain('phone_silent'));
});

it('A8: is told once of a sign-out, and is called back for an hour at most', async () => {
  const { a, caregiver, advance, until, within } = await sharing();
  await a.pairPatch();
  await a.bench.remove();
  await advance(31 * MINUTE_MS);
  await within(10, () => expect(caregiver.speaker.isSirenOn()).toBe(true));
  value(await until(a.account().signOut()));
  const told = () => caregiver.notifications.log.filter(({ body }) => body.includes('signed out'));
  await within(5, () => expect(told()).toHaveLength(1));

  const calledAtMin = [];
  for (let minute = 0; minute < 180; minute += 5) {
    const { takeover } = caregiver.alerts();
    if (takeover) calledAtMin.push(minute);
    if (takeover) caregiver.engine.alerts.answer(takeover.id);
    await advance(5 * MINUTE_MS + 100);
  }
  expect([calledAtMin, told().length]).toEqual([[0, 30], 1]);
});

it('A12: hears "No insulin" with the patient, for a patch with no program and a damaged slot', async () => {
  const { a, caregiver, advance, within } = await sharing();
  await a.bench.pair();
  a.kill();
  a.stored.set(
    [...a.stored.keys()].find((key) => key.endsWith('/slot/pump'))!,
    '{',
  );
  a.restart();
  await advance(31 * MINUTE_MS);
  for (const phone of [a, caregiver]) {
    await within(10, () => expect(phone.alerts().takeover?.alarm.code).toBe('no_basal'));
    expect(phone.speaker.isSirenOn()).toBe(true);
  }
});

it('leaves word on the patient’s phone, until it is dismissed, after deleting their account', async () => {
  const { a, caregiver, until, within } = await sharing();
  const ended = () => a.engine.sharing.state.getState().ended;
  value(await until(caregiver.account().deleteAccount(PASSWORD)));
  await within(5, () => expect(ended()).toHaveLength(1));
  a.restart();
  expect(ended()).toMatchObject([{ displayName: 'Test caregiver', reason: 'accountDeleted' }]);
  a.engine.sharing.dismissEnded(ended()[0]!.shareId);
  await within(5, () =>
    expect(a.engine.sharing.state.getState()).toMatchObject({ ended: [], shares: [] }),
  );
});
