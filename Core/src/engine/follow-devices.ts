import type { DosingPhoneCore } from '../data';
import type { Glucose } from '../devices';
import type { Pump } from '../insulin';

/** Tells the role of this phone's pairings and readings, which are what claim it (D15). */
export function followDevices(dosingPhone: DosingPhoneCore, pump: Pump, glucose: Glucose): void {
  function noteDevices(): void {
    const { patch } = pump.state.getState();
    const { sensor, meter } = glucose.state.getState();
    dosingPhone.noteDevices({ patch, sensor, meter });
  }

  noteDevices();
  pump.state.subscribe(noteDevices);
  glucose.state.subscribe(noteDevices);
  glucose.onReading(dosingPhone.noteReading);
}
