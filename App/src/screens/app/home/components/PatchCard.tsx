import type { Patch } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeading } from '@/components/CardHeading';
import { Caption, Strong } from '@/components/Text';
import { formatAge, formatDuration } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { usePumpNow } from '@/stores/pump';
import { PatchTimePrompt } from '../../basal/components/PatchTimePrompt';
import { CheckPatchButton } from '../../bolus/components/PatchActions';
import { describePatch } from '../../pairing/describe-patch';
import { useBluetoothProblem } from '../../readiness/useBluetoothProblem';
import { useAlarmActive } from '../hooks/useAlarmActive';
import { Bar } from './Bar';

interface HeadingProps {
  title: string;
  detail: string;
  action: string;
}

function Heading({ title, detail, action }: HeadingProps): ReactNode {
  const navigation = useNavigation();
  const cramped = useCramped();
  return (
    <View className={cn('gap-2', !cramped && 'flex-row items-center')}>
      <View className={cn(!cramped && 'flex-1')}>
        <CardHeading icon={Bandage} title={title} detail={detail} />
      </View>
      <Button
        label={action}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('PatchChange')}
      />
    </View>
  );
}

function TimeLeft({ patch, nowMs }: { patch: Patch; nowMs: number }): ReactNode {
  const tone = useAlarmActive('patch_expiring') ? 'caution' : undefined;
  const { pairedAtMs, expiresAtMs, condition } = patch;
  if (expiresAtMs === undefined || condition !== 'ok') {
    return <Strong>{condition === 'ok' ? '' : 'Delivers no insulin'}</Strong>;
  }
  const leftMs = expiresAtMs - nowMs;
  return (
    <View className="max-w-full grow gap-1.5">
      <Strong tone={tone}>
        {leftMs > 0 ? `Expires in ${formatDuration(leftMs)}` : 'Due to have expired'}
      </Strong>
      <Bar share={leftMs / (expiresAtMs - pairedAtMs)} tone={tone ?? 'accent'} />
    </View>
  );
}

export function PatchCard(): ReactNode {
  const { patch, patchElsewhere, awaitingOffBody, program, nowMs } = usePumpNow();
  const bluetoothProblem = useBluetoothProblem();
  // Both have a card or a line above.
  if (awaitingOffBody || (!patch && patchElsewhere)) return null;
  if (!patch) {
    return (
      <Card testID="patch-card">
        <Heading title="No patch" detail="No basal is running" action="Pair a patch" />
      </Card>
    );
  }

  const { status, detail } = describePatch(patch, program !== undefined);
  return (
    <Card testID="patch-card">
      <Heading title="Patch" detail={patch.serial} action="Change patch" />
      <View className="flex-row flex-wrap items-center justify-between gap-x-5 gap-y-2">
        <TimeLeft patch={patch} nowMs={nowMs} />
        <View className="max-w-full flex-row flex-wrap items-center gap-2">
          {detail && <Caption>{detail}</Caption>}
          <Badge {...status} />
        </View>
      </View>
      {patch.link !== 'connected' && (
        <>
          <Caption>
            Last heard {formatAge(nowMs - patch.lastHeardAtMs).toLowerCase()}.
            {!detail && ' It keeps delivering without the phone.'}
          </Caption>
          {!bluetoothProblem && <CheckPatchButton size="small" />}
        </>
      )}
      <PatchTimePrompt />
    </Card>
  );
}
