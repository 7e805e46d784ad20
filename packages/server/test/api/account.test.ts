import { describe, expect } from 'vitest';
import {
  getOutcome,
  it,
  PAIR_REQUEST,
  PASSWORD,
  SECOND_SIM_NUMBER,
  TestPhone,
} from '../support/fixtures.js';

it('stores a display name without the spaces around it', async ({ owner }) => {
  await owner.call('PATCH /account', { displayName: ' Zoë 🙂 ' });

  expect(await owner.call('GET /account')).toMatchObject({
    displayName: 'Zoë 🙂',
  });
});

describe('the deletion of an account', () => {
  it('leaves no row with its id, email or name', async ({
    environment,
    owner,
    member,
    nonMember,
    panel,
  }) => {
    const { id, email } = member.account;
    await owner.call(`PATCH ${panel.path}/members/${id}`, { role: 'owner' });
    await member.call(`POST ${panel.path}/invites`, {
      email: 'new@example.com',
    });
    await member.sendCommand(panel, 'arm');
    await panel.raiseAlarm();
    const ownPanel = await member.pairPanel({ simNumber: SECOND_SIM_NUMBER });
    await ownPanel.raiseAlarm();
    const otherPanel = await nonMember.pairPanel({ simNumber: '+31687654323' });
    await nonMember.call(`POST ${otherPanel.path}/invites`, { email });
    await member.call('POST /panels', {
      ...PAIR_REQUEST,
      simNumber: '+31687654324',
    });
    await member.call('POST /account/test-alarm');
    await member.call('POST /auth/code', { email });

    await member.call('DELETE /account');

    expect(JSON.stringify(await environment.dumpTables())).not.toMatch(
      new RegExp(`${id}|${email}|"Member"`)
    );
  });

  it('invalidates the token of each phone', async ({ environment, owner }) => {
    const secondPhone = await TestPhone.signIn(environment, 'Owner');
    await owner.call('DELETE /account');

    expect(getOutcome(await owner.request('GET /panels'))).toBe(
      '401 unauthorized'
    );
    expect(getOutcome(await secondPhone.request('GET /panels'))).toBe(
      '401 unauthorized'
    );
  });

  it("closes another phone's socket", async ({ environment, owner }) => {
    const socket = await (
      await TestPhone.signIn(environment, 'Owner')
    ).connectSocket();
    await owner.call('DELETE /account');

    expect(socket.getPayloads('session.revoked')).toHaveLength(1);
    expect(socket.isConnected).toBe(false);
  });

  it('deletes and unpairs a panel that has no other owner', async ({
    environment,
    owner,
    member,
    panel,
  }) => {
    await panel.raiseAlarm();
    await owner.call('DELETE /account');

    expect(await member.call('GET /panels')).toEqual([]);
    expect(await environment.dumpTables()).toMatchObject({
      panels: [],
      events: [],
    });
    expect(panel.device.getState().pairing).toBeNull();
  });

  it('keeps a panel that the user was a member of', async ({
    owner,
    member,
    panel,
  }) => {
    await member.call('DELETE /account');

    expect(await owner.getPanel(panel)).toMatchObject({ memberCount: 1 });
  });

  it('gives the next sign-in an empty panel list', async ({
    environment,
    owner,
  }) => {
    await owner.pairPanel();
    await owner.call('DELETE /account');

    const phone = await TestPhone.signIn(environment, 'Owner');
    expect(await phone.call('GET /panels')).toEqual([]);
  });

  it('cancels a pairing in flight', async ({ environment, owner }) => {
    environment.simulator.addPanel({
      simNumber: PAIR_REQUEST.simNumber,
      password: PASSWORD,
    });
    const reports = await environment.holdReports(() =>
      owner.call('POST /panels', PAIR_REQUEST)
    );
    await owner.call('DELETE /account');
    await environment.deliverTexts(reports);

    expect(await environment.dumpTables()).toMatchObject({ panels: [] });
  });

  it.for([
    ['POST /panels', PAIR_REQUEST],
    ['POST /account/test-alarm', undefined],
    ['PATCH /account', { displayName: 'Name' }],
    ['DELETE /account', undefined],
  ])(
    'gives a simultaneous %s the answer 401',
    async ([route, body], { environment, owner }) => {
      const responses = await environment.runConcurrently(
        [
          () => owner.request('DELETE /account'),
          () => owner.request(route, body),
        ],
        'sessions'
      );

      expect(responses.map(getOutcome)).toEqual(['204', '401 unauthorized']);
    }
  );
});
