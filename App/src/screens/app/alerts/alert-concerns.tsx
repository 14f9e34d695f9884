import { NO_INSULIN_CODES, type Alert, type Alerts, type StopUseNotice } from '@companion/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hand from 'lucide-react-native/icons/hand';
import { MinorButton } from '@/components/Button';
import type { Concern } from '@/components/concerns/concern';
import { formatDayAndClock } from '@/lib/time';
import { AlertProgress } from './components/AlertProgress';
import { NextStepButton } from './components/NextStepButton';
import { dateOf, describeTime, inOneLine, LEVELS, titleOf } from './wording';

export function isAboutNoInsulin({ alarm }: Alert): boolean {
  return NO_INSULIN_CODES.some((code) => code === alarm.code);
}

/** Whether this stop-use notice already says what the alert would. */
export function isPartOf({ alarm }: Alert, notice: StopUseNotice | undefined): boolean {
  return notice?.isPast === false && alarm.code === `glucose_very_${notice.side}`;
}

const LOW_IDS = ['stop-use-low', 'alert-glucose_very_low', 'alert-glucose_low'];

/** A low can harm within minutes, so even its caution goes ahead of every other warning. */
export function lowsFirst(concerns: Concern[]): Concern[] {
  const isLow = ({ id, minor }: Concern): number => Number(LOW_IDS.includes(id) && !minor);
  return [...concerns].sort((a, b) => isLow(b) - isLow(a));
}

/** An alert that still holds. */
export function alertConcern(alert: Alert): Concern {
  const { alarm, title, body, nextStep, patientName } = alert;
  return {
    id: `alert-${alarm.code}`,
    tone: alarm.level,
    icon: LEVELS[alarm.level].icon,
    title,
    detail: describeTime(alert),
    message: body,
    actions:
      patientName === undefined ? (
        nextStep && <NextStepButton step={nextStep} />
      ) : (
        <AlertProgress alert={alert} />
      ),
  };
}

/** Home shows the notice only while glucose is still past its threshold (A5). */
export function stopUseConcern(notice: StopUseNotice): Concern {
  const { side, title, body, raisedBootMs } = notice;
  return {
    id: `stop-use-${side}`,
    tone: 'warning',
    icon: Hand,
    title,
    line: `${title}. Contact a health professional now.`,
    detail: formatDayAndClock(dateOf(raisedBootMs)),
    message: body,
  };
}

/** Alerts that ended unanswered. They stay until they are answered. */
export function missedConcern(missed: Alert[], alerts: Alerts): Concern | undefined {
  const [worst] = missed;
  if (!worst) return undefined;
  const more = missed.length > 1 && `${missed.length - 1} more in Alerts`;
  return {
    id: 'missed',
    tone: worst.alarm.level,
    icon: BellRing,
    title: `Missed: ${worst.title}`,
    line: `Missed: ${titleOf(worst)}`,
    detail: inOneLine([worst.patientName, describeTime(worst), more]),
    message: `${worst.body} ${worst.ending ?? ''}`,
    actions: <MinorButton label="Got it" onPress={alerts.answerMissed} />,
  };
}
