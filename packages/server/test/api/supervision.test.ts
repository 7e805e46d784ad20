import { describe, expect } from 'vitest';
import { SweepService } from '../../src/sweep/sweep.service.js';
import {
  getOutcome,
  it,
  PASSWORD,
  SECOND_SIM_NUMBER,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  SIM_NUMBER,
} from '../support/fixtures.js';

/** Excludes the STATUS that confirms the pairing. */
function countPolls(environment) {
  return environment.getSentTexts(SIM_NUMBER, 'STATUS').length - 1;
}

async function timeOutPoll(environment, relayMode = 'silent') {
  environment.simulator.relay.setMode(SIM_NUMBER, relayMode);
  await environment.advanceTime(SECONDS_PER_HOUR);
  await environment.advanceTime(10 * SECONDS_PER_MINUTE);
}

it.for([
  [SECONDS_PER_HOUR - 1, 0],
  [SECONDS_PER_HOUR, 1],
])(
  'after %i s of silence has sent %i polls',
  async ([seconds, pollCount], { environment, owner }) => {
    await owner.pairPanel();
    await environment.advanceTime(seconds);

    expect(countPolls(environment)).toBe(pollCount);
  }
);

it('polls after STATUS_POLL_INTERVAL_MIN', async ({ environment, owner }) => {
  await environment.restartServer({ STATUS_POLL_INTERVAL_MIN: '5' });
  await owner.pairPanel();
  await environment.advanceTime(5 * SECONDS_PER_MINUTE);

  expect(countPolls(environment)).toBe(1);
});

it('does not poll a panel that has reported within the interval', async ({
  environment,
  owner,
  panel,
}) => {
  await environment.advanceTime(30 * SECONDS_PER_MINUTE);
  await owner.sendCommand(panel, 'arm');
  await environment.advanceTime(30 * SECONDS_PER_MINUTE);

  expect(countPolls(environment)).toBe(0);
});

it('polls once with two instances', async ({ environment, owner }) => {
  await owner.pairPanel();
  const servers = [environment.server, await environment.startServer()];
  environment.clock.advanceTime(SECONDS_PER_HOUR * 1000);
  await Promise.all(servers.map(server => server.get(SweepService).runOnce()));
  await environment.waitUntilIdle();

  expect(countPolls(environment)).toBe(1);
});

it('polls 30 s after a delay that ended without a report', async ({
  environment,
  owner,
}) => {
  const panel = await owner.pairPanel({ settings: { exitDelaySec: 20 } });
  await owner.sendCommand(panel, 'arm');
  await environment.holdReports(() => environment.advanceTime(20));
  await environment.advanceTime(30);

  expect(await owner.getPanel(panel)).toMatchObject({ state: 'armed' });
});

it('keeps the state of a panel that answers', async ({
  environment,
  owner,
  panel,
}) => {
  await timeOutPoll(environment, 'ack');

  expect(await owner.getPanel(panel)).toMatchObject({
    state: 'disarmed',
    lastSeenAt: '2027-01-11T13:00:00.000Z',
  });
});

it('keeps the state until ten minutes after the poll', async ({
  environment,
  owner,
  panel,
}) => {
  environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
  await environment.advanceTime(SECONDS_PER_HOUR);
  await environment.advanceTime(10 * SECONDS_PER_MINUTE - 1);

  expect(await owner.getPanel(panel)).toMatchObject({ state: 'disarmed' });
});

it.for(['silent', 'refuse'])(
  'sets unknown and pushes offline with the relay mode %s',
  async (relayMode, { environment, owner, panel }) => {
    const socket = await owner.connectSocket();
    await timeOutPoll(environment, relayMode);

    expect(await owner.getPanel(panel)).toMatchObject({ state: 'unknown' });
    expect(socket.getPayloads('notification')).toMatchObject([
      { type: 'offline' },
    ]);
  }
);

describe('an unknown panel', () => {
  it.beforeEach(async ({ environment, panel }) => {
    panel.device.useKeypad('arm', PASSWORD);
    await timeOutPoll(environment);
  });

  it('gets no second offline event while it stays silent', async ({
    environment,
    owner,
  }) => {
    await timeOutPoll(environment);

    expect(await owner.listEvents('type=offline')).toHaveLength(1);
  });

  it('has its state again when it answers a later poll', async ({
    environment,
    owner,
    panel,
  }) => {
    await timeOutPoll(environment, 'ack');

    expect(await owner.getPanel(panel)).toMatchObject({ state: 'armed' });
  });

  it('stays unknown when an earlier report is repeated', async ({
    environment,
    owner,
    panel,
  }) => {
    await environment.deliverTexts(
      environment.simulator
        .getTexts(SIM_NUMBER)
        .filter(({ direction }) => direction === 'toServer')
    );

    expect(await owner.getPanel(panel)).toMatchObject({ state: 'unknown' });
  });

  it('takes a disarm command', async ({ environment, owner, panel }) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'ack');

    expect(await owner.sendCommand(panel, 'disarm')).toMatchObject({
      status: 'acked',
    });
  });
});

describe('a refresh', () => {
  it('fetches a state whose report was lost', async ({
    environment,
    owner,
    panel,
  }) => {
    await environment.holdReports(() =>
      panel.device.useKeypad('arm', PASSWORD)
    );
    const [command] = await owner.callApi('POST /status-polls', {
      panelId: panel.id,
    });

    expect(await owner.getCommand(command)).toMatchObject({
      type: 'status',
      status: 'acked',
    });
    expect(await owner.getPanel(panel)).toMatchObject({ state: 'armed' });
  });

  it("polls only the caller's panels", async ({ owner, nonMember, panel }) => {
    await nonMember.pairPanel({ simNumber: SECOND_SIM_NUMBER });

    expect(await owner.callApi('POST /status-polls', {})).toMatchObject([
      { panelId: panel.id },
    ]);
  });

  it.for([
    [59, 1],
    [60, 2],
  ])(
    'by another member after %i s makes %i polls in total',
    async ([seconds, pollCount], { environment, owner, member }) => {
      await owner.callApi('POST /status-polls', {});
      await environment.advanceTime(seconds);

      expect(
        getOutcome(await member.sendRequest('POST /status-polls', {}))
      ).toBe('202');
      expect(countPolls(environment)).toBe(pollCount);
    }
  );

  it('does not postpone the deadline of an unanswered poll', async ({
    environment,
    owner,
    panel,
  }) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
    await owner.callApi('POST /status-polls', {});
    await environment.advanceTime(9 * SECONDS_PER_MINUTE);
    await owner.callApi('POST /status-polls', {});
    await environment.advanceTime(SECONDS_PER_MINUTE);

    expect(await owner.getPanel(panel)).toMatchObject({ state: 'unknown' });
  });
});
