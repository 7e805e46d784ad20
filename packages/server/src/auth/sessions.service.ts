import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { Session } from '../account/account.dto.js';
import {
  addSeconds,
  Clock,
  SECONDS_PER_DAY,
  SECONDS_PER_MINUTE,
} from '../clock/clock.js';
import { ApiError } from '../common/api-error.js';
import { batchLookups } from '../common/batching.js';
import { computeHash } from '../common/hash.js';
import { Database, type Queries } from '../database/database.js';
import { isAnyOf } from '../database/operators.js';
import { sessions } from '../database/schema/index.js';
import { cacheStatement } from '../database/statements.js';
import { getSessionRoom, Publisher } from '../push/publisher.js';

export const SESSION_IDLE_LIMIT_SEC = 90 * SECONDS_PER_DAY;
/** The resolution of `lastUsedAt`. It spares most requests a write. */
const USE_RECORD_INTERVAL_SEC = 5 * SECONDS_PER_MINUTE;
const TOKEN_BYTES = 32;

export interface Caller {
  userId: string;
  sessionId: string;
}

const selectSessionsByToken = cacheStatement(queries =>
  queries
    .select({
      tokenHash: sessions.tokenHash,
      userId: sessions.userId,
      sessionId: sessions.id,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .where(isAnyOf(sessions.tokenHash, sql.placeholder('tokenHashes')))
    .prepare('select_sessions_by_token')
);

@Injectable()
export class SessionsService {
  private readonly findSession = batchLookups(
    async (tokenHashes: readonly string[]) => {
      const statement = selectSessionsByToken(this.database.queries);
      const rows = await statement.execute({ tokenHashes });
      const rowsByHash = new Map(rows.map(row => [row.tokenHash, row]));
      return tokenHashes.map(tokenHash => rowsByHash.get(tokenHash));
    }
  );

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly publisher: Publisher
  ) {}

  /** Returns the new session's token. Only its hash is stored. */
  async createSession(
    queries: Queries,
    userId: string,
    deviceName: string
  ): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    const now = this.clock.getTime();
    await queries.insert(sessions).values({
      userId,
      deviceName,
      tokenHash: computeHash(token),
      createdAt: now,
      lastUsedAt: now,
    });
    return token;
  }

  async authenticateToken(token: unknown): Promise<Caller> {
    const session =
      typeof token === 'string' && (await this.findSession(computeHash(token)));
    if (!session || session.lastUsedAt <= this.getExpiryThreshold())
      throw new ApiError('unauthorized', 'A valid session token is required');

    const { userId, sessionId, lastUsedAt } = session;
    if (lastUsedAt < this.getUseRecordThreshold())
      await this.recordUse([sessionId]);
    return { userId, sessionId };
  }

  async recordUse(sessionIds: string[]): Promise<void> {
    await this.database.queries
      .update(sessions)
      .set({ lastUsedAt: this.clock.getTime() })
      .where(
        and(
          isAnyOf(sessions.id, sessionIds),
          lt(sessions.lastUsedAt, this.getUseRecordThreshold())
        )
      );
  }

  /** Returns those of `sessionIds` that no longer exist. */
  async findRevokedSessions(sessionIds: string[]): Promise<string[]> {
    const rows = await this.database.queries
      .select({ id: sessions.id })
      .from(sessions)
      .where(isAnyOf(sessions.id, sessionIds));
    const existingIds = new Set(rows.map(({ id }) => id));
    return sessionIds.filter(id => !existingIds.has(id));
  }

  async listSessions(caller: Caller): Promise<Session[]> {
    const rows = await this.database.queries
      .select()
      .from(sessions)
      .where(
        and(
          eq(sessions.userId, caller.userId),
          gt(sessions.lastUsedAt, this.getExpiryThreshold())
        )
      )
      .orderBy(desc(sessions.lastUsedAt), desc(sessions.createdAt));
    return rows.map(session => ({
      id: session.id,
      deviceName: session.deviceName,
      createdAt: session.createdAt.toISOString(),
      lastUsedAt: session.lastUsedAt.toISOString(),
      isCurrent: session.id === caller.sessionId,
    }));
  }

  /** Deletes the session with its pending deliveries, and closes its socket. */
  async revokeSession(userId: string, sessionId: string): Promise<void> {
    await this.database.runTransaction(async transaction => {
      const { rowCount } = await transaction.queries
        .delete(sessions)
        .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
      if (!rowCount) throw new ApiError('notFound', 'No such session');
      const rooms = [getSessionRoom(sessionId)];
      this.publisher.publishEvent(transaction, rooms, 'session.revoked', {});
    });
  }

  private getExpiryThreshold(): Date {
    return addSeconds(this.clock.getTime(), -SESSION_IDLE_LIMIT_SEC);
  }

  private getUseRecordThreshold(): Date {
    return addSeconds(this.clock.getTime(), -USE_RECORD_INTERVAL_SEC);
  }
}
