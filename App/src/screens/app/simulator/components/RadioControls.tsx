import type { BluetoothCondition, RadioFaults } from '@companion/simulator';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SwitchRow } from '@/components/fields/Toggles';
import { ListSection } from '@/components/List';
import { getWorld } from '@/services/simulator.service';
import { usePatient } from '@/stores/engine';

const FAULTS: { fault: keyof RadioFaults; words: string }[] = [
  { fault: 'outOfRange', words: 'out of range' },
  { fault: 'late', words: 'frames late' },
  { fault: 'repeated', words: 'frames repeated' },
  { fault: 'reordered', words: 'frames reordered' },
  { fault: 'damaged', words: 'frames damaged' },
];

const CONDITIONS: { condition: BluetoothCondition; label: string }[] = [
  { condition: 'off', label: 'Bluetooth off' },
  { condition: 'denied', label: 'Bluetooth denied' },
  { condition: 'unsupported', label: 'Bluetooth unsupported' },
];

const NAMES = { patch: 'Patch', sensor: 'Sensor', meter: 'Meter' };

export function FaultControls({ kind }: { kind: keyof typeof NAMES }): ReactNode {
  const { pump, glucose } = usePatient();
  const { radio, panel } = getWorld();
  const serial = useStore(panel, (devices) => devices[kind].serial);
  const faults = useStore(radio.panel, (switches) => switches.faults[serial]);

  const set = (fault: keyof RadioFaults, on: boolean): void => {
    radio.setFaults(serial, { [fault]: on });
    // Otherwise whoever is trying it out waits for the next attempt, up to a minute.
    if (fault === 'outOfRange' && !on) (kind === 'patch' ? pump : glucose).refresh();
  };

  // A meter's frames carry no checksum, so it is offered only the first fault.
  return (
    <ListSection title={`${NAMES[kind]} radio`}>
      {(kind === 'meter' ? FAULTS.slice(0, 1) : FAULTS).map(({ fault, words }) => (
        <SwitchRow
          key={fault}
          label={`${NAMES[kind]} ${words}`}
          value={faults?.[fault] ?? false}
          onChange={(on) => set(fault, on)}
        />
      ))}
    </ListSection>
  );
}

export function BluetoothControls(): ReactNode {
  const { radio } = getWorld();
  const bluetooth = useStore(radio.panel, (switches) => switches.bluetooth);
  return (
    <ListSection title="Phone">
      {CONDITIONS.map(({ condition, label }) => (
        <SwitchRow
          key={condition}
          label={label}
          value={bluetooth === condition}
          onChange={(on) => radio.setBluetooth(on ? condition : 'ready')}
        />
      ))}
    </ListSection>
  );
}
