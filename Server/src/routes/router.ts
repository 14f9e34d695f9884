import { errorReplySchema, idSchema, type Role } from '@companion/core';
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi';
import * as z from 'zod';
import type { Admission, Admissions } from '../middleware/admission';
import { parseBody } from '../middleware/body-limits';
import { refusal } from '../middleware/errors';
import { describeIssue, withoutNulls } from '../schemas/http.schema';
import type { AppEnv } from '../types/app.types';

interface Route<Body, Query, Reply> {
  summary: string;
  role?: Role;
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  /** Without one, the answer is 204. */
  reply?: z.ZodType<Reply>;
}

/** A handler gives the reply, or a `Buffer` that holds its JSON already. */
type AddRoute<Sender> = <Body, Query, Reply = void>(
  name: `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`,
  route: Route<Body, Query, Reply>,
  handle: (
    sender: Sender,
    input: { body: Body; query: Query; id: string },
  ) => Promise<NoInfer<Reply> | Buffer<ArrayBuffer>>,
) => void;

/** Each adds a route to the app and to its OpenAPI document. */
export type Router = {
  [Kind in keyof Admissions]: Admissions[Kind] extends Admission<infer S> ? AddRoute<S> : never;
};

const JSON_TYPE = 'application/json';
const idParams = z.object({ id: idSchema });

function check<T>(schema: z.ZodType<T>, sent: unknown): T {
  const result = schema.safeParse(sent);
  if (!result.success) throw refusal(400, describeIssue(result.error));
  return result.data;
}

function describe(name: string, route: Route<unknown, unknown, unknown>): RouteConfig {
  const [method = '', path = ''] = name.split(' ');
  const { summary, body, query, reply } = route;
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path,
    summary,
    request: {
      params: path.includes('{id}') ? idParams : undefined,
      query: query as z.ZodObject | undefined,
      body: body && {
        required: !body.safeParse({}).success,
        content: { [JSON_TYPE]: { schema: body } },
      },
    },
    responses: {
      [reply ? 200 : 204]: {
        description: 'Done',
        content: reply && { [JSON_TYPE]: { schema: reply } },
      },
      '4XX': { description: 'Refused', content: { [JSON_TYPE]: { schema: errorReplySchema } } },
    },
  };
}

export function createRouter(app: OpenAPIHono<AppEnv>, admissions: Admissions): Router {
  function behind<Sender>(admit: Admission<Sender>): AddRoute<Sender> {
    const security = admit === admissions.open ? undefined : [{ bearer: [] }];
    return (name, route, handle) => {
      const config = describe(name, route);
      app.openAPIRegistry.registerPath({ ...config, security });
      app.on(config.method, config.path.replace('{id}', ':id'), (c) =>
        admit(c, route.role, async (text, sender) => {
          // A part that the route does not declare is undefined, and its handler does not read it.
          const input = {
            id: config.request?.params && check(idParams, c.req.param()).id,
            query: route.query && check(route.query, c.req.query()),
            body: route.body && check(route.body, withoutNulls(parseBody(c, text))),
          };
          const reply = await handle(sender, input as Parameters<typeof handle>[1]);
          if (!route.reply) return c.body(null, 204);
          const json = Buffer.isBuffer(reply) ? reply : JSON.stringify(reply);
          return new Response(json, { headers: { 'Content-Type': JSON_TYPE } });
        }),
      );
    };
  }
  const { open, signedIn, withToken } = admissions;
  return { open: behind(open), signedIn: behind(signedIn), withToken: behind(withToken) };
}
