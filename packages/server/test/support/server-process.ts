// Runs the production build in dist/ as a child process. `npm run build` comes
// first, and the working directory is packages/server.
import { RELAY_NUMBER } from '../../dev/simulator/index.js';
import type { Environment } from '../../src/config/config.js';
import {
  findFreePort,
  startProcess,
  type RunningProcess,
} from './child-process.js';

export const KANNEL_PASSWORD = 'test-sendsms-password';
export const WEBHOOK_SECRET = 'test-webhook-secret-0123456789abcdef';

export interface ServerProcess extends RunningProcess {
  url: string;
  /** The complete environment. Pass it to `startServer` to restart on the same port. */
  environment: Environment;
}

/** Returns a valid environment. SMTP_URL and KANNEL_URL default to closed ports. */
export async function createEnvironment(
  overrides: Environment
): Promise<Environment> {
  return {
    HOST: '127.0.0.1',
    PORT: String(await findFreePort()),
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'wardline@example.com',
    KANNEL_URL: `http://127.0.0.1:${await findFreePort()}/cgi-bin/sendsms`,
    KANNEL_USERNAME: 'wardline',
    KANNEL_PASSWORD,
    KANNEL_SENDER: RELAY_NUMBER,
    KANNEL_WEBHOOK_SECRET: WEBHOOK_SECRET,
    ...overrides,
  };
}

export function startEntryPoint(
  entryPoint: 'main' | 'migrate',
  environment: Environment
): RunningProcess {
  return startProcess(process.execPath, [`dist/${entryPoint}.js`], environment);
}

/** Runs Node with `nodeArguments`, and resolves when GET /health succeeds. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Environment
): Promise<ServerProcess> {
  const url = `http://127.0.0.1:${environment.PORT}`;
  const server = startProcess(process.execPath, nodeArguments, environment);
  await server.waitUntilReady(async () => (await fetch(`${url}/health`)).ok);
  return { ...server, url, environment };
}

/** Starts the production server. `overrides` must hold DATABASE_URL. */
export async function startServer(
  overrides: Environment
): Promise<ServerProcess> {
  return startServerProcess(
    ['dist/main.js'],
    await createEnvironment(overrides)
  );
}

/** Posts a panel's text to the webhook, as Kannel does. */
export function postInboundText(
  serverUrl: string,
  { from, text }: { from: string; text: string },
  secret = WEBHOOK_SECRET
): Promise<Response> {
  return fetch(`${serverUrl}/webhooks/kannel`, {
    method: 'POST',
    headers: {
      'content-type': 'text/plain',
      'x-kannel-from': from,
      'x-kannel-service': secret,
    },
    body: text,
  });
}
