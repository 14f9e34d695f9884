import type { Advertisement, Radio } from '@companion/core';
import { createSimulatedRadio } from '@companion/simulator';
import { createDice, createVirtualTime } from '@companion/simulator/testing';
import { afterEach, expect, vi } from 'vitest';
import { createBleRadio } from '@/services/radio-ble';
import { phone, resetPhone, type FakePhone } from './fake-ble';

vi.mock('react-native', async () => (await import('./fake-ble')).reactNative);
vi.mock('react-native-ble-plx', () => import('./fake-ble'));

afterEach(() => expect(phone.misuses).toEqual([]));

export const ECHO = { service: '0000ec00-0000-1000-8000-00805f9b34fb', uuid: 'echo' };

/** A radio of one kind, in reach of a device that sends back what it is sent. */
export function createRadioRig(kind: 'simulator' | FakePhone['os'], setUp?: Partial<FakePhone>) {
  const time = createVirtualTime();
  const nearby = createSimulatedRadio({ clock: time.clock, random: createDice(1) });
  resetPhone({ os: kind === 'ios' ? 'ios' : 'android', clock: time.clock, nearby, ...setUp });
  nearby.maxWriteBytes = phone.largestMtu - 3;
  const radio: Radio = kind === 'simulator' ? nearby : createBleRadio(time.clock);
  const device = { echo: undefined as ((bytes: Uint8Array) => void) | undefined };
  nearby.add({
    serial: 'SIM-E1',
    services: [ECHO.service],
    connect: (central) => (device.echo = (bytes) => central.notify(ECHO, bytes)),
    disconnect: () => (device.echo = undefined),
    read({ uuid }) {
      if (uuid !== ECHO.uuid) throw new Error('No such characteristic');
      return Uint8Array.of(0, 255, 7);
    },
    write: (_, bytes) => device.echo?.(bytes),
  });
  const address = kind === 'simulator' ? 'SIM-E1' : 'id-SIM-E1';

  return {
    time,
    nearby,
    radio,
    address,
    isDeviceConnected: () => device.echo !== undefined,
    open: () => time.until(radio.open()),
    async scanFor(ms: number, services = [ECHO.service]) {
      const found: Advertisement[] = [];
      const stop = radio.scan(services, (advertisement) => found.push(advertisement));
      await time.advance(ms);
      stop();
      return found;
    },
    async connect() {
      await time.until(radio.open());
      const link = await time.until(radio.connect(address));
      const heard: number[][] = [];
      const closed = vi.fn();
      link.subscribe(ECHO, (bytes) => heard.push([...bytes]));
      link.onClose(closed);
      await time.advance(100);
      return { link, heard, closed };
    },
  };
}
