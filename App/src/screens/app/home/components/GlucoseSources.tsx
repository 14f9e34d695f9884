import { useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { usePatient } from '@/stores/engine';

/** Why readings may not be coming. It shows nothing while all is well. */
export function GlucoseSources(): ReactNode {
  const navigation = useNavigation();
  const { sensor, meter } = useStore(usePatient().glucose.state);
  if (!sensor && !meter) {
    return (
      <Button
        label="Pair a sensor"
        variant="quiet"
        size="small"
        className="-my-4 self-center"
        onPress={() => navigation.navigate('Pairing')}
      />
    );
  }
  return (
    <>
      {sensor && sensor.link !== 'connected' && (
        <Badge
          label="Sensor not connected"
          tone="caution"
          icon={BluetoothOff}
          className="self-center"
        />
      )}
      {sensor?.fault && <Notice tone="caution" title="Sensor" message={sensor.fault} />}
      {meter?.fault && <Notice tone="caution" title="Meter" message={meter.fault} />}
    </>
  );
}
