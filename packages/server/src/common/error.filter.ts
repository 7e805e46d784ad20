import {
  Catch,
  HttpException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import {
  isDatabaseUnavailable,
  isUserOrSessionDeleted,
} from '../database/errors.js';
import { Logger } from '../logging/logger.js';
import { ApiError, createValidationError } from './api-error.js';
import { MAX_BODY_BYTES } from './http.js';

/** Replaces the framework's messages, which can quote the body or the URL. */
function mapClientStatus(status: number): ApiError {
  if (status === 404) return new ApiError('notFound', 'No such route');
  if (status === 413) {
    return new ApiError(
      'payloadTooLarge',
      `The request body exceeds ${MAX_BODY_BYTES} bytes`
    );
  }
  return createValidationError('body', 'must be well-formed application/json');
}

function mapError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException && error.getStatus() < 500)
    return mapClientStatus(error.getStatus());
  if (isDatabaseUnavailable(error))
    return new ApiError('serviceUnavailable', 'The database is unavailable');
  if (isUserOrSessionDeleted(error))
    return new ApiError('unauthorized', 'The session ended during the request');
  return new ApiError('internalError', 'Internal server error');
}

export function sendError(
  reply: FastifyReply,
  { status, code, message, field }: ApiError
): void {
  void reply.status(status).send({ code, message, field });
}

/** Answers every error as `{ code, message, field? }`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = mapError(error);
    if (apiError.status >= 500) this.logger.error({ error }, 'Request failed');
    sendError(host.switchToHttp().getResponse<FastifyReply>(), apiError);
  }
}
