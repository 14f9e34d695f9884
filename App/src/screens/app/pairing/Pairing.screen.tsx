import type { PhoneRole } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, MinorButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { TintedIcon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Body, Title } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { IS_SIMULATOR_BUILD } from '@/lib/build';
import { useWhileVisible } from '@/lib/useWhileVisible';
import type { RouteProps } from '@/navigation/routes';
import { usePatient } from '@/stores/engine';
import { FoundDevices } from './components/FoundDevices';
import { GlucoseDeviceSection } from './components/GlucoseDeviceSection';
import { PairedDevice } from './components/PairedDevice';
import { RadioProblem } from './components/RadioProblem';
import { describePatch } from './describe-patch';

const OTHER_PHONE: Partial<Record<PhoneRole, string>> = {
  viewer: 'This phone shows the same status without pairing. Pair here only to dose from here.',
  former:
    'This phone still alarms for what its own devices report. Pair a patch or sensor to make it the dosing phone.',
};

/** Says why, before the system asks. */
function BluetoothIntro(): ReactNode {
  return (
    <Card className="p-5">
      <TintedIcon icon={Bluetooth} size={56} />
      <Title>Connect your devices</Title>
      <Body>
        The app uses Bluetooth to control your patch and read your sensor or meter. Pair the ones
        that you have.
      </Body>
      <Body tone="muted">
        {IS_SIMULATOR_BUILD
          ? 'This demo finds only simulated devices. No real insulin is delivered.'
          : 'Your phone will ask for permission next.'}
      </Body>
    </Card>
  );
}

/** The patch on Pairing. Taking one off is the patch change's job. */
function PatchSection(): ReactNode {
  const navigation = useNavigation();
  const { patch, program, patchElsewhere, awaitingOffBody } = useStore(usePatient().pump.state);
  const worn = awaitingOffBody ?? patch ?? patchElsewhere;
  if (!worn) return <FoundDevices kind="patch" />;
  const label = awaitingOffBody ? 'May still be delivering' : 'Not paired with this phone';
  return (
    <PairedDevice
      kind="patch"
      serial={worn.serial}
      {...(patch
        ? describePatch(patch, program !== undefined)
        : { status: { label, tone: 'caution' } })}
    >
      <MinorButton
        label="Change patch"
        className="grow"
        onPress={() => navigation.navigate('PatchChange')}
      />
    </PairedDevice>
  );
}

export function PairingScreen({ navigation }: RouteProps<'Pairing'>): ReactNode {
  const { pairing, pump, glucose, dosingPhone } = usePatient();
  const otherPhone = useStore(dosingPhone.state, ({ role }) => OTHER_PHONE[role]);
  const radio = useStore(pairing.state, (state) => state.radio);
  const isPairing = useStore(pairing.state, (state) => state.pairing !== undefined);
  const hasPatch = useStore(pump.state, (state) => state.patch !== undefined);
  const hasGlucoseDevice = useStore(glucose.state, (state) => Boolean(state.sensor ?? state.meter));
  const hasDevice = hasPatch || hasGlucoseDevice;
  const [isExplained, setExplained] = useState(hasDevice || radio !== 'closed');
  const isFromSettings = navigation.getState().routes.some(({ name }) => name === 'Settings');
  useWhileVisible(isExplained ? pairing.scan : undefined);

  useEffect(() => {
    pump.refresh();
    glucose.refresh();
  }, [pump, glucose]);

  const proceed = (): void => {
    const { patch, program, lastProgram } = pump.state.getState();
    if (patch?.condition !== 'ok' || program) navigation.goBack();
    else if (lastProgram) navigation.replace('PatchChange', { keepPatch: true });
    else navigation.replace('BasalPrograms', { afterPairing: true });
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
      {otherPhone && <Notice title="Another phone is your dosing phone" message={otherPhone} />}
      {!isExplained && <BluetoothIntro />}
      <RadioProblem />
      <PatchSection />
      <GlucoseDeviceSection kind="sensor" />
      <GlucoseDeviceSection kind="meter" />
      <Notice message="This app works only with its matching patch. Check each serial number against the one on your device." />
    </Screen>
  );
}
