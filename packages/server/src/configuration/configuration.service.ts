// Reads the numbers and schedules that a panel has reported.
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { contactNumbers, panels, schedules } from '../database/schema/index.js';
import type { NumberList, ScheduleList } from './configuration.dto.js';

/** Returns null until the import. A panel without entries yields one row without an entry. */
function collectEntries<Entry>(
  rows: { entryCount: number | null; entry: Entry | null }[]
): Entry[] | null {
  if (typeof rows[0]?.entryCount !== 'number') return null;
  return rows.flatMap(({ entry }) => (entry ? [entry] : []));
}

@Injectable()
export class ConfigurationService {
  constructor(private readonly database: Database) {}

  async listNumbers(panelId: string): Promise<NumberList> {
    const { kind, slot, number, label } = getTableColumns(contactNumbers);
    const rows = await this.database.queries
      .select({
        entryCount: panels.alarmCallNumberCount,
        entry: { kind, slot, number, label },
      })
      .from(panels)
      .leftJoin(contactNumbers, eq(contactNumbers.panelId, panels.id))
      .where(eq(panels.id, panelId))
      .orderBy(kind, slot);
    return { numbers: collectEntries(rows) };
  }

  async listSchedules(panelId: string): Promise<ScheduleList> {
    const { id, days, time, action, enabled } = getTableColumns(schedules);
    const rows = await this.database.queries
      .select({
        entryCount: panels.scheduleCount,
        entry: { id, days, time, action, enabled },
      })
      .from(panels)
      .leftJoin(schedules, eq(schedules.panelId, panels.id))
      .where(eq(panels.id, panelId))
      .orderBy(schedules.position);
    return { schedules: collectEntries(rows) };
  }
}
