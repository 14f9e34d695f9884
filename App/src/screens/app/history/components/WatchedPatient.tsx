import { isOld, isStatusStale, type Stamp } from '@companion/core';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/Badge';
import { Caption, Strong } from '@/components/Text';
import { formatAgo } from '@/lib/time';
import { useCaregiver, useEngine } from '@/stores/engine';
import { useStatus } from '@/stores/status';

function PatientAndAges({ fetched }: { fetched?: Stamp }): ReactNode {
  const engine = useCaregiver();
  const { care } = engine;
  const { selectedId = '', removed } = useStore(care.state);
  const status = useStatus(selectedId);
  const copy = fetched && { ageMs: engine.ages.of(fetched).mostMs };
  const isStale = (copy && isOld(copy)) || (status && isStatusStale(status));
  const ages = [
    copy && `Updated ${formatAgo(copy.ageMs)}`,
    status?.glucose && `Last reading ${formatAgo(status.glucose.ageMs)}`,
  ];
  return (
    <View testID="watched-patient" className="gap-1 px-1">
      {removed.map(({ id, displayName }) => (
        <Caption key={id} tone="caution">
          {displayName}: access removed
        </Caption>
      ))}
      <View className="flex-row flex-wrap items-center gap-2">
        <Strong className="shrink">{care.labelOf(selectedId)}</Strong>
        <Badge label="Read-only" icon={Eye} />
        {isStale && <Badge label="Stale" tone="warning" icon={Clock} />}
      </View>
      <Caption>{ages.filter(Boolean).join(' · ')}</Caption>
    </View>
  );
}

/** For a caregiver: whose records these are, and how old. Nothing for a patient. */
export function WatchedPatient(props: { fetched?: Stamp }): ReactNode {
  return useEngine().role === 'caregiver' && <PatientAndAges {...props} />;
}
