import type { LinkedPatient } from '@companion/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import {
  describeFlag,
  describeReading,
  describeReadingAge,
} from '@/components/glucose/describe-reading';
import { GlucoseDisplay } from '@/components/GlucoseDisplay';
import { ActiveInsulinFigure } from '@/components/InsulinFigures';
import { Body, Caption, Strong, Title } from '@/components/Text';
import { useCaregiver, useGlucoseUnit } from '@/stores/engine';
import { useStatus } from '@/stores/status';
import { PauseAlarms } from '../../alerts/components/QuietAlarms';
import { usePatientConcerns } from '../hooks/useCareConcerns';

const PADDING_PT = 32;

interface BedsideGlucoseProps {
  patient: LinkedPatient;
  /** How many patients share the screen. */
  count: number;
}

/** One patient's number, to be read from a pillow. It is dim until something is wrong. */
export function BedsideGlucose({ patient, count }: BedsideGlucoseProps): ReactNode {
  const { care, alerts } = useCaregiver();
  const isPaused = useStore(alerts.state).pauses.some(({ patientId }) => patientId === patient.id);
  const status = useStatus(patient.id);
  const { width, height } = useWindowDimensions();
  const unit = useGlucoseUnit();
  const concerns = usePatientConcerns(patient, { besideBanner: true });
  const { old, tone, trend, badge } = describeReading(status);
  return (
    <View testID="bedside" className="items-center gap-1">
      <Body role="heading" tone="muted" className="text-center font-medium text-lg">
        {care.labelOf(patient.id)}
        {status?.simulated && ' · Simulated'}
      </Body>
      <GlucoseDisplay
        valueMgdl={status?.glucose?.valueMgdl}
        trend={trend}
        tone={tone === 'default' ? 'muted' : tone}
        maxSize={height / (1 + count * 3) / (old ? 2 : 1)}
        maxWidth={width - PADDING_PT}
        className={tone === 'warning' || tone === 'caution' ? undefined : 'opacity-70'}
      />
      <Body tone="muted" className="text-center">
        {describeReadingAge(status, unit)}
      </Body>
      {badge && (old || status?.glucose?.flag) && (
        <Title role="alert" tone={badge.tone}>
          {badge.label}
        </Title>
      )}
      {status?.glucose?.flag && <Caption tone="caution">{describeFlag(status.glucose)}</Caption>}
      {concerns.map((concern) => (
        <Strong key={concern.id} tone={concern.tone} className="text-center text-lg">
          {concern.title}
        </Strong>
      ))}
      {status && (
        <View className="py-2 opacity-80">
          <ActiveInsulinFigure status={status} />
        </View>
      )}
      {isPaused && (
        <View className="self-stretch">
          <PauseAlarms patientId={patient.id} />
        </View>
      )}
    </View>
  );
}
