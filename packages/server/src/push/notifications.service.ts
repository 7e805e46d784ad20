// Durable notifications: a delivery row per phone, kept until that phone acknowledges it.
import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { TestAlarm } from '../account/account.dto.js';
import type { Caller } from '../auth/sessions.service.js';
import {
  addSeconds,
  Clock,
  SECONDS_PER_DAY,
  SECONDS_PER_MINUTE,
} from '../clock/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { isAnyOf } from '../database/operators.js';
import {
  deliveries,
  escalations,
  memberships,
  sessions,
  type EventRow,
  type PanelRow,
  type Role,
} from '../database/schema/index.js';
import { cacheStatement } from '../database/statements.js';
import type { PanelMember } from '../panels/panel-view.js';
import { RateLimiter, type RateLimit } from '../rate-limits/rate-limiter.js';
import { getSessionRoom, getMemberRooms, Publisher } from './publisher.js';
import {
  NOTIFIED_EVENT_TYPES,
  type Acknowledgement,
  type Notification,
} from './push.dto.js';

export const DELIVERY_LIFETIME_SEC = SECONDS_PER_DAY;
const ESCALATION_DELAY_SEC = 30;

/** For each notified event type, the roles that get an email when no phone acknowledges. */
const ESCALATED_ROLES: Record<(typeof NOTIFIED_EVENT_TYPES)[number], Role[]> = {
  intrusion: ['owner', 'member'],
  tamper: ['owner', 'member'],
  lowBackup: ['owner'],
  offline: ['owner'],
  powerLost: [],
};

const TEST_ALARM_LIMIT: RateLimit = {
  name: 'test alarms per user',
  maxCount: 20,
  windowSec: 15 * SECONDS_PER_MINUTE,
};

/** A delivery per phone, and an escalation per member with one of `roles`. */
const insertNotification = cacheStatement(queries => {
  const id = sql`${sql.placeholder('id')}::uuid`;
  const notification = sql`${sql.placeholder('notification')}::jsonb`;
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const dueAt = sql`${sql.placeholder('dueAt')}::timestamptz`;
  const isMember = eq(memberships.panelId, sql.placeholder('panelId'));

  const newDeliveries = queries.$with('new_deliveries').as(
    queries.insert(deliveries).select(
      sql`select ${sessions.id}, ${id}, ${memberships.panelId}, ${notification}, ${now}
      from ${memberships} join ${sessions} using (user_id) where ${isMember}`
    )
  );
  return queries
    .with(newDeliveries)
    .insert(escalations)
    .select(
      sql`select ${memberships.userId}, ${id}, ${memberships.panelId}, ${notification}, 0, ${now}, ${dueAt}
      from ${memberships}
      where ${isMember} and ${isAnyOf(memberships.role, sql.placeholder('roles'))}`
    )
    .prepare('insert_notification');
});

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly publisher: Publisher,
    private readonly rateLimiter: RateLimiter
  ) {}

  /** Does nothing for an event type that is not notified. */
  async notifyMembers(
    transaction: Transaction,
    panel: PanelRow & { members: PanelMember[] },
    event: EventRow
  ): Promise<void> {
    const type = NOTIFIED_EVENT_TYPES.find(type => type === event.type);
    if (!type) return;

    const notification: Notification = {
      id: event.id,
      type,
      panelId: panel.id,
      panelName: panel.name,
      zone: event.zone,
      zoneName:
        panel.zones.find(({ zone }) => zone === event.zone)?.name ?? null,
      at: event.at.toISOString(),
      timezone: panel.timezone,
    };
    const now = this.clock.getTime();
    await insertNotification(transaction.queries).execute({
      id: event.id,
      panelId: panel.id,
      notification,
      now,
      dueAt: addSeconds(now, ESCALATION_DELAY_SEC),
      roles: ESCALATED_ROLES[type],
    });

    const rooms = getMemberRooms(panel.members);
    this.publisher.publishEvent(
      transaction,
      rooms,
      'notification',
      notification
    );
  }

  /** Delivers to the caller's phone only, with no event and no escalation. */
  async sendTestAlarm({ userId, sessionId }: Caller): Promise<TestAlarm> {
    const now = this.clock.getTime();
    const notification: Notification = {
      id: randomUUID(),
      type: 'test',
      panelId: null,
      panelName: null,
      zone: null,
      zoneName: null,
      at: now.toISOString(),
      timezone: null,
    };
    await this.database.runTransaction(async transaction => {
      const { queries } = transaction;
      await this.rateLimiter.countHit(queries, TEST_ALARM_LIMIT, userId);
      await queries.insert(deliveries).values({
        sessionId,
        notificationId: notification.id,
        notification,
        createdAt: now,
      });
      const rooms = [getSessionRoom(sessionId)];
      this.publisher.publishEvent(
        transaction,
        rooms,
        'notification',
        notification
      );
    });
    return { notificationId: notification.id };
  }

  /** Returns the unacknowledged deliveries of `sessionIds`, oldest first. */
  listDeliveries(
    sessionIds: string[],
    minimumAgeSec: number
  ): Promise<{ sessionId: string; notification: Notification }[]> {
    const now = this.clock.getTime();
    return this.database.queries
      .select()
      .from(deliveries)
      .where(
        and(
          isAnyOf(deliveries.sessionId, sessionIds),
          lte(deliveries.createdAt, addSeconds(now, -minimumAgeSec)),
          gt(deliveries.createdAt, addSeconds(now, -DELIVERY_LIFETIME_SEC))
        )
      )
      .orderBy(deliveries.createdAt);
  }

  /** Ends each delivery, and the user's escalation when the phone displayed it. */
  async acknowledgeNotifications(
    acknowledgements: (Caller & Acknowledgement)[]
  ): Promise<void> {
    await this.database.queries.execute(sql`
      with acknowledged as (
        select * from jsonb_to_recordset(${JSON.stringify(acknowledgements)})
          as fields ("userId" uuid, "sessionId" uuid, id uuid, displayed boolean)
      ), deleted_escalations as (
        delete from ${escalations} where (user_id, notification_id) in
          (select "userId", id from acknowledged where displayed)
      )
      delete from ${deliveries} where (session_id, notification_id) in
        (select "sessionId", id from acknowledged)`);
  }
}
