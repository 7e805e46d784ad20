// The relay against a local HTTP server. test/kannel runs it against Kannel.
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { kannelConfigSchema } from '../../src/relay/kannel/kannel.config.js';
import { KannelRelay } from '../../src/relay/kannel/kannel.relay.js';

const ENVIRONMENT = {
  KANNEL_URL: 'https://sms.example.com/cgi-bin/sendsms',
  KANNEL_USERNAME: 'wardline',
  KANNEL_PASSWORD: 'sendsms-password',
  KANNEL_SENDER: '+31600000000',
  KANNEL_WEBHOOK_SECRET: 'a'.repeat(32),
};
const OUTGOING_TEXT = { to: '+31612345678', text: '0888 ARM', validitySec: 61 };

async function createRelay(listener: RequestListener, timeoutMs?: number) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  const config = kannelConfigSchema.parse({
    ...ENVIRONMENT,
    KANNEL_URL: `http://127.0.0.1:${port}/cgi-bin/sendsms`,
  });
  return new KannelRelay(config, timeoutMs);
}

async function captureRequest() {
  let captured;
  const relay = await createRelay(async (request, response) => {
    const { url, headers } = request;
    captured = { url, headers, body: await readText(request) };
    response.writeHead(202).end();
  });
  await relay.sendText(OUTGOING_TEXT);
  return captured;
}

describe('KannelRelay', () => {
  it('sends the text in the body and not in the URL', async () => {
    expect(await captureRequest()).toMatchObject({
      url: '/cgi-bin/sendsms',
      body: '0888 ARM',
    });
  });

  it('rounds the validity up to whole minutes', async () => {
    expect(await captureRequest()).toMatchObject({
      headers: { 'x-kannel-validity': '2' },
    });
  });

  it.each([
    [400, 'relayRefused'],
    [403, 'relayRefused'],
    [503, 'relayUnavailable'],
    [200, 'relayUnavailable'],
  ])('maps status %i to %s', async (status, code) => {
    const relay = await createRelay((_request, response) =>
      response.writeHead(status).end()
    );

    await expect(relay.sendText(OUTGOING_TEXT)).rejects.toMatchObject({ code });
  });

  it('does not follow a redirect', async () => {
    const relay = await createRelay((request, response) =>
      request.url === '/moved'
        ? response.writeHead(202).end()
        : response.writeHead(307, { location: '/moved' }).end()
    );

    await expect(relay.sendText(OUTGOING_TEXT)).rejects.toMatchObject({
      code: 'relayUnavailable',
    });
  });

  it('times out when the gateway does not answer', async () => {
    const relay = await createRelay(() => undefined, 1);

    await expect(relay.sendText(OUTGOING_TEXT)).rejects.toMatchObject({
      code: 'relayUnavailable',
      message: expect.stringContaining('timeout'),
    });
  });
});

describe('kannelConfigSchema', () => {
  it.each([
    'https://sms.example.com/cgi-bin/sendsms',
    'http://localhost:13013/cgi-bin/sendsms',
    'http://[::1]:13013/cgi-bin/sendsms',
  ])('accepts KANNEL_URL=%s', url => {
    const config = kannelConfigSchema.parse({
      ...ENVIRONMENT,
      KANNEL_URL: url,
    });

    expect(config.KANNEL_URL.href).toBe(url);
  });

  it.each([
    ['KANNEL_URL', 'http://sms.example.com/cgi-bin/sendsms'],
    ['KANNEL_URL', 'http://127.0.0.1.example.com/cgi-bin/sendsms'],
    ['KANNEL_URL', 'https://user:password@sms.example.com/cgi-bin/sendsms'],
    ['KANNEL_URL', 'https://sms.example.com'],
    ['KANNEL_URL', 'sms.example.com'],
    ['KANNEL_PASSWORD', 'two words'],
    ['KANNEL_SENDER', '0612345678'],
    ['KANNEL_WEBHOOK_SECRET', 'CHANGE_WEBHOOK_SECRET'],
  ])('rejects %s=%s', (name, value) => {
    const result = kannelConfigSchema.safeParse({
      ...ENVIRONMENT,
      [name]: value,
    });

    expect(result.error?.issues).toMatchObject([{ path: [name] }]);
  });
});
