import { fireEvent, screen } from '@testing-library/react-native';
import { buildPanel } from '../../../test/fixtures';
import { advanceTime } from '../../../test/render';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';
import { ERROR_MESSAGES } from '../../services/errors';

const ACCEPT_ROUTE = 'POST /invites/accept';

async function openJoinPanel() {
  const app = await renderApp();
  app.api.on(ACCEPT_ROUTE, buildPanel({ role: 'member' }));
  await pressControl('Join panel');
  return app;
}

async function submitCode(code: string) {
  await typeText('Invite code', code);
  await pressControl('Join panel');
}

describe('Join panel', () => {
  it('ignores case, spaces and dashes in the code', async () => {
    const { api } = await openJoinPanel();
    await submitCode(' abcd - efgh ');

    expect(api.getRequests(ACCEPT_ROUTE).map(({ body }) => body)).toEqual([
      { code: 'ABCDEFGH' },
    ]);
  });

  it('uses the code once on a double tap', async () => {
    const { api } = await openJoinPanel();
    await typeText('Invite code', 'ABCD-EFGH');
    const button = screen.getByRole('button', { name: 'Join panel' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(api.getRequests(ACCEPT_ROUTE)).toHaveLength(1);
  });

  it('asks for the panel password after joining', async () => {
    await openJoinPanel();
    await submitCode('ABCD-EFGH');

    expect(screen.getByText('Panel password')).toBeTruthy();
  });

  it('opens Panel home when the password is skipped', async () => {
    await openJoinPanel();
    await submitCode('ABCD-EFGH');
    await pressControl('Skip');

    expect(screen.getByRole('button', { name: 'Arm' })).toBeTruthy();
  });

  it('keeps a refused code and says why', async () => {
    const { api } = await openJoinPanel();
    api.failRoute(ACCEPT_ROUTE, 400, 'invalidInvite');
    await submitCode('ABCD-EFGH');

    expect(screen.getByText(ERROR_MESSAGES.invalidInvite)).toBeTruthy();
    expect(screen.getByDisplayValue('ABCD-EFGH')).toBeTruthy();
  });
});
