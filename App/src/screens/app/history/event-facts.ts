import {
  dailyTotalU,
  formatDuration,
  formatGlucose,
  formatUnits,
  MINUTE_MS,
  type BasalProgram,
  type Device,
  type GlucoseReading,
  type GlucoseUnit,
  type HistoryEvent,
} from '@companion/core';
import { SOURCES } from '@/components/glucose/describe-reading';
import { ARROWS } from '@/components/GlucoseDisplay';
import { formatDayAndClock, formatMinuteOfDay } from '@/lib/time';
import { PATCH_FAULTS } from '../pairing/describe-patch';
import { capitalised, describeEvent, INTENSITIES, settingChanges } from './describe-event';

/** A fact without a value is left out. */
type Fact = [label: string, value: string | undefined];

function withUnit(amount: number | undefined, unit: string): string | undefined {
  return amount === undefined ? undefined : `${amount}${unit}`;
}

const when = (at: string | undefined): string | undefined => at && formatDayAndClock(at);
const units = (amountU?: number, per = ''): string | undefined =>
  amountU === undefined ? undefined : `${formatUnits(amountU)} U${per}`;

function programFacts({ name, segments }: Omit<BasalProgram, 'active'>): Fact[] {
  const rates = segments.map(({ startMinute, rateUph }): Fact => {
    return [`From ${formatMinuteOfDay(startMinute)}`, `${formatUnits(rateUph)} U/h`];
  });
  return [['Name', name], ...rates, ['Daily total', `${formatUnits(dailyTotalU(segments))} U`]];
}

function deviceState({ state, condition }: Device): string {
  return condition && state !== 'removed' ? PATCH_FAULTS[condition] : capitalised(state);
}

/** What to know before relying on a reading, a sentence each. */
export function readingCautions({ flag, ageUnsure }: GlucoseReading): string[] {
  return [
    flag === 'calibration' && 'The device needed calibrating, so this reading may be wrong.',
    flag === 'temperature' && 'The device was too hot or too cold, so this reading may be wrong.',
    ageUnsure && 'This reading may be older than the time shown.',
  ].filter((caution) => typeof caution === 'string');
}

/** The lines of an event's detail view, after its time. */
export function eventFacts(event: HistoryEvent, unit: GlucoseUnit): Fact[] {
  const { type, data } = event;
  const { value } = describeEvent(event, unit);
  switch (type) {
    case 'glucose':
      return [
        ['Glucose', value],
        ['Trend', data.trendUnknown ? undefined : ARROWS[data.trend].label],
        ['Source', SOURCES[data.source]],
      ];
    case 'bolus':
      return [
        ['Finished', data.unconfirmed ? undefined : when(data.finishedAt)],
        ['Carbs', withUnit(data.carbsG, ' g')],
        ['Glucose', data.glucoseMgdl ? `${formatGlucose(data.glucoseMgdl, unit)} ${unit}` : ''],
        ['Suggested', units(data.suggestedU)],
        ['Requested', units(data.requestedU)],
        ['Delivered', value],
      ];
    case 'injection':
      return [['Dose', value]];
    case 'therapyChange':
      return data.program ? programFacts(data.program) : settingChanges(data, unit);
    case 'basalSpan':
      return [
        ['Until', when(data.endedAt)],
        ['Rate', units(data.rateUph, '/h')],
        ['Temp basal', withUnit(data.percent, '%')],
        ['Delivered', value],
      ];
    case 'tempBasal':
      return [
        ['Percent', value],
        ['Set for', formatDuration(data.durationMin * MINUTE_MS)],
        ['State', capitalised(data.state)],
        ['Ended', when(data.endedAt)],
      ];
    case 'basalProgram':
      return programFacts(data);
    case 'carb':
      return [['Carbs', value]];
    case 'exercise':
      return [
        ['Duration', value],
        ['Intensity', INTENSITIES[data.intensity]],
      ];
    case 'alarm':
      return [
        ['Level', capitalised(data.level)],
        ['Answered', when(data.acknowledgedAt) ?? 'No'],
        ['Seen by a caregiver', data.seenBy.length > 0 ? 'Yes' : undefined],
        ['Ended', when(data.endedAt)],
      ];
    case 'device':
      return [
        ['Serial number', data.serial],
        ['State', deviceState(data)],
        ['Reservoir', units(data.reservoirUnits)],
        ['Expires', when(data.expiresAt)],
        ['Removed', event.removal ? undefined : when(data.removedAt)],
      ];
  }
}
