import { MINUTE_MS, type PatientSummary } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SimulatedMark } from '@/components/Badge';
import { Card } from '@/components/Card';
import { GlucoseDisplay } from '@/components/GlucoseDisplay';
import { Notice } from '@/components/Notice';
import { Title } from '@/components/Text';
import { useNow } from '@/lib/useNow';
import { useGlucoseUnit } from '@/stores/engine';

const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

const SILENCES = {
  signedOut: { title: 'No alarms will come', reason: 'has signed out.' },
  noSensor: { title: 'No sensor alarms will come', reason: 'has no sensor paired.' },
};

export function PatientGlucose({ patient }: { patient: PatientSummary }): ReactNode {
  const { displayName, latestGlucose: reading, monitoring } = patient;
  const unit = useGlucoseUnit();
  const nowMs = useNow();
  const latest = reading && { reading, ageMs: nowMs - Date.parse(reading.takenAt) };
  const silence = monitoring === 'on' ? undefined : SILENCES[monitoring];
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Title className="shrink">{displayName}</Title>
        {reading?.simulated && <SimulatedMark />}
      </View>
      <GlucoseDisplay latest={latest} unit={unit} target={patient} />
      {latest && latest.ageMs < -CLOCK_TOLERANCE_MS && (
        <Notice
          tone="warning"
          title="This reading may be old"
          message="It is dated in the future, so the clock on your phone or theirs is wrong."
        />
      )}
      {silence && (
        <Notice tone="caution" title={silence.title} message={`${displayName} ${silence.reason}`} />
      )}
    </Card>
  );
}
