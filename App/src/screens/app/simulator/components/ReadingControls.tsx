import { parseGlucose, type GlucoseDeviceKind } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, MinorButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/fields/Segmented';
import { NumberField } from '@/components/fields/TextField';
import { SwitchField } from '@/components/fields/Toggles';
import { getWorld } from '@/services/simulator.service';
import { usePatient } from '@/stores/engine';

/** Wider than what the app shows as a number, so that LOW and HIGH can be tried. */
const SENDABLE_MGDL = { min: 1, max: 999 };

const FLAGS = [
  { value: 'none', label: 'None' },
  { value: 'calibration', label: 'Calibrate' },
  { value: 'temperature', label: 'Too cold' },
] as const;

export function ReadingControls({ onSent }: { onSent: () => void }): ReactNode {
  const { glucose } = usePatient();
  const devices = useStore(getWorld().panel);
  const { paused } = useStore(devices.sensor.panel);
  const [text, setText] = useState('');
  const [flag, setFlag] = useState<(typeof FLAGS)[number]['value']>('none');
  const [error, setError] = useState<string>();

  const send = (kind: GlucoseDeviceKind): void => {
    const parsed = parseGlucose(text, 'mg/dL', SENDABLE_MGDL);
    if (!parsed.ok) return setError(parsed.message);
    if (!glucose.state.getState()[kind]) return setError(`Pair the ${kind} first.`);
    if (kind === 'meter') devices.meter.send(parsed.value);
    else devices.sensor.send(parsed.value, { flag: flag === 'none' ? undefined : flag });
    glucose.refresh();
    onSent();
  };

  return (
    <Card>
      <NumberField
        label="Reading to send"
        unit="mg/dL"
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={() => send('sensor')}
      />
      <Button label="Send from sensor" size="small" onPress={() => send('sensor')} />
      <MinorButton label="Send from meter" onPress={() => send('meter')} />
      <Segmented label="Sensor’s flag" options={FLAGS} value={flag} onChange={setFlag} />
      <SwitchField
        label="Pause the sensor"
        detail="It takes only the readings that you send."
        value={paused}
        onChange={devices.sensor.setPaused}
      />
    </Card>
  );
}
