import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * An error's message may quote a query's parameters or a row, which hold tokens and health
 * values. Its class, code and call stack cannot.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack ?? '';
  const messageAt = stack.indexOf(error.message);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: messageAt < 0 ? undefined : stack.slice(messageAt + error.message.length),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLogger(destination: DestinationStream = process.stderr): Logger {
  return pino({ serializers: { err: describeError } }, destination);
}
