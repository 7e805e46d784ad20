import { describe, expect } from 'vitest';
import {
  getOutcome,
  it,
  repeatRequest,
  SECOND_SIM_NUMBER,
  SECONDS_PER_MINUTE,
  SIM_NUMBER,
} from '../support/fixtures.js';

describe('after five wrong passwords', () => {
  it.beforeEach(async ({ owner, panel }) => {
    for (let count = 0; count < 5; count++)
      await owner.sendCommand(panel, 'arm', { commandText: '9999 ARM' });
  });

  it('the user gets 429 for that panel', async ({ owner, panel }) => {
    expect(getOutcome(await owner.requestCommand(panel, 'arm'))).toBe(
      '429 tooManyWrongPasswords'
    );
  });

  it('another member can send a command', async ({ member, panel }) => {
    expect(getOutcome(await member.requestCommand(panel, 'arm'))).toBe('202');
  });

  it('the user can command another panel', async ({ owner }) => {
    const secondPanel = await owner.pairPanel({ simNumber: SECOND_SIM_NUMBER });

    expect(getOutcome(await owner.requestCommand(secondPanel, 'arm'))).toBe(
      '202'
    );
  });

  it('the user can send a command 15 minutes later', async ({
    environment,
    owner,
    panel,
  }) => {
    await environment.advanceTime(15 * SECONDS_PER_MINUTE);

    expect(getOutcome(await owner.requestCommand(panel, 'arm'))).toBe('202');
  });
});

it('limits a user to 60 commands per panel in 15 minutes', async ({
  environment,
  owner,
  panel,
}) => {
  environment.simulator.relay.setMode(SIM_NUMBER, 'refuse');

  const outcomes = await repeatRequest(61, () =>
    owner.requestCommand(panel, 'arm')
  );
  expect(outcomes).toEqual([...Array(60).fill('202'), '429 rateLimited']);
});
