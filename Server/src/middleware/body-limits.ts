import { finished } from 'node:stream';
import { LIMITS } from '@companion/core';
import { SERVER_LIMITS } from '../config/limits.config';
import { TOO_BUSY } from '../services/queue.service';
import type { AppContext } from '../types/app.types';
import { refusal } from './errors';

const LARGER_BODIES: Record<string, number> = {
  '/sync/push': LIMITS.requestBytes,
  '/alerts/received': SERVER_LIMITS.receiptBytes,
};

const decoder = new TextDecoder();

const limitOf = (c: AppContext): number => LARGER_BODIES[c.req.path] ?? SERVER_LIMITS.bodyBytes;

function tooLarge(c: AppContext): Error {
  const kb = limitOf(c) / 1024;
  const size = kb < 1024 ? `${kb} KB` : `${kb / 1024} MB`;
  return refusal(413, `This request can hold ${size} at most.`);
}

/** Refuses a length over the route's limit. A chunked body states none, so counts as the longest. */
export function statedBytes(c: AppContext): number {
  const { headers } = c.env.incoming;
  const bytes = headers['transfer-encoding'] ? limitOf(c) : Number(headers['content-length'] ?? 0);
  if (bytes > limitOf(c)) throw tooLarge(c);
  return bytes;
}

export function readBody(c: AppContext): Promise<string> {
  return new Promise((resolve, reject) => {
    const { incoming } = c.env;
    const chunks: Buffer[] = [];
    let bytesLeft = limitOf(c);
    incoming.on('data', (chunk: Buffer) => {
      bytesLeft -= chunk.length;
      if (bytesLeft >= 0) return void chunks.push(chunk);
      chunks.length = 0;
      reject(tooLarge(c));
    });
    finished(incoming, (error) => {
      if (error) reject(refusal(400, 'The request ended before its body did.'));
      else resolve(decoder.decode(Buffer.concat(chunks.splice(0))));
    });
  });
}

/** Parsing 2 MB of empty objects would hold the thread ten times as long as a real upload does. */
function hasTooManyBrackets(body: string): boolean {
  let count = 0;
  for (const bracket of '{[') {
    for (let at = body.indexOf(bracket); at >= 0; at = body.indexOf(bracket, at + 1)) {
      if (++count > SERVER_LIMITS.bracketsPerBody) return true;
    }
  }
  return false;
}

/** No body counts as one with no fields, whatever content type the client names. */
export function parseBody(c: AppContext, body: string): unknown {
  if (body === '') return {};
  if (!/^application\/([\w.-]+\+)?json\s*(;|$)/i.test(c.req.header('content-type') ?? '')) {
    throw refusal(415, 'Send the body as JSON, with the header Content-Type: application/json.');
  }
  if (hasTooManyBrackets(body))
    throw refusal(413, 'This request holds too many objects and lists.');
  try {
    return JSON.parse(body);
  } catch {
    throw refusal(400, 'The body is not valid JSON.');
  }
}

type BodyBudget = <T>(userId: string, bytes: number, serve: () => Promise<T>) => Promise<T>;

/** Bounds the memory that large bodies take while they arrive and wait for their turn. */
export function createBodyBudget(): BodyBudget {
  const held = new Set<{ userId: string; bytes: number }>();
  return async (userId, bytes, serve) => {
    let [own, total] = [bytes, bytes];
    for (const other of held) {
      total += other.bytes;
      if (other.userId === userId) own += other.bytes;
    }
    if (own > SERVER_LIMITS.pendingBytesPerAccount || total > SERVER_LIMITS.pendingBytes) {
      throw refusal(429, TOO_BUSY);
    }
    const body = { userId, bytes };
    held.add(body);
    return serve().finally(() => held.delete(body));
  };
}
