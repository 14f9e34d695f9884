import {
  ACCESS_TOKEN_SECONDS,
  attempt,
  BackendError,
  deletedReplySchema,
  SECOND_MS,
  SERVER_TIME_HEADER,
  signInReplySchema,
  type Backend,
  type User,
} from '@companion/core';
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { createNanoEvents } from 'nanoevents';
import { expectNoContent, parseReply, toBackendError } from './api-errors';
import { createTokenStore, type Tokens, type Vault } from './api-tokens';
import { clock } from './clock.service';

type SignInCalls =
  'logout' | 'isDeleted' | 'actFor' | 'reportSignOuts' | 'onSignInEnded' | 'onServerTime';

/** Everything here fails with a `BackendError`. */
export interface Api {
  /** Sends the bearer header, and after a 401 refreshes once and repeats the request. */
  readonly http: AxiosInstance;
  readonly signIns: Pick<Backend, SignInCalls>;
  accessToken(): string;
  signIn(route: '/auth/register' | '/auth/login', body: object): Promise<User>;
}

const TIMEOUT_MS = 15 * SECOND_MS;
const TOKEN_USED_FOR_MS = ACCESS_TOKEN_SECONDS * SECOND_MS - TIMEOUT_MS;

const signInEnded = (): BackendError =>
  new BackendError('unauthorized', 'Your sign-in has ended. Sign in again.');

export function createApi({ baseUrl, vault }: { baseUrl: string; vault: Vault }): Api {
  const defaults = { baseURL: baseUrl, timeout: TIMEOUT_MS };
  const anonymous = axios.create(defaults);
  const tokenStore = createTokenStore(vault);
  const events = createNanoEvents<{
    signInEnded(): void;
    serverTime(serverMs: number, roundTripMs: number): void;
  }>();
  const refreshes = new Map<string, Promise<Tokens>>();
  let ownerId: string | undefined;
  /** The access token that this run of the app last got by a refresh. */
  let renewed: { accessToken: string; bootMs: number } | undefined;

  anonymous.interceptors.response.use(undefined, (error) => Promise.reject(toBackendError(error)));

  function end(userId: string | undefined): BackendError {
    // Later, since the caller may be an engine that is still being put together.
    if (!ownerId || userId === ownerId) queueMicrotask(() => events.emit('signInEnded'));
    return signInEnded();
  }

  /** A call is bound to its account when it is made, so a later sign-in cannot lend it tokens. */
  function tokensOf(userId: string | undefined): Tokens {
    const { tokens } = tokenStore.read();
    if (!tokens || (userId !== undefined && tokens.userId !== userId)) throw end(userId);
    return tokens;
  }

  /** Leaves alone a sign-in or sign-out that came in between, and tells whether none did. */
  function replace(old: Tokens, tokens: Tokens | undefined): boolean {
    const isCurrent = tokenStore.read().tokens?.refreshToken === old.refreshToken;
    if (isCurrent) tokenStore.update({ tokens });
    return isCurrent;
  }

  async function unlessRefused<T>(tokens: Tokens, request: Promise<T>): Promise<T> {
    try {
      return await request;
    } catch (error) {
      if (toBackendError(error).failure !== 'unauthorized') throw error;
      throw replace(tokens, undefined) ? end(tokens.userId) : signInEnded();
    }
  }

  async function exchange(old: Tokens): Promise<Tokens> {
    const request = anonymous.post('/auth/refresh', { refreshToken: old.refreshToken });
    const reply = parseReply(signInReplySchema, await unlessRefused(old, request));
    const { accessToken, refreshToken } = reply;
    renewed = { accessToken, bootMs: clock.bootMs() };
    replace(old, { userId: old.userId, accessToken, refreshToken });
    return tokensOf(old.userId);
  }

  /** Calls that overlap share one request. */
  function refresh(old: Tokens): Promise<Tokens> {
    const shared =
      refreshes.get(old.refreshToken) ??
      exchange(old).finally(() => refreshes.delete(old.refreshToken));
    refreshes.set(old.refreshToken, shared);
    return shared;
  }

  /** Refreshes a token that may expire on its way, which saves the request that would be refused. */
  async function freshTokens(): Promise<Tokens> {
    const tokens = tokensOf(ownerId);
    const ageMs = renewed?.accessToken === tokens.accessToken ? clock.bootMs() - renewed.bootMs : 0;
    return ageMs < TOKEN_USED_FOR_MS ? tokens : refresh(tokens);
  }

  async function send(config: AxiosRequestConfig, tokens: Tokens): Promise<AxiosResponse> {
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    const sentBootMs = clock.bootMs();
    const response = await anonymous.request({ ...config, headers });
    const serverMs = Number(response.headers[SERVER_TIME_HEADER]);
    const roundTripMs = clock.bootMs() - sentBootMs;
    if (!Number.isNaN(serverMs)) events.emit('serverTime', serverMs, roundTripMs);
    return response;
  }

  async function sendSignedIn(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const first = await freshTokens();
    try {
      return await send(config, first);
    } catch (error) {
      if (toBackendError(error).failure !== 'unauthorized') throw error;
    }
    const held = tokensOf(first.userId);
    const second = held.accessToken === first.accessToken ? await refresh(held) : held;
    return unlessRefused(second, send(config, second));
  }

  function forgetTokens(): void {
    const { tokens, signedOut } = tokenStore.read();
    if (!tokens) return;
    tokenStore.update({ tokens: undefined, signedOut: [...signedOut, tokens.refreshToken] });
  }

  async function reportSignOuts(): Promise<boolean> {
    try {
      for (const refreshToken of tokenStore.read().signedOut) {
        await anonymous
          .post('/auth/logout', { refreshToken })
          .then(expectNoContent)
          .catch((error: BackendError) => {
            if (error.failure === 'unreachable' || error.failure === 'throttled') throw error;
          });
        const { signedOut } = tokenStore.read();
        tokenStore.update({ signedOut: signedOut.filter((token) => token !== refreshToken) });
      }
      return false;
    } catch {
      return true;
    }
  }

  return {
    // `anonymous` encodes and decodes bodies, so this instance passes them through untouched.
    http: axios.create({
      ...defaults,
      transformRequest: [],
      transformResponse: [],
      adapter: ({ method, url, params, data, timeout, signal }) =>
        sendSignedIn({ method, url, params, data, timeout, signal }),
    }),
    accessToken: () => tokensOf(ownerId).accessToken,
    async signIn(route, body) {
      // An earlier sign-out must reach the server first, or it would pass for the latest news.
      await reportSignOuts();
      const { user, ...pair } = parseReply(signInReplySchema, await anonymous.post(route, body));
      tokenStore.update({ tokens: { userId: user.id, ...pair } });
      return user;
    },
    signIns: {
      async logout() {
        attempt(forgetTokens);
        await reportSignOuts();
      },
      isDeleted: async (userId) =>
        parseReply(deletedReplySchema, await anonymous.post('/auth/deleted', { userId })).deleted,
      actFor(userId) {
        ownerId = userId;
      },
      reportSignOuts,
      onSignInEnded: (listener) => events.on('signInEnded', listener),
      onServerTime: (listener) => events.on('serverTime', listener),
    },
  };
}
