import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { json, text as readText } from 'node:stream/consumers';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MAX_BODY_BYTES } from '../../src/common/http.js';
import { postInboundText, WEBHOOK_SECRET } from '../support/server-process.js';
import { waitUntil } from '../support/wait-until.js';
import type { ConnectedPhone } from './support/connected-phone.js';
import {
  Deployment,
  PASSWORD,
  LEAKED_PASSWORD_PATTERN,
  type Instance,
  type PairedPanel,
} from './support/deployment.js';
import { OPERATIONS } from './support/openapi-arbitraries.js';
import { FAULT_SEED } from './support/settings.js';

const JSON_TYPE = 'application/json';
const ARRAY_DEPTH = MAX_BODY_BYTES / 2 - 100;
const OBJECT_DEPTH = MAX_BODY_BYTES / 8;
const NESTED_ARRAYS = '['.repeat(ARRAY_DEPTH) + ']'.repeat(ARRAY_DEPTH);
const NESTED_OBJECTS = `${'{"a":'.repeat(OBJECT_DEPTH)}1${'}'.repeat(OBJECT_DEPTH)}`;

/** Each row holds a name, a Content-Type and a body. */
const MALFORMED_BODIES: [string, string, string | Buffer][] = [
  ['deeply nested arrays', JSON_TYPE, NESTED_ARRAYS],
  ['truncated JSON', JSON_TYPE, `{"commandText":"${PASSWORD} ARM`],
  ['invalid UTF-8', JSON_TYPE, Buffer.from('["\xff\xfe"]', 'latin1')],
  ['a __proto__ key', JSON_TYPE, '{"__proto__":{"role":"owner"}}'],
  ['a JSON number', JSON_TYPE, '1e999'],
  ['a form body', 'application/x-www-form-urlencoded', 'a[b][c]=1'],
  ['a malformed Content-Type', ';;/', '{}'],
];

let deployment: Deployment;
let instance: Instance;
let phone: ConnectedPhone;
let panel: PairedPanel;

beforeAll(async () => {
  deployment = await Deployment.create();
  instance = await deployment.startInstance();
  phone = await deployment.addPhone(instance);
  panel = await deployment.pairPanel(phone);
});

afterAll(() => deployment?.close());

/** The webhook, and each operation that takes a body. */
const ROUTES = [
  { method: 'POST', path: '/webhooks/kannel' },
  ...OPERATIONS.filter(({ requestBody }) => requestBody),
];

/** The request passes every guard. Its body is yet to be written. */
function openRequest(
  { method, path }: { method: string; path: string },
  headers: Record<string, string | number>
) {
  return request(`${instance.url}${path.replace(/\{\w+\}/g, panel.id)}`, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${phone.token}`,
      'x-kannel-service': WEBHOOK_SECRET,
      'x-kannel-from': panel.device.simNumber,
      'content-type': JSON_TYPE,
      ...headers,
    },
  });
}

async function readResponse(sentRequest: ReturnType<typeof request>) {
  const [response] = (await once(sentRequest, 'response')) as [IncomingMessage];
  const body = await json(response);
  sentRequest.destroy();
  return { status: response.statusCode, body };
}

describe.for(ROUTES)('$method $path', route => {
  it.for(MALFORMED_BODIES)('answers 400 to %s', async ([, type, body]) => {
    const response = await readResponse(
      openRequest(route, { 'content-type': type }).end(body)
    );

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'validationFailed' },
    });
  });

  it('answers 400 to fields with deeply nested values', async () => {
    const response = await readResponse(
      openRequest(route, {}).end(`{"panelId":${NESTED_OBJECTS}}`)
    );

    expect(response.status).toBe(400);
  });

  it.for([
    ['a declared length', { 'content-length': 2 ** 30 }],
    ['chunks', { 'transfer-encoding': 'chunked' }],
  ] as const)(
    'answers 413 before the end of an oversized body with %s',
    async ([, headers]) => {
      const endlessRequest = openRequest(route, headers);
      endlessRequest.write(' '.repeat(MAX_BODY_BYTES + 1));

      expect(await readResponse(endlessRequest)).toMatchObject({
        status: 413,
        body: { code: 'payloadTooLarge' },
      });
    }
  );
});

describe('the HTTP server', () => {
  it.for([
    ['bytes that are not HTTP', '\x16\x03\x01\0\xff\r\n\r\n', 400],
    ['oversized headers', `GET / HTTP/1.1\r\nA: ${'a'.repeat(17_000)}`, 431],
    [
      'a malformed chunk',
      `POST /auth/code HTTP/1.1\r\nHost: a\r\nContent-Type: ${JSON_TYPE}\r\nTransfer-Encoding: chunked\r\n\r\nzz\r\n`,
      400,
    ],
  ] as const)('closes the connection after %s', async ([, bytes, status]) => {
    const socket = connect(Number(new URL(instance.url).port), '127.0.0.1');

    socket.write(bytes);

    expect(await readText(socket)).toMatch(`HTTP/1.1 ${status} `);
  });

  it('answers an ApiError to invalid percent-encoding', async () => {
    const route = { method: 'GET', path: '/panels/%zz' };

    expect(await readResponse(openRequest(route, {}).end())).toMatchObject({
      status: 400,
      body: { code: 'validationFailed' },
    });
  });

  it('does not log the password in a malformed body', async () => {
    const route = { method: 'POST', path: '/panels' };
    await readResponse(openRequest(route, {}).end(`${PASSWORD} PAIR`));

    await waitUntil(() =>
      expect(deployment.getServerOutput()).toContain(
        '"route":"/panels","status":400'
      )
    );
    expect(deployment.getServerOutput()).not.toMatch(LEAKED_PASSWORD_PATTERN);
  });
});

describe('the webhook', () => {
  it('drops every corrupted copy of a report', async () => {
    const { network } = deployment.simulator;
    network.setInterceptor(() => 'hold');
    panel.device.tripTamperSwitch();
    const { simNumber: from, text: report } = network.takeHeldTexts()[0]!;
    const storedPanel = await phone.getResource(panel.path);
    const corruptedReports = fc
      .tuple(
        fc.integer({ min: 1, max: report.length - 1 }),
        fc.nat(20),
        fc.string({ unit: fc.constantFrom('\0', '9', '=', '%', 'é', '☕') })
      )
      .map(
        ([index, deletedCount, insertion]) =>
          report.slice(0, index) +
          insertion +
          report.slice(index + deletedCount)
      )
      .filter(text => text !== report);

    await fc.assert(
      fc.asyncProperty(corruptedReports, async text => {
        const response = await postInboundText(instance.url, { from, text });
        expect(response.status).toBe(200);
      }),
      { seed: FAULT_SEED, numRuns: 200 }
    );

    expect(await phone.getResource(panel.path)).toEqual(storedPanel);
  });
});
