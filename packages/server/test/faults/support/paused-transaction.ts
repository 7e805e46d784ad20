// Holds a report's transaction at an exact step, so that a test can inject a fault there.
import { expect } from 'vitest';
import { runWithClient } from '../../../src/database/client.js';
import type { TestDatabase } from '../../support/database.js';
import { waitUntil } from '../../support/wait-until.js';

const LOCK_KEY = 1;
const TRIGGER_TIMINGS = { insert: 'IMMEDIATE', commit: 'DEFERRED' };

/**
 * Calls `causeEvent`, pauses the transaction that stores the event at `step`,
 * and lets it continue when `injectFault` has resolved.
 */
export async function pauseEventTransaction(
  database: TestDatabase,
  step: keyof typeof TRIGGER_TIMINGS,
  causeEvent: () => unknown,
  injectFault: () => unknown
): Promise<void> {
  await runWithClient({ connectionString: database.url }, async client => {
    await client.query(`
      SELECT pg_advisory_lock(${LOCK_KEY});
      CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql AS
        'BEGIN PERFORM pg_advisory_xact_lock_shared(${LOCK_KEY}); RETURN NULL; END';
      CREATE CONSTRAINT TRIGGER pause_transaction AFTER INSERT ON events
        INITIALLY ${TRIGGER_TIMINGS[step]}
        FOR EACH ROW EXECUTE FUNCTION wait_for_lock()`);
    causeEvent();
    await waitUntil(async () =>
      expect(
        await client.query(
          `SELECT FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event = 'advisory'`
        )
      ).toHaveProperty('rowCount', 1)
    );
    await injectFault();
  });
}
