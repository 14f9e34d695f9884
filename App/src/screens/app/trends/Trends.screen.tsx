import type { Period } from '@companion/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/EmptyState';
import { FieldMessage } from '@/components/fields/Field';
import { Segmented } from '@/components/fields/Segmented';
import { Screen } from '@/layouts/Screen.layout';
import { useNow } from '@/lib/useNow';
import { useWhileVisible } from '@/lib/useWhileVisible';
import { useEngine } from '@/stores/engine';
import { ForPatient } from '../history/components/ForPatient';
import { isComplete, LoadingRecords, MissingRecords } from '../history/components/MissingRecords';
import { WatchedPatient } from '../history/components/WatchedPatient';
import { WhileFocused } from '../history/components/WhileFocused';
import { ChartCard } from './components/chart/ChartCard';
import { DayStepper } from './components/DayStepper';
import {
  datesError,
  datesOf,
  PeriodPicker,
  type Dates,
  type PickedPeriod,
} from './components/PeriodPicker';
import { SummaryCards } from './components/SummaryCards';

const KINDS = [
  { value: '24h', label: '24h' },
  { value: 'days', label: 'Period' },
] as const;

/** Without dates, the last 24 hours. */
interface FiguresProps extends Partial<Dates> {
  patientId: string;
  summaryFirst?: boolean;
}

const Figures = memo(function Figures({ patientId, firstMs, lastMs, summaryFirst }: FiguresProps) {
  const { history } = useEngine();
  const view = useMemo(() => {
    const period: Period = firstMs && lastMs ? { kind: 'days', firstMs, lastMs } : { kind: '24h' };
    return history.trends(patientId, period);
  }, [history, patientId, firstMs, lastMs]);
  useWhileVisible(view.watch);
  const state = useStore(view.state);
  const { trends } = state;
  const summary = trends && <SummaryCards {...trends} />;
  return (
    <>
      <WatchedPatient fetched={state.fetched} />
      {state.loading && <LoadingRecords />}
      <MissingRecords {...state} onRetry={view.refresh} />
      {summaryFirst && summary}
      {trends && <ChartCard {...trends} />}
      {!summaryFirst && summary}
      {!trends && isComplete(state) && (
        <EmptyState
          icon={ChartLine}
          title="No data in this period"
          message="Choose another period, or come back after the next reading, dose or entry."
        />
      )}
    </>
  );
});

function Trends({ patientId }: { patientId: string }): ReactNode {
  const nowMs = useNow();
  const [kind, setKind] = useState<Period['kind']>('24h');
  const [dayMs, setDayMs] = useState<number>();
  const [period, setPeriod] = useState<PickedPeriod>({ lastDays: 14 });
  const dates = datesOf(period, nowMs);
  const error = datesError(dates);
  return (
    <WhileFocused>
      <Segmented hideLabel label="View" options={KINDS} value={kind} onChange={setKind} />
      {kind === '24h' ? (
        <>
          <DayStepper dayMs={dayMs} nowMs={nowMs} onChange={setDayMs} />
          <Figures patientId={patientId} firstMs={dayMs} lastMs={dayMs} />
        </>
      ) : (
        <>
          <PeriodPicker dates={dates} nowMs={nowMs} onChange={setPeriod} />
          {!error && <Figures summaryFirst patientId={patientId} {...dates} />}
          {error && <FieldMessage error={error} />}
        </>
      )}
    </WhileFocused>
  );
}

export function TrendsScreen(): ReactNode {
  return (
    <Screen title="Trends">
      <ForPatient>{(patientId) => <Trends patientId={patientId} />}</ForPatient>
    </Screen>
  );
}
