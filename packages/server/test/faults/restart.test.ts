// The production build has the system clock, so these tests wait for real deadlines.
import { setTimeout as delay } from 'node:timers/promises';
import { describe, expect } from 'vitest';
import { waitUntil } from '../support/wait-until.js';
import { createCommandRequest, it } from './support/deployment.js';

const EXIT_DELAY_SEC = 30;

function waitUntilTime(time: number) {
  return delay(Math.max(0, time - Date.now()));
}

describe.concurrent('a restart by SIGKILL', () => {
  it('keeps the deadline of an exit delay and resends nothing', async ({
    deployment,
  }) => {
    const instance = await deployment.startInstance();
    const phone = await deployment.addPhone(instance);
    const { id, path, device } = await deployment.pairPanel(
      phone,
      EXIT_DELAY_SEC
    );
    const arming = createCommandRequest('arm');
    await phone.runCommand('POST', `${path}/commands`, arming);
    const { delayEndsAt } = await phone.getResource(path);
    const textsBeforeRestart = [...deployment.gateway.outgoingTexts];

    await waitUntilTime(Date.parse(delayEndsAt) - (EXIT_DELAY_SEC - 10) * 1000);
    await deployment.restartInstance(instance);

    // A simulated panel has no timer: it reports nothing until it is run.
    await waitUntilTime(Date.parse(delayEndsAt) + 1000);
    expect(await phone.getResource(path)).toMatchObject({
      state: 'exitDelay',
      delayEndsAt,
    });
    device.runDueTransitions();
    await waitUntil(() => expect(phone.panels.get(id)?.state).toBe('armed'));
    expect(deployment.gateway.outgoingTexts).toEqual(textsBeforeRestart);
  });

  it.for(['pending', 'sent'] as const)(
    'times out a %s command at its deadline without resending it',
    async (status, { deployment }) => {
      const { gateway, simulator } = deployment;
      const instance = await deployment.startInstance();
      const phone = await deployment.addPhone(instance);
      const { id, path, device } = await deployment.pairPanel(phone);
      gateway.outgoingTexts.length = 0;
      if (status === 'pending') gateway.hangingSimNumbers.add(device.simNumber);
      else simulator.relay.setMode(device.simNumber, 'silent');
      const request = Promise.allSettled([
        phone.callApi('POST', `${path}/commands`, createCommandRequest('arm')),
      ]);
      await waitUntil(() =>
        expect(phone.panels.get(id)?.activeCommand).toBeTruthy()
      );
      const { id: commandId, expiresAt } = phone.panels.get(id)!.activeCommand!;
      const getCommand = () => phone.getResource(`/commands/${commandId}`);
      await waitUntil(async () =>
        expect(await getCommand()).toHaveProperty('status', status)
      );
      await waitUntil(() => expect(gateway.outgoingTexts).toHaveLength(1));

      await deployment.restartInstance(instance);
      await request;
      await waitUntilTime(Date.parse(expiresAt));

      await waitUntil(async () =>
        expect(await getCommand()).toHaveProperty('status', 'timedOut')
      );
      const { resolvedAt } = await getCommand();
      expect(Date.parse(resolvedAt)).toBeGreaterThanOrEqual(
        Date.parse(expiresAt)
      );
      await waitUntil(() =>
        expect(phone.panels.get(id)?.activeCommand).toBeNull()
      );
      expect(gateway.outgoingTexts).toHaveLength(1);
    }
  );
});
