// In each test, one instance receives the reports and another holds the phone's socket.
import { describe, expect } from 'vitest';
import { waitUntil } from '../support/wait-until.js';
import { it, PASSWORD, type Deployment } from './support/deployment.js';
import { pauseEventTransaction } from './support/paused-transaction.js';

async function setUpInstances(deployment: Deployment) {
  const webhookInstance = await deployment.startInstance();
  const phoneInstance = await deployment.startInstance();
  const phone = await deployment.addPhone(phoneInstance);
  const panel = await deployment.pairPanel(phone);
  deployment.gateway.serverUrls.splice(1);
  const getShownState = () => phone.panels.get(panel.id)?.state;
  return { webhookInstance, phoneInstance, phone, panel, getShownState };
}

describe.concurrent('the channel between instances', () => {
  it.for(['dropConnections', 'freezeConnections'] as const)(
    'catches up and carries changes again after %s',
    async (fault, { deployment }) => {
      const { phoneInstance, phone, panel, getShownState } =
        await setUpInstances(deployment);

      phoneInstance.databaseProxy[fault]();
      panel.device.useKeypad('arm', PASSWORD);

      await waitUntil(() => expect(phone.resyncCount).toBeGreaterThan(0));
      await waitUntil(() => expect(getShownState()).toBe('armed'));
      panel.device.useKeypad('disarm', PASSWORD);
      await waitUntil(() => expect(getShownState()).toBe('disarmed'));
    }
  );

  it('updates the phone when an instance dies right after a commit', async ({
    deployment,
  }) => {
    const { webhookInstance, phone, panel, getShownState } =
      await setUpInstances(deployment);

    await pauseEventTransaction(
      deployment.database,
      'commit',
      () => panel.device.tripTamperSwitch(),
      () => webhookInstance.process.stop('SIGKILL')
    );

    await waitUntil(() => expect(phone.notifications.size).toBe(1));
    await waitUntil(() => expect(getShownState()).toBe('alarm'));
  });
});
