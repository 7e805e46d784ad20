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
  await owner.callApi('PATCH /account', { displayName: ' Zoë 🙂 ' });

  expect(await owner.callApi('GET /account')).toMatchObject({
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
    await owner.callApi(`PATCH ${panel.path}/members/${id}`, { role: 'owner' });
    await member.callApi(`POST ${panel.path}/invites`, {
      email: 'new@example.com',
    });
    await member.sendCommand(panel, 'arm');
    await panel.raiseAlarm();
    const ownPanel = await member.pairPanel({ simNumber: SECOND_SIM_NUMBER });
    await ownPanel.raiseAlarm();
    const otherPanel = await nonMember.pairPanel({ simNumber: '+31687654323' });
    await nonMember.callApi(`POST ${otherPanel.path}/invites`, { email });
    await member.callApi('POST /panels', {
      ...PAIR_REQUEST,
      simNumber: '+31687654324',
    });
    await member.callApi('POST /account/test-alarm');
    await member.callApi('POST /auth/code', { email });

    await member.callApi('DELETE /account');

    expect(JSON.stringify(await environment.dumpTables())).not.toMatch(
      new RegExp(`${id}|${email}|"Member"`)
    );
  });

  it('invalidates the token of each phone', async ({ environment, owner }) => {
    const secondPhone = await TestPhone.signIn(environment, 'Owner');
    await owner.callApi('DELETE /account');

    expect(getOutcome(await owner.sendRequest('GET /panels'))).toBe(
      '401 unauthorized'
    );
    expect(getOutcome(await secondPhone.sendRequest('GET /panels'))).toBe(
      '401 unauthorized'
    );
  });

  it("closes another phone's socket", async ({ environment, owner }) => {
    const socket = await (
      await TestPhone.signIn(environment, 'Owner')
    ).connectSocket();
    await owner.callApi('DELETE /account');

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
    await owner.callApi('DELETE /account');

    expect(await member.callApi('GET /panels')).toEqual([]);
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
    await member.callApi('DELETE /account');

    expect(await owner.getPanel(panel)).toMatchObject({ memberCount: 1 });
  });

  it('gives the next sign-in an empty panel list', async ({
    environment,
    owner,
  }) => {
    await owner.pairPanel();
    await owner.callApi('DELETE /account');

    const phone = await TestPhone.signIn(environment, 'Owner');
    expect(await phone.callApi('GET /panels')).toEqual([]);
  });

  it('cancels a pairing in flight', async ({ environment, owner }) => {
    environment.simulator.addPanel({
      simNumber: PAIR_REQUEST.simNumber,
      password: PASSWORD,
    });
    const reports = await environment.holdReports(() =>
      owner.callApi('POST /panels', PAIR_REQUEST)
    );
    await owner.callApi('DELETE /account');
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
          () => owner.sendRequest('DELETE /account'),
          () => owner.sendRequest(route, body),
        ],
        'sessions'
      );

      expect(responses.map(getOutcome)).toEqual(['204', '401 unauthorized']);
    }
  );
});
