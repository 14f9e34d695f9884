import { OpenAPIHono } from '@hono/zod-openapi';
import { refusal } from '../middleware/errors';
import { describeIssue } from '../schemas/http.schema';
import type { Accounts } from '../services/account.service';
import type { SignIns } from '../services/sign-in.service';
import type { Throttle } from '../services/throttle.service';
import type { AppEnv, Runtime } from '../types/app.types';

export interface Services {
  runtime: Runtime;
  accounts: Accounts;
  signIns: SignIns;
  throttle: Throttle;
}

export type Router = OpenAPIHono<AppEnv>;

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook(result) {
      if (!result.success) throw refusal(400, describeIssue(result.error));
    },
  });
}
