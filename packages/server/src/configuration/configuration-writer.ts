// Stores the configuration that a report echoes. An older report never replaces
// what a newer one wrote. Names, labels and ids come from the acknowledged
// command's payload, because the panel does not hold them.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { CommandPayload } from '../commands/commands.dto.js';
import type { Queries } from '../database/database.js';
import {
  contactNumbers,
  schedules,
  type PanelRow,
} from '../database/schema/index.js';
import type { PanelChanges } from '../panels/panel-writer.js';
import type { Report, StoredNumber } from '../protocol/index.js';
import type { ContactNumber } from './configuration.dto.js';

/** Marks the lists as unknown, so that each poll requests them. */
export const IMPORT_PENDING: PanelChanges = {
  alarmCallNumberCount: null,
  smsNumberCount: null,
  scheduleCount: null,
};

function findLabel(
  labelledNumbers: ContactNumber[],
  { kind, number }: StoredNumber
): string {
  const match = labelledNumbers.find(
    candidate => candidate.kind === kind && candidate.number === number
  );
  return match?.label ?? '';
}

function getSettingsChanges(
  panel: PanelRow,
  { sequence, settings }: Report,
  { name, siteType }: CommandPayload
): PanelChanges {
  return {
    ...(settings &&
      sequence > panel.settingsSequence && {
        ...settings,
        settingsSequence: sequence,
      }),
    ...(name &&
      sequence > panel.nameSequence && { name, nameSequence: sequence }),
    ...(siteType &&
      sequence > panel.siteTypeSequence && {
        siteType,
        siteTypeSequence: sequence,
      }),
  };
}

async function storeNumbers(
  queries: Queries,
  panel: PanelRow,
  { sequence, numbers }: Report,
  payload: CommandPayload
): Promise<PanelChanges> {
  if (!numbers || sequence <= panel.numbersSequence) return {};
  const previousNumbers = await queries
    .delete(contactNumbers)
    .where(eq(contactNumbers.panelId, panel.id))
    .returning();
  const rows = numbers.map(number => ({
    ...number,
    panelId: panel.id,
    label: findLabel(payload.numbers ?? previousNumbers, number),
  }));
  // A slot that the panel lists twice must not fail the report and its event.
  if (rows.length > 0)
    await queries.insert(contactNumbers).values(rows).onConflictDoNothing();

  const smsNumberCount = numbers.filter(({ kind }) => kind === 'sms').length;
  return {
    numbersSequence: sequence,
    smsNumberCount,
    alarmCallNumberCount: numbers.length - smsNumberCount,
  };
}

async function storeSchedules(
  queries: Queries,
  panel: PanelRow,
  { sequence, schedules: entries }: Report,
  payload: CommandPayload
): Promise<PanelChanges> {
  if (!entries || sequence <= panel.schedulesSequence) return {};
  await queries.delete(schedules).where(eq(schedules.panelId, panel.id));
  const rows = entries.map((entry, position) => ({
    ...entry,
    panelId: panel.id,
    position,
    id: payload.schedules?.[position]?.id ?? randomUUID(),
  }));
  if (rows.length > 0) await queries.insert(schedules).values(rows);
  return { schedulesSequence: sequence, scheduleCount: rows.length };
}

/** Writes the lists, and returns the changes that belong on the panel's row. */
export async function storeConfiguration(
  queries: Queries,
  panel: PanelRow,
  report: Report,
  acknowledgedPayload: CommandPayload
): Promise<PanelChanges> {
  return {
    ...getSettingsChanges(panel, report, acknowledgedPayload),
    ...(await storeNumbers(queries, panel, report, acknowledgedPayload)),
    ...(await storeSchedules(queries, panel, report, acknowledgedPayload)),
  };
}
