// Writes raw Socket.IO packets: 40 opens a session, 42 is an event, 45 a binary event.
import { once } from 'node:events';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { ConnectedPhone } from './support/connected-phone.js';
import { Deployment, type Instance } from './support/deployment.js';
import { FAULT_SEED } from './support/settings.js';

const EVENT_NAME = 'notification.acknowledge';
const NESTED_ARRAYS = '['.repeat(900) + ']'.repeat(900);
const MESSAGE_TOO_BIG = 1009;

let deployment: Deployment;
let instance: Instance;
let phone: ConnectedPhone;

beforeAll(async () => {
  deployment = await Deployment.create();
  instance = await deployment.startInstance();
  phone = await deployment.addPhone(instance);
});

afterAll(() => deployment?.close());

async function readPacket(socket: WebSocket) {
  const [packet] = await once(socket, 'message');
  return String(packet);
}

async function openSocket() {
  const { host } = new URL(instance.url);
  const socket = new WebSocket(
    `ws://${host}/socket.io/?EIO=4&transport=websocket`
  );
  onTestFinished(() => socket.terminate());
  await readPacket(socket);
  return socket;
}

async function openSession() {
  const socket = await openSocket();
  socket.send(`40${JSON.stringify({ token: phone.token })}`);
  expect(await readPacket(socket)).toMatch(/^40/);
  return socket;
}

/** The server has read every earlier packet of `socket` when its close completes. */
async function expectWorkingServer(socket: WebSocket) {
  if (socket.readyState !== WebSocket.CLOSED) {
    socket.close();
    await once(socket, 'close');
  }
  await openSession();
  expect(deployment.getServerOutput()).not.toMatch(/"level":(50|"error")/);
}

it.for([
  ['no credentials', '40'],
  ['an unknown token', '40{"token":"unknown"}'],
  ['a token with NUL', '40{"token":"\\u0000"}'],
  ['a token that is an object', '40{"token":{"length":1}}'],
  ['a deeply nested token', `40{"token":${NESTED_ARRAYS}}`],
] as const)('refuses a session with %s', async ([, packet]) => {
  const socket = await openSocket();

  socket.send(packet);

  expect(await readPacket(socket)).toBe('44{"message":"unauthorized"}');
});

it('closes a socket that sends an event before it has a session', async () => {
  const socket = await openSocket();

  socket.send(`42["${EVENT_NAME}",{}]`);

  await once(socket, 'close');
  await expectWorkingServer(socket);
});

it('closes a socket that sends an oversized message', async () => {
  const socket = await openSession();

  socket.send(`42["${EVENT_NAME}","${'a'.repeat(4000)}"]`);

  expect((await once(socket, 'close'))[0]).toBe(MESSAGE_TOO_BIG);
});

it.for([
  ['an unknown packet type', '49'],
  ['truncated JSON', `42["${EVENT_NAME}",{`],
  ['an event that is no array', '42{}'],
  ['an event name that is an object', '42[{"toString":1}]'],
  ['a reserved event name', '42["disconnect"]'],
  ['a million attachments', `451000000-["${EVENT_NAME}"]`],
  ['an unannounced attachment', Buffer.from([0, 255])],
] as const)('closes a socket that sends %s', async ([, packet]) => {
  const socket = await openSession();

  socket.send(packet);

  await once(socket, 'close');
  await expectWorkingServer(socket);
});

it.for([
  ['an unknown event', '42["unknown",{}]'],
  ['an event named error', '42["error",{}]'],
  ['an acknowledgement without a payload', `42["${EVENT_NAME}"]`],
  ['a deeply nested acknowledgement', `42["${EVENT_NAME}",${NESTED_ARRAYS}]`],
  ['a malformed id', `42["${EVENT_NAME}",{"id":"\\u0000","displayed":true}]`],
] as const)('ignores %s', async ([, packet]) => {
  const socket = await openSession();

  socket.send(packet);

  await expectWorkingServer(socket);
});

it(`keeps working after the generated packets of seed ${FAULT_SEED}`, async () => {
  const payload = fc.oneof(
    fc.jsonValue(),
    fc.record({
      id: fc.oneof(fc.uuid(), fc.jsonValue()),
      displayed: fc.boolean(),
    })
  );
  const packet = fc.oneof(
    fc.uint8Array(),
    fc.stringMatching(/^[0-6]{1,2}[\w/,"{}[\]-]{0,20}$/),
    payload.map(value => `42${JSON.stringify([EVENT_NAME, value])}`)
  );

  await fc.assert(
    fc.asyncProperty(fc.array(packet, { maxLength: 5 }), async packets => {
      const socket = await openSession();
      for (const data of packets) socket.send(data);
      await expectWorkingServer(socket);
    }),
    { seed: FAULT_SEED, numRuns: 100 }
  );
});
