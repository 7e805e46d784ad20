import { describe, expect, vi } from 'vitest';
import {
  getOutcome,
  it,
  PASSWORD,
  SECOND_SIM_NUMBER,
  SIM_NUMBER,
} from '../support/fixtures.js';

describe('arming', () => {
  it('starts the exit delay', async ({ owner }) => {
    const panel = await owner.pairPanel({ settings: { exitDelaySec: 30 } });

    expect(await owner.sendCommand(panel, 'arm')).toMatchObject({
      status: 'acked',
      error: null,
    });
    expect(await owner.getPanel(panel)).toMatchObject({
      state: 'exitDelay',
      delayEndsAt: '2027-01-11T12:00:30.000Z',
    });
  });

  it('ends as armed when the panel reports it', async ({
    environment,
    owner,
  }) => {
    const panel = await owner.pairPanel({ settings: { exitDelaySec: 30 } });
    await owner.sendCommand(panel, 'arm');
    await environment.advanceTime(30);

    expect(await owner.getPanel(panel)).toMatchObject({
      state: 'armed',
      delayEndsAt: null,
    });
  });

  it('stays in the exit delay without a report', async ({
    environment,
    owner,
  }) => {
    const panel = await owner.pairPanel({ settings: { exitDelaySec: 30 } });
    await owner.sendCommand(panel, 'arm');
    environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
    await environment.advanceTime(90);

    expect(await owner.getPanel(panel)).toMatchObject({ state: 'exitDelay' });
  });

  it('changes no state before the acknowledgement', async ({
    environment,
    owner,
    panel,
  }) => {
    await environment.holdReports(() => owner.sendCommand(panel, 'arm'));

    expect(await owner.getPanel(panel)).toMatchObject({ state: 'disarmed' });
  });
});

it('lets a member disarm an alarm', async ({ member, panel }) => {
  await panel.raiseAlarm();
  await member.sendCommand(panel, 'disarm');

  expect(await member.getPanel(panel)).toMatchObject({ state: 'disarmed' });
});

describe('the status of a command', () => {
  it('goes from sent to acked on the socket', async ({
    environment,
    owner,
    panel,
  }) => {
    const socket = await owner.connectSocket();
    await environment.deliverTexts(
      await environment.holdReports(() => owner.sendCommand(panel, 'arm'))
    );

    expect(socket.getPayloads('command.changed')).toMatchObject([
      { status: 'sent', resolvedAt: null },
      { status: 'acked', resolvedAt: expect.any(String) },
    ]);
  });

  it('is failed when the relay refuses', async ({
    environment,
    owner,
    panel,
  }) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'refuse');

    const { body } = await owner.requestCommand(panel, 'arm');
    expect(body).toMatchObject({ status: 'failed', error: 'relayRefused' });
  });

  it('is failed when the panel rejects the password', async ({
    owner,
    panel,
  }) => {
    expect(
      await owner.sendCommand(panel, 'arm', { commandText: '9999 ARM' })
    ).toMatchObject({ status: 'failed', error: 'wrongPassword' });
  });

  it.for([
    [59, 'sent'],
    [60, 'timedOut'],
  ])(
    'after %i s without a reply is %s',
    async ([seconds, status], { environment, owner, panel }) => {
      environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
      const command = await owner.sendCommand(panel, 'arm');
      await environment.advanceTime(seconds);

      expect(await owner.getCommand(command)).toMatchObject({ status });
    }
  );

  it('times out across a restart, and the text is not sent again', async ({
    environment,
    owner,
    panel,
  }) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
    const command = await owner.sendCommand(panel, 'arm');
    await environment.restartServer();
    await environment.advanceTime(60);

    expect(await owner.getCommand(command)).toMatchObject({
      status: 'timedOut',
    });
    expect(environment.getSentTexts(SIM_NUMBER, 'ARM')).toHaveLength(1);
  });

  it('stays timedOut after a late acknowledgement, which still sets the state', async ({
    environment,
    owner,
    panel,
  }) => {
    let command;
    const reports = await environment.holdReports(async () => {
      command = await owner.sendCommand(panel, 'arm');
    });
    await environment.advanceTime(60);
    await environment.deliverTexts(reports);

    expect(await owner.getCommand(command)).toMatchObject({
      status: 'timedOut',
    });
    expect(await owner.getPanel(panel)).toMatchObject({ state: 'armed' });
  });

  it.for([
    ['acceptance', () => Promise.resolve()],
    ['failure', () => Promise.reject(new Error('Gateway timeout'))],
  ])(
    "stays acked when the reply precedes the relay's %s",
    async ([, getRelayAnswer], { environment, owner, panel }) => {
      const { relay } = environment.simulator;
      const sendText = relay.sendText.bind(relay);
      vi.spyOn(relay, 'sendText').mockImplementationOnce(async text => {
        await sendText(text);
        await environment.waitUntilIdle();
        return getRelayAnswer();
      });

      const { body } = await owner.requestCommand(panel, 'arm');
      expect(body).toMatchObject({ status: 'acked', error: null });
    }
  );
});

it('does not disarm with a text that arrives after its timeout', async ({
  environment,
  owner,
  panel,
}) => {
  await owner.sendCommand(panel, 'arm');
  const texts = await environment.interceptTexts('toPanel', 'hold', () =>
    owner.sendCommand(panel, 'disarm')
  );
  await environment.advanceTime(60);
  await environment.deliverTexts(texts);

  expect(await owner.getPanel(panel)).toMatchObject({ state: 'armed' });
});

describe('while an arm command is in flight', () => {
  it.beforeEach(({ environment, panel }) => {
    environment.simulator.relay.setMode(panel.device.simNumber, 'silent');
  });

  it('twenty simultaneous requests give one command and nineteen 409s', async ({
    environment,
    owner,
    panel,
  }) => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => owner.requestCommand(panel, 'arm'))
    );

    expect(responses.map(getOutcome).sort()).toEqual([
      '202',
      ...Array(19).fill('409 commandInFlight'),
    ]);
    expect(environment.getSentTexts(SIM_NUMBER, 'ARM')).toHaveLength(1);
  });

  it("another user's disarm command gets 409", async ({
    owner,
    member,
    panel,
  }) => {
    await owner.sendCommand(panel, 'arm');

    expect(getOutcome(await member.requestCommand(panel, 'disarm'))).toBe(
      '409 commandInFlight'
    );
  });

  it('another panel takes a command', async ({ owner, panel }) => {
    const secondPanel = await owner.pairPanel({ simNumber: SECOND_SIM_NUMBER });
    await owner.sendCommand(panel, 'arm');

    expect(await owner.sendCommand(secondPanel, 'arm')).toMatchObject({
      status: 'acked',
    });
  });

  it('other members see whose it is, until it times out', async ({
    environment,
    owner,
    member,
    panel,
  }) => {
    const socket = await member.connectSocket();
    const { id } = await owner.sendCommand(panel, 'arm');
    await environment.advanceTime(60);

    expect(
      socket
        .getPayloads('panel.changed')
        .map(({ panel }) => panel.activeCommand)
    ).toMatchObject([
      { id, type: 'arm', userId: owner.account.id, userName: 'Owner' },
      null,
    ]);
  });

  it('its timeout allows the next one', async ({
    environment,
    owner,
    panel,
  }) => {
    await owner.sendCommand(panel, 'arm');
    await environment.advanceTime(60);

    expect(getOutcome(await owner.requestCommand(panel, 'arm'))).toBe('202');
  });
});

it('accepts a commandText in lower case with extra spaces', async ({
  owner,
  panel,
}) => {
  const command = await owner.sendCommand(panel, 'arm', {
    commandText: ` ${PASSWORD}  arm `,
  });

  expect(command).toMatchObject({ status: 'acked' });
});

it.for([null, {}])(
  'accepts an arm command with the payload %j',
  async (payload, { owner, panel }) => {
    const command = await owner.sendCommand(panel, 'arm', { payload });

    expect(command).toMatchObject({ status: 'acked', payload: null });
  }
);
