import { screen } from '@testing-library/react-native';
import { buildInvite, buildMember, buildOwner } from '../../../test/fixtures';
import { openPanelScreen } from '../../../test/openPanelScreen';
import { advanceTime } from '../../../test/render';
import { pressControl, typeText } from '../../../test/renderApp';
import { ERROR_MESSAGES } from '../../services/errors';
import type { Invite } from '../../services/types';

const MEMBERS_ROUTE = 'GET /panels/panel-1/members';
const INVITES_ROUTE = 'GET /panels/panel-1/invites';
const REMOVE_ROUTE = 'DELETE /panels/panel-1/members/user-2';
const INVITE_ROUTE = 'POST /panels/panel-1/invites';

function openMembers(
  members = [buildOwner(), buildMember()],
  invites: Invite[] = []
) {
  return openPanelScreen('Members', {
    panel: { memberCount: members.length },
    setUp({ api }) {
      api.on(MEMBERS_ROUTE, members);
      api.on(INVITES_ROUTE, invites);
    },
  });
}

async function confirmRemoval() {
  await pressControl(/^Alex/);
  await pressControl('Remove from panel');
  await pressControl('Remove');
}

describe('Members', () => {
  it('offers no action on the user’s own row', async () => {
    await openMembers();

    expect(screen.getByText('Sam (you)')).toBeTruthy();
    expect(screen.queryByRole('button', { name: /^Sam/ })).toBeNull();
  });

  it('makes a member an owner after confirmation', async () => {
    const { api } = await openMembers();
    api.on('PATCH /panels/panel-1/members/user-2');
    api.on(MEMBERS_ROUTE, [buildOwner(), buildMember({ role: 'owner' })]);
    await pressControl(/^Alex/);
    await pressControl('Make owner');
    await pressControl('Make owner');

    expect(
      screen.getByRole('button', { name: 'Alex, alex@example.com, Owner' })
    ).toBeTruthy();
  });

  it('lists what remains to do after a removal', async () => {
    const { api } = await openMembers();
    api.on(REMOVE_ROUTE);
    api.on(MEMBERS_ROUTE, [buildOwner()]);
    await confirmRemoval();

    expect(screen.getByText('Clear their stored number')).toBeTruthy();
    expect(screen.getByText('Remove their RFID tag')).toBeTruthy();
    expect(screen.getByText('Change the panel password')).toBeTruthy();
  });

  it('shows the checklist when the sheet was closed mid-request', async () => {
    const { api } = await openMembers();
    const respond = api.deferRoute(REMOVE_ROUTE);
    await confirmRemoval();
    await pressControl('Cancel');
    respond();
    await advanceTime();

    expect(screen.getByText('Alex was removed')).toBeTruthy();
  });

  it('shows the cause of a failed removal', async () => {
    const { api } = await openMembers();
    api.setReachable(false);
    await confirmRemoval();

    expect(screen.getByText(ERROR_MESSAGES.unreachable)).toBeTruthy();
    expect(screen.queryByText('Alex was removed')).toBeNull();
  });

  it('shows the code of a pending invite', async () => {
    await openMembers(undefined, [buildInvite()]);

    expect(screen.getByText(/^ABCD-EFGH · Expires/)).toBeTruthy();
  });

  it('removes a revoked invite from the list', async () => {
    const { api } = await openMembers(undefined, [buildInvite()]);
    api.on('DELETE /panels/panel-1/invites/invite-1');
    api.on(INVITES_ROUTE, []);
    await pressControl(/^robin@example.com/);
    await pressControl('Revoke invite');

    expect(screen.queryByText(/robin@example.com/)).toBeNull();
  });

  it('does not let the last owner leave', async () => {
    await openMembers();
    await pressControl('Leave panel');

    expect(screen.getByText('You are the only owner')).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Leave panel' })).toBeNull();
  });

  it('returns to Panels when a co-owner leaves', async () => {
    const { api } = await openMembers([
      buildOwner(),
      buildMember({ role: 'owner' }),
    ]);
    api.on('DELETE /panels/panel-1/membership');
    await pressControl('Leave panel');
    await pressControl('Leave panel');

    expect(screen.getByText('No panels yet')).toBeTruthy();
  });
});

describe('Invite', () => {
  async function sendInvite(email: string) {
    await pressControl('Invite by email');
    await typeText('Email', email);
    await pressControl('Send invite');
  }

  it('says that the member needs the panel password', async () => {
    await openMembers();
    await pressControl('Invite by email');

    expect(screen.getByText('They need the panel password')).toBeTruthy();
  });

  it('says that texts work from a stored number only', async () => {
    await openMembers();
    await pressControl('Invite by email');

    expect(screen.getByText(/only from a number stored/)).toBeTruthy();
  });

  it('shows the code after sending', async () => {
    const { api } = await openMembers();
    api.on(INVITE_ROUTE, buildInvite());
    await sendInvite('robin@example.com');

    expect(screen.getByText('ABCD-EFGH')).toBeTruthy();
  });

  it('keeps the address when the server refuses it', async () => {
    const { api } = await openMembers();
    api.failRoute(INVITE_ROUTE, 409, 'alreadyMember');
    await sendInvite('alex@example.com');

    expect(screen.getByText(ERROR_MESSAGES.alreadyMember)).toBeTruthy();
    expect(screen.getByDisplayValue('alex@example.com')).toBeTruthy();
  });
});
