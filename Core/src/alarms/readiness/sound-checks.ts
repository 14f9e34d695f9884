import { note, ok, problem } from './check';
import type { PhonePlatform, ReadinessCheck, ReadinessInput } from './types';

/** Under this share of full volume, an alarm would not wake anyone. */
export const QUIET_VOLUME = 0.25;

const WHY_REFUSED: Record<PhonePlatform, string> = {
  android: 'The phone did not let the app play it',
  ios: 'A call or another app may have held the speaker',
  web: 'A browser plays nothing until its page has been touched',
};

export function refusalCheck({ status, platform }: ReadinessInput): ReadinessCheck | undefined {
  if (!status?.soundRefused) return undefined;
  const test = status.soundRefused === 'inFront' ? 'Send a test' : 'Test with the phone locked';
  return problem(
    'soundRefused',
    'An alarm’s sound did not play',
    `${WHY_REFUSED[platform]}. ${test}.`,
  );
}

/** Android plays the siren on its alarm volume, and an iPhone on its media volume. */
export function volumeCheck({ status, platform }: ReadinessInput): ReadinessCheck {
  const id = 'volume';
  const { volume, headphones } = status ?? {};
  if (volume === undefined) return note(id, 'Check the volume yourself', 'Send a test and listen.');
  if (headphones) {
    const detail =
      'You could miss one if you are not wearing them. This goes for a speaker or car too.';
    return problem(id, 'Alarms are going to your headphones', detail);
  }
  if (volume >= QUIET_VOLUME)
    return ok(id, 'Volume is up', 'The siren uses it, even with the ringer off.');
  const title = 'Volume is too low to wake you';
  return platform === 'android'
    ? problem(id, title, 'Turn up the alarm volume.', 'soundSettings')
    : problem(id, title, 'Press the volume up button now.');
}
