import type { RecordType } from '../../model';

/**
 * Where each field of a record goes in a stored row. Stored rows depend on every position here, so
 * a list may only grow at its end. A field or value that is not listed is kept as JSON instead.
 */
export interface Layout {
  /** Fields with few values, stored as one character each. */
  choices: readonly (readonly [field: string, values: readonly unknown[]])[];
  /** Times and numbers. A name that ends in `At` is a time. */
  cells: readonly string[];
}

export const FLAG = [true, false];
export const TRENDS = ['up2', 'up', 'flat', 'down', 'down2'] as const;
export const SOURCES = ['sensor', 'meter', 'manual'] as const;
const SIMULATED = ['simulated', FLAG] as const;

export const LAYOUTS: Record<RecordType, Layout> = {
  glucose: {
    choices: [['trend', TRENDS], ['source', SOURCES], SIMULATED, ['trendUnknown', FLAG]],
    cells: ['takenAt', 'valueMgdl'],
  },
  basalSpan: {
    choices: [SIMULATED],
    cells: ['startedAt', 'endedAt', 'rateUph', 'deliveredU', 'percent'],
  },
  bolus: {
    choices: [['state', ['pending', 'delivering', 'completed', 'cancelled', 'failed']], SIMULATED],
    cells: [
      'createdAt',
      'finishedAt',
      'carbsG',
      'glucoseMgdl',
      'suggestedU',
      'requestedU',
      'deliveredU',
      'actionHours',
    ],
  },
  tempBasal: {
    choices: [['state', ['running', 'completed', 'cancelled']], SIMULATED],
    cells: ['startedAt', 'endedAt', 'percent', 'durationMin'],
  },
  alarm: {
    choices: [['level', ['warning', 'caution']], SIMULATED],
    cells: ['raisedAt', 'acknowledgedAt', 'endedAt', 'valueMgdl'],
  },
  carb: { choices: [], cells: ['takenAt', 'grams'] },
  exercise: { choices: [['intensity', ['low', 'mid', 'high']]], cells: ['startedAt', 'minutes'] },
  injection: { choices: [SIMULATED], cells: ['takenAt', 'doseU', 'actionHours'] },
  therapyChange: { choices: [], cells: ['changedAt'] },
  device: { choices: [], cells: ['pairedAt'] },
  basalProgram: { choices: [], cells: [] },
};

export const RECORD_TYPES = Object.keys(LAYOUTS) as RecordType[];

/** Too many to index by id, so they are looked up by time. */
export function isSeries(type: RecordType): boolean {
  return type === 'glucose' || type === 'basalSpan';
}
