import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { addSeconds, Clock } from '../clock/clock.js';
import { ApiError } from '../common/api-error.js';
import { computeHash } from '../common/hash.js';
import { getOnlyRow, type Queries } from '../database/database.js';
import { rateLimits } from '../database/schema/index.js';

export interface RateLimit {
  /** What is counted, in the plural, such as "pairings per user". */
  name: string;
  maxCount: number;
  windowSec: number;
}

function computeKeyHash(limit: RateLimit, subject: string): string {
  return computeHash(`${limit.name}:${subject}`);
}

/** Counts in PostgreSQL, so that a limit holds across instances. */
@Injectable()
export class RateLimiter {
  constructor(private readonly clock: Clock) {}

  /** Throws `rateLimited` past the limit. A rollback of `queries` undoes the hit. */
  async countHit(
    queries: Queries,
    limit: RateLimit,
    subject: string
  ): Promise<void> {
    const now = this.clock.getTime();
    const expiresAt = addSeconds(now, limit.windowSec);
    const isExpired = sql`${rateLimits.expiresAt} <= ${now}`;
    const counter = getOnlyRow(
      await queries
        .insert(rateLimits)
        .values({
          keyHash: computeKeyHash(limit, subject),
          hitCount: 1,
          expiresAt,
        })
        .onConflictDoUpdate({
          target: rateLimits.keyHash,
          set: {
            hitCount: sql`case when ${isExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
            expiresAt: sql`case when ${isExpired} then ${expiresAt} else ${rateLimits.expiresAt} end`,
          },
        })
        .returning()
    );
    if (counter.hitCount > limit.maxCount) {
      throw new ApiError(
        'rateLimited',
        `More than ${limit.maxCount} ${limit.name} in ${limit.windowSec} s; retry after ${counter.expiresAt.toISOString()}`
      );
    }
  }

  /** Undoes a committed countHit(), for an action that then failed. */
  async undoHit(
    queries: Queries,
    limit: RateLimit,
    subject: string
  ): Promise<void> {
    await queries
      .update(rateLimits)
      .set({ hitCount: sql`${rateLimits.hitCount} - 1` })
      .where(
        and(
          eq(rateLimits.keyHash, computeKeyHash(limit, subject)),
          gt(rateLimits.hitCount, 0)
        )
      );
  }
}
