import type { GlucoseDeviceKind } from '@companion/core';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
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
  const [asking, setAsking] = useState(false);
  const [failure, setFailure] = useState<string>();
  if (!device) return <FoundDevices kind={kind} />;

  const remove = (): void => {
    const outcome = glucose.remove(kind);
    setFailure(outcome.ok ? undefined : outcome.message);
    setAsking(false);
  };

  return (
    <>
      <PairedDevice
        kind={kind}
        serial={device.serial}
        fault={device.fault}
        status={kind === 'meter' && device.link !== 'connected' ? METER_OFF : LINKS[device.link]}
      >
        <Button
          label="Replace"
          accessibleName={`Replace ${kind}`}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => setReplacedId(device.deviceId)}
        />
        <Button
          label="Remove"
          accessibleName={`Remove ${kind}`}
          variant="dangerSoft"
          size="small"
          className="grow"
          onPress={() => setAsking(true)}
        />
      </PairedDevice>
      {failure && <Notice tone="warning" title="Not removed" message={failure} />}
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
      <ConfirmDialog
        destructive
        open={asking}
        title={`Remove the ${kind}?`}
        message={kind === 'sensor' && !isFormer ? ALARMS_STOP : RESULTS_STOP}
        confirmLabel={`Remove ${kind}`}
        cancelLabel={`Keep ${kind}`}
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
