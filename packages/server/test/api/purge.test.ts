import { expect } from 'vitest';
import { DAY_SEC, HOUR_SEC, it, MINUTE_SEC } from '../support/fixtures.js';

it.beforeEach(async ({ environment, owner, panel }) => {
  await owner.call('POST /auth/code', { email: owner.account.email });
  await owner.call(`POST ${panel.path}/invites`, { email: 'new@example.com' });
  // Keeps the escalation's row.
  environment.inbox.isAvailable = false;
  await panel.raiseAlarm();
});

it.for([
  ['sign_in_challenges', 10 * MINUTE_SEC],
  ['deliveries', 24 * HOUR_SEC],
  ['rate_limits', DAY_SEC],
  ['invites', 7 * DAY_SEC],
  ['escalations', 7 * DAY_SEC],
  ['commands', 30 * DAY_SEC],
  ['sessions', 90 * DAY_SEC],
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
  await environment.advanceTime(365 * DAY_SEC);

  expect(await environment.dumpTables()).toMatchObject({
    users: [{}],
    panels: [{}],
    memberships: [{}],
    events: [{}, {}],
  });
});
