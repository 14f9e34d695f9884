import { note, ok, problem, type Checks } from './check';
import type { ReadinessCheck, ReadinessInput } from './types';

const ID = 'background';

const STOPPED = problem(
  ID,
  'Alarms stop when you leave the app',
  'The phone did not let it run in the background.',
  'restartBackground',
);

function exactAlarmsCheck(isAllowed: boolean | undefined): ReadinessCheck {
  const id = 'exactAlarms';
  if (isAllowed) return ok(id, 'Reminders can come on time', '“Alarms & reminders” is allowed.');
  const detail = 'Allow “Alarms & reminders” for this app.';
  return isAllowed === false
    ? problem(id, 'Repeat alarms may come late', detail, 'exactAlarmSettings')
    : note(id, 'Check that repeats come on time', detail, 'exactAlarmSettings');
}

function androidChecks({ status }: ReadinessInput): Checks {
  const { backgroundRunning, batteryRestricted, exactAlarms } = status ?? {};
  return [
    backgroundRunning === true &&
      ok(ID, 'Running in the background', 'After a restart, it starts once you unlock the phone.'),
    backgroundRunning === false && STOPPED,
    batteryRestricted === false &&
      ok('battery', 'Battery use is unrestricted', 'Battery saving will not hold alarms back.'),
    batteryRestricted === true &&
      problem(
        'battery',
        'Battery saving may delay alarms',
        'Let the app always run in the background.',
        'batterySettings',
      ),
    exactAlarmsCheck(exactAlarms),
  ];
}

function iphoneChecks({ role, sharing, status }: ReadinessInput): Checks {
  const keepOpen = (detail: string): ReadinessCheck =>
    note('keepOpen', 'Do not swipe the app away', detail);
  if (role === 'patient') return [keepOpen('If you do, no reading comes until you open it again.')];
  if (!sharing) return [];
  if (status?.backgroundRunning === false) return [STOPPED];
  if (!status?.backgroundRunning) {
    const detail = 'A locked iPhone gets none. The watch screen keeps it awake.';
    return [problem(ID, 'Alarms come only while the app is open', detail, 'watchScreen')];
  }
  return [
    ok(ID, 'Watching while the phone is locked', 'This uses more battery, so charge it at night.'),
    keepOpen(
      'That, a restart or a phone call can stop it. “Not watching” then tells you to open it.',
    ),
  ];
}

/** Whether the app is still running when an alarm comes. */
export function backgroundChecks(input: ReadinessInput): Checks {
  switch (input.platform) {
    case 'android':
      return androidChecks(input);
    case 'ios':
      return iphoneChecks(input);
    case 'web':
      return [note(ID, 'Keep this tab open', 'A closed or sleeping tab raises no alarms.')];
  }
}
