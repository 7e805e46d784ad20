// The `it` of the API tests. A fixture is set up only for a test that names it.
import type { Response } from 'supertest';
import { test } from 'vitest';
import { SmtpInbox } from '../../dev/simulator/index.js';
import { createTestDatabase, type TestDatabase } from './database.js';
import { TestEnvironment } from './test-environment.js';
import { TestPhone, type TestPanel } from './test-phone.js';

export {
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from '../../src/clock/clock.js';
export * from './test-environment.js';
export * from './test-phone.js';

interface Fixtures {
  database: TestDatabase;
  environment: TestEnvironment;
  /** Has no session. */
  anonymous: TestPhone;
  owner: TestPhone;
  /** Paired by `owner`: disarmed, without delays. */
  panel: TestPanel;
  /** A member of `panel`. */
  member: TestPhone;
  /** Signed in, without access to `panel`. */
  nonMember: TestPhone;
}

export const it = test.extend<Fixtures>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires the pattern.
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'file' },
  ],
  environment: async ({ database }, provide) => {
    const environment = new TestEnvironment(database, await SmtpInbox.start());
    await environment.restartServer();
    await provide(environment);
    await environment.stopServers();
    await environment.inbox.close();
    // Foreign keys delete the rows of the other tables.
    await database.query(
      `DELETE FROM panels; DELETE FROM users;
       DELETE FROM sign_in_challenges; DELETE FROM rate_limits`
    );
  },
  anonymous: ({ environment }, provide) => provide(new TestPhone(environment)),
  owner: async ({ environment }, provide) =>
    provide(await TestPhone.signIn(environment, 'Owner')),
  panel: async ({ owner }, provide) => provide(await owner.pairPanel()),
  member: async ({ environment, owner, panel }, provide) => {
    const member = await TestPhone.signIn(environment, 'Member');
    await owner.sharePanel(panel, member);
    await provide(member);
  },
  nonMember: async ({ environment }, provide) =>
    provide(await TestPhone.signIn(environment, 'Other')),
});

/** Returns the status, error code and field, such as `400 validationFailed name`. */
export function getOutcome({ status, ok, body }: Response): string {
  const { code, field } = body as { code?: string; field?: string };
  return ok ? `${status}` : [status, code, field].filter(Boolean).join(' ');
}

/** Calls `sendRequest` `count` times, one call after another. Returns the outcomes. */
export async function repeatRequest(
  count: number,
  sendRequest: (index: number) => Promise<Response>
): Promise<string[]> {
  const outcomes = [];
  for (let index = 0; index < count; index++)
    outcomes.push(getOutcome(await sendRequest(index)));
  return outcomes;
}
