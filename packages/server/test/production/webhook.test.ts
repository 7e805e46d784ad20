import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { MAX_BODY_BYTES } from '../../src/common/http.js';
import { createTestDatabase, type TestDatabase } from '../support/database.js';
import {
  postInboundText,
  startServer,
  WEBHOOK_SECRET,
  type ServerProcess,
} from '../support/server-process.js';

const MESSAGE = { from: '+31612345678', text: 'REPORT 1' };
const HEADERS = {
  'content-type': 'text/plain',
  'x-kannel-from': MESSAGE.from,
  'x-kannel-service': WEBHOOK_SECRET,
};

let database: TestDatabase;
let server: ServerProcess;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startServer({ DATABASE_URL: database.url });
});

afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

async function getStatus(
  headers: Record<string, string>,
  body: string | Buffer
) {
  const url = `${server.url}/webhooks/kannel`;
  const response = await fetch(url, { method: 'POST', headers, body });
  return response.status;
}

it.each(['', 'wrong', `${WEBHOOK_SECRET}0`])(
  'answers 401 to the secret "%s"',
  async secret => {
    const response = await postInboundText(server.url, MESSAGE, secret);

    expect(response.status).toBe(401);
  }
);

it('answers 401 without a secret', async () => {
  const { 'x-kannel-service': _secret, ...headers } = HEADERS;

  expect(await getStatus(headers, MESSAGE.text)).toBe(401);
});

it('answers 400 without a sender', async () => {
  const { 'x-kannel-from': _sender, ...headers } = HEADERS;

  expect(await getStatus(headers, MESSAGE.text)).toBe(400);
});

it('answers 400 to a JSON body', async () => {
  const headers = { ...HEADERS, 'content-type': 'application/json' };

  expect(await getStatus(headers, '{"text":[]}')).toBe(400);
});

it('answers 413 to an oversized body', async () => {
  expect(await getStatus(HEADERS, 'A'.repeat(MAX_BODY_BYTES + 1))).toBe(413);
});

it.each([
  ['an unknown sender', HEADERS, MESSAGE.text],
  ['an alphanumeric sender', { ...HEADERS, 'x-kannel-from': 'Carrier' }, 'Hi'],
  [
    'a binary text',
    { ...HEADERS, 'content-type': 'application/octet-stream' },
    Buffer.from([0, 255]),
  ],
  ['an empty text', HEADERS, ''],
  ['a UCS-2 text', HEADERS, Buffer.from('Café ☕', 'utf16le').swap16()],
])(
  'answers 200 to %s, so that Kannel does not retry',
  async (_name, headers, body) => {
    expect(await getStatus(headers, body)).toBe(200);
  }
);

it('answers 503 when the database is gone, so that Kannel retries', async () => {
  const droppedDatabase = await createTestDatabase();
  const otherServer = await startServer({ DATABASE_URL: droppedDatabase.url });
  onTestFinished(async () => void (await otherServer.stop('SIGKILL')));
  await droppedDatabase.drop();

  const response = await postInboundText(otherServer.url, MESSAGE);

  expect(response.status).toBe(503);
});

it('is left out of openapi.json', () => {
  const { paths } = JSON.parse(readFileSync('openapi.json', 'utf8'));

  expect(Object.keys(paths)).not.toContain('/webhooks/kannel');
});
