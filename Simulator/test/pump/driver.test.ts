import {
  createSeal,
  decodeRequest,
  encodeReport,
  openPatchDriver,
  type Link,
  type PatchStatus,
} from '@companion/core';
import { expect, test } from 'vitest';
import { createDice, createRig } from '../../src/testing';

/** The driver against a patch whose every report the test writes. */
async function scripted() {
  const { time, radio, engine } = createRig();
  const key = new Uint8Array(32).fill(7);
  const seal = createSeal(key);
  const nonces: number[] = [];
  const heard: number[] = [];
  const phone = { eventsRead: 0 };
  let notify: Parameters<Link['subscribe']>[1];
  const link: Link = {
    maxWriteBytes: 182,
    read: () => Promise.reject(new Error('Nothing to read')),
    write(_, bytes) {
      nonces.push(decodeRequest(seal.open(bytes.slice(1))!)!.nonce);
      return Promise.reject(new Error('The write’s outcome means nothing'));
    },
    subscribe: (_, onValue) => (notify = onValue),
    onClose: () => undefined,
    close: () => undefined,
  };
  const driver = openPatchDriver({
    clock: time.startPhoneClock(),
    random: createDice(1),
    radio: { ...radio, connect: () => Promise.resolve(link) },
    records: engine.records,
    address: 'patch',
    key,
    historyFrom: () => phone.eventsRead,
    barThrough: () => 0,
    halts: () => [],
    onReport: ({ status }) => heard.push(status.counter),
    onChange: () => undefined,
  });
  await time.advance(0);

  function report(status: Partial<PatchStatus>, signer = seal) {
    const idle = {
      echo: 0,
      counter: 1,
      clockMs: 0,
      expiresAtMs: 1e8,
      reservoirPulses: 1,
      highestId: 0,
      bolusId: 0,
      bolusPulses: 0,
      eventCount: 0,
      firstEvent: 0,
    };
    const body = encodeReport({
      status: { kind: 'status', condition: 'ok', ...idle, ...status },
      events: [],
    });
    notify(Uint8Array.of(0x80, ...signer.close(body)));
  }
  return { time, driver, nonces, heard, phone, report };
}

test('D11: a report counts only if it is authentic, answers this link, and is the newest', async () => {
  const { time, driver, nonces, heard, report } = await scripted();
  const nonce = nonces[0]!;
  for (const echo of [0, nonce - 1, nonce + 1]) report({ echo });
  report({ echo: nonce }, createSeal(new Uint8Array(32)));
  expect([heard, driver.linkState(), driver.canSend(), nonces.length]).toEqual([
    [],
    'connecting',
    false,
    1,
  ]);
  await time.advance(40);
  for (const counter of [5, 5, 4]) report({ echo: nonce, counter });
  report({ counter: 6 });
  expect(heard).toEqual([5, 6]);
  expect(driver.linkState()).toBe('connected');
  driver.stop();
  report({ counter: 7 });
  expect(heard).toHaveLength(2);
});

test('D9: damaged reports bring one read a second later, ahead of the heartbeat', async () => {
  const { time, nonces, report } = await scripted();
  report({ echo: nonces[0] });
  for (const counter of [2, 3]) report({ counter }, createSeal(new Uint8Array(32)));
  await time.advance(999);
  expect(nonces).toHaveLength(1);
  await time.advance(1);
  expect(nonces).toHaveLength(2);
});

test('D5: the estimate of the patch’s clock errs early, and a late report does not set it back', async () => {
  const { time, driver, nonces, report } = await scripted();
  await time.advance(500);
  report({ echo: nonces[0], clockMs: 100_000 });
  await time.advance(20_000);
  report({ counter: 2, clockMs: 101_000 });
  expect(driver.patchClock()).toEqual({ clockMs: 119_990, marginMs: 510, isCurrent: true });
});

test('D5: an answer that was long on its way does not tell the clock, which is read again', async () => {
  const { time, driver, nonces, report } = await scripted();
  await time.advance(20_000);
  report({ echo: nonces[0], clockMs: 100_000 });
  expect(driver.patchClock()).toEqual({ clockMs: 100_000, marginMs: 20_000, isCurrent: false });
  await time.advance(1000);
  report({ echo: nonces.at(-1), counter: 2, clockMs: 121_000 });
  expect(driver.patchClock()).toEqual({ clockMs: 121_000, marginMs: 0, isCurrent: true });
});

test('D4: the patch is not connected until its whole history is in, which is asked for one read at a time', async () => {
  const { driver, nonces, phone, report } = await scripted();
  report({ echo: nonces[0], eventCount: 3 });
  report({ counter: 2, eventCount: 3 });
  expect([driver.linkState(), nonces.length]).toEqual(['connecting', 2]);
  phone.eventsRead = 3;
  report({ echo: nonces[1], counter: 3, eventCount: 3 });
  expect([driver.linkState(), nonces.length]).toEqual(['connected', 2]);
});

test('D10: a patch that talks but does not hear is not connected, however often it is asked', async () => {
  const { time, driver, nonces, report } = await scripted();
  report({ echo: nonces[0] });
  for (let counter = 2; counter < 14; counter++) {
    driver.check();
    await time.advance(500);
    report({ counter });
  }
  expect(driver.linkState()).toBe('disconnected');
});
