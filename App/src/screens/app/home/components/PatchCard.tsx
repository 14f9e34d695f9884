import { FAILURE_REASONS, formatUnits, type AlarmCode, type Patch } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Caption, Title } from '@/components/Text';
import { formatAge, formatDuration } from '@/lib/time';
import type { Tone } from '@/lib/tone';
import { usePatient } from '@/stores/engine';
import { usePumpNow } from '@/stores/pump';
import { PatchTimePrompt } from '../../basal/components/PatchTimePrompt';
import { CheckPatchButton } from '../../bolus/components/PatchActions';
import { CardHeading } from './CardHeading';
import { NoPatchCard } from './NoPatchCard';

const LINKS = {
  connected: { label: 'Connected', tone: 'good' },
  connecting: { label: 'Connecting', tone: 'caution' },
  disconnected: { label: 'Disconnected', tone: 'caution' },
} as const;

function Stat({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactNode {
  return (
    <View accessible className="grow">
      <Caption>{label}</Caption>
      <Title role={undefined} tone={tone}>
        {value}
      </Title>
    </View>
  );
}

/** Insulin and time left. Each turns amber with its caution. */
function Supplies({ patch, nowMs }: { patch: Patch; nowMs: number }): ReactNode {
  const { reservoirU, expiresAtMs, condition, link } = patch;
  const alerts = useStore(usePatient().alerts.state, (state) => state.alerts);
  const toneOf = (code: AlarmCode): Tone | undefined =>
    alerts.some(({ active, alarm }) => active && alarm.code === code) ? 'caution' : undefined;
  const leftMs = expiresAtMs === undefined ? undefined : expiresAtMs - nowMs;
  const expired = condition === 'expired' || (leftMs !== undefined && leftMs <= 0);
  const [low, expiring] = [toneOf('reservoir_low'), toneOf('patch_expiring')];
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
      <Stat
        label={low ? 'Reservoir low' : 'Reservoir'}
        value={reservoirU === undefined ? '–' : `${formatUnits(reservoirU)} U`}
        tone={low}
      />
      {expired ? (
        <Stat label="Expiry" value="Expired" tone="warning" />
      ) : (
        <Stat
          label="Expires in"
          value={leftMs === undefined ? '–' : formatDuration(leftMs)}
          tone={expiring}
        />
      )}
      <Badge {...LINKS[link]} className="self-center" />
    </View>
  );
}

export function PatchCard(): ReactNode {
  const navigation = useNavigation();
  const { patch, program, nowMs } = usePumpNow();
  if (!patch) return <NoPatchCard />;

  const toPairing = (): void => navigation.navigate('Pairing');
  const { serial, link, condition, lastHeardAtMs } = patch;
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
      <Supplies patch={patch} nowMs={nowMs} />
      {link !== 'connected' && (
        <>
          <Caption>
            Last heard {formatAge(nowMs - lastHeardAtMs).toLowerCase()}. These figures are as last
            known. A lost connection does not stop the patch.
          </Caption>
          <CheckPatchButton size="small" />
        </>
      )}
      <PatchTimePrompt />
    </Card>
  );
}
