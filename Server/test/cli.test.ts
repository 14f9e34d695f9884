import { expect, it } from 'vitest';
import { readCommand } from '../src/cli/arguments';

it.each([
  [[], { name: 'serve' }],
  [['-h'], { name: 'help' }],
  [['reset-password', '--help'], { name: 'help' }],
  [['--version'], { name: 'version' }],
  [['reset-password', 'a@example.com'], { name: 'reset-password', email: 'a@example.com' }],
])('reads %j', (args, command) => {
  expect(readCommand(args)).toEqual(command);
});

it.each([
  [['start'], 'no command "start"'],
  [['--port', '80'], 'no option --port'],
  [['reset-password'], 'e-mail address'],
  [['reset-password', 'a@example.com', 'secret'], 'only the e-mail address'],
  [['reset-password', 'a@example.com', '--password=secret'], 'no option --password.'],
])('refuses %j, and repeats no password', (args, reason) => {
  const command = readCommand(args);
  expect(command).toEqual({ name: 'refuse', reason: expect.stringContaining(reason) });
  expect(JSON.stringify(command)).not.toContain('secret');
});
