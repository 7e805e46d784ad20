import { timingSafeEqual } from 'node:crypto';
import {
  Inject,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../common/api-error.js';
import { computeHash } from '../../common/hash.js';

export const WEBHOOK_SECRET = Symbol('WEBHOOK_SECRET');

/** Digests have equal lengths, which `timingSafeEqual` requires. */
function computeDigest(value: string): Buffer {
  return Buffer.from(computeHash(value));
}

/**
 * Expects the secret in X-Kannel-Service. That is the only header whose value
 * kannel.conf can set, and Kannel logs a secret that is part of the URL.
 */
@Injectable()
export class KannelWebhookGuard implements CanActivate {
  private readonly expectedDigest: Buffer;

  constructor(@Inject(WEBHOOK_SECRET) secret: string) {
    this.expectedDigest = computeDigest(secret);
  }

  canActivate(context: ExecutionContext): boolean {
    const { headers } = context.switchToHttp().getRequest<FastifyRequest>();
    const digest = computeDigest(String(headers['x-kannel-service']));
    if (!timingSafeEqual(digest, this.expectedDigest)) {
      throw new ApiError(
        'unauthorized',
        'X-Kannel-Service does not match KANNEL_WEBHOOK_SECRET'
      );
    }
    return true;
  }
}
