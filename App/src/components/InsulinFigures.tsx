import { formatUnits, type InsulinOnBoard } from '@companion/core';
import type { ReactNode } from 'react';
import { Figure } from './Figure';

/** An amount for a `Figure`. One that is not known is a dash, never a zero. */
export function amount(units: number | undefined, unit: string): { value: string; unit?: string } {
  return units === undefined ? { value: '–' } : { value: formatUnits(units), unit };
}

interface ActiveInsulinFigureProps {
  insulin?: InsulinOnBoard;
  /** Large and white, for the red of a warning. */
  onWarning?: boolean;
  /** How far the figure can be trusted, when nothing is unconfirmed. */
  note?: string;
}

export function ActiveInsulinFigure(props: ActiveInsulinFigureProps): ReactNode {
  const { insulin, onWarning, note } = props;
  const unconfirmedU = insulin?.unconfirmedU;
  return (
    <Figure
      testID={onWarning ? 'warning-insulin' : 'active-insulin'}
      label="Active insulin"
      {...amount(insulin?.activeU, 'U')}
      large={onWarning}
      tone={onWarning ? 'inverse' : unconfirmedU ? 'warning' : undefined}
      note={unconfirmedU ? `up to ${formatUnits(unconfirmedU)} U unconfirmed` : note}
    />
  );
}
