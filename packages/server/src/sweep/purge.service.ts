import { Injectable } from '@nestjs/common';
import { lte } from 'drizzle-orm';
import { SESSION_IDLE_LIMIT_SEC } from '../auth/sessions.service.js';
import { addSeconds, Clock, SECONDS_PER_DAY } from '../clock/clock.js';
import { Database } from '../database/database.js';
import {
  commands,
  deliveries,
  escalations,
  invites,
  rateLimits,
  sessions,
  signInChallenges,
} from '../database/schema/index.js';
import { DELIVERY_LIFETIME_SEC } from '../push/notifications.service.js';

/** A row is deleted `retentionSec` after the time in `column`. */
const RETENTION_RULES = [
  { column: signInChallenges.expiresAt, retentionSec: 0 },
  { column: rateLimits.expiresAt, retentionSec: 0 },
  { column: invites.expiresAt, retentionSec: 0 },
  { column: sessions.lastUsedAt, retentionSec: SESSION_IDLE_LIMIT_SEC },
  { column: deliveries.createdAt, retentionSec: DELIVERY_LIFETIME_SEC },
  { column: escalations.createdAt, retentionSec: 7 * SECONDS_PER_DAY },
  { column: commands.createdAt, retentionSec: 30 * SECONDS_PER_DAY },
];

@Injectable()
export class PurgeService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock
  ) {}

  async purgeExpiredRows(): Promise<void> {
    const now = this.clock.getTime();
    for (const { column, retentionSec } of RETENTION_RULES) {
      await this.database.queries
        .delete(column.table)
        .where(lte(column, addSeconds(now, -retentionSec)));
    }
  }
}
