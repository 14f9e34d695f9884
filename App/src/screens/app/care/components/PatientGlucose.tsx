import { isStale } from '@companion/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure } from '@/components/Figure';
import { GlucoseHero, type HeroPart } from '@/components/glucose/GlucoseHero';
import { ActiveInsulinFigure, amount } from '@/components/InsulinFigures';
import { Caption, Title } from '@/components/Text';
import { formatDuration } from '@/lib/time';
import type { LinkedPatient } from '../hooks/useOverviews';

/** What the patient's own hero shows, under their name. */
export function PatientGlucose({
  patient,
  part,
}: {
  patient: LinkedPatient;
  part: HeroPart;
}): ReactNode {
  const { summary, label, latest, recent, changeMgdl, insulin, basal, tempBasal, patch } = patient;
  // A phone that has gone quiet may have given more since.
  const quiet = patient.phoneAgeMs === undefined || isStale(patient.phoneAgeMs);
  const lastKnown = patch && (quiet || isStale(patch.ageMs)) ? 'last known' : undefined;
  // A rate is reported only once a stretch of basal is over, so a new patch has none at first.
  const noRate = patch?.condition === 'ok' ? 'not reported' : 'not running';
  const basalNote = basal ? 'last reported' : patch && noRate;
  return (
    <GlucoseHero
      part={part}
      heading={
        <View className="pt-1">
          <Title>{summary.displayName}</Title>
          {label !== summary.displayName && <Caption>{summary.email ?? label}</Caption>}
        </View>
      }
      latest={latest}
      recent={recent}
      changeMgdl={changeMgdl}
      target={summary}
    >
      <ActiveInsulinFigure insulin={insulin} note={insulin && quiet ? 'may be more' : undefined} />
      <Figure
        testID="basal-rate"
        label={tempBasal ? 'Temp basal' : 'Basal'}
        {...(tempBasal ? { value: `${tempBasal.percent}%` } : amount(basal?.rateUph, 'U/h'))}
        note={tempBasal ? `${formatDuration(tempBasal.leftMs)} left` : basalNote}
      />
      <Figure
        testID="reservoir"
        label="Reservoir"
        {...amount(patch?.reservoirU, 'U')}
        note={lastKnown}
      />
    </GlucoseHero>
  );
}
