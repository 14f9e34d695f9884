import { formatAmount, isStale, type PatientOverview } from '@companion/core';
import Bandage from 'lucide-react-native/icons/bandage';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { describeLastDose } from '@/components/bolus/describe-last-dose';
import { FactRow, ListSection } from '@/components/List';
import { formatAge, formatDuration } from '@/lib/time';
import { PATCH_FAULTS } from '../../pairing/describe-patch';

const ago = (ageMs: number): string => formatAge(ageMs).toLowerCase();

function describeState({ condition, leftMs }: NonNullable<PatientOverview['patch']>): string {
  if (condition !== 'ok') return PATCH_FAULTS[condition];
  if (leftMs === undefined) return 'Paired';
  return leftMs > 0 ? `Expires in ${formatDuration(leftMs)}` : 'Due to have expired';
}

/** The rest of what is known of one patient, each fact with its age. */
export function PatientFacts({ patient }: { patient: PatientOverview }): ReactNode {
  const { label, lastDose, lastCarbs, patch, phoneAgeMs } = patient;
  return (
    <ListSection title={label}>
      <FactRow
        testID="last-dose"
        icon={Syringe}
        label="Last dose"
        value={lastDose ? describeLastDose(lastDose) : 'None known'}
      />
      <FactRow
        testID="last-carbs"
        icon={Utensils}
        label="Last carbs"
        value={
          lastCarbs ? `${formatAmount(lastCarbs.grams)} g, ${ago(lastCarbs.ageMs)}` : 'None logged'
        }
      />
      <FactRow
        testID="patch-state"
        icon={Bandage}
        tone={patch && patch.condition !== 'ok' ? 'warning' : undefined}
        label={patch ? `Patch, as of ${ago(patch.ageMs)}` : 'Patch'}
        value={patch ? describeState(patch) : 'None paired'}
      />
      <FactRow
        testID="phone-heard"
        icon={Smartphone}
        tone={phoneAgeMs !== undefined && isStale(phoneAgeMs) ? 'warning' : undefined}
        label="Phone last heard"
        value={phoneAgeMs === undefined ? 'Not known' : formatAge(phoneAgeMs)}
      />
    </ListSection>
  );
}
