import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import {
  addSeconds,
  Clock,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from '../clock/clock.js';
import { ApiError } from '../common/api-error.js';
import { BackgroundTasks } from '../common/background-tasks.js';
import { Database, getOnlyRow, type Queries } from '../database/database.js';
import { invites, memberships, users } from '../database/schema/index.js';
import { Mailer } from '../mail/mailer.js';
import { composeInviteMail } from '../mail/templates.js';
import {
  lockAccessiblePanel,
  lockPanel,
  type PanelAccess,
} from '../panels/panel-access.js';
import type { Panel } from '../panels/panels.dto.js';
import { PanelsService } from '../panels/panels.service.js';
import { RateLimiter, type RateLimit } from '../rate-limits/rate-limiter.js';
import { mapInvite, type Invite } from './members.dto.js';
import { MembersService } from './members.service.js';

const LIFETIME_DAYS = 7;
const CODE_LENGTH = 8;
/** Omits the characters that look alike: 0 and O; 1, I and L. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const CREATE_LIMIT: RateLimit = {
  name: 'invites per user',
  maxCount: 30,
  windowSec: SECONDS_PER_HOUR,
};
const ACCEPT_LIMIT: RateLimit = {
  name: 'invite codes per user',
  maxCount: 20,
  windowSec: 15 * SECONDS_PER_MINUTE,
};

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))
  ).join('');
}

async function rejectExistingMember(
  queries: Queries,
  panelId: string,
  email: string
): Promise<void> {
  const [member] = await queries
    .select({ id: users.id })
    .from(users)
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .where(and(eq(users.email, email), eq(memberships.panelId, panelId)));
  if (member)
    throw new ApiError('alreadyMember', 'email belongs to a member', 'email');
}

function createInvalidInviteError(): ApiError {
  return new ApiError(
    'invalidInvite',
    'code is unknown, used, expired or for another email',
    'code'
  );
}

@Injectable()
export class InvitesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimiter: RateLimiter,
    private readonly mailer: Mailer,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly members: MembersService,
    private readonly panels: PanelsService
  ) {}

  async listInvites(panelId: string): Promise<Invite[]> {
    const rows = await this.database.queries
      .select()
      .from(invites)
      .where(and(eq(invites.panelId, panelId), this.matchPending()))
      .orderBy(invites.expiresAt, invites.email);
    return rows.map(mapInvite);
  }

  /** Replaces an earlier invite of `email`. The owner gets the code even if the mail fails. */
  createInvite(access: PanelAccess, email: string): Promise<Invite> {
    const { panelId, userId } = access;
    return this.database.runTransaction(async transaction => {
      const { queries } = transaction;
      const panel = await lockAccessiblePanel(queries, access);
      await rejectExistingMember(queries, panelId, email);
      await this.rateLimiter.countHit(queries, CREATE_LIMIT, userId);

      const values = {
        invitedBy: userId,
        code: generateCode(),
        expiresAt: addSeconds(
          this.clock.getTime(),
          LIFETIME_DAYS * SECONDS_PER_DAY
        ),
        usedAt: null,
      };
      const invite = mapInvite(
        getOnlyRow(
          await queries
            .insert(invites)
            .values({ ...values, panelId, email })
            .onConflictDoUpdate({
              target: [invites.panelId, invites.email],
              set: values,
            })
            .returning()
        )
      );
      const inviter = getOnlyRow(
        await queries.select().from(users).where(eq(users.id, userId))
      );
      const mail = composeInviteMail(email, {
        code: invite.code,
        panelName: panel.name,
        inviterName: inviter.displayName,
        lifetimeDays: LIFETIME_DAYS,
      });
      transaction.afterCommit(() =>
        this.backgroundTasks.runTask('send invite', () =>
          this.mailer.sendMail(mail)
        )
      );
      await this.members.publishMembers(transaction, panelId);
      return invite;
    });
  }

  async revokeInvite(access: PanelAccess, inviteId: string): Promise<void> {
    const { panelId } = access;
    await this.database.runTransaction(async transaction => {
      await lockAccessiblePanel(transaction.queries, access);
      const { rowCount } = await transaction.queries
        .delete(invites)
        .where(
          and(
            eq(invites.id, inviteId),
            eq(invites.panelId, panelId),
            isNull(invites.usedAt)
          )
        );
      if (!rowCount) throw new ApiError('notFound', 'No such pending invite');
      await this.members.publishMembers(transaction, panelId);
    });
  }

  async acceptInvite(userId: string, code: string): Promise<Panel> {
    const { queries } = this.database;
    // Outside the transaction, so that a wrong code counts too.
    await this.rateLimiter.countHit(queries, ACCEPT_LIMIT, userId);

    const userEmail = queries
      .select({ email: users.email })
      .from(users)
      .where(eq(users.id, userId));
    const isAcceptable = and(
      eq(invites.code, code),
      inArray(invites.email, userEmail),
      this.matchPending()
    );
    const [invite] = await queries.select().from(invites).where(isAcceptable);
    if (!invite) throw createInvalidInviteError();

    const { id, panelId } = invite;
    await this.database.runTransaction(async transaction => {
      const now = this.clock.getTime();
      await lockPanel(transaction.queries, panelId);
      const { rowCount } = await transaction.queries
        .update(invites)
        .set({ usedAt: now })
        .where(and(eq(invites.id, id), isAcceptable));
      if (!rowCount) throw createInvalidInviteError();
      await transaction.queries
        .insert(memberships)
        .values({ panelId, userId, role: 'member', joinedAt: now });
      await this.members.publishMembers(transaction, panelId);
    });
    return this.panels.getPanel(userId, panelId);
  }

  private matchPending(): SQL | undefined {
    return and(
      isNull(invites.usedAt),
      gt(invites.expiresAt, this.clock.getTime())
    );
  }
}
