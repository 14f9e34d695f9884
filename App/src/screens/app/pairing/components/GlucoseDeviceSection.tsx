import type { GlucoseDeviceKind } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, MinorButton, type ButtonProps } from '@/components/Button';
import { Confirm } from '@/components/overlays/ConfirmDialog';
import { usePatient } from '@/stores/engine';
import { LINKS } from '../describe-patch';
import { FoundDevices } from './FoundDevices';
import { PairedDevice } from './PairedDevice';

/** A meter is off between tests, which is no cause for concern. */
const METER_OFF = { label: 'Paired', tone: 'muted' } as const;

const ALARMS_STOP =
  'Its readings and alarms stop, for you and your caregivers. Past readings are kept.';
const RESULTS_STOP = 'Its results no longer reach the app. Past readings are kept.';

export function GlucoseDeviceSection({ kind }: { kind: GlucoseDeviceKind }): ReactNode {
  const { glucose, dosingPhone } = usePatient();
  const isFormer = useStore(dosingPhone.state, ({ role }) => role === 'former');
  const device = useStore(glucose.state, (state) => state[kind]);
  // The old device stays paired, and alarming, until the new one has answered.
  const [replacedId, setReplacedId] = useState<string>();
  if (!device) return <FoundDevices kind={kind} />;

  function button(label: string): Omit<ButtonProps, 'onPress'> {
    return { label, accessibleName: `${label} ${kind}`, className: 'grow' };
  }

  return (
    <>
      <PairedDevice
        kind={kind}
        serial={device.serial}
        fault={device.fault}
        status={kind === 'meter' && device.link !== 'connected' ? METER_OFF : LINKS[device.link]}
      >
        <MinorButton {...button('Replace')} onPress={() => setReplacedId(device.deviceId)} />
        <Confirm
          destructive
          trigger={(ask) => (
            <MinorButton {...button('Remove')} variant="dangerSoft" onPress={ask} />
          )}
          title={`Remove the ${kind}?`}
          message={kind === 'sensor' && !isFormer ? ALARMS_STOP : RESULTS_STOP}
          confirmLabel={`Remove ${kind}`}
          cancelLabel={`Keep ${kind}`}
          onConfirm={() => glucose.remove(kind)}
        />
      </PairedDevice>
      {replacedId === device.deviceId && (
        <>
          <FoundDevices kind={kind} title={`New ${kind}`} />
          <Button
            label={`Keep ${device.serial}`}
            variant="quiet"
            size="small"
            onPress={() => setReplacedId(undefined)}
          />
        </>
      )}
    </>
  );
}
