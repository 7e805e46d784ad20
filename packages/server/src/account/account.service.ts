import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { ApiError } from '../common/api-error.js';
import {
  Database,
  type Queries,
  type Transaction,
} from '../database/database.js';
import {
  invites,
  memberships,
  panels,
  signInChallenges,
  users,
  type PanelRow,
  type UserRow,
} from '../database/schema/index.js';
import { hasOtherOwner } from '../members/members.service.js';
import { PanelWriter } from '../panels/panel-writer.js';
import { PanelsService } from '../panels/panels.service.js';
import { getUserRoom, Publisher } from '../push/publisher.js';
import { mapUser, type AccountRequest, type User } from './account.dto.js';

/** The account can be deleted from another phone after the request was authenticated. */
function requireUser([user]: UserRow[]): UserRow {
  if (!user) throw new ApiError('unauthorized', 'The account was deleted');
  return user;
}

function lockUsersPanels(
  queries: Queries,
  userId: string
): Promise<PanelRow[]> {
  const panelIds = queries
    .select({ id: memberships.panelId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return queries
    .select()
    .from(panels)
    .where(inArray(panels.id, panelIds))
    .orderBy(panels.id)
    .for('no key update');
}

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly panels: PanelsService,
    private readonly panelWriter: PanelWriter,
    private readonly publisher: Publisher
  ) {}

  async getAccount(userId: string): Promise<User> {
    const rows = await this.database.queries
      .select()
      .from(users)
      .where(eq(users.id, userId));
    return mapUser(requireUser(rows));
  }

  updateAccount(userId: string, request: AccountRequest): Promise<User> {
    return this.database.runTransaction(async transaction => {
      const { queries } = transaction;
      const usersPanels = await lockUsersPanels(queries, userId);
      const rows = await queries
        .update(users)
        .set({ displayName: request.displayName })
        .where(eq(users.id, userId))
        .returning();
      for (const panel of usersPanels)
        await this.publishUserChange(transaction, panel);
      return mapUser(requireUser(rows));
    });
  }

  /** Foreign keys delete the user's other rows, and clear their name from events. */
  async deleteAccount(userId: string): Promise<void> {
    await this.database.runTransaction(async transaction => {
      const { queries } = transaction;
      await lockUsersPanels(queries, userId);
      const { email } = requireUser(
        await queries
          .select()
          .from(users)
          .where(eq(users.id, userId))
          .for('update')
      );
      // Read again: only the lock on the user keeps new memberships out.
      const usersPanels = await lockUsersPanels(queries, userId);

      await queries.delete(users).where(eq(users.id, userId));
      await queries.delete(invites).where(eq(invites.email, email));
      await queries
        .delete(signInChallenges)
        .where(eq(signInChallenges.email, email));

      for (const panel of usersPanels) {
        if (await hasOtherOwner(queries, panel.id, userId))
          await this.publishUserChange(transaction, panel);
        else await this.panels.deleteLockedPanel(transaction, panel);
      }
      const rooms = [getUserRoom(userId)];
      this.publisher.publishEvent(transaction, rooms, 'session.revoked', {});
    });
  }

  /** A user's name shows in the member list, in history and on a command in flight. */
  private async publishUserChange(
    transaction: Transaction,
    { id }: PanelRow
  ): Promise<void> {
    const panel = await this.panelWriter.updatePanel(transaction, id);
    this.panelWriter.invalidateResource(transaction, panel, 'members');
    this.panelWriter.invalidateResource(transaction, panel, 'events');
  }
}
