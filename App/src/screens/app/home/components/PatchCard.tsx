import { FAILURE_REASONS, type Patch } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Caption, Title } from '@/components/Text';
import { formatAge, formatDuration } from '@/lib/time';
import { usePumpNow } from '@/stores/pump';
import { PatchTimePrompt } from '../../basal/components/PatchTimePrompt';
import { CheckPatchButton } from '../../bolus/components/PatchActions';
import { useAlarmActive } from '../hooks/useAlarmActive';
import { CardHeading } from './CardHeading';
import { NoPatchCard } from './NoPatchCard';

const LINKS = {
  connected: { label: 'Connected', tone: 'good' },
  connecting: { label: 'Connecting', tone: 'caution' },
  disconnected: { label: 'Disconnected', tone: 'caution' },
} as const;

function Expiry({ patch, nowMs }: { patch: Patch; nowMs: number }): ReactNode {
  const expiring = useAlarmActive('patch_expiring');
  const leftMs = patch.expiresAtMs === undefined ? undefined : patch.expiresAtMs - nowMs;
  const expired = patch.condition === 'expired' || (leftMs !== undefined && leftMs <= 0);
  const left = leftMs === undefined ? '–' : formatDuration(leftMs);
  return (
    <View accessible className="grow">
      <Caption>{expired ? 'Expiry' : expiring ? 'Expires soon, in' : 'Expires in'}</Caption>
      <Title role={undefined} tone={expired ? 'warning' : expiring ? 'caution' : undefined}>
        {expired ? 'Expired' : left}
      </Title>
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
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <Expiry patch={patch} nowMs={nowMs} />
        <Badge {...LINKS[link]} className="self-center" />
      </View>
      {link !== 'connected' && (
        <>
          <Caption>
            Last heard {formatAge(nowMs - lastHeardAtMs).toLowerCase()}. A lost connection does not
            stop the patch.
          </Caption>
          <CheckPatchButton size="small" />
        </>
      )}
      <PatchTimePrompt />
    </Card>
  );
}
