import { expect } from 'vitest';
import {
  it,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from '../support/fixtures.js';

it.beforeEach(async ({ environment, owner, panel }) => {
  await owner.callApi('POST /auth/code', { email: owner.account.email });
  await owner.callApi(`POST ${panel.path}/invites`, {
    email: 'new@example.com',
  });
  // Keeps the escalation's row.
  environment.inbox.isAvailable = false;
  await panel.raiseAlarm();
});

it.for([
  ['sign_in_challenges', 10 * SECONDS_PER_MINUTE],
  ['deliveries', 24 * SECONDS_PER_HOUR],
  ['rate_limits', SECONDS_PER_DAY],
  ['invites', 7 * SECONDS_PER_DAY],
  ['escalations', 7 * SECONDS_PER_DAY],
  ['commands', 30 * SECONDS_PER_DAY],
  ['sessions', 90 * SECONDS_PER_DAY],
])(
  'keeps a row of %s for %i s',
  async ([tableName, seconds], { environment }) => {
    await environment.advanceTime(seconds - 1);
    expect((await environment.dumpTables())[tableName]).toHaveLength(1);

    await environment.advanceTime(1);
    expect((await environment.dumpTables())[tableName]).toEqual([]);
  }
);

it('keeps accounts, panels and history', async ({ environment }) => {
  await environment.advanceTime(365 * SECONDS_PER_DAY);

  expect(await environment.dumpTables()).toMatchObject({
    users: [{}],
    panels: [{}],
    memberships: [{}],
    events: [{}, {}],
  });
});
