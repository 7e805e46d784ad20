// Who may call each route, with a valid request and the schema of its response.
import { z } from 'zod';
import {
  sessionSchema,
  testAlarmSchema,
  userSchema,
} from '../../src/account/account.dto.js';
import { challengeSchema, signInSchema } from '../../src/auth/auth.dto.js';
import { commandSchema } from '../../src/commands/commands.dto.js';
import {
  numberListSchema,
  scheduleListSchema,
} from '../../src/configuration/configuration.dto.js';
import { eventPageSchema } from '../../src/events/events.dto.js';
import { inviteSchema, memberSchema } from '../../src/members/members.dto.js';
import { panelSchema } from '../../src/panels/panels.dto.js';
import {
  PAIR_REQUEST,
  PASSWORD,
  SIM_NUMBER,
  TestPhone,
} from '../support/fixtures.js';

const UNAUTHORIZED = '401 unauthorized';
const FORBIDDEN = '403 forbidden';
const NOT_FOUND = '404 notFound';

/** The expected refusals, by caller. Every other caller succeeds. */
const PUBLIC = {};
const SIGNED_IN = { anonymous: UNAUTHORIZED };
const MEMBERS = { ...SIGNED_IN, nonMember: NOT_FOUND };
const OWNERS = { ...MEMBERS, member: FORBIDDEN };
/** For a resource that belongs to the user `owner`. */
const SAME_USER = { ...MEMBERS, member: NOT_FOUND };

function createCommand(type, fields = {}) {
  return { type, commandText: `${PASSWORD} ${type.toUpperCase()}`, ...fields };
}

async function createInvite({ owner, panel }, email) {
  return owner.callApi(`POST ${panel.path}/invites`, { email });
}

/**
 * Each entry is a route, its refusals, its response schema, and the request:
 * `body`, `query` and path parameters, or a function that creates them.
 */
export const ROUTES = [
  ['GET /health', PUBLIC, z.object({ status: z.literal('ok') })],
  [
    'POST /auth/code',
    PUBLIC,
    challengeSchema,
    { body: { email: 'new@example.com' } },
  ],
  [
    'POST /auth/verify',
    PUBLIC,
    signInSchema,
    async ({ environment, owner }) => {
      const challenge = await owner.callApi('POST /auth/code', {
        email: 'new@example.com',
      });
      return {
        body: { ...challenge, code: environment.inbox.findSignInCode().code },
      };
    },
  ],
  ['POST /auth/sign-out', SIGNED_IN],
  ['GET /account', SIGNED_IN, userSchema],
  ['PATCH /account', SIGNED_IN, userSchema, { body: { displayName: 'Name' } }],
  ['DELETE /account', SIGNED_IN],
  ['GET /account/sessions', SIGNED_IN, sessionSchema.array()],
  [
    'DELETE /account/sessions/{id}',
    SAME_USER,
    undefined,
    async ({ owner }) => (await owner.callApi('GET /account/sessions'))[0],
  ],
  ['POST /account/test-alarm', SIGNED_IN, testAlarmSchema],
  ['GET /panels', SIGNED_IN, panelSchema.array()],
  [
    'POST /panels',
    SIGNED_IN,
    commandSchema,
    ({ callerIndex }) => ({
      body: { ...PAIR_REQUEST, simNumber: `+3160000000${callerIndex}` },
    }),
  ],
  ['GET /panels/{id}', MEMBERS, panelSchema],
  ['DELETE /panels/{id}', OWNERS],
  [
    'PUT /panels/{id}/zones',
    OWNERS,
    panelSchema,
    { body: { zones: [{ zone: 1, name: 'Hall' }] } },
  ],
  [
    'POST /panels/{id}/pairing',
    OWNERS,
    commandSchema,
    { body: createCommand('pair', { simNumber: SIM_NUMBER }) },
  ],
  [
    'POST /panels/{id}/commands (arm)',
    MEMBERS,
    commandSchema,
    { body: createCommand('arm') },
  ],
  [
    'POST /panels/{id}/commands (disarm)',
    MEMBERS,
    commandSchema,
    { body: createCommand('disarm') },
  ],
  [
    'POST /panels/{id}/commands (firmware)',
    OWNERS,
    commandSchema,
    { body: createCommand('firmware') },
  ],
  [
    'POST /panels/{id}/commands (settings)',
    OWNERS,
    commandSchema,
    { body: createCommand('settings', { payload: { sirenOn: false } }) },
  ],
  ['POST /status-polls (all)', SIGNED_IN, commandSchema.array(), { body: {} }],
  [
    'POST /status-polls (panelId)',
    MEMBERS,
    commandSchema.array(),
    ({ panel }) => ({ body: { panelId: panel.id } }),
  ],
  [
    'GET /commands/{id}',
    SAME_USER,
    commandSchema,
    ({ owner, panel }) => owner.sendCommand(panel, 'arm'),
  ],
  ['GET /panels/{id}/numbers', OWNERS, numberListSchema],
  [
    'PUT /panels/{id}/numbers',
    OWNERS,
    commandSchema,
    { body: createCommand('numbers', { numbers: [] }) },
  ],
  ['GET /panels/{id}/schedules', OWNERS, scheduleListSchema],
  [
    'PUT /panels/{id}/schedules',
    OWNERS,
    commandSchema,
    { body: createCommand('schedules', { schedules: [] }) },
  ],
  ['GET /events (all)', SIGNED_IN, eventPageSchema],
  [
    'GET /events (panelId)',
    MEMBERS,
    eventPageSchema,
    ({ panel }) => ({ query: `panelId=${panel.id}` }),
  ],
  ['GET /panels/{id}/members', OWNERS, memberSchema.array()],
  [
    'PATCH /panels/{id}/members/{userId}',
    OWNERS,
    undefined,
    { body: { role: 'owner' } },
  ],
  ['DELETE /panels/{id}/members/{userId}', OWNERS],
  ['DELETE /panels/{id}/membership', { ...MEMBERS, owner: '409 lastOwner' }],
  [
    'GET /panels/{id}/invites',
    OWNERS,
    inviteSchema.array(),
    async context => {
      await createInvite(context, 'new@example.com');
    },
  ],
  [
    'POST /panels/{id}/invites',
    OWNERS,
    inviteSchema,
    { body: { email: 'new@example.com' } },
  ],
  [
    'DELETE /panels/{id}/invites/{inviteId}',
    OWNERS,
    undefined,
    async context => ({
      inviteId: (await createInvite(context, 'new@example.com')).id,
    }),
  ],
  [
    'POST /invites/accept',
    SIGNED_IN,
    panelSchema,
    async ({ environment, caller, callerIndex }) => {
      const owner = await TestPhone.signIn(environment, 'Inviter');
      const panel = await owner.pairPanel({
        simNumber: `+3160000000${callerIndex}`,
      });
      const { code } = await createInvite(
        { owner, panel },
        caller.account.email || 'new@example.com'
      );
      return { body: { code } };
    },
  ],
];
