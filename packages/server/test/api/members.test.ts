import { describe, expect } from 'vitest';
import { getOutcome, it, SECOND_SIM_NUMBER } from '../support/fixtures.js';

function promoteMember(owner, panel, member) {
  return owner.sendRequest(`PATCH ${panel.path}/members/${member.account.id}`, {
    role: 'owner',
  });
}

function removeMember(owner, panel, member) {
  return owner.sendRequest(`DELETE ${panel.path}/members/${member.account.id}`);
}

function leavePanel(phone, panel) {
  return phone.sendRequest(`DELETE ${panel.path}/membership`);
}

it('lists the owners first', async ({ owner, member, panel }) => {
  expect(await owner.callApi(`GET ${panel.path}/members`)).toMatchObject([
    { userId: owner.account.id, role: 'owner' },
    { email: member.account.email, displayName: 'Member', role: 'member' },
  ]);
});

it.for([
  ['promote', promoteMember],
  ['remove', removeMember],
])(
  'answers 404 to a request to %s a non-member',
  async ([, changeMember], { owner, nonMember, panel }) => {
    expect(getOutcome(await changeMember(owner, panel, nonMember))).toBe(
      '404 notFound'
    );
  }
);

describe('a removed member', () => {
  it('loses the panel and its history at once', async ({
    owner,
    member,
    panel,
  }) => {
    await panel.raiseAlarm();
    await removeMember(owner, panel, member);

    expect(await member.callApi('GET /panels')).toEqual([]);
    expect(await member.listEvents()).toEqual([]);
    expect(getOutcome(await member.requestCommand(panel, 'disarm'))).toBe(
      '404 notFound'
    );
  });

  it('gets nothing but panel.removed on an open socket', async ({
    owner,
    member,
    panel,
  }) => {
    const socket = await member.connectSocket();
    await removeMember(owner, panel, member);
    await panel.raiseAlarm();

    expect(socket.receivedEvents).toEqual([
      { name: 'panel.removed', payload: { panelId: panel.id } },
    ]);
  });

  it('gets neither the undelivered push nor its email', async ({
    environment,
    owner,
    member,
    panel,
  }) => {
    await panel.raiseAlarm();
    await removeMember(owner, panel, member);
    const socket = await member.connectSocket();
    await environment.advanceTime(30);

    expect(socket.receivedEvents).toEqual([]);
    expect(environment.inbox.getEmails()).toMatchObject([
      { to: owner.account.email },
    ]);
  });

  it('keeps the undelivered push of another panel', async ({
    owner,
    member,
    panel,
  }) => {
    const ownPanel = await member.pairPanel({ simNumber: SECOND_SIM_NUMBER });
    await ownPanel.raiseAlarm();
    await removeMember(owner, panel, member);

    const socket = await member.connectSocket();
    expect(socket.getPayloads('notification')).toMatchObject([
      { panelId: ownPanel.id },
    ]);
  });

  it('can be invited again', async ({ owner, member, panel }) => {
    await removeMember(owner, panel, member);
    await owner.sharePanel(panel, member);

    expect(await member.getPanel(panel)).toMatchObject({ role: 'member' });
  });
});

it("tells the owner's phone when a member leaves", async ({
  owner,
  member,
  panel,
}) => {
  const socket = await owner.connectSocket();
  await leavePanel(member, panel);

  expect(socket.receivedEvents).toMatchObject([
    { name: 'panel.changed', payload: { panel: { memberCount: 1 } } },
    { name: 'panel.invalidated', payload: { resource: 'members' } },
  ]);
});

describe('the last owner', () => {
  it('cannot leave while members remain', async ({ owner, member, panel }) => {
    expect(getOutcome(await leavePanel(owner, panel))).toBe('409 lastOwner');
    expect(await member.getPanel(panel)).toMatchObject({ memberCount: 2 });
  });

  it('cannot remove themselves', async ({ owner, panel }) => {
    expect(getOutcome(await removeMember(owner, panel, owner))).toBe(
      '409 lastOwner'
    );
  });
});

it('sends a promoted member their new role', async ({
  owner,
  member,
  panel,
}) => {
  const socket = await member.connectSocket();
  await promoteMember(owner, panel, member);

  expect(socket.getPayloads('panel.changed')).toMatchObject([
    { panel: { role: 'owner' } },
  ]);
});

describe('of two owners', () => {
  it.beforeEach(async ({ owner, member, panel }) => {
    await promoteMember(owner, panel, member);
  });

  it('the first can leave', async ({ owner, member, panel }) => {
    await leavePanel(owner, panel);

    expect(await member.callApi(`GET ${panel.path}/members`)).toMatchObject([
      { userId: member.account.id, role: 'owner' },
    ]);
  });

  it('one stays when both leave at once', async ({
    environment,
    owner,
    member,
    panel,
  }) => {
    const responses = await environment.runConcurrently([
      () => leavePanel(owner, panel),
      () => leavePanel(member, panel),
    ]);

    expect(responses.map(getOutcome)).toEqual(['204', '409 lastOwner']);
  });

  it('one stays when each removes the other at once', async ({
    environment,
    owner,
    member,
    panel,
  }) => {
    const responses = await environment.runConcurrently([
      () => removeMember(owner, panel, member),
      () => removeMember(member, panel, owner),
    ]);

    expect(responses.map(getOutcome)).toEqual(['204', '404 notFound']);
  });

  it('one cannot leave while the other deletes their account', async ({
    environment,
    owner,
    member,
    panel,
  }) => {
    const responses = await environment.runConcurrently([
      () => owner.sendRequest('DELETE /account'),
      () => leavePanel(member, panel),
    ]);

    expect(responses.map(getOutcome)).toEqual(['204', '409 lastOwner']);
  });

  it.for([
    ['leaves', leavePanel],
    ['deletes their account', phone => phone.sendRequest('DELETE /account')],
  ])(
    'an account deletion deletes the panel while the other %s',
    async ([, endMembership], { environment, owner, member, panel }) => {
      const responses = await environment.runConcurrently([
        () => endMembership(member, panel),
        () => owner.sendRequest('DELETE /account'),
      ]);

      expect(responses.map(getOutcome)).toEqual(['204', '204']);
      expect(await environment.dumpTables()).toMatchObject({ panels: [] });
    }
  );
});
