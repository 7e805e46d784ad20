// Two instances on one database. The second holds the socket; the first gets the calls and texts.
import { expect } from 'vitest';
import { getOutcome, it } from '../support/fixtures.js';

async function connectToSecondInstance(environment, phone) {
  return phone.switchServer(await environment.startServer()).connectSocket();
}

it('delivers an alarm once to a socket on each instance', async ({
  environment,
  owner,
  member,
  panel,
}) => {
  const sockets = [
    await owner.connectSocket(),
    await connectToSecondInstance(environment, member),
  ];
  await panel.raiseAlarm();

  expect(
    sockets.map(socket => socket.getPayloads('notification'))
  ).toMatchObject([[{ type: 'intrusion' }], [{ type: 'intrusion' }]]);
});

it('delivers a panel with 99 named zones, which exceeds one NOTIFY payload', async ({
  environment,
  owner,
  panel,
}) => {
  const socket = await connectToSecondInstance(environment, owner);
  const zones = Array.from({ length: 99 }, (_, index) => ({
    zone: index + 1,
    name: '🚪'.repeat(40),
  }));
  await owner.callApi(`PUT ${panel.path}/zones`, { zones });
  await panel.raiseAlarm();

  expect(
    socket.getPayloads('panel.changed').map(({ panel }) => panel)
  ).toMatchObject([
    { state: 'disarmed', zones },
    { state: 'armed', zones },
    { state: 'alarm', zones },
  ]);
});

it('closes the socket of a revoked session', async ({ environment, owner }) => {
  const socket = await connectToSecondInstance(environment, owner);
  await owner.callApi('POST /auth/sign-out');

  expect(socket.getPayloads('session.revoked')).toHaveLength(1);
  expect(socket.isConnected).toBe(false);
});

it('sends a removed member nothing more', async ({
  environment,
  owner,
  member,
  panel,
}) => {
  const socket = await connectToSecondInstance(environment, member);
  await owner.callApi(`DELETE ${panel.path}/members/${member.account.id}`);
  await panel.raiseAlarm();

  expect(socket.receivedEvents).toEqual([
    { name: 'panel.removed', payload: { panelId: panel.id } },
  ]);
});

it('emits resync after it lost its LISTEN connection', async ({
  database,
  environment,
  owner,
}) => {
  const socket = await connectToSecondInstance(environment, owner);
  await database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name LIKE 'wardline %'`
  );

  await expect
    .poll(() => socket.getPayloads('resync'), { timeout: 20_000 })
    .not.toEqual([]);
});

it('shares a rate limit between instances', async ({
  environment,
  anonymous,
}) => {
  const phones = [
    anonymous,
    anonymous.switchServer(await environment.startServer()),
  ];

  const responses = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      phones[index % 2].sendRequest('POST /auth/code', {
        email: 'user@example.com',
      })
    )
  );
  expect(responses.map(getOutcome).sort()).toEqual([
    ...Array(5).fill('200'),
    ...Array(3).fill('429 rateLimited'),
  ]);
});
