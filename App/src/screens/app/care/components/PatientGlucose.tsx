import { sharedReadingAgeMs, type PatientSummary } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SimulatedMark } from '@/components/Badge';
import { Card } from '@/components/Card';
import { GlucoseDisplay } from '@/components/GlucoseDisplay';
import { Notice } from '@/components/Notice';
import { Title } from '@/components/Text';
import { useNow } from '@/lib/useNow';
import { useCaregiver, useGlucoseUnit } from '@/stores/engine';

const SILENCES = {
  signedOut: { title: 'No alarms will come', reason: 'has signed out.' },
  noSensor: { title: 'No sensor alarms will come', reason: 'has no sensor paired.' },
};

export function PatientGlucose({ patient }: { patient: PatientSummary }): ReactNode {
  const { displayName, latestGlucose: reading, monitoring } = patient;
  const unit = useGlucoseUnit();
  const nowMs = useNow();
  const ageMs = sharedReadingAgeMs(patient, useStore(useCaregiver().care.state), nowMs);
  const latest = reading && ageMs !== undefined ? { reading, ageMs } : undefined;
  const silence = monitoring === 'on' ? undefined : SILENCES[monitoring];
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Title className="max-w-full shrink">{displayName}</Title>
        {reading?.simulated && <SimulatedMark />}
      </View>
      <GlucoseDisplay latest={latest} unit={unit} target={patient} />
      {silence && (
        <Notice tone="caution" title={silence.title} message={`${displayName} ${silence.reason}`} />
      )}
    </Card>
  );
}
