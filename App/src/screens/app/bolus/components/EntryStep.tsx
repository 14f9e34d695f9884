import { formatUnits, GLUCOSE_FRESH_MS, type Review } from '@companion/core';
import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { BolusCalculation } from '@/components/bolus/BolusCalculation';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { NumberField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { Body } from '@/components/Text';
import { Screen } from '@/layouts/Screen.layout';
import { formatAge, formatDuration } from '@/lib/time';
import { useCramped } from '@/lib/useCramped';
import { useGlucoseUnit, usePatient } from '@/stores/engine';
import type { BolusEntry } from '../hooks/useBolusEntry';
import { BlockNotice } from './BlockNotice';
import { ProposalNotices } from './ProposalNotices';

interface EntryStepProps {
  entry: BolusEntry;
  maxBolusU: number;
  /** Why the last confirmation sent nothing. */
  refusal?: string;
  onReview: (review: Review) => void;
}

export function EntryStep({ entry, maxBolusU, refusal, onReview }: EntryStepProps): ReactNode {
  const { proposal, readingAgeMs } = entry;
  const block = usePatient().calculator.block();
  const unit = useGlucoseUnit();
  const cramped = useCramped();
  const carbs = useRef<TextInput>(null);
  const glucose = useRef<TextInput>(null);
  const dose = useRef<TextInput>(null);
  const half = cramped ? undefined : 'flex-1';
  // When a notice is why nothing was sent, the refusal says it, and it is not shown twice.
  const notices = proposal?.notices.filter(({ message }) => !refusal?.includes(message)) ?? [];

  function review(): void {
    const result = entry.review();
    // Focus brings the field and its error into view.
    if (typeof result === 'string') ({ carbs, glucose, dose })[result].current?.focus();
    else if (result) onReview(result);
  }

  return (
    <Screen
      title="Bolus"
      footer={
        <Button label="Review bolus" size="large" disabled={Boolean(block)} onPress={review} />
      }
    >
      {refusal && refusal !== block?.message && (
        <Notice testID="bolus-refusal" tone="warning" title="Not sent" message={refusal} />
      )}
      {block && <BlockNotice block={block} />}
      <Card className={cramped ? undefined : 'flex-row'}>
        <View className={half}>
          <NumberField ref={carbs} label="Carbs (g)" large {...entry.field('carbs')} />
        </View>
        <View className={half}>
          <NumberField
            ref={glucose}
            label={`Glucose (${unit})`}
            large
            hint={
              readingAgeMs === undefined
                ? 'Optional'
                : `Read ${formatAge(readingAgeMs).toLowerCase()}`
            }
            {...entry.field('glucose')}
          />
        </View>
      </Card>
      {entry.glucoseCleared && (
        <Notice
          testID="glucose-cleared"
          tone="caution"
          message={`The glucose that you typed was over ${formatDuration(GLUCOSE_FRESH_MS)} old, so it was cleared. Check the dose again.`}
        />
      )}
      <ProposalNotices notices={notices} />
      <Card>
        {proposal ? (
          <BolusCalculation {...proposal} />
        ) : (
          <Body tone="muted">The suggestion appears once carbs and glucose can be read.</Body>
        )}
      </Card>
      <Card>
        <NumberField
          ref={dose}
          label="Dose"
          unit="U"
          large
          hint={`You decide the dose, up to ${formatUnits(maxBolusU)} U.`}
          {...entry.field('dose')}
        />
      </Card>
    </Screen>
  );
}
