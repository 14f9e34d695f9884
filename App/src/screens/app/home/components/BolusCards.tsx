import type { Patch, TrackedBolus } from '@companion/core';
import { useNavigation } from '@react-navigation/native';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Caption, Strong } from '@/components/Text';
import { formatDayAndClock } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { useNow } from '@/lib/useNow';
import { usePatient } from '@/stores/engine';
import { CancelBolusButton, CheckPatchButton } from '../../bolus/components/PatchActions';
import { describeProgress } from '../../bolus/describe-progress';
import { Bar } from './Bar';
import { CardHeading } from './CardHeading';

function BolusCard({ tracked, patch }: { tracked: TrackedBolus; patch?: Patch }): ReactNode {
  const navigation = useNavigation();
  const { pump } = usePatient();
  const nowMs = useNow();
  const { id, bolus, open, cancel } = tracked;
  const { title, tone: kind, lines, next, unheard } = describeProgress(tracked, patch);
  const tone = kind === 'info' ? 'accent' : kind;
  const [lead, ...details] = lines;
  // Large text would push Cancel out of view, so there it comes before the words.
  const cramped = useCramped();
  const cancelButton = open && <CancelBolusButton cancel={cancel} size="small" />;
  return (
    <Card testID="bolus-card" outline={tone === 'good' ? undefined : tone}>
      <CardHeading
        icon={Syringe}
        tone={tone}
        title={title}
        detail={`Bolus · ${formatDayAndClock(bolus.createdAt, nowMs)}`}
        onPress={() => navigation.navigate('BolusProgress', { id })}
      />
      {bolus.state === 'delivering' && (
        <Bar share={bolus.deliveredU / bolus.requestedU} tone={tone} />
      )}
      {cramped && cancelButton}
      <View className="gap-1">
        <Strong>{lead}</Strong>
        {details.length > 0 && <Caption>{details.join(' ')}</Caption>}
        {next && <Caption tone="default">{next}</Caption>}
      </View>
      {unheard && <CheckPatchButton size="small" />}
      {!cramped && cancelButton}
      {!open && (
        <Button
          label="Dismiss"
          variant="secondary"
          size="small"
          onPress={() => pump.dismissBolus(id)}
        />
      )}
    </Card>
  );
}

/** Even a completed one stays until seen: if it just vanished, a late Cancel would seem to have worked. */
export function needsAttention({ open, dismissed }: TrackedBolus): boolean {
  return open || !dismissed;
}

/** The bolus that is running, and any outcome that the patient may not have seen. */
export function BolusCards(): ReactNode {
  const { boluses, patch } = useStore(usePatient().pump.state);
  return boluses
    .filter(needsAttention)
    .map((tracked) => <BolusCard key={tracked.id} tracked={tracked} patch={patch} />);
}
