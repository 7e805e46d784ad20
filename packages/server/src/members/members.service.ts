import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import { ApiError } from '../common/api-error.js';
import {
  Database,
  type Queries,
  type Transaction,
} from '../database/database.js';
import {
  commands,
  deliveries,
  escalations,
  invites,
  IS_PAIRING_IN_FLIGHT,
  memberships,
  sessions,
  users,
} from '../database/schema/index.js';
import {
  lockAccessiblePanel,
  type PanelAccess,
} from '../panels/panel-access.js';
import { PanelWriter } from '../panels/panel-writer.js';
import { getUserRoom, Publisher } from '../push/publisher.js';
import type { Member } from './members.dto.js';

function matchMembership(panelId: string, userId: string): SQL | undefined {
  return and(eq(memberships.panelId, panelId), eq(memberships.userId, userId));
}

function createMemberNotFoundError(): ApiError {
  return new ApiError('notFound', 'No such member');
}

/** The caller holds the panel's lock, so the answer stays true until its commit. */
export async function hasOtherOwner(
  queries: Queries,
  panelId: string,
  userId: string
): Promise<boolean> {
  const ownerCount = await queries.$count(
    memberships,
    and(
      eq(memberships.panelId, panelId),
      eq(memberships.role, 'owner'),
      ne(memberships.userId, userId)
    )
  );
  return ownerCount > 0;
}

/** Deletes what would still notify the user, or could give them access again. */
async function deleteMemberData(
  queries: Queries,
  panelId: string,
  userId: string
): Promise<void> {
  const sessionIds = queries
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, userId));
  await queries
    .delete(deliveries)
    .where(
      and(
        eq(deliveries.panelId, panelId),
        inArray(deliveries.sessionId, sessionIds)
      )
    );
  await queries
    .delete(escalations)
    .where(
      and(eq(escalations.panelId, panelId), eq(escalations.userId, userId))
    );
  await queries
    .delete(invites)
    .where(and(eq(invites.panelId, panelId), eq(invites.invitedBy, userId)));
  await queries
    .delete(commands)
    .where(
      and(
        eq(commands.panelId, panelId),
        eq(commands.userId, userId),
        IS_PAIRING_IN_FLIGHT
      )
    );
}

@Injectable()
export class MembersService {
  constructor(
    private readonly database: Database,
    private readonly panelWriter: PanelWriter,
    private readonly publisher: Publisher
  ) {}

  /** Returns the owners first. */
  async listMembers(panelId: string): Promise<Member[]> {
    const rows = await this.database.queries
      .select({
        userId: users.id,
        email: users.email,
        displayName: users.displayName,
        role: memberships.role,
        joinedAt: memberships.joinedAt,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(memberships.panelId, panelId))
      .orderBy(memberships.role, memberships.joinedAt, users.id);
    return rows.map(row => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
  }

  async promoteMember(access: PanelAccess, userId: string): Promise<void> {
    await this.database.runTransaction(async transaction => {
      await lockAccessiblePanel(transaction.queries, access);
      const { rowCount } = await transaction.queries
        .update(memberships)
        .set({ role: 'owner' })
        .where(matchMembership(access.panelId, userId));
      if (!rowCount) throw createMemberNotFoundError();
      await this.publishMembers(transaction, access.panelId);
    });
  }

  async removeMember(access: PanelAccess, userId: string): Promise<void> {
    const { panelId } = access;
    await this.database.runTransaction(async transaction => {
      const { queries } = transaction;
      await lockAccessiblePanel(queries, access);
      if (!(await hasOtherOwner(queries, panelId, userId)))
        throw new ApiError(
          'lastOwner',
          'The last owner cannot leave the panel'
        );

      const { rowCount } = await queries
        .delete(memberships)
        .where(matchMembership(panelId, userId));
      if (!rowCount) throw createMemberNotFoundError();
      await deleteMemberData(queries, panelId, userId);

      const rooms = [getUserRoom(userId)];
      this.publisher.publishEvent(transaction, rooms, 'panel.removed', {
        panelId,
      });
      await this.publishMembers(transaction, panelId);
    });
  }

  async publishMembers(
    transaction: Transaction,
    panelId: string
  ): Promise<void> {
    const panel = await this.panelWriter.updatePanel(transaction, panelId);
    this.panelWriter.invalidateResource(transaction, panel, 'members');
  }
}
