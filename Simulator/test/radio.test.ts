import { describe, expect, it } from 'vitest';
import { createSimulatedRadio, type Central, type FrameFault } from '../src';
import { createDice, createVirtualTime } from '../src/testing';

const ECHO = { service: 'echo', uuid: 'echo' };

async function connected() {
  const time = createVirtualTime();
  const radio = createSimulatedRadio({ clock: time.clock, random: createDice(1) });
  const device = { heard: [] as number[][], central: undefined as Central | undefined };
  radio.add({
    serial: 'SIM-1',
    services: ['echo'],
    connect: (central) => (device.central = central),
    disconnect: () => (device.central = undefined),
    read: () => Uint8Array.of(7),
    write: (_, bytes) => device.heard.push([...bytes]),
  });
  await radio.open();
  const link = await time.until(radio.connect('SIM-1'));
  const phoneHeard: number[][] = [];
  link.subscribe(ECHO, (bytes) => phoneHeard.push([...bytes]));
  return { time, radio, device, link, phoneHeard };
}

const FRAMES = Array.from({ length: 200 }, (_, index) => [index, index]);
const inOrder = (frames: number[][]) => frames.toSorted((a, b) => a[0]! - b[0]!);

async function exchange(fault: FrameFault | undefined, forMs: number) {
  const rig = await connected();
  if (fault) rig.radio.setFaults('SIM-1', { [fault]: true });
  for (const frame of FRAMES) {
    void rig.link.write(ECHO, Uint8Array.from(frame));
    rig.device.central!.notify(ECHO, Uint8Array.from(frame));
  }
  await rig.time.advance(forMs);
  return { ...rig, directions: [rig.device.heard, rig.phoneHeard] };
}

describe('the simulated air', () => {
  it('keeps frames whole and in order', async () => {
    expect((await exchange(undefined, 10)).directions).toEqual([FRAMES, FRAMES]);
  });

  it('holds late frames past the 10 s limit, and loses none', async () => {
    const { time, directions } = await exchange('late', 10_000);
    for (const heard of directions) expect(heard.length).toBeLessThan(FRAMES.length);
    await time.advance(11_000);
    expect(directions.map(inOrder)).toEqual([FRAMES, FRAMES]);
  });

  it('reorders frames', async () => {
    const { directions } = await exchange('reordered', 1000);
    for (const heard of directions) expect(heard).not.toEqual(FRAMES);
    expect(directions.map(inOrder)).toEqual([FRAMES, FRAMES]);
  });

  it('counts each repeated frame', async () => {
    const { directions, radio } = await exchange('repeated', 21_000);
    for (const heard of directions) expect(heard.length).toBeGreaterThan(FRAMES.length);
    expect(directions.flat()).toHaveLength(2 * FRAMES.length + radio.counts.faults.repeated);
  });

  it('counts each damaged frame', async () => {
    const { directions, radio } = await exchange('damaged', 10);
    const changed = directions.map(
      (heard) => heard.filter((frame, index) => `${frame}` !== `${FRAMES[index]}`).length,
    );
    expect(Math.min(...changed)).toBeGreaterThan(0);
    expect(changed[0]! + changed[1]!).toBe(radio.counts.faults.damaged);
  });

  it('lands a frame that left just before the app died', async () => {
    const { time, radio, link, device } = await connected();
    const refused = expect(link.write(ECHO, Uint8Array.of(1))).rejects.toThrow();
    radio.close();
    await time.advance(100);
    await refused;
    expect(device).toEqual({ heard: [[1]], central: undefined });
  });

  it('gives no device to an attempt that a dead app began', async () => {
    const { time, radio, device } = await connected();
    const refused = expect(radio.connect('SIM-1')).rejects.toThrow();
    radio.close();
    await radio.open();
    await time.advance(5000);
    await refused;
    expect(device.central).toBeUndefined();
    expect(radio.counts).toMatchObject({ opens: 2, connectAttempts: 2 });
  });
});
