import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/layouts/Screen.layout';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { BluetoothIntro } from './components/BluetoothIntro';
import { GlucoseDeviceSection } from './components/GlucoseDeviceSection';
import { OtherPhoneNotice } from './components/OtherPhoneNotice';
import { PatchSection } from './components/PatchSection';
import { RadioProblem } from './components/RadioProblem';
import { useBasalSetUp } from './hooks/useBasalSetUp';
import { useScan } from './hooks/useScan';

export function PairingScreen({ navigation }: RouteProps<'Pairing'>): ReactNode {
  const { pairing, pump, glucose } = usePatient();
  const radio = useStore(pairing.state, (state) => state.radio);
  const isPairing = useStore(pairing.state, (state) => state.pairing !== undefined);
  const hasPatch = useStore(pump.state, (state) => state.patch !== undefined);
  const hasGlucoseDevice = useStore(glucose.state, (state) => Boolean(state.sensor ?? state.meter));
  const hasDevice = hasPatch || hasGlucoseDevice;
  const [isExplained, setExplained] = useState(hasDevice || radio !== 'closed');
  const isFromSettings = navigation.getState().routes.some(({ name }) => name === 'Settings');
  const setUpBasal = useBasalSetUp();
  useScan(isExplained);

  useEffect(() => {
    pump.refresh();
    glucose.refresh();
  }, [pump, glucose]);

  const proceed = (): void => {
    const { patch, program, lastProgram } = pump.state.getState();
    if (patch?.condition !== 'ok' || program) navigation.goBack();
    else if (lastProgram) navigation.replace('PatchChange', { keepPatch: true });
    else setUpBasal();
  };

  return (
    <Screen
      title={isFromSettings ? 'Devices' : 'Pairing'}
      footer={
        <>
          {!isExplained && <Button label="Find devices" onPress={() => setExplained(true)} />}
          <Button
            label={hasDevice ? 'Continue' : 'Not now'}
            variant={hasDevice ? 'primary' : 'secondary'}
            disabled={isPairing}
            onPress={proceed}
          />
        </>
      }
    >
      <OtherPhoneNotice />
      {!isExplained && <BluetoothIntro />}
      <RadioProblem />
      <PatchSection />
      <GlucoseDeviceSection kind="sensor" />
      <GlucoseDeviceSection kind="meter" />
      <Notice message="This app works only with its matching patch. Check each serial number against the one on your device." />
    </Screen>
  );
}
