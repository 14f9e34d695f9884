import {
  NO_INSULIN_CODES,
  type Alert,
  type Alerts,
  type NoInsulin,
  type StopUseNotice,
} from '@companion/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Hand from 'lucide-react-native/icons/hand';
import Syringe from 'lucide-react-native/icons/syringe';
import { Button } from '@/components/Button';
import type { Concern } from '@/components/concerns/concern';
import { formatAge, formatDayAndClock, formatWhen } from '@/lib/time';
import { AlertProgress } from './components/AlertProgress';
import { NextStepButton } from './components/NextStepButton';
import { describeTime, LEVELS, titleOf } from './wording';

export function isAboutNoInsulin({ alarm }: Alert): boolean {
  return NO_INSULIN_CODES.some((code) => code === alarm.code);
}

/** Whether this stop-use notice, shown in full, already says what the alert would. */
export function isPartOf({ alarm }: Alert, notice: StopUseNotice | undefined): boolean {
  return notice?.brief === false && alarm.code === `glucose_very_${notice.side}`;
}

const LOW_IDS = ['stop-use-low', 'alert-glucose_very_low', 'alert-glucose_low'];

/** A low can harm within minutes, so even its caution goes ahead of every other warning. */
export function lowsFirst(concerns: Concern[]): Concern[] {
  const isLow = ({ id, minor }: Concern): number => Number(LOW_IDS.includes(id) && !minor);
  return [...concerns].sort((a, b) => isLow(b) - isLow(a));
}

/** An alert that still holds. */
export function alertConcern(alert: Alert, nowMs: number): Concern {
  const { alarm, title, body, nextStep, patientName } = alert;
  return {
    id: `alert-${alarm.code}`,
    tone: alarm.level,
    icon: LEVELS[alarm.level].icon,
    title,
    detail: describeTime(alert, nowMs),
    message: body,
    actions:
      patientName === undefined ? (
        nextStep && <NextStepButton step={nextStep} />
      ) : (
        <AlertProgress alert={alert} />
      ),
  };
}

export function stopUseConcern(notice: StopUseNotice, nowMs: number): Concern {
  const { side, title, body, brief, raisedAt } = notice;
  return {
    id: `stop-use-${side}`,
    tone: brief ? 'caution' : 'warning',
    icon: Hand,
    title,
    line: brief ? title : `${title}. Contact a health professional now.`,
    detail: formatDayAndClock(raisedAt, nowMs),
    message: body,
    minor: brief,
  };
}

export function noInsulinConcern(
  { since, injectionsUntil }: Omit<NoInsulin, 'patientId'>,
  cause: string | undefined,
  nowMs: number,
): Concern {
  const id = 'no-insulin';
  const from = formatWhen(since, nowMs);
  if (injectionsUntil) {
    const title = `Using injections until ${formatWhen(injectionsUntil, nowMs)}`;
    return { id, tone: 'caution', icon: Syringe, title, detail: `No patch insulin since ${from}` };
  }
  const age = formatAge(nowMs - Date.parse(since));
  const detail = cause ? `${cause} · ${age}` : age;
  return { id, tone: 'warning', icon: DropletOff, title: `No insulin since ${from}`, detail };
}

/** Alerts that had ended before they reached this phone. They stay until they are answered. */
export function missedConcern(missed: Alert[], alerts: Alerts, nowMs: number): Concern | undefined {
  const [worst] = missed;
  if (!worst) return undefined;
  const more = missed.length > 1 && `${missed.length - 1} more in Alerts`;
  return {
    id: 'missed',
    tone: worst.alarm.level,
    icon: BellRing,
    title: `Missed: ${worst.title}`,
    line: `Missed: ${titleOf(worst)}`,
    detail: [worst.patientName, formatDayAndClock(worst.alarm.raisedAt, nowMs), more]
      .filter(Boolean)
      .join(' · '),
    message: `${worst.body} ${worst.ending ?? ''}`,
    actions: (
      <Button label="Got it" variant="secondary" size="small" onPress={alerts.answerMissed} />
    ),
  };
}
