import { describe, expect } from 'vitest';
import { DEFAULT_MASTER_CODE } from '../../dev/simulator/index.js';
import {
  getOutcome,
  it,
  PAIR_REQUEST,
  SIM_NUMBER,
} from '../support/fixtures.js';

describe('a paired panel', () => {
  it('cannot be paired by someone who knows only the password', async ({
    member,
  }) => {
    const command = await member.runCommand('POST /panels', PAIR_REQUEST);

    expect(command).toMatchObject({
      status: 'failed',
      error: 'notInPairingMode',
    });
    expect(await member.callApi('GET /panels')).toMatchObject([
      { role: 'member', isPaired: true },
    ]);
  });

  it("obeys its owner after someone else's refused pairing", async ({
    owner,
    nonMember,
    panel,
  }) => {
    await nonMember.runCommand('POST /panels', PAIR_REQUEST);

    expect(await owner.sendCommand(panel, 'arm')).toMatchObject({
      status: 'acked',
    });
  });
});

describe('a panel record that a new pairing displaces', () => {
  it.beforeEach(async ({ environment, owner, nonMember, panel }) => {
    await owner.sendCommand(panel, 'arm');
    await environment.advanceTime(1);
    panel.device.startPairingMode(DEFAULT_MASTER_CODE);
    await nonMember.runCommand('POST /panels', PAIR_REQUEST);
  });

  it('becomes unknown and unpaired', async ({ owner, panel }) => {
    expect(await owner.getPanel(panel)).toMatchObject({
      state: 'unknown',
      isPaired: false,
    });
  });

  it('keeps its history and gets an offline event', async ({ owner }) => {
    expect(await owner.listEvents()).toMatchObject([
      { type: 'offline' },
      { type: 'armed' },
    ]);
  });

  it('gets none of the later events', async ({ owner, nonMember, panel }) => {
    await panel.raiseAlarm();

    expect(await owner.listEvents('type=intrusion')).toEqual([]);
    expect(await nonMember.listEvents()).toMatchObject([{ type: 'intrusion' }]);
  });

  it('takes no command', async ({ owner, panel }) => {
    const response = await owner.requestCommand(panel, 'disarm');
    expect(getOutcome(response)).toBe('409 panelNotPaired');
  });

  it('is deleted without unpairing the panel', async ({
    environment,
    owner,
    panel,
  }) => {
    await owner.callApi(`DELETE ${panel.path}`);

    expect(environment.getSentTexts(SIM_NUMBER, 'UNPAIR')).toEqual([]);
  });
});
