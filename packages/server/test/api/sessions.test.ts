import { describe, expect } from 'vitest';
import {
  getOutcome,
  it,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  START_TIME,
  TestPhone,
} from '../support/fixtures.js';

async function getAccountOutcome(phone) {
  return getOutcome(await phone.sendRequest('GET /account'));
}

async function getSessionId(phone) {
  const sessions = await phone.callApi('GET /account/sessions');
  return sessions.find(({ isCurrent }) => isCurrent).id;
}

it("lists the user's own phones with their last use", async ({
  environment,
  owner,
}) => {
  await TestPhone.signIn(environment, 'Owner', 'Tablet');
  await TestPhone.signIn(environment, 'Other');
  await environment.advanceTime(SECONDS_PER_HOUR);

  expect(await owner.callApi('GET /account/sessions')).toMatchObject([
    {
      deviceName: 'Phone',
      isCurrent: true,
      lastUsedAt: '2027-01-11T13:00:00.000Z',
    },
    {
      deviceName: 'Tablet',
      isCurrent: false,
      lastUsedAt: START_TIME.toISOString(),
    },
  ]);
});

it('revokes only the calling session at sign-out', async ({
  environment,
  owner,
}) => {
  const secondPhone = await TestPhone.signIn(environment, 'Owner');
  await owner.callApi('POST /auth/sign-out');

  expect(await getAccountOutcome(owner)).toBe('401 unauthorized');
  expect(await getAccountOutcome(secondPhone)).toBe('200');
});

describe('signing out a lost phone', () => {
  it('invalidates its token', async ({ environment, owner }) => {
    const lostPhone = await TestPhone.signIn(environment, 'Owner');
    await owner.callApi(
      `DELETE /account/sessions/${await getSessionId(lostPhone)}`
    );

    expect(await getAccountOutcome(lostPhone)).toBe('401 unauthorized');
    await expect(lostPhone.connectSocket()).rejects.toThrow('unauthorized');
  });

  it('closes its socket at once, and no other', async ({
    environment,
    owner,
  }) => {
    const lostPhone = await TestPhone.signIn(environment, 'Owner');
    const lostSocket = await lostPhone.connectSocket();
    const ownSocket = await owner.connectSocket();
    await owner.callApi(
      `DELETE /account/sessions/${await getSessionId(lostPhone)}`
    );

    expect(lostSocket.getPayloads('session.revoked')).toHaveLength(1);
    expect([lostSocket.isConnected, ownSocket.isConnected]).toEqual([
      false,
      true,
    ]);
  });
});

it('closes a socket at the next sweep when its revocation was not published', async ({
  database,
  environment,
  owner,
}) => {
  const socket = await owner.connectSocket();
  await database.query('DELETE FROM sessions');
  await environment.advanceTime(30);

  expect(socket.isConnected).toBe(false);
});

it.for([[''], ['unknown'], [42], [{}]])(
  'refuses a socket with the token %j',
  async ([token], { environment }) => {
    const phone = new TestPhone(environment, { id: '', email: '', token });

    await expect(phone.connectSocket()).rejects.toThrow('unauthorized');
  }
);

describe('a session', () => {
  it.for([
    [90 * SECONDS_PER_DAY - 1, '200'],
    [90 * SECONDS_PER_DAY, '401 unauthorized'],
  ])(
    'that was unused for %i s gives %s',
    async ([seconds, expected], { environment, owner }) => {
      environment.clock.advanceTime(seconds * 1000);

      expect(await getAccountOutcome(owner)).toBe(expected);
    }
  );

  it('is extended by a request', async ({ environment, owner }) => {
    await environment.advanceTime(80 * SECONDS_PER_DAY);
    await owner.callApi('GET /panels');
    await environment.advanceTime(80 * SECONDS_PER_DAY);

    expect(await getAccountOutcome(owner)).toBe('200');
  });

  it('is extended by an open socket', async ({ environment, owner }) => {
    const socket = await owner.connectSocket();
    await environment.advanceTime(80 * SECONDS_PER_DAY);
    socket.disconnect();
    await environment.advanceTime(80 * SECONDS_PER_DAY);

    expect(await getAccountOutcome(owner)).toBe('200');
  });
});
