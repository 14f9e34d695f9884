import type { Period } from '@companion/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FieldMessage } from '@/components/fields/Field';
import { Segmented } from '@/components/fields/Segmented';
import { Screen } from '@/layouts/Screen.layout';
import { useNow } from '@/lib/useNow';
import { useEngine, useGlucoseUnit } from '@/stores/engine';
import { ForPatient } from '../history/components/ForPatient';
import { isComplete, LoadingRecords, MissingRecords } from '../history/components/MissingRecords';
import { WatchedPatient } from '../history/components/WatchedPatient';
import { WhileFocused } from '../history/components/WhileFocused';
import { useWatched } from '../history/hooks/useWatched';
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

interface Choice {
  kind: Period['kind'];
  /** The day that the 24h view has been stepped back to. */
  dayMs?: number;
  period: PickedPeriod;
}

/** Without dates, the last 24 hours. */
interface FiguresProps extends Partial<Dates> {
  patientId: string;
  summaryFirst?: boolean;
}

const Figures = memo(function Figures({ patientId, firstMs, lastMs, summaryFirst }: FiguresProps) {
  const { history } = useEngine();
  const unit = useGlucoseUnit();
  const view = useMemo(() => {
    const period: Period = firstMs && lastMs ? { kind: 'days', firstMs, lastMs } : { kind: '24h' };
    return history.trends(patientId, period);
  }, [history, patientId, firstMs, lastMs]);
  const state = useWatched(view);
  const { trends, target, standardTarget } = state;
  const summary = trends && (
    <SummaryCards
      summary={trends.summary}
      target={target}
      standardTarget={standardTarget}
      unit={unit}
    />
  );
  return (
    <>
      <WatchedPatient fetched={state.fetched} />
      {state.loading && <LoadingRecords />}
      <MissingRecords {...state} onRetry={view.refresh} />
      {summaryFirst && summary}
      {trends && (
        <ChartCard
          chart={trends.chart}
          glucose={trends.summary.glucose}
          simulated={trends.simulated}
          target={target}
          unit={unit}
        />
      )}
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

interface ChosenProps {
  patientId: string;
  choice: Choice;
  onChange: (change: Partial<Choice>) => void;
}

function Chosen({ patientId, choice: { kind, dayMs, period }, onChange }: ChosenProps): ReactNode {
  const nowMs = useNow();
  if (kind === '24h') {
    return (
      <>
        <DayStepper dayMs={dayMs} nowMs={nowMs} onChange={(next) => onChange({ dayMs: next })} />
        <Figures patientId={patientId} firstMs={dayMs} lastMs={dayMs} />
      </>
    );
  }
  const dates = datesOf(period, nowMs);
  const error = datesError(dates);
  return (
    <>
      <PeriodPicker dates={dates} nowMs={nowMs} onChange={(next) => onChange({ period: next })} />
      {error ? (
        <FieldMessage error={error} />
      ) : (
        <Figures summaryFirst patientId={patientId} {...dates} />
      )}
    </>
  );
}

function Trends({ patientId }: { patientId: string }): ReactNode {
  const [choice, setChoice] = useState<Choice>({ kind: '24h', period: { lastDays: 14 } });
  const change = (next: Partial<Choice>): void => setChoice((last) => ({ ...last, ...next }));
  return (
    <WhileFocused>
      <Segmented
        hideLabel
        label="View"
        options={KINDS}
        value={choice.kind}
        onChange={(kind) => change({ kind })}
      />
      <Chosen patientId={patientId} choice={choice} onChange={change} />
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
