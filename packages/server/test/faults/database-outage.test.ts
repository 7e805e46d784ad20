import { describe, expect } from 'vitest';
import { postInboundText } from '../support/server-process.js';
import { waitUntil } from '../support/wait-until.js';
import {
  createCommandRequest,
  it,
  PASSWORD,
  raiseAlarm,
} from './support/deployment.js';
import { pauseEventTransaction } from './support/paused-transaction.js';
import type { TcpProxy } from './support/tcp-proxy.js';

/** After this time the app gives up, and its user learns no cause. */
const APP_TIMEOUT_MS = 15_000;

const OUTAGES = [
  {
    name: 'resets each connection',
    startOutage(proxy: TcpProxy) {
      proxy.mode = 'reset';
      proxy.dropConnections();
    },
  },
  {
    name: 'accepts connections and never answers',
    startOutage(proxy: TcpProxy) {
      proxy.mode = 'hang';
      proxy.freezeConnections();
    },
  },
];

function rejectAtAppTimeout(): Promise<never> {
  const signal = AbortSignal.timeout(APP_TIMEOUT_MS);
  return new Promise((_resolve, reject) => {
    signal.onabort = () => reject(signal.reason);
  });
}

describe.concurrent.for(OUTAGES)('a database that $name', ({ startOutage }) => {
  it('gives 503 before the app would give up', async ({ deployment }) => {
    const { instance, phone, panel } = await deployment.setUpPanel();
    const arming = createCommandRequest('arm');
    const inboundText = { from: panel.device.simNumber, text: 'REPORT' };

    startOutage(instance.databaseProxy);
    const results = await Promise.race([
      Promise.allSettled([
        phone.getResource('/health'),
        phone.getResource('/panels'),
        phone.callApi('POST', `${panel.path}/commands`, arming),
        phone.callApi('POST', '/auth/code', { email: phone.email }),
        postInboundText(instance.url, inboundText),
      ]),
      rejectAtAppTimeout(),
    ]);

    expect(results.pop()).toHaveProperty('value.status', 503);
    for (const result of results) {
      expect(result).toHaveProperty(
        'reason.message',
        expect.stringMatching(/503.*serviceUnavailable/)
      );
    }
  });

  it('refuses a socket with serviceUnavailable, not unauthorized', async ({
    deployment,
  }) => {
    const instance = await deployment.startInstance();
    const { socket } = await deployment.addPhone(instance);
    const refusal = new Promise(resolve => socket.on('connect_error', resolve));

    startOutage(instance.databaseProxy);
    socket.disconnect().connect();

    expect(await refusal).toHaveProperty('message', 'serviceUnavailable');
  });

  it('delivers an alarm from the outage once it answers again', async ({
    deployment,
  }) => {
    const { instance, phone, panel } = await deployment.setUpPanel();
    startOutage(instance.databaseProxy);
    raiseAlarm(panel, 3);
    await waitUntil(() =>
      expect(deployment.gateway.webhookOutcomeCounts.has(503)).toBe(true)
    );

    instance.databaseProxy.mode = 'forward';

    await waitUntil(() => expect(phone.getAlarmZones()).toEqual([3]));
    await waitUntil(() =>
      expect(phone.panels.get(panel.id)?.state).toBe('alarm')
    );
  });
});

describe.concurrent('a connection that freezes inside a transaction', () => {
  it("does not keep the panel's lock", async ({ deployment }) => {
    const { instance, phone, panel } = await deployment.setUpPanel();

    await pauseEventTransaction(
      deployment.database,
      'insert',
      () => raiseAlarm(panel, 3),
      () => instance.databaseProxy.freezeConnections()
    );

    await waitUntil(() => expect(phone.getAlarmZones()).toEqual([3]));
  });
});

describe.concurrent('a commit that succeeds after its timeout', () => {
  it("updates the phone at the gateway's retry", async ({ deployment }) => {
    const { phone, panel } = await deployment.setUpPanel();

    await pauseEventTransaction(
      deployment.database,
      'commit',
      () => panel.device.useKeypad('arm', PASSWORD),
      () =>
        waitUntil(() =>
          expect(deployment.gateway.webhookOutcomeCounts.has(503)).toBe(true)
        )
    );

    await waitUntil(() =>
      expect(phone.panels.get(panel.id)?.state).toBe('armed')
    );
  });
});
