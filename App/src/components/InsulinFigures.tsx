import { formatDuration, formatUnits, isLastKnown, type Status } from '@companion/core';
import type { ReactNode } from 'react';
import type { Tone } from '@/lib/tone';
import { Figure, FigureRow } from './Figure';

interface Remark {
  note?: string;
  tone?: Tone;
}

const LAST_KNOWN: Remark = { note: 'last known', tone: 'muted' };

/** An amount that is not known is a dash, never a zero. */
function amount(units: number | undefined, unit: string): { value: string; unit?: string } {
  return units === undefined ? { value: '–' } : { value: formatUnits(units), unit };
}

function insulinRemark(status: Status): Remark {
  const { activeU, unconfirmedU, historyIncomplete } = status;
  if (unconfirmedU) {
    return { note: `up to ${formatUnits(unconfirmedU)} U unconfirmed`, tone: 'warning' };
  }
  if (activeU === undefined) return { note: 'needs settings' };
  if (isLastKnown(status)) return LAST_KNOWN;
  return historyIncomplete ? { note: 'may be more' } : {};
}

interface ActiveInsulinFigureProps {
  status?: Status;
  /** Large and white, for the red of a warning. */
  onWarning?: boolean;
}

export function ActiveInsulinFigure({ status, onWarning }: ActiveInsulinFigureProps): ReactNode {
  return (
    <Figure
      testID="active-insulin"
      label="Active insulin"
      {...amount(status?.activeU, 'U')}
      {...(status && insulinRemark(status))}
      {...(onWarning && { testID: 'warning-insulin', large: true, tone: 'inverse' })}
    />
  );
}

function basalRemark(status: Status): Remark {
  const { patch, basalUph, basalUnconfirmed, tempBasal, noInsulin } = status;
  if (basalUnconfirmed) return { note: 'change unconfirmed', tone: 'warning' };
  if (!patch) return {};
  if (isLastKnown(status)) return LAST_KNOWN;
  if (noInsulin) return { note: 'not running', tone: 'warning' };
  if (basalUph === undefined) return { note: 'not known', tone: 'warning' };
  if (!tempBasal) return {};
  return tempBasal.leftMs > 0 ? { note: `${formatDuration(tempBasal.leftMs)} left` } : LAST_KNOWN;
}

function reservoirRemark(status: Status): Remark {
  const { patch } = status;
  if (!patch) return {};
  if (isLastKnown(status) || !patch.connected) return LAST_KNOWN;
  if (patch.fault === 'empty') return { note: 'empty', tone: 'warning' };
  return patch.reservoirLow ? { note: 'low', tone: 'caution' } : {};
}

export function InsulinFigures({ status }: { status: Status }): ReactNode {
  const basal = { ...amount(status.basalUph, 'U/h'), ...basalRemark(status) };
  const reservoir = { ...amount(status.reservoirU, 'U'), ...reservoirRemark(status) };
  return (
    <FigureRow>
      <ActiveInsulinFigure status={status} />
      <Figure testID="basal-rate" label={status.tempBasal ? 'Temp basal' : 'Basal'} {...basal} />
      <Figure testID="reservoir" label="Reservoir" {...reservoir} />
    </FigureRow>
  );
}
