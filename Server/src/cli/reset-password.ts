import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { DataDirInUseError } from '../config/data-lock.config';
import { optionsFromEnv, resetPassword } from '../index';
import { readNewPassword } from './password-prompt';

const STOP_FIRST =
  'A server is using the embedded database. Stop it, run this command again, and start it ' +
  'straight away: caregivers get no alarms while it is stopped.';

export async function askAndReset(email: string): Promise<void> {
  const { databaseUrl, dataDir = '' } = optionsFromEnv(process.env);
  // Opening it would make an empty one, and the account would seem not to exist.
  if (!databaseUrl && !existsSync(join(dataDir, 'postgres'))) {
    throw new Error(
      `There is no database in ${resolve(dataDir)}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }

  const password = await readNewPassword();
  await resetPassword({ databaseUrl, dataDir }, email, password).catch((error: Error) => {
    throw error instanceof DataDirInUseError ? new Error(STOP_FIRST) : error;
  });
  console.log('The password is changed, and all of the account’s sign-ins have ended.');
}
