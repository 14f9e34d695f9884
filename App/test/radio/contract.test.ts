import { describe, expect, it } from 'vitest';
import { createRadioRig, ECHO } from './rig';

describe.each(['simulator', 'android', 'ios'] as const)('the radio port on %s', (kind) => {
  it('is closed until opened, and opening is safe to repeat', async () => {
    const { radio, time, address } = createRadioRig(kind);
    expect(radio.state.getState()).toBe('closed');
    await expect(time.until(radio.connect(address))).rejects.toThrow();
    expect(await time.until(Promise.all([radio.open(), radio.open()]))).toEqual(['ready', 'ready']);
    expect(radio.state.getState()).toBe('ready');
  });

  it.each(['off', 'denied', 'unsupported'] as const)('reports %s, and its end', async (state) => {
    const { radio, nearby, open } = createRadioRig(kind);
    nearby.setBluetooth(state);
    expect(await open()).toBe(state);
    nearby.setBluetooth('ready');
    expect(radio.state.getState()).toBe('ready');
  });

  it('finds devices by service, with serial and signal, until the scan is stopped', async () => {
    const { open, scanFor, time, address } = createRadioRig(kind);
    await open();
    const found = await scanFor(1000);
    const count = found.length;
    expect(found[0]).toEqual({
      address,
      serial: 'SIM-E1',
      services: [ECHO.service],
      rssi: expect.toSatisfy((rssi: number) => rssi < 0),
    });
    expect(await scanFor(1000, ['another'])).toEqual([]);
    await time.advance(60_000);
    expect(found).toHaveLength(count);
  });

  it('carries reads, writes and notifications whole and in order', async () => {
    const { connect, time } = createRadioRig(kind);
    const { link, heard } = await connect();
    const frames = [[0], [255, 254], Array(182).fill(9)];
    for (const frame of frames) void link.write(ECHO, Uint8Array.from(frame));
    expect([...(await time.until(link.read(ECHO)))]).toEqual([0, 255, 7]);
    await time.advance(100);
    expect(heard).toEqual(frames);
  });

  it('stays open after a write that is too long, or a read of what is not there', async () => {
    const { connect, time } = createRadioRig(kind, { largestMtu: 23 });
    const { link, heard, closed } = await connect();
    expect(link.maxWriteBytes).toBe(20);
    await expect(time.until(link.write(ECHO, new Uint8Array(21)))).rejects.toThrow();
    await expect(time.until(link.read({ ...ECHO, uuid: 'absent' }))).rejects.toThrow();
    await time.advance(120_000);
    expect([heard, closed.mock.calls]).toEqual([[], []]);
  });

  it.each(['the phone', 'range', 'Bluetooth going off', 'closing the radio'] as const)(
    'tells once of a link ended by %s, and refuses to use it again',
    async (cause) => {
      const { connect, time, nearby, radio, isDeviceConnected } = createRadioRig(kind);
      const { link, closed } = await connect();
      const unanswered = expect(link.read(ECHO)).rejects.toThrow();
      if (cause === 'the phone') link.close();
      if (cause === 'range') nearby.setFaults('SIM-E1', { outOfRange: true });
      if (cause === 'Bluetooth going off') nearby.setBluetooth('off');
      if (cause === 'closing the radio') radio.close();
      await time.advance(1000);
      await unanswered;
      expect(closed).toHaveBeenCalledOnce();
      link.close();
      expect(closed).toHaveBeenCalledOnce();
      expect(isDeviceConnected()).toBe(false);
      await expect(link.write(ECHO, Uint8Array.of(1))).rejects.toThrow();
    },
  );

  it('closes a link whose subscription fails', async () => {
    const { connect, time } = createRadioRig(kind);
    const { link, closed } = await connect();
    link.subscribe({ service: 'absent', uuid: 'absent' }, () => {});
    await time.advance(1000);
    expect(closed).toHaveBeenCalledOnce();
  });

  it('rejects an attempt out of range, and the link after it lasts', async () => {
    const { connect, time, nearby } = createRadioRig(kind);
    nearby.setFaults('SIM-E1', { outOfRange: true });
    await expect(connect()).rejects.toThrow(/BLE|silent|reached/);
    nearby.setFaults('SIM-E1', { outOfRange: false });
    const { link, heard, closed } = await connect();
    await time.advance(600_000);
    await time.until(link.write(ECHO, Uint8Array.of(1)));
    await time.advance(100);
    expect([heard, closed.mock.calls]).toEqual([[[1]], []]);
  });

  it('keeps only the last of several links to one device', async () => {
    const { connect, time, radio, address } = createRadioRig(kind);
    const first = await connect();
    const [second, third] = await time.until(
      Promise.all([radio.connect(address), radio.connect(address)]),
    );
    await time.advance(1000);
    expect(first.closed).toHaveBeenCalledOnce();
    await expect(time.until(second.read(ECHO))).rejects.toThrow();
    expect(await time.until(third.read(ECHO))).toHaveLength(3);
  });

  it('can be opened again straight after closing', async () => {
    const { connect, time, radio } = createRadioRig(kind);
    await connect();
    radio.close();
    expect(radio.state.getState()).toBe('closed');
    const { link } = await connect();
    await time.advance(1000);
    expect(await time.until(link.read(ECHO))).toHaveLength(3);
  });
});
