import {
  pushReplySchema,
  readableItems,
  recordPageSchema,
  seenReplySchema,
  settingsBodySchema,
  shareSchema,
  syncCursorSchema,
  userSchema,
  type Backend,
} from '@companion/core';
import type { AxiosRequestConfig } from 'axios';
import type * as z from 'zod';
import { expectNoContent, parseReply } from './api-errors';
import type { Api } from './api.service';

export function createBackend(api: Api): Backend {
  async function call<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    return parseReply(schema, await api.http.request(request));
  }
  const get = <T>(schema: z.ZodType<T>, url: string, params?: object): Promise<T> =>
    call(schema, { url, params });
  const post = <T>(schema: z.ZodType<T>, url: string, data: object): Promise<T> =>
    call(schema, { method: 'POST', url, data });

  return {
    ...api.signIns,
    register: (registration) => api.signIn('/auth/register', registration),
    login: (credentials) => api.signIn('/auth/login', credentials),
    rename: (displayName) =>
      call(userSchema, { method: 'PUT', url: '/account', data: { displayName } }),
    changePassword: (change) => api.http.post('/account/password', change).then(expectNoContent),
    deleteAccount: (password) =>
      api.http.post('/account/delete', { password }).then(expectNoContent),
    getSettings: () => get(settingsBodySchema, '/settings'),
    putSettings: (data) => call(settingsBodySchema, { method: 'PUT', url: '/settings', data }),
    push: (records, from, phone) =>
      post(pushReplySchema, '/sync/push', {
        records,
        phone,
        since: from?.cursor,
        mark: from?.mark,
      }),
    cursor: async () => (await get(syncCursorSchema, '/sync/cursor')).cursor,
    pull: (since, mark) => get(recordPageSchema, '/sync/pull', { since, mark }),
    history: (patientId, { types, ...query }) =>
      get(recordPageSchema, `/patients/${encodeURIComponent(patientId)}/history`, {
        ...query,
        types: types?.join(','),
      }),
    shares: () => get(readableItems(shareSchema), '/shares'),
    invite: (inviteEmail) => post(shareSchema, '/shares', { inviteEmail }),
    revoke: (shareId) =>
      api.http.delete(`/shares/${encodeURIComponent(shareId)}`).then(expectNoContent),
    redeem: (code) => post(shareSchema, '/shares/redeem', { code }),
    markSeen: (alarmId, patientId, agoMs) =>
      post(seenReplySchema, `/alarms/${encodeURIComponent(alarmId)}/seen`, { patientId, agoMs }),
    pause: (patientId, leftMs) =>
      api.http
        .put(`/patients/${encodeURIComponent(patientId)}/pause`, { leftMs })
        .then(expectNoContent),
  };
}
