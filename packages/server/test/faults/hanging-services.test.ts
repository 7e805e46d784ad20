import { describe, expect } from 'vitest';
import { waitUntil } from '../support/wait-until.js';
import { createCommandRequest, it, raiseAlarm } from './support/deployment.js';

const POOL_SIZE = 2;
/** Enough to exhaust the pool, if a hanging request held a connection. */
const HANGING_REQUEST_COUNT = POOL_SIZE + 1;
const ARM_REQUEST = createCommandRequest('arm');
const VARIABLES = { DATABASE_POOL_SIZE: String(POOL_SIZE) };

describe.concurrent('a hanging relay', () => {
  it("delays neither another panel's command nor its alarm", async ({
    deployment,
  }) => {
    const { gateway } = deployment;
    const { phone, panel } = await deployment.setUpPanel(VARIABLES);
    const hangingPaths = [];
    for (let index = 0; index < HANGING_REQUEST_COUNT; index++) {
      const { path, device } = await deployment.pairPanel(phone);
      gateway.hangingSimNumbers.add(device.simNumber);
      hangingPaths.push(`${path}/commands`);
    }
    void Promise.allSettled(
      hangingPaths.map(path => phone.callApi('POST', path, ARM_REQUEST))
    );
    await waitUntil(() =>
      expect(gateway.hangingRequestCount).toBe(HANGING_REQUEST_COUNT)
    );

    await phone.runCommand('POST', `${panel.path}/commands`, ARM_REQUEST);
    panel.device.tripSensor(3);

    await waitUntil(() => expect(phone.getAlarmZones()).toEqual([3]));
    expect(gateway.hangingRequestCount).toBe(HANGING_REQUEST_COUNT);
  });

  it('does not delay the alarm that causes a RESEND', async ({
    deployment,
  }) => {
    const { gateway, simulator } = deployment;
    const { phone, panel } = await deployment.setUpPanel(VARIABLES);
    gateway.hangingSimNumbers.add(panel.device.simNumber);
    simulator.network.setInterceptor(() => 'hold');
    raiseAlarm(panel, 3);

    simulator.network.deliverTexts(simulator.network.takeHeldTexts().slice(1));

    await simulator.network.waitUntilDelivered();
    await waitUntil(() => expect(phone.getAlarmZones()).toEqual([3]));
    await waitUntil(() => expect(gateway.hangingRequestCount).toBe(1));
  });

  it('fails the command with relayUnavailable', async ({ deployment }) => {
    const { phone, panel } = await deployment.setUpPanel(VARIABLES);
    deployment.gateway.hangingSimNumbers.add(panel.device.simNumber);

    expect(
      await phone.callApi('POST', `${panel.path}/commands`, ARM_REQUEST)
    ).toMatchObject({ status: 'failed', error: 'relayUnavailable' });
  });
});

describe.concurrent('a hanging SMTP server', () => {
  it('delays neither a command nor an alarm', async ({ deployment }) => {
    const { smtpProxy } = deployment;
    const { phone, panel } = await deployment.setUpPanel(VARIABLES);
    await waitUntil(() => expect(smtpProxy.connectionCount).toBe(0));
    smtpProxy.mode = 'hang';
    void Promise.allSettled(
      Array.from({ length: HANGING_REQUEST_COUNT }, (_, index) => {
        const body = { email: `user${index}@example.com` };
        return [
          phone.callApi('POST', '/auth/code', body),
          phone.callApi('POST', `${panel.path}/invites`, body),
        ];
      }).flat()
    );
    await waitUntil(() =>
      expect(smtpProxy.connectionCount).toBe(2 * HANGING_REQUEST_COUNT)
    );

    await phone.runCommand('POST', `${panel.path}/commands`, ARM_REQUEST);
    panel.device.tripSensor(3);

    await waitUntil(() => expect(phone.getAlarmZones()).toEqual([3]));
    expect(smtpProxy.connectionCount).toBe(2 * HANGING_REQUEST_COUNT);
  });

  it('fails a sign-in with 503 mailUnavailable', async ({ deployment }) => {
    const instance = await deployment.startInstance();
    deployment.smtpProxy.mode = 'hang';

    await expect(deployment.addPhone(instance)).rejects.toThrow(
      /503.*mailUnavailable/
    );
  });
});
