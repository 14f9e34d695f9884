#!/usr/bin/env node
import { readCommand, USAGE, VERSION, type Command } from './cli/arguments';

function explain(error: unknown): string {
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') return 'This port is in use. Set PORT to another.';
  if (code === 'ECONNREFUSED') return 'Nothing answers at DATABASE_URL. Is PostgreSQL running?';
  return message;
}

function failWith(outcome: string): (error: unknown) => never {
  return (error) => {
    console.error(`${outcome} ${explain(error)}`);
    process.exit(1);
  };
}

/** The server is loaded only for the commands that need it, so that help comes at once. */
async function run(command: Command): Promise<void> {
  switch (command.name) {
    case 'help':
      return console.log(USAGE);
    case 'version':
      return console.log(VERSION);
    case 'refuse':
      console.error(`${command.reason}\n\n${USAGE}`);
      return process.exit(2);
    case 'serve': {
      const { serve } = await import('./cli/serve');
      return serve().catch(failWith('The server could not start.'));
    }
    case 'reset-password': {
      const { askAndReset } = await import('./cli/reset-password');
      return askAndReset(command.email).catch(failWith('The password was not changed.'));
    }
  }
}

await run(readCommand(process.argv.slice(2)));
