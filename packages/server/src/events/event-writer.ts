import { Injectable } from '@nestjs/common';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import {
  getOnlyRow,
  type Queries,
  type Transaction,
} from '../database/database.js';
import {
  commands,
  contactNumbers,
  events,
  users,
  type EventRow,
} from '../database/schema/index.js';
import { cacheStatement } from '../database/statements.js';
import type { PanelView } from '../panels/panel-view.js';
import type { PanelEvent as ReportedEvent } from '../protocol/index.js';
import { NotificationsService } from '../push/notifications.service.js';
import { getMemberRooms, Publisher } from '../push/publisher.js';
import { mapEvent } from './events.dto.js';

type NewEvent = Omit<ReportedEvent, 'type'> &
  Pick<EventRow, 'type' | 'at' | 'sequence'>;

const insertEvent = cacheStatement(queries =>
  queries
    .insert(events)
    .values({
      panelId: sql.placeholder('panelId'),
      type: sql.placeholder('type'),
      zone: sql.placeholder('zone'),
      source: sql.placeholder('source'),
      at: sql.placeholder('at'),
      sequence: sql.placeholder('sequence'),
      userId: sql.placeholder('userId'),
      callerLabel: sql.placeholder('callerLabel'),
    })
    .returning()
    .prepare('insert_event')
);

/** Credits only the command that the panel names, never the latest one. */
async function findCommandUser(
  queries: Queries,
  panelId: string,
  { source, commandId }: NewEvent
): Promise<{ id: string; displayName: string } | undefined> {
  if (source !== 'app' || !commandId) return undefined;
  const [user] = await queries
    .select({ id: users.id, displayName: users.displayName })
    .from(commands)
    .innerJoin(users, eq(users.id, commands.userId))
    .where(and(eq(commands.id, commandId), eq(commands.panelId, panelId)));
  return user;
}

/** Prefers the label from the list that matches the event's source. */
async function findCallerLabel(
  queries: Queries,
  panelId: string,
  { source, callerNumber }: NewEvent
): Promise<string | null> {
  if ((source !== 'call' && source !== 'sms') || !callerNumber) return null;
  const matchingKind = source === 'call' ? 'alarmCall' : 'sms';
  const [contact] = await queries
    .select({ label: contactNumbers.label })
    .from(contactNumbers)
    .where(
      and(
        eq(contactNumbers.panelId, panelId),
        eq(contactNumbers.number, callerNumber),
        ne(contactNumbers.label, '')
      )
    )
    .orderBy(desc(eq(contactNumbers.kind, matchingKind)));
  return contact?.label ?? null;
}

@Injectable()
export class EventWriter {
  constructor(
    private readonly publisher: Publisher,
    private readonly notifications: NotificationsService
  ) {}

  /** Logs the event and notifies the members, in the caller's transaction. */
  async insertEvent(
    transaction: Transaction,
    panel: PanelView,
    newEvent: NewEvent
  ): Promise<void> {
    const { queries } = transaction;
    const user = await findCommandUser(queries, panel.id, newEvent);
    const event = getOnlyRow(
      await insertEvent(queries).execute({
        ...newEvent,
        panelId: panel.id,
        userId: user?.id ?? null,
        callerLabel: await findCallerLabel(queries, panel.id, newEvent),
      })
    );

    await this.notifications.notifyMembers(transaction, panel, event);
    this.publisher.publishEvent(
      transaction,
      getMemberRooms(panel.members),
      'event.created',
      mapEvent(event, user?.displayName ?? null)
    );
  }
}
