import { parseArgs } from 'node:util';
import manifest from '../../../package.json';

export const VERSION = manifest.version;

export const USAGE = `Usage:
  ${manifest.name}                       Serve the API and the browser app
  ${manifest.name} reset-password EMAIL  Set a new password, and end all of
                                                that account's sign-ins
  ${manifest.name} --help | --version

reset-password asks for the password, or reads it from standard input.
On the embedded database, stop the server first.

Settings, as environment variables:
  PORT          The port to listen on (3000; 0 picks a free one)
  HOST          The address to listen on (127.0.0.1)
  DATABASE_URL  PostgreSQL's address (unset: the embedded database)
  DATA_DIR      The embedded database's folder (./data)
  TRUST_PROXY   1 if only a proxy on another machine can reach this server (0)
  WEB_DIR       Another browser build to serve`;

export type Command =
  | { name: 'help' | 'version' | 'serve' }
  | { name: 'reset-password'; email: string }
  | { name: 'refuse'; reason: string };

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

const refuse = (reason: string): Command => ({ name: 'refuse', reason });

export function readCommand(args: string[]): Command {
  const { values, positionals, tokens } = parseArgs({
    args,
    options: OPTIONS,
    strict: false,
    tokens: true,
  });
  for (const token of tokens) {
    if (token.kind === 'option' && !Object.hasOwn(OPTIONS, token.name)) {
      return refuse(`There is no option ${token.rawName}.`);
    }
  }
  if (values.help) return { name: 'help' };
  if (values.version) return { name: 'version' };

  const [name, email, ...rest] = positionals;
  if (name === undefined) return { name: 'serve' };
  if (name !== 'reset-password') return refuse(`There is no command "${name}".`);
  if (email === undefined) return refuse('reset-password needs the account’s e-mail address.');
  if (rest.length > 0) return refuse('Give only the e-mail address. The password is asked for.');
  return { name, email };
}
