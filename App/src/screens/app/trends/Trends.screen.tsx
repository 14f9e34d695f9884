import type { Period } from '@companion/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FieldMessage } from '@/components/fields/Field';
import { Segmented } from '@/components/fields/Segmented';
import { Screen } from '@/layouts/Screen.layout';
import { clock } from '@/services/clock.service';
import { useEngine, useGlucoseUnit } from '@/stores/engine';
import { ForPatient } from '../history/components/ForPatient';
import { Shortfall } from '../history/components/Shortfall';
import { WatchedPatient } from '../history/components/WatchedPatient';
import { WhileFocused } from '../history/components/WhileFocused';
import { useWatched } from '../history/hooks/useWatched';
import { ChartCard } from './components/chart/ChartCard';
import { datesError, lastDays, PeriodPicker, type Dates } from './components/PeriodPicker';
import { SummaryCards } from './components/SummaryCards';

const KINDS = [
  { value: '24h', label: '24h' },
  { value: 'days', label: 'Period' },
] as const;

const LAST_DAY: Period = { kind: '24h' };
const USUAL_DAYS = 14;

function Figures({ patientId, dates }: { patientId: string; dates?: Dates }): ReactNode {
  const { history } = useEngine();
  const unit = useGlucoseUnit();
  const view = useMemo(
    () => history.trends(patientId, dates ? { kind: 'days', ...dates } : LAST_DAY),
    [history, patientId, dates],
  );
  const state = useWatched(view);
  const { trends, target, standardTarget, loading, missingBeforeMs } = state;
  return (
    <>
      <WatchedPatient fetchedAtMs={state.fetchedAtMs} />
      <Shortfall {...state} onRetry={view.refresh} />
      {trends && (
        <>
          <ChartCard
            chart={trends.chart}
            glucose={trends.summary.glucose}
            simulated={trends.simulated}
            target={target}
            unit={unit}
          />
          <SummaryCards
            summary={trends.summary}
            target={target}
            standardTarget={standardTarget}
            unit={unit}
          />
        </>
      )}
      {!trends && !loading && missingBeforeMs === undefined && (
        <EmptyState
          icon={ChartLine}
          title="No data in this period"
          message="Choose another period, or come back after the next reading, dose or entry."
        />
      )}
    </>
  );
}

function Trends({ patientId }: { patientId: string }): ReactNode {
  const [kind, setKind] = useState<Period['kind']>('24h');
  const [dates, setDates] = useState(() => lastDays(USUAL_DAYS, clock.wallMs()));
  const picked = kind === 'days' ? dates : undefined;
  const error = picked && datesError(picked);
  return (
    <>
      <Segmented hideLabel label="View" options={KINDS} value={kind} onChange={setKind} />
      {picked && <PeriodPicker value={picked} onChange={setDates} />}
      {error ? (
        <FieldMessage error={error} />
      ) : (
        <WhileFocused>
          <Figures patientId={patientId} dates={picked} />
        </WhileFocused>
      )}
    </>
  );
}

export function TrendsScreen(): ReactNode {
  return (
    <Screen title="Trends">
      <ForPatient>{(patientId) => <Trends patientId={patientId} />}</ForPatient>
    </Screen>
  );
}
