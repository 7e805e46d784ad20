import { describe, expect } from 'vitest';
import {
  getOutcome,
  it as baseIt,
  PAIR_REQUEST,
  PASSWORD,
  repeatRequest,
  SIM_NUMBER,
} from '../support/fixtures.js';

const it = baseIt.extend({
  unpairedDevice: ({ environment }, provide) =>
    provide(
      environment.simulator.addPanel({
        simNumber: SIM_NUMBER,
        password: PASSWORD,
      })
    ),
});

describe('an unpaired panel', () => {
  it.beforeEach(({ unpairedDevice }) => {
    expect(unpairedDevice.getState().pairing).toBeNull();
  });

  it('is saved with the user as owner when it acknowledges', async ({
    owner,
  }) => {
    const command = await owner.runCommand('POST /panels', PAIR_REQUEST);

    expect(command).toMatchObject({ type: 'pair', status: 'acked' });
    expect(await owner.callApi('GET /panels')).toMatchObject([
      {
        id: command.panelId,
        name: 'Home',
        siteType: 'home',
        simNumber: SIM_NUMBER,
        role: 'owner',
        state: 'disarmed',
        exitDelaySec: 30,
        isPaired: true,
      },
    ]);
  });

  it("takes the phone's timezone", async ({ owner, unpairedDevice }) => {
    await owner.runCommand('POST /panels', {
      ...PAIR_REQUEST,
      timezone: 'europe/berlin',
    });

    expect(unpairedDevice.getState().settings.timezone).toBe('Europe/Berlin');
  });

  it('has its provisional key confirmed', async ({ owner, unpairedDevice }) => {
    await owner.runCommand('POST /panels', PAIR_REQUEST);

    expect(unpairedDevice.getState()).toMatchObject({
      pairing: { key: expect.any(String) },
      provisionalPairing: null,
    });
  });

  it('reaches the socket before its acknowledged command', async ({
    owner,
  }) => {
    const socket = await owner.connectSocket();
    await owner.runCommand('POST /panels', PAIR_REQUEST);

    const events = socket.receivedEvents;
    const ackIndex = events.findIndex(
      ({ payload }) => payload.status === 'acked'
    );
    expect(events.slice(0, ackIndex).map(({ name }) => name)).toContain(
      'panel.changed'
    );
  });

  it('refuses a wrong password', async ({ owner }) => {
    const command = await owner.runCommand('POST /panels', {
      ...PAIR_REQUEST,
      commandText: '9999 PAIR',
    });

    expect(command).toMatchObject({
      status: 'failed',
      error: 'wrongPassword',
      panelId: null,
    });
    expect(await owner.callApi('GET /panels')).toEqual([]);
  });

  it('is not saved when the relay refuses', async ({ environment, owner }) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'refuse');

    expect(await owner.callApi('POST /panels', PAIR_REQUEST)).toMatchObject({
      status: 'failed',
      error: 'relayRefused',
    });
    expect(await owner.callApi('GET /panels')).toEqual([]);
  });

  it.for([
    [119, 'sent'],
    [120, 'timedOut'],
  ])(
    'that is silent for %i s leaves the command %s',
    async ([seconds, status], { environment, owner }) => {
      environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
      const command = await owner.callApi('POST /panels', PAIR_REQUEST);
      await environment.advanceTime(seconds);

      expect(await owner.getCommand(command)).toMatchObject({
        status,
        panelId: null,
      });
      expect(await owner.callApi('GET /panels')).toEqual([]);
    }
  );

  it('is not saved by an acknowledgement after the timeout', async ({
    environment,
    owner,
  }) => {
    const reports = await environment.holdReports(() =>
      owner.callApi('POST /panels', PAIR_REQUEST)
    );
    await environment.advanceTime(120);
    await environment.deliverTexts(reports);

    expect(await owner.callApi('GET /panels')).toEqual([]);
  });

  it('is not saved by a late acknowledgement that precedes the sweep', async ({
    environment,
    owner,
  }) => {
    const reports = await environment.holdReports(() =>
      owner.callApi('POST /panels', PAIR_REQUEST)
    );
    environment.clock.advanceTime(120_000);
    await environment.deliverTexts(reports);

    expect(await owner.callApi('GET /panels')).toEqual([]);
  });

  it('pairs on a retry after a late acknowledgement', async ({
    environment,
    owner,
  }) => {
    const reports = await environment.holdReports(() =>
      owner.callApi('POST /panels', PAIR_REQUEST)
    );
    await environment.advanceTime(120);
    await environment.deliverTexts(reports);

    expect(await owner.runCommand('POST /panels', PAIR_REQUEST)).toMatchObject({
      status: 'acked',
    });
    expect(await owner.callApi('GET /panels')).toHaveLength(1);
  });

  it('is saved once when the acknowledgement arrives twice', async ({
    environment,
    owner,
  }) => {
    await environment.interceptTexts('toServer', 'duplicate', () =>
      owner.callApi('POST /panels', PAIR_REQUEST)
    );

    expect(await owner.callApi('GET /panels')).toMatchObject([
      { isPaired: true },
    ]);
  });

  it('has an alarm recovered that overtook the acknowledgement', async ({
    environment,
    owner,
    unpairedDevice,
  }) => {
    const reports = await environment.holdReports(async () => {
      await owner.callApi('POST /panels', PAIR_REQUEST);
      unpairedDevice.tripTamperSwitch();
    });
    await environment.deliverTexts(reports.toReversed());

    expect(await owner.listEvents()).toMatchObject([{ type: 'tamper' }]);
  });

  it('takes one pairing at a time', async ({
    environment,
    owner,
    nonMember,
  }) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
    await owner.callApi('POST /panels', PAIR_REQUEST);

    const response = await nonMember.sendRequest('POST /panels', PAIR_REQUEST);
    expect(getOutcome(response)).toBe('409 pairingInFlight');
  });
});

describe('the limit of pairings', () => {
  it('is 10 an hour per SIM number', async ({
    environment,
    owner,
    nonMember,
  }) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'refuse');

    const outcomes = await repeatRequest(11, index =>
      (index % 2 ? owner : nonMember).sendRequest('POST /panels', PAIR_REQUEST)
    );
    expect(outcomes).toEqual([...Array(10).fill('202'), '429 rateLimited']);
  });

  it('is 20 an hour per user', async ({ owner }) => {
    const outcomes = await repeatRequest(21, index =>
      owner.sendRequest('POST /panels', {
        ...PAIR_REQUEST,
        simNumber: `+316000000${10 + index}`,
      })
    );
    expect(outcomes).toEqual([...Array(20).fill('202'), '429 rateLimited']);
  });
});

it.for([
  ['', '202'],
  ['44, +31', '202'],
  ['44,1', '400 countryNotAllowed simNumber'],
])(
  'with ALLOWED_COUNTRY_CODES="%s" answers a +31 number with %s',
  async ([ALLOWED_COUNTRY_CODES, expected], { environment, owner }) => {
    await environment.restartServer({ ALLOWED_COUNTRY_CODES });

    expect(
      getOutcome(await owner.sendRequest('POST /panels', PAIR_REQUEST))
    ).toBe(expected);
  }
);
