// The seed and the console's routes, against the real server and database.
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { parseDevConfig } from '../../dev/config.js';
import { createConsole } from '../../dev/console/console.js';
import { createDatabaseIfMissing } from '../../dev/database.js';
import {
  createDevEnvironment,
  type DevEnvironment,
} from '../../dev/environment.js';
import {
  DEMO_OWNER,
  HOME_PANEL,
  UNPAIRED_PANEL,
} from '../../dev/seed/demo-data.js';
import { seedDemoData } from '../../dev/seed/seed.js';
import { SmtpInbox } from '../../dev/simulator/index.js';
import { findFreePort } from '../support/child-process.js';
import { createTestDatabase, type TestDatabase } from '../support/database.js';

const SEED_TIMEOUT_MS = 120_000;
const HOME_PATH = `/api/panels/${HOME_PANEL.simNumber}`;

let database: TestDatabase;
let environment: DevEnvironment;
let devConsole: FastifyInstance;
let token: string;
let seededPanels: unknown;
let seededDevices: { isPaired: boolean }[];

async function callApi(url: string, payload?: object) {
  const response = await environment.application.inject({
    method: payload ? 'POST' : 'GET',
    url,
    payload,
    headers: { authorization: `Bearer ${token}` },
  });
  return response.json();
}

function postToConsole(url: string, payload: object) {
  return devConsole.inject({ method: 'POST', url, payload });
}

beforeAll(async () => {
  database = await createTestDatabase();
  const inbox = await SmtpInbox.start();
  const config = parseDevConfig({ DATABASE_URL: database.url }, inbox.url);
  environment = await createDevEnvironment(config, inbox);
  devConsole = createConsole(environment);
  await seedDemoData(environment);

  const { challengeId } = await callApi('/auth/code', {
    email: DEMO_OWNER.email,
  });
  const { signInCode, panels } = (
    await devConsole.inject('/api/overview')
  ).json();
  ({ token } = await callApi('/auth/verify', {
    challengeId,
    code: signInCode.code,
  }));
  seededDevices = panels;
  seededPanels = await callApi('/panels');
}, SEED_TIMEOUT_MS);

afterAll(async () => {
  await environment.application.close();
  await environment.inbox.close();
  await database.drop();
});

describe('the seed', () => {
  it('gives the demo owner panels in different states', () => {
    const expected = [
      { name: 'Home', state: 'armed', role: 'owner' },
      { name: 'Corner shop', powerSource: 'backup', scheduleCount: 3 },
      { name: 'Lake cabin', state: 'disarmed' },
      { name: 'Studio', state: 'unknown', role: 'member' },
    ];
    expect(seededPanels).toEqual(
      expect.arrayContaining(
        expected.map(panel => expect.objectContaining(panel))
      )
    );
  });

  it('leaves one panel unpaired', () => {
    expect(seededDevices.filter(({ isPaired }) => !isPaired)).toMatchObject([
      UNPAIRED_PANEL,
    ]);
  });
});

describe('the console', () => {
  it('answers a clock advance after the resulting alarm is stored', async () => {
    await postToConsole(`${HOME_PATH}/sensor-trips`, { zone: 4 });
    await postToConsole('/api/clock/advance', { seconds: 15 });
    const { items } = await callApi('/events?type=intrusion&limit=1');
    expect(items).toMatchObject([{ zone: 4 }]);
  });

  it('normalises the SIM number of a new panel', async () => {
    await postToConsole('/api/panels', {
      simNumber: '0031 6 1234 5678',
      password: '0888',
    });
    expect(
      (await devConsole.inject('/api/panels/%2B31612345678')).json()
    ).toMatchObject({ password: '0888' });
  });

  it('moves a panel to the number of its new SIM card', async () => {
    const previousPath = '/api/panels/+447700900301';
    await postToConsole('/api/panels', {
      simNumber: '+447700900301',
      password: '2580',
    });
    await postToConsole(`${previousPath}/sim-card`, {
      simNumber: '+447700900302',
    });
    expect(
      (await devConsole.inject('/api/panels/+447700900302')).json()
    ).toMatchObject({ password: '2580' });
    expect(await devConsole.inject(previousPath)).toMatchObject({
      statusCode: 404,
    });
  });

  it.each([
    [400, `${HOME_PATH}/sensor-trips`, { zone: 0 }],
    [400, '/api/clock/advance', { seconds: -1 }],
    [404, '/api/panels/+447700900999/tamper', {}],
    [409, '/api/panels', UNPAIRED_PANEL],
    [409, `${HOME_PATH}/sim-card`, UNPAIRED_PANEL],
    [409, `${HOME_PATH}/keypad`, { action: 'disarm', password: '0000' }],
  ])('answers %i to POST %s with %j', async (statusCode, url, payload) => {
    expect(await postToConsole(url, payload)).toMatchObject({ statusCode });
  });

  it('refuses a request whose Host header is not loopback', async () => {
    const headers = { host: 'console.example' };
    expect(
      await devConsole.inject({ url: '/api/mail', headers })
    ).toMatchObject({ statusCode: 403 });
  });

  it('serves the page', async () => {
    expect((await devConsole.inject('/')).body).toContain('Dev console');
  });
});

it('names the fix in one line when the database is unreachable', async () => {
  const url = `postgres://user:secret@127.0.0.1:${await findFreePort()}/wardline`;
  await expect(createDatabaseIfMissing(url)).rejects.toThrow(
    /^Cannot use PostgreSQL at 127.* set DATABASE_URL to a running server\.$/
  );
});
