// Conventions that every HTTP route shares.
import {
  applyDecorators,
  HttpCode,
  Param,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';
import { createValidationError } from './api-error.js';
import { idInputSchema } from './fields.js';

export const MAX_BODY_BYTES = 32 * 1024;
export const SERVER_TIME_HEADER = 'X-Server-Time';

/** Sets a route's success status and documents its response body. */
export function Responds(status: number, schema?: z.ZodType): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, description: 'Success', standardSchema: schema })
  );
}

export function parseId(name: string, value: unknown): string {
  const id = idInputSchema.safeParse(value).data;
  if (!id) throw createValidationError(name, 'must be a UUID');
  return id;
}

/** Injects the path parameter `name`, which must be a UUID. */
export function IdParam(name: string): ParameterDecorator {
  return Param(name, { transform: (value: unknown) => parseId(name, value) });
}

/** Answers 400 with the first invalid field. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: ([issue]) => {
      const path = (issue?.path ?? []).map(segment =>
        String(typeof segment === 'object' ? segment.key : segment)
      );
      return createValidationError(
        path.join('.') || 'body',
        issue?.message ?? 'is invalid'
      );
    },
  });
}
