import { isStale, sharedReadingAgeMs, type Care } from '@companion/core';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { Caption, Strong } from '@/components/Text';
import { formatAge } from '@/lib/time';
import { useNow } from '@/lib/useNow';
import { useEngine } from '@/stores/engine';

interface WatchedPatientProps {
  fetchedAtMs?: number;
}

function PatientAndAges({ care, fetchedAtMs }: WatchedPatientProps & { care: Care }): ReactNode {
  const nowMs = useNow();
  const state = useStore(care.state);
  const { patients, selectedId, removed } = state;
  const patient = patients.find(({ id }) => id === selectedId);
  const ages = [
    { label: 'Updated', ageMs: fetchedAtMs && nowMs - fetchedAtMs },
    { label: 'Last reading', ageMs: patient && sharedReadingAgeMs(patient, state, nowMs) },
  ].flatMap(({ label, ageMs }) => (ageMs === undefined ? [] : [{ label, ageMs }]));
  return (
    <View testID="watched-patient" className="gap-1 px-1">
      {removed.map(({ id, displayName }) => (
        <Caption key={id} tone="caution">
          {displayName}: access removed
        </Caption>
      ))}
      <View className="flex-row flex-wrap items-center gap-2">
        <Strong className="shrink">{patient?.displayName}</Strong>
        <Badge label="Read-only" icon={Eye} />
        {ages.some(({ ageMs }) => isStale(ageMs)) && (
          <Badge label="Stale" tone="warning" icon={Clock} />
        )}
      </View>
      <Caption>
        {ages.map(({ label, ageMs }) => `${label} ${formatAge(ageMs).toLowerCase()}`).join(' · ')}
      </Caption>
    </View>
  );
}

/** For a caregiver: whose records these are, and how old. Nothing for a patient. */
export function WatchedPatient(props: WatchedPatientProps): ReactNode {
  const engine = useEngine();
  return engine.role === 'caregiver' ? <PatientAndAges care={engine.care} {...props} /> : null;
}
