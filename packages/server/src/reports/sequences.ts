// Tracks which reports of a pairing have arrived.
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queries } from '../database/database.js';
import { reports, type PanelRow } from '../database/schema/index.js';
import { cacheStatement } from '../database/statements.js';
import { RETAINED_REPORT_COUNT } from '../protocol/index.js';

/** In reports. A lost RESEND is repeated while the panel still retains the report. */
const RECHECK_INTERVAL = RETAINED_REPORT_COUNT / 2;

const insertSequence = cacheStatement(queries =>
  queries
    .insert(reports)
    .values({
      panelId: sql.placeholder('panelId'),
      pairingId: sql.placeholder('pairingId'),
      sequence: sql.placeholder('sequence'),
    })
    .onConflictDoNothing()
    .prepare('insert_sequence')
);

/** Returns false when the report with `sequence` has arrived before. */
export async function recordSequence(
  queries: Queries,
  { id: panelId, pairingId }: PanelRow,
  sequence: number
): Promise<boolean> {
  const { rowCount } = await insertSequence(queries).execute({
    panelId,
    pairingId,
    sequence,
  });
  return rowCount === 1;
}

/** Returns the sequences after `previous` and before `latest` that the panel still retains. */
function listSkippedSequences(previous: number, latest: number): number[] {
  const first = Math.max(previous, latest - RETAINED_REPORT_COUNT) + 1;
  return Array.from({ length: latest - first }, (_, index) => first + index);
}

/** True when the panel no longer retains a report after `previous` and before `latest`. */
export function isGapUnrecoverable(previous: number, latest: number): boolean {
  return latest - previous > RETAINED_REPORT_COUNT;
}

export async function findMissingSequences(
  queries: Queries,
  panel: PanelRow
): Promise<number[]> {
  const latest = panel.snapshotSequence;
  const rows = await queries
    .select({ sequence: reports.sequence })
    .from(reports)
    .where(
      and(
        eq(reports.panelId, panel.id),
        eq(reports.pairingId, panel.pairingId),
        gt(reports.sequence, latest - RETAINED_REPORT_COUNT)
      )
    );
  const received = new Set(rows.map(({ sequence }) => sequence));
  return listSkippedSequences(0, latest).filter(
    sequence => !received.has(sequence)
  );
}

/**
 * Returns what to request when the report with `sequence` arrives: its own gap,
 * and periodically older gaps too, since a panel that keeps reporting is never polled.
 */
export async function findSequencesToRequest(
  queries: Queries,
  panel: PanelRow,
  sequence: number
): Promise<number[]> {
  const previous = panel.snapshotSequence;
  const isRecheckDue =
    Math.floor(sequence / RECHECK_INTERVAL) >
    Math.floor(previous / RECHECK_INTERVAL);
  return isRecheckDue
    ? findMissingSequences(queries, { ...panel, snapshotSequence: sequence })
    : listSkippedSequences(previous, sequence);
}
