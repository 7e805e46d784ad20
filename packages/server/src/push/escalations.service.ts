// Emails a user whose phones did not acknowledge a notification in time.
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, lte, sql, type SQL } from 'drizzle-orm';
import { addSeconds, Clock, SECONDS_PER_MINUTE } from '../clock/clock.js';
import { BackgroundTasks } from '../common/background-tasks.js';
import { Database } from '../database/database.js';
import {
  escalations,
  users,
  type EscalationRow,
} from '../database/schema/index.js';
import { Mailer } from '../mail/mailer.js';
import { composeEscalationMail } from '../mail/templates.js';

const MAX_CONCURRENT_MAILS = 20;
/** Exceeds the SMTP timeouts, so only a crash makes another instance send again. */
const LEASE_SEC = 2 * SECONDS_PER_MINUTE;
const RETRY_STEP_SEC = 15;
const MAX_RETRY_DELAY_SEC = 5 * SECONDS_PER_MINUTE;

type ClaimedEscalation = EscalationRow & { email: string };

function matchEscalation(escalation: EscalationRow): SQL | undefined {
  return and(
    eq(escalations.userId, escalation.userId),
    eq(escalations.notificationId, escalation.notificationId)
  );
}

@Injectable()
export class EscalationsService {
  private sendingCount = 0;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly backgroundTasks: BackgroundTasks
  ) {}

  /** Claims the escalations that are due and sends them in the background. */
  async sendDueEscalations(): Promise<void> {
    const freeSlotCount = MAX_CONCURRENT_MAILS - this.sendingCount;
    if (freeSlotCount <= 0) return;
    for (const escalation of await this.claimEscalations(freeSlotCount)) {
      this.sendingCount++;
      this.backgroundTasks.runTask('send escalation', () =>
        this.sendEscalation(escalation).finally(() => this.sendingCount--)
      );
    }
  }

  private claimEscalations(maxCount: number): Promise<ClaimedEscalation[]> {
    const { queries } = this.database;
    const now = this.clock.getTime();
    const dueKeys = queries
      .select({
        userId: escalations.userId,
        notificationId: escalations.notificationId,
      })
      .from(escalations)
      .where(lte(escalations.dueAt, now))
      .orderBy(escalations.dueAt)
      .limit(maxCount)
      .for('update', { skipLocked: true });
    return queries
      .update(escalations)
      .set({
        dueAt: addSeconds(now, LEASE_SEC),
        attemptCount: sql`${escalations.attemptCount} + 1`,
      })
      .from(users)
      .where(
        and(
          eq(users.id, escalations.userId),
          sql`(${escalations.userId}, ${escalations.notificationId}) in ${dueKeys}`
        )
      )
      .returning({ ...getTableColumns(escalations), email: users.email });
  }

  private async sendEscalation(escalation: ClaimedEscalation): Promise<void> {
    const { queries } = this.database;
    try {
      await this.mailer.sendMail(
        composeEscalationMail(escalation.email, escalation.notification)
      );
    } catch (error) {
      const delaySec = Math.min(
        escalation.attemptCount * RETRY_STEP_SEC,
        MAX_RETRY_DELAY_SEC
      );
      await queries
        .update(escalations)
        .set({ dueAt: addSeconds(this.clock.getTime(), delaySec) })
        .where(matchEscalation(escalation));
      throw error;
    }
    await queries.delete(escalations).where(matchEscalation(escalation));
  }
}
