import { note, ok, problem } from './check';
import type { ReadinessCheck, ReadinessInput } from './types';

/** Alarms between two people travel through the server. */
export function linkChecks({
  role,
  link,
  sharing,
  nobodyReachable,
}: ReadinessInput): ReadinessCheck[] {
  const id = 'link';
  if (!sharing) {
    return [
      role === 'patient'
        ? note(id, 'No caregiver is linked', 'Nobody else is told of your alarms.')
        : note(id, 'Nobody shares with you', 'No alarms arrive until you enter an invite code.'),
    ];
  }
  if (link === 'connecting') {
    return [note(id, 'Connecting to the server', 'No alarm reaches a caregiver until it answers.')];
  }
  if (link !== 'down' && nobodyReachable) {
    const detail = 'Their apps are closed, offline or unable to sound. Sharing shows each one.';
    return [note(id, 'No caregiver is reachable now', detail)];
  }
  if (link !== 'down')
    return [ok(id, 'Connected to the server', 'Alarms travel through it to caregivers.')];
  return [
    role === 'patient'
      ? problem(
          id,
          'Caregivers are not getting your alarms',
          'The server cannot be reached. Alarms still sound here, and are sent when it is back.',
        )
      : problem(
          id,
          'Alarms cannot reach this phone',
          'The server cannot be reached. Check your connection.',
        ),
  ];
}

function androidChecks({ status }: ReadinessInput): ReadinessCheck[] {
  const { backgroundRunning, batteryRestricted } = status ?? {};
  return [
    backgroundRunning === true &&
      ok(
        'background',
        'Running in the background',
        'Open the app again after restarting the phone.',
      ),
    backgroundRunning === false &&
      problem(
        'background',
        'Alarms stop when you leave the app',
        'Android did not let it run in the background.',
        'restartBackground',
      ),
    batteryRestricted === false &&
      ok('battery', 'Battery use is unrestricted', 'Battery saving will not hold alarms back.'),
    batteryRestricted === true &&
      problem(
        'battery',
        'Battery saving may delay alarms',
        'Let the app always run in the background.',
        'batterySettings',
      ),
    note(
      'exactAlarms',
      'Check “Alarms & reminders”',
      'The app cannot read this setting. Without it, repeats and the no-reading alarm can come late.',
      'exactAlarmSettings',
    ),
  ].filter((check) => typeof check === 'object');
}

/** Whether the app is still running when an alarm comes. */
export function awakeChecks(input: ReadinessInput): ReadinessCheck[] {
  const id = 'background';
  switch (input.platform) {
    case 'android':
      return androidChecks(input);
    case 'web':
      return [note(id, 'Keep this tab open', 'A closed or sleeping tab raises no alarms.')];
    case 'ios':
      return [
        input.role === 'patient'
          ? note(
              id,
              'Do not swipe the app away',
              'Once it is closed that way, or the iPhone restarts, no reading arrives until you open it.',
            )
          : problem(
              id,
              'Alarms arrive only while the app is open',
              'A locked iPhone, or one showing another app, gets none. The watch screen keeps it awake.',
              'watchScreen',
            ),
      ];
  }
}
