import {
  accountDeletionSchema,
  passwordChangeSchema,
  renameSchema,
  settingsBodySchema,
  userSchema,
} from '@companion/core';
import type { Accounts } from '../services/account.service';
import { deleteAccount, rename } from '../services/own-account.service';
import { readSettings, saveSettings } from '../services/settings.service';
import type { Runtime } from '../types/app.types';
import type { Router } from './router';

export function accountRoutes(router: Router, runtime: Runtime, accounts: Accounts): void {
  router.signedIn(
    'PUT /account',
    { summary: 'Change the display name', body: renameSchema, reply: userSchema },
    ({ userId }, { body }) => rename(runtime, userId, body.displayName),
  );

  router.signedIn(
    'POST /account/password',
    { summary: 'Change the password, and end every other sign-in', body: passwordChangeSchema },
    async (caller, { body }) => {
      await accounts.checkPassword(caller.userId, body.password);
      await accounts.setPassword(caller, body.newPassword);
    },
  );

  router.signedIn(
    'POST /account/delete',
    { summary: 'Delete the account and all its data', body: accountDeletionSchema },
    async ({ userId }, { body }) => {
      await accounts.checkPassword(userId, body.password);
      await deleteAccount(runtime, userId);
    },
  );

  router.signedIn(
    'GET /settings',
    { summary: 'Read the settings', reply: settingsBodySchema },
    ({ userId }) => readSettings(runtime.db, userId),
  );

  router.signedIn(
    'PUT /settings',
    { summary: 'Merge in settings', body: settingsBodySchema.partial(), reply: settingsBodySchema },
    (caller, { body }) => saveSettings(runtime, caller, body),
  );
}
