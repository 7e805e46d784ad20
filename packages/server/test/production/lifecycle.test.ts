import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { parseEnv } from 'node:util';
import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { SmtpInbox } from '../../dev/simulator/index.js';
import type { Environment } from '../../src/config/config.js';
import { findFreePort } from '../support/child-process.js';
import {
  createEmptyDatabase,
  createTestDatabase,
} from '../support/database.js';
import { PhoneClient } from '../support/phone-client.js';
import {
  createEnvironment,
  startEntryPoint,
  startServer,
  WEBHOOK_SECRET,
} from '../support/server-process.js';

/** Returns the output of a start-up that is expected to fail. */
async function getFailureOutput(overrides: Environment) {
  const server = startEntryPoint('main', await createEnvironment(overrides));
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  expect(await server.exitCode).toBe(1);
  return server.getOutput();
}

async function startMigratedServer(overrides: Environment = {}) {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const server = await startServer({
    ...overrides,
    DATABASE_URL: database.url,
  });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

describe('start-up', () => {
  it('names each bad variable', async () => {
    const badVariables = {
      DATABASE_URL: undefined,
      PORT: 'eighty',
      KANNEL_URL: 'sms.example.com',
      KANNEL_WEBHOOK_SECRET: 'short',
    };

    const output = await getFailureOutput(badVariables);

    for (const name of Object.keys(badVariables)) {
      expect(output).toContain(name);
    }
  });

  it('does not print the value of a bad variable', async () => {
    const output = await getFailureOutput({ KANNEL_PASSWORD: 'top secret' });

    expect(output).not.toContain('top secret');
  });

  it('names the migrate command when the database is not migrated', async () => {
    const database = await createEmptyDatabase();
    onTestFinished(() => database.drop());

    const output = await getFailureOutput({ DATABASE_URL: database.url });

    expect(output).toContain('npm run migrate');
  });

  it('names DATABASE_URL when the database is unreachable', async () => {
    const output = await getFailureOutput({
      DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/wardline`,
    });

    expect(output).toMatch(/DATABASE_URL.*ECONNREFUSED/);
  });

  it('accepts the optional values of .env.example', async () => {
    const example = parseEnv(readFileSync('.env.example', 'utf8'));

    const server = await startMigratedServer({
      ...example,
      ...(await createEnvironment({})),
    });

    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  });
});

describe('shutdown', () => {
  it.each(['SIGTERM', 'SIGINT'] as const)(
    'exits with 0 on %s',
    async signal => {
      const server = await startMigratedServer();

      expect(await server.stop(signal)).toBe(0);
    }
  );

  it('closes a socket so that the phone reconnects', async () => {
    const inbox = await SmtpInbox.start();
    onTestFinished(() => inbox.close());
    const server = await startMigratedServer({ SMTP_URL: inbox.url });
    const phone = new PhoneClient(server.url);
    await phone.signIn('owner@example.com', inbox);
    const socket = io(server.url, {
      transports: ['websocket'],
      auth: { token: phone.token },
    });
    onTestFinished(() => void socket.close());
    await new Promise<void>(resolve => socket.once('connect', resolve));
    const disconnection = new Promise(resolve =>
      socket.once('disconnect', resolve)
    );

    await server.stop();

    expect(await disconnection).toBe('transport close');
  });

  it('completes a request that is in flight', async () => {
    const server = await startMigratedServer();
    const webhookRequest = request(`${server.url}/webhooks/kannel`, {
      method: 'POST',
      headers: {
        expect: '100-continue',
        'content-type': 'text/plain',
        'x-kannel-from': '+31612345678',
        'x-kannel-service': WEBHOOK_SECRET,
      },
    });
    await once(webhookRequest, 'continue');

    const exitCode = server.stop();
    await expect
      .poll(() => fetch(`${server.url}/health`).catch(() => 'refused'), {
        timeout: 20_000,
      })
      .toBe('refused');
    const [response] = await once(webhookRequest.end('REPORT'), 'response');
    response.resume();

    expect(response.statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });
});
