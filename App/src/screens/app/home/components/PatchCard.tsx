import { FAILURE_REASONS, formatUnits, type Patch, type PumpState } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Body, Caption, Title } from '@/components/Text';
import { formatAge, formatDuration } from '@/lib/time';
import { usePumpNow } from '@/stores/pump';
import { PatchTimePrompt } from '../../basal/components/PatchTimePrompt';
import { CheckPatchButton } from '../../bolus/components/PatchActions';
import { CardHeading } from './CardHeading';

const LINKS = {
  connected: { label: 'Connected', tone: 'good' },
  connecting: { label: 'Connecting', tone: 'caution' },
  disconnected: { label: 'Disconnected', tone: 'caution' },
} as const;

function describeAbsence({ awaitingOffBody, patchElsewhere }: PumpState): {
  title: string;
  detail: string;
  message: string;
  action: string;
} {
  if (awaitingOffBody) {
    return {
      title: 'Take the old patch off',
      detail: awaitingOffBody.serial,
      message: 'It did not confirm that it stopped, so it may still be delivering insulin.',
      action: 'Finish removing it',
    };
  }
  if (patchElsewhere) {
    return {
      title: 'Patch on another phone',
      detail: patchElsewhere.serial,
      message:
        'It obeys only that phone, and may still be delivering. To dose from here, replace it.',
      action: 'Replace patch',
    };
  }
  return {
    title: 'No patch',
    detail: 'No basal is running',
    message: 'Pair a patch to deliver insulin.',
    action: 'Pair a patch',
  };
}

function Stat({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="grow">
      <Caption>{label}</Caption>
      <Title role={undefined}>{value}</Title>
    </View>
  );
}

function expiry(
  { expiresAtMs, condition }: Patch,
  nowMs: number,
): { label: string; value: string } {
  if (condition === 'expired' || (expiresAtMs !== undefined && expiresAtMs <= nowMs)) {
    return { label: 'Expiry', value: 'Expired' };
  }
  const value = expiresAtMs === undefined ? '–' : formatDuration(expiresAtMs - nowMs);
  return { label: 'Expires in', value };
}

export function PatchCard(): ReactNode {
  const navigation = useNavigation();
  const state = usePumpNow();
  const { patch, program, nowMs } = state;
  const toPairing = (): void => navigation.navigate('Pairing');

  if (!patch) {
    const { message, action, ...heading } = describeAbsence(state);
    const tone = state.awaitingOffBody ? 'warning' : undefined;
    return (
      <Card testID="patch-card" outline={tone}>
        <CardHeading icon={Bandage} tone={tone} {...heading} />
        <Body>{message}</Body>
        <Button label={action} variant="secondary" onPress={toPairing} />
      </Card>
    );
  }

  const { serial, link, condition, reservoirU, lastHeardAtMs } = patch;
  const fault = condition === 'ok' || condition === 'stopped' ? undefined : condition;
  return (
    <Card testID="patch-card" outline={fault && 'warning'}>
      <CardHeading
        icon={Bandage}
        tone={fault && 'warning'}
        title="Patch"
        detail={serial}
        onPress={toPairing}
      />
      {fault && (
        <Notice tone="warning" title={FAILURE_REASONS[fault]}>
          <Button label="Replace patch" variant="secondary" size="small" onPress={toPairing} />
        </Notice>
      )}
      {!fault && !program && (
        <Notice
          tone="warning"
          title="No basal is running"
          message="This patch has no basal program yet."
        >
          <Button
            label="Set up basal"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('BasalPrograms')}
          />
        </Notice>
      )}
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <Stat
          label="Reservoir"
          value={reservoirU === undefined ? '–' : `${formatUnits(reservoirU)} U`}
        />
        <Stat {...expiry(patch, nowMs)} />
        <Badge {...LINKS[link]} className="self-center" />
      </View>
      {link !== 'connected' && (
        <>
          <Caption>
            Last heard {formatAge(nowMs - lastHeardAtMs).toLowerCase()}. These figures are as last
            known, and the patch goes on delivering without the phone.
          </Caption>
          <CheckPatchButton size="small" />
        </>
      )}
      <PatchTimePrompt />
    </Card>
  );
}
