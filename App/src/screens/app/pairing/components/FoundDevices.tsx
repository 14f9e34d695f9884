import type { DeviceKind, FoundDevice } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { TintedIcon } from '@/components/Icon';
import { ListRow, ListSection, PRESSED_ROW } from '@/components/List';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Refusal } from '@/components/Refusal';
import { Tappable } from '@/components/Tappable';
import { Caption, Strong } from '@/components/Text';
import { useToneColor } from '@/lib/tone';
import { useCramped } from '@/lib/useCramped';
import { usePatient } from '@/stores/engine';
import { KINDS } from '../kinds';

const SIGNAL_DBM = { strong: -65, fair: -80 };

function describeSignal(rssi: number): string {
  const word = rssi >= SIGNAL_DBM.strong ? 'Strong' : rssi >= SIGNAL_DBM.fair ? 'Fair' : 'Weak';
  return `${word} signal, ${rssi}\u00a0dBm`;
}

interface FoundRowProps {
  device: FoundDevice;
  /** The serial that is being paired now. */
  pairing?: string;
  onPress: () => void;
}

function FoundRow({ device, pairing, onPress }: FoundRowProps): ReactNode {
  const cramped = useCramped();
  const signal = describeSignal(device.rssi);
  const verb = pairing === device.serial ? 'Pairing…' : 'Pair';
  const action = <Strong tone="accent">{verb}</Strong>;
  return (
    <Tappable
      aria-label={`${KINDS[device.kind].title} ${device.serial}. ${signal}. ${verb}`}
      aria-busy={pairing === device.serial}
      disabled={pairing !== undefined}
      className={`min-h-16 flex-row items-center gap-3 px-4 py-3 ${PRESSED_ROW}`}
      onPress={onPress}
    >
      {!cramped && <TintedIcon icon={KINDS[device.kind].icon} />}
      <View className="flex-1 gap-0.5">
        <Strong>{device.serial}</Strong>
        <Caption>{signal}</Caption>
        {cramped && action}
      </View>
      {!cramped && action}
    </Tappable>
  );
}

interface FoundDevicesProps {
  kind: DeviceKind;
  title?: string;
}

export function FoundDevices({ kind, title = KINDS[kind].title }: FoundDevicesProps): ReactNode {
  const { pairing } = usePatient();
  const state = useStore(pairing.state);
  const [failure, setFailure] = useState<string>();
  const [asking, setAsking] = useState<FoundDevice>();
  const accent = useToneColor('accent');
  const devices = state.found.filter((device) => device.kind === kind);
  if (!state.scanning) return null;

  const pair = async (device: FoundDevice): Promise<void> => {
    setAsking(undefined);
    setFailure(undefined);
    const outcome = await pairing.pair(device);
    if (!outcome.ok) setFailure(outcome.message);
  };

  return (
    <>
      <ListSection
        title={title}
        footnote={
          devices.length > 1
            ? `More than one ${kind} is nearby. Pair only the serial number printed on yours.`
            : undefined
        }
      >
        {devices.map((device) => (
          <FoundRow
            key={device.address}
            device={device}
            pairing={state.pairing}
            onPress={() => (pairing.takesRole(device) ? setAsking(device) : void pair(device))}
          />
        ))}
        {devices.length === 0 && (
          <ListRow
            title="Searching…"
            detail={KINDS[kind].toFind}
            trailing={<ActivityIndicator aria-hidden color={accent} />}
          />
        )}
      </ListSection>
      <Refusal message={failure && `Not paired. ${failure}`} />
      <ConfirmDialog
        open={asking !== undefined}
        title="Make this your dosing phone?"
        message="Another phone is your dosing phone now. After pairing, caregivers see only this phone’s patch and sensor, so pair both here."
        confirmLabel="Pair with this phone"
        cancelLabel="Keep the other phone"
        onConfirm={() => asking && void pair(asking)}
        onCancel={() => setAsking(undefined)}
      />
    </>
  );
}
