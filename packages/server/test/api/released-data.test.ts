// Data that an earlier release stored must work after every later migration.
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { SmtpInbox } from '../../dev/simulator/index.js';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../../src/database/migrate.js';
import { createEmptyDatabase } from '../support/database.js';
import {
  getOutcome,
  SECOND_SIM_NUMBER,
  SIM_NUMBER,
  TestEnvironment,
  TestPhone,
} from '../support/fixtures.js';

// Texts of panels in the field, signed with the stored keys.
const REPEATED_REPORT =
  'REPORT 6 1799668790 AL,,M,,1.4.2,ID E=IN,3,P,, QGSt92Vc01Wcv7Z_';
const NEXT_REPORT =
  'REPORT 7 1799668800 AL,,M,,1.4.2,ID E=IN,4,P,, MaMJTZOKRRGsRm1s';
const PAIRING_REPLY =
  'REPORT 1 1799668800 DI,,M,,1.4.2,ID R=AAAAAAAAQACAAAAAAAAA4g, C=30,15,1,Europe/Berlin CWHmtlSNM7Bf_RNa';

const PANEL_ID = getId('d1');

let environment;
let owner;
let member;

function getId(suffix) {
  return `00000000-0000-4000-8000-0000000000${suffix}`;
}

async function applyFirstMigration(databaseUrl) {
  const directory = await mkdtemp(path.join(tmpdir(), 'wardline-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) })
  );

  const queries = drizzle(databaseUrl);
  await migrate(queries, { migrationsFolder: directory });
  await queries.$client.end();
  await rm(directory, { recursive: true });
}

function deliverText(simNumber, text) {
  return environment.deliverTexts([{ direction: 'toServer', simNumber, text }]);
}

beforeEach(async () => {
  const database = await createEmptyDatabase();
  environment = new TestEnvironment(database, await SmtpInbox.start());
  await applyFirstMigration(database.url);
  await database.query(
    await readFile('test/api/released-data/0000_initial.sql', 'utf8')
  );
  expect(Object.values(await environment.dumpTables())).not.toContainEqual([]);

  await migrateDatabase(database.url);
  await environment.restartServer();
  owner = new TestPhone(environment, {
    id: getId('a1'),
    email: 'owner@example.com',
    token: 'owner-token',
  });
  member = new TestPhone(environment, {
    id: getId('a2'),
    email: 'member@example.com',
    token: 'member-token',
  });
});

afterEach(async () => {
  await environment.stopServers();
  await environment.inbox.close();
  await environment.database.drop();
});

it('returns every stored resource', async () => {
  const numbers = [
    { kind: 'alarmCall', slot: 2, number: '+31612345678', label: 'Neighbour' },
  ];
  const expectedBodies = {
    '/account': {
      id: getId('a1'),
      email: 'owner@example.com',
      displayName: 'Zoë',
      createdAt: '2027-01-01T09:00:00.000Z',
    },
    '/account/sessions': [
      {
        id: getId('b1'),
        deviceName: 'Pixel 9',
        createdAt: '2027-01-01T09:00:00.000Z',
        lastUsedAt: '2027-01-11T11:59:00.000Z',
      },
    ],
    '/panels': [
      {
        id: PANEL_ID,
        revision: 12,
        name: 'Café ☕',
        siteType: 'shop',
        simNumber: SIM_NUMBER,
        isPaired: true,
        role: 'owner',
        state: 'alarm',
        delayEndsAt: null,
        exitDelaySec: 0,
        entryDelaySec: 0,
        sirenOn: true,
        timezone: 'Europe/Amsterdam',
        powerSource: 'mains',
        backupMinutesLeft: null,
        firmwareVersion: '1.4.2',
        firmwareStatus: 'idle',
        lastSeenAt: '2027-01-11T11:59:50.000Z',
        zones: [{ zone: 3, name: 'Kitchen window' }],
        memberCount: 2,
        alarmCallNumberCount: 1,
        smsNumberCount: 0,
        scheduleCount: 1,
      },
    ],
    [`/panels/${PANEL_ID}/numbers`]: { numbers },
    [`/panels/${PANEL_ID}/schedules`]: {
      schedules: [
        {
          id: getId('c3'),
          days: [1, 5],
          time: '18:30',
          action: 'arm',
          enabled: true,
        },
      ],
    },
    [`/panels/${PANEL_ID}/members`]: [
      {
        userId: getId('a1'),
        role: 'owner',
        joinedAt: '2027-01-01T09:05:00.000Z',
      },
      {
        userId: getId('a2'),
        role: 'member',
        joinedAt: '2027-01-02T09:05:00.000Z',
      },
    ],
    [`/panels/${PANEL_ID}/invites`]: [
      {
        id: getId('c2'),
        code: 'ABCD-EFGH',
        email: 'new@example.com',
        expiresAt: '2027-01-15T09:00:00.000Z',
      },
    ],
    [`/commands/${getId('e1')}`]: {
      panelId: PANEL_ID,
      type: 'numbers',
      status: 'acked',
      payload: { numbers },
      resolvedAt: '2027-01-11T11:10:05.000Z',
    },
    '/events': {
      items: [
        {
          type: 'intrusion',
          zone: 3,
          source: 'panel',
          at: '2027-01-11T11:59:50.000Z',
          actorName: null,
        },
        { type: 'armed', source: 'app', actorName: 'Zoë' },
        { type: 'disarmed', source: 'call', actorName: 'Neighbour' },
      ],
    },
  };

  for (const [url, expected] of Object.entries(expectedBodies))
    expect(await owner.callApi(`GET ${url}`), url).toMatchObject(expected);
});

it('pushes a pending notification', async () => {
  const socket = await member.connectSocket();

  expect(socket.getPayloads('notification')).toMatchObject([
    { id: getId('f3'), panelName: 'Café ☕', zoneName: 'Kitchen window' },
  ]);
});

it('emails a pending escalation', async () => {
  await environment.advanceTime(20);

  expect(environment.inbox.getEmails()).toMatchObject([
    {
      to: member.account.email,
      subject: 'Intrusion at Café ☕: Zone 3 · Kitchen window',
    },
  ]);
});

it("continues a paired panel's report sequence", async () => {
  await deliverText(SIM_NUMBER, REPEATED_REPORT);
  await deliverText(SIM_NUMBER, NEXT_REPORT);

  expect(await owner.listEvents('type=intrusion')).toMatchObject([
    { zone: 4 },
    { zone: 3 },
  ]);
});

it('completes a pairing in flight', async () => {
  await deliverText(SECOND_SIM_NUMBER, PAIRING_REPLY);

  expect(await owner.callApi('GET /panels')).toMatchObject([
    { id: PANEL_ID },
    { name: 'Office', siteType: 'office' },
  ]);
});

it('accepts a pending sign-in code', async () => {
  const { user } = await member.callApi('POST /auth/verify', {
    challengeId: getId('c1'),
    code: '123456',
  });

  expect(user.id).toBe(member.account.id);
});

it('keeps a rate limit', async () => {
  const response = await member.sendRequest('POST /auth/code', {
    email: 'limited@example.com',
  });

  expect(getOutcome(response)).toBe('429 rateLimited');
});
