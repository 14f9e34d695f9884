import type { LocalAuthenticationResult } from 'expo-local-authentication';
import { expect, test, vi } from 'vitest';
import { screenLock } from '../src/services/screen-lock.service';

const authenticateAsync = vi.hoisted(() => vi.fn<() => Promise<LocalAuthenticationResult>>());
vi.mock('expo-local-authentication', () => ({ authenticateAsync }));

test('D14: the system prompt names the dose, and keeps the passcode as a fallback', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await screenLock!.ask('Deliver 6.00 U')).toBe('unlocked');
  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Deliver 6.00 U' });
});

// Every error that the library's Swift and Kotlin modules can give with that fallback on.
test.each([
  ['user_cancel', 'refused'],
  ['user_fallback', 'refused'],
  ['app_cancel', 'refused'],
  ['system_cancel', 'refused'],
  ['authentication_failed', 'refused'],
  ['lockout', 'refused'],
  ['timeout', 'refused'],
  ['unknown: -1004, User interaction is required.', 'refused'],
  ['not_enrolled', 'unavailable'],
  ['passcode_not_set', 'unavailable'],
  ['not_available', 'unavailable'],
  ['no_space', 'unavailable'],
  ['unable_to_process', 'unavailable'],
  ['invalid_context', 'unavailable'],
  ['unknown', 'unavailable'],
])('D14: %s counts as %s', async (error, answer) => {
  authenticateAsync.mockResolvedValue({ success: false, error } as LocalAuthenticationResult);
  expect(await screenLock!.ask('Deliver 6.00 U')).toBe(answer);
});
