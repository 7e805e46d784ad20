import { screen } from '@testing-library/react-native';
import {
  buildMember,
  buildOwner,
  buildPanel,
  buildUser,
} from '../../../test/fixtures';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';
import { ERROR_MESSAGES } from '../../services/errors';
import type { Panel, Session } from '../../services/types';

async function openAccount(panels: Panel[] = [buildPanel()]) {
  const app = await renderApp({
    setUp: ({ api }) => api.on('GET /panels', panels),
  });
  await pressControl('Account');
  return app;
}

describe('Account', () => {
  it('shows the signed-in email', async () => {
    await openAccount();

    expect(screen.getByText('sam@example.com')).toBeTruthy();
  });

  it('shows the app and firmware versions in the help note', async () => {
    await openAccount();

    expect(screen.getByText('Wardline 1.0.0')).toBeTruthy();
    expect(screen.getByText('Firmware 2.4.1: Corner shop')).toBeTruthy();
  });

  it('leads to the system settings when notifications are off', async () => {
    const { platform } = await renderApp({
      setUp: app =>
        app.platform.notifications.getPermission.mockResolvedValue('denied'),
    });
    await pressControl('Account');
    await pressControl('Notifications, Alarms will not arrive, Off');

    expect(platform.notifications.openSettings).toHaveBeenCalledWith(
      'notifications'
    );
  });

  it('selects the chosen appearance', async () => {
    await openAccount();
    await pressControl('Dark', 'radio');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('returns to Sign-in after a confirmed sign-out', async () => {
    await openAccount();
    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(screen.getByText('Email me a code')).toBeTruthy();
  });
});

describe('Delete account', () => {
  it('names exactly the panels without another owner', async () => {
    const { api } = await openAccount([
      buildPanel({ id: 'a', name: 'Unshared' }),
      buildPanel({ id: 'b', name: 'With member', memberCount: 2 }),
      buildPanel({ id: 'c', name: 'Co-owned', memberCount: 2 }),
      buildPanel({ id: 'd', name: 'Joined', memberCount: 2, role: 'member' }),
    ]);
    api.on('GET /panels/b/members', [buildOwner(), buildMember()]);
    api.on('GET /panels/c/members', [
      buildOwner(),
      buildMember({ role: 'owner' }),
    ]);
    await pressControl('Delete account');

    expect(screen.getByText('Unshared')).toBeTruthy();
    expect(screen.getByText('With member')).toBeTruthy();
    expect(screen.queryByText('Co-owned')).toBeNull();
    expect(screen.queryByText('Joined')).toBeNull();
  });

  it('stays disabled while the lost panels are unknown', async () => {
    const { api } = await openAccount([buildPanel({ memberCount: 2 })]);
    api.failRoute('GET /panels/panel-1/members', 500, 'internalError');
    await pressControl('Delete account');

    expect(
      screen.getByRole('button', { name: 'Delete account' })
    ).toBeDisabled();
  });

  it('returns to Sign-in after the deletion', async () => {
    const { api } = await openAccount();
    api.on('DELETE /account');
    await pressControl('Delete account');
    await pressControl('Delete account');

    expect(api.getRequests('DELETE /account')).toHaveLength(1);
    expect(screen.getByText('Email me a code')).toBeTruthy();
  });
});

describe('Display name', () => {
  async function saveName(name: string) {
    await pressControl('Display name');
    await typeText('Your name', name);
    await pressControl('Save');
  }

  it('shows the saved name on Account', async () => {
    const { api } = await openAccount();
    api.on('PATCH /account', buildUser({ displayName: 'Samira' }));
    await saveName('Samira');

    expect(screen.getByText('Samira')).toBeTruthy();
  });

  it('rejects a name of 41 characters', async () => {
    await openAccount();
    await saveName('n'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer.')).toBeTruthy();
  });

  it('keeps the input after a failed save', async () => {
    const { api } = await openAccount();
    api.failRoute('PATCH /account', 500, 'internalError');
    await saveName('Samira');

    expect(screen.getByText(ERROR_MESSAGES.internalError)).toBeTruthy();
    expect(screen.getByDisplayValue('Samira')).toBeTruthy();
  });
});

describe('Signed-in phones', () => {
  function buildSession(deviceName: string, isCurrent: boolean): Session {
    const lastUsedAt = new Date(Date.now() - 3 * 3_600_000).toISOString();
    const id = isCurrent ? 'session-1' : 'session-2';
    return { id, deviceName, isCurrent, createdAt: lastUsedAt, lastUsedAt };
  }

  async function openPhones() {
    const app = await openAccount();
    app.api.on('GET /account/sessions', [
      buildSession('Pixel', true),
      buildSession('Galaxy', false),
    ]);
    await pressControl('Signed-in phones');
    return app;
  }

  it('shows when another phone was last used', async () => {
    await openPhones();

    expect(screen.getByText(/Last used 3 h ago/)).toBeTruthy();
  });

  it('offers no remote sign-out of this phone', async () => {
    await openPhones();

    expect(screen.getByText('Pixel')).toBeTruthy();
    expect(screen.queryByRole('button', { name: /Pixel/ })).toBeNull();
  });

  it('signs out a lost phone after confirmation', async () => {
    const { api } = await openPhones();
    api.on('DELETE /account/sessions/session-2');
    api.on('GET /account/sessions', [buildSession('Pixel', true)]);
    await pressControl(/^Sign out Galaxy/);
    await pressControl('Sign out phone');

    expect(screen.getByText('No other phones')).toBeTruthy();
  });
});
