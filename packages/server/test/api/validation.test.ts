import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  getOutcome,
  it,
  PAIR_REQUEST,
  PASSWORD,
  SECOND_SIM_NUMBER,
  SIM_NUMBER,
} from '../support/fixtures.js';

const ID = randomUUID();
const BAD_NAMES = [
  '',
  '   ',
  'x'.repeat(41),
  'a\0b',
  'a\nb',
  '\ud800',
  7,
  null,
];
const BAD_EMAILS = [
  '',
  'user',
  'a@b@example.com',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b',
  `${'x'.repeat(250)}@example.com`,
  undefined,
];
const BAD_NUMBERS = [
  '',
  '0612345678',
  '+3161',
  '+31612345678901234',
  '+31612345678 x1',
  '+31612345678;ARM',
  31612345678,
];
const BAD_DELAYS = [-1, 256, 1.5, '30', null];
const BAD_TIMEZONES = ['', 'Europe/Atlantis', 'Europe/Berlin x', 1];

const NUMBER = { kind: 'sms', slot: 1, number: '+31612345678', label: '' };
const ENTRY = {
  id: ID,
  days: [1],
  time: '08:00',
  action: 'arm',
  enabled: true,
};

/** For each route: a valid body, then the invalid values of each field. */
const BODY_CASES = [
  ['POST /auth/code', {}, { email: BAD_EMAILS }],
  [
    'POST /auth/verify',
    { challengeId: ID, code: '123456' },
    {
      challengeId: ['1', undefined],
      code: ['12345', '1234567', 'abcdef', 123456],
      deviceName: ['a\0b', 'x'.repeat(201)],
    },
  ],
  ['PATCH /account', {}, { displayName: BAD_NAMES }],
  [
    'POST /panels',
    { ...PAIR_REQUEST, simNumber: SECOND_SIM_NUMBER },
    {
      name: BAD_NAMES,
      siteType: ['boat', undefined],
      simNumber: BAD_NUMBERS,
      timezone: BAD_TIMEZONES,
      commandText: ['088 PAIR', '0888888 PAIR', `${PASSWORD} ARM`],
    },
  ],
  [
    'POST {panel}/pairing',
    PAIR_REQUEST,
    { simNumber: BAD_NUMBERS, commandText: [`${PASSWORD} ARM`] },
  ],
  [
    'POST {panel}/commands',
    { type: 'arm', commandText: `${PASSWORD} ARM` },
    {
      type: ['pair', 'numbers', 'status', undefined],
      commandText: [
        `${PASSWORD} DISARM`,
        `${PASSWORD} SETTINGS`,
        `${PASSWORD} ARM NOW`,
        `${PASSWORD} ARM\nDISARM`,
        'abcd ARM',
        PASSWORD,
        'ARM',
        888,
        undefined,
      ],
    },
  ],
  [
    'POST {panel}/commands',
    {
      type: 'settings',
      commandText: `${PASSWORD} SETTINGS`,
      payload: { sirenOn: true },
    },
    {
      commandText: [`${PASSWORD} ARM`],
      payload: [{}, { password: '1234' }, null, undefined],
      'payload.exitDelaySec': BAD_DELAYS,
      'payload.entryDelaySec': BAD_DELAYS,
      'payload.sirenOn': ['true', 1],
      'payload.timezone': BAD_TIMEZONES,
      'payload.name': BAD_NAMES,
      'payload.siteType': ['boat'],
    },
  ],
  ['POST /status-polls', {}, { panelId: ['1', null] }],
  [
    'PUT {panel}/numbers',
    {
      commandText: `${PASSWORD} NUMBERS`,
      numbers: [NUMBER, { ...NUMBER, slot: 2, number: '+31612345679' }],
    },
    {
      commandText: [`${PASSWORD} SCHEDULES`],
      numbers: [undefined, {}, Array(11).fill(NUMBER)],
      'numbers.1': [null],
      'numbers.1.kind': ['fax'],
      'numbers.1.slot': [0, 6, 1.5, NUMBER.slot],
      'numbers.1.number': [...BAD_NUMBERS, NUMBER.number],
      'numbers.1.label': ['x'.repeat(41), 'a\0b'],
    },
  ],
  [
    'PUT {panel}/schedules',
    {
      commandText: `${PASSWORD} SCHEDULES`,
      schedules: [
        ENTRY,
        {
          ...ENTRY,
          id: randomUUID(),
          days: [2, 1],
          time: '09:00',
          action: 'disarm',
        },
      ],
    },
    {
      commandText: [`${PASSWORD} NUMBERS`],
      schedules: [undefined, Array(21).fill({ ...ENTRY, id: undefined })],
      'schedules.1': [null],
      'schedules.1.id': ['1', ENTRY.id],
      'schedules.1.days': [[], 1],
      'schedules.1.days.0': [0, 8],
      // The last value conflicts with the first entry.
      'schedules.1.time': ['24:00', '08:60', '8 pm', ENTRY.time],
      'schedules.1.action': ['toggle'],
      'schedules.1.enabled': [undefined],
    },
  ],
  [
    'PUT {panel}/zones',
    {
      zones: [
        { zone: 1, name: 'Hall' },
        { zone: 2, name: 'Door' },
      ],
    },
    {
      zones: [undefined],
      'zones.1.zone': [0, 100, 1.5, 1],
      'zones.1.name': BAD_NAMES,
    },
  ],
  ['PATCH {panel}/members/{userId}', {}, { role: ['member', undefined] }],
  ['POST {panel}/invites', {}, { email: BAD_EMAILS }],
  ['POST /invites/accept', {}, { code: ['', 'ABCD', 'ABCD-EFG\0', 1] }],
];

const URL_CASES = [
  ['GET /panels/1', 'id'],
  ['GET /panels/%00/members', 'id'],
  ['GET /commands/1', 'id'],
  ['DELETE /account/sessions/1', 'id'],
  ['DELETE {panel}/members/1', 'userId'],
  ['DELETE {panel}/invites/1', 'inviteId'],
  ['GET /panels/%zz', 'url'],
  [`GET /panels/${'x'.repeat(200)}`, 'url'],
  ['GET /events?panelId=1', 'panelId'],
  ['GET /events?type=fire', 'type'],
  ['GET /events?type=armed&type=disarmed', 'type'],
  ['GET /events?limit=0', 'limit'],
  ['GET /events?limit=101', 'limit'],
  ['GET /events?limit=ten', 'limit'],
  ['GET /events?cursor=1', 'cursor'],
  [`GET /events?cursor=1_9999999999_${ID}`, 'cursor'],
  [`GET /events?cursor=1_1_${'x'.repeat(36)}`, 'cursor'],
];

function fillRoute(route, panel) {
  return route.replace('{panel}', panel.path).replace('{userId}', ID);
}

/** Returns a copy of `body` with `value` at the dotted path `field`. */
function replaceField(body, field, value) {
  const copy = structuredClone(body);
  const keys = field.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[keys.at(-1)] = value;
  return copy;
}

async function captureState(environment) {
  const { simulator, inbox } = environment;
  return {
    tables: await environment.dumpTables(),
    texts: [SIM_NUMBER, SECOND_SIM_NUMBER].map(simNumber =>
      simulator.getTexts(simNumber)
    ),
    emails: inbox.getEmails(),
  };
}

it.for(BODY_CASES)(
  '%s names each invalid field in a 400 and changes nothing',
  async ([route, validBody, valuesByField], { environment, owner, panel }) => {
    const expectedState = await captureState(environment);

    for (const [field, values] of Object.entries(valuesByField)) {
      for (const value of values) {
        const response = await owner.sendRequest(
          fillRoute(route, panel),
          replaceField(validBody, field, value)
        );
        expect
          .soft(getOutcome(response), `${field} = ${JSON.stringify(value)}`)
          .toBe(`400 validationFailed ${field}`);
      }
    }
    expect(await captureState(environment)).toEqual(expectedState);
  }
);

it('answers 400 on every route to a body that is not a JSON object', async ({
  owner,
  panel,
}) => {
  const deeplyNested = '['.repeat(10_000) + ']'.repeat(10_000);
  const bodies = ['', '{', 'null', '"text"', '{"__proto__":{}}', deeplyNested];

  for (const [route] of BODY_CASES) {
    for (const body of bodies) {
      const response = await owner.sendRequest(fillRoute(route, panel), body, {
        'Content-Type': 'application/json',
      });
      expect
        .soft(getOutcome(response), `${route} ${body.slice(0, 20)}`)
        .toBe('400 validationFailed body');
    }
  }
});

it('names the invalid path or query parameter in a 400', async ({
  owner,
  panel,
}) => {
  for (const [route, field] of URL_CASES) {
    const response = await owner.sendRequest(fillRoute(route, panel));
    expect
      .soft(getOutcome(response), route)
      .toBe(`400 validationFailed ${field}`);
  }
});
