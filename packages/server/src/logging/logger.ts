import type { LoggerService } from '@nestjs/common';
import { pino, type DestinationStream, type LogFn } from 'pino';
import { unwrapQueryError } from '../database/errors.js';

/** Structured logs. Pass an error under the key `error`. */
export abstract class Logger {
  abstract debug: LogFn;
  abstract info: LogFn;
  abstract warn: LogFn;
  abstract error: LogFn;
}

/** Omits query parameters and row details, which can hold a pairing key. */
function serializeError(thrown: unknown): object {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Adapts `logger` to the interface that Nest uses for its own messages. */
export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(String(message)),
    warn: (message: unknown) => logger.warn(String(message)),
    error: (error: unknown) =>
      typeof error === 'string'
        ? logger.error(error)
        : logger.error({ error }, 'Framework error'),
  };
}
