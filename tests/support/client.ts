import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import {
  pollReplySchema,
  streamMessageSchema,
  type AlarmDelivery,
  type PatientSummary,
  type PhoneReport,
  type PushReply,
  type RecordPage,
  type Role,
  type Share,
  type SignInReply,
  type Status,
  type StreamMessage,
} from '@companion/core';
import { WebSocket } from 'ws';

export const PASSWORD = 'correct horse battery';

const agent = new Agent({ keepAlive: true });

export interface Reply<T> {
  status: number;
  body: T & { error?: string };
}

/** One call to the API, as an outside client would make it. */
export function call<T = object>(
  url: string,
  method: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Reply<T>> {
  return new Promise((resolve, reject) => {
    const options = { method, agent, headers: { 'content-type': 'application/json', ...headers } };
    request(url, options, (response) => {
      text(response)
        .then((json) => resolve({ status: response.statusCode!, body: json && JSON.parse(json) }))
        .catch(reject);
    })
      .on('error', reject)
      .end(body === undefined ? undefined : JSON.stringify(body));
  });
}

function bodyOf<T>({ status, body }: Reply<T>): T {
  if (status >= 300) throw new Error(`${status}: ${body.error}`);
  return body;
}

export type Client = ReturnType<typeof clientFor>;

/** The same sign-in can be pointed at any server on the same database. */
export function clientFor(url: string, signIn: SignInReply) {
  const send = <T = object>(method: string, path: string, body?: unknown) =>
    call<T>(url + path, method, body, { authorization: `Bearer ${signIn.accessToken}` });
  return {
    url,
    signIn,
    id: signIn.user.id,
    email: signIn.user.email,
    send,
    push: async (records: unknown[], sentAt?: string) =>
      bodyOf(await send<PushReply>('POST', '/sync/push', { records, sentAt })),
    /** Uploads as the dosing phone, unless `phone` says otherwise. */
    async report(
      status: Partial<Status>,
      records: unknown[] = [],
      phone: Partial<PhoneReport> = {},
    ) {
      const { installationId = 'phone' } = phone;
      const usual = { installationId, claim: { installationId, number: 1 } };
      const body = { records, phone: { ...usual, status: { ageMs: 0, ...status }, ...phone } };
      return bodyOf(await send<PushReply>('POST', '/sync/push', body));
    },
    poll: async () => pollReplySchema.parse(bodyOf(await send('GET', '/alerts/poll'))).messages,
    pull: async (since = '') => bodyOf(await send<RecordPage>('GET', `/sync/pull?since=${since}`)),
    history: async (patientId: string, search = '') =>
      bodyOf(await send<RecordPage>('GET', `/patients/${patientId}/history?${search}`)),
    publish: async (alarm: unknown) => void bodyOf(await send('POST', '/alarms', alarm)),
    invite: async (inviteEmail: string) =>
      bodyOf(await send<Share>('POST', '/shares', { inviteEmail })),
    logout: () => send('POST', '/auth/logout', { refreshToken: signIn.refreshToken }),
  };
}

export function registration(role: Role) {
  return {
    email: `${role}-${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName: `Test ${role}`,
    role,
    disclaimerAcceptedAt: new Date().toISOString(),
  };
}

export async function register(url: string, role: Role): Promise<Client> {
  const reply = await call<SignInReply>(`${url}/auth/register`, 'POST', registration(role));
  return clientFor(url, bodyOf(reply));
}

export async function loginAgain({ url, email }: Client): Promise<Client> {
  const reply = await call<SignInReply>(`${url}/auth/login`, 'POST', { email, password: PASSWORD });
  return clientFor(url, bodyOf(reply));
}

export async function link(patient: Client, caregiver: Client): Promise<Share> {
  const { code } = await patient.invite(caregiver.email);
  return bodyOf(await caregiver.send<Share>('POST', '/shares/redeem', { code }));
}

/** A new patient who shares with a new caregiver. */
export async function registerPair(url: string) {
  const [patient, caregiver] = await Promise.all([
    register(url, 'patient'),
    register(url, 'caregiver'),
  ]);
  return { patient, caregiver, share: await link(patient, caregiver) };
}

interface WatchOptions {
  confirms?: boolean;
  answersHeartbeats?: boolean;
  onAlarm?(delivery: AlarmDelivery): void;
}

/** Opens the alert stream, and resolves once its first message has come. */
export async function watch(client: Client, options: WatchOptions = {}) {
  const { confirms = true, answersHeartbeats = true, onAlarm } = options;
  const socket = new WebSocket(`${client.url.replace('http', 'ws')}/alerts/stream`);
  const messages: StreamMessage[] = [];
  const alarms: AlarmDelivery[] = [];
  let patients: PatientSummary[] | undefined;
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.on('error', () => undefined);
  socket.on('message', (data) => {
    const message = streamMessageSchema.parse(JSON.parse(String(data)));
    messages.push(message);
    if (message.kind === 'patients') patients = message.patients;
    if (message.kind === 'heartbeat' && answersHeartbeats) socket.send('{"kind":"alive"}');
    if (message.kind !== 'alarms') return;
    alarms.push(...message.alarms);
    if (onAlarm) message.alarms.forEach(onAlarm);
    const receipts = message.alarms.map((alarm) => alarm.receipt);
    if (confirms) socket.send(JSON.stringify({ kind: 'received', receipts }));
  });
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: client.signIn.accessToken }));
  await Promise.race([once(socket, 'message'), closed]);

  return {
    messages,
    alarms,
    /** Resolves to the close code. */
    closed,
    alarmIds: () => [...new Set(alarms.map(({ record }) => record.id))],
    latest: (id: string) => alarms.findLast(({ record }) => record.id === id)?.record.data,
    patients: () => patients,
    shares: () => messages.findLast((message) => message.kind === 'shares')?.shares,
    async close() {
      socket.close();
      await closed;
    },
  };
}
