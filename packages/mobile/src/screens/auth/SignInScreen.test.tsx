import { screen } from '@testing-library/react-native';
import { buildUser, TOKEN } from '../../../test/fixtures';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';

async function requestCode(email = 'sam@example.com') {
  const app = await renderApp({ isSignedIn: false });
  app.api.on('POST /auth/code', { challengeId: 'challenge-1' });
  app.api.on('POST /auth/verify', { token: TOKEN, user: buildUser() });
  await typeText('Email', email);
  await pressControl('Email me a code');
  return app;
}

async function submitCode(code: string) {
  await typeText('Code', code);
  await pressControl('Sign in');
}

it('opens Panels after the emailed code is entered', async () => {
  await requestCode();

  await submitCode('123 456');

  expect(screen.getByText('No panels yet')).toBeOnTheScreen();
});

it('requests no code for a malformed email address', async () => {
  const { api } = await requestCode('sam');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code')).toEqual([]);
});

it('keeps a wrong code in the field and names the failure', async () => {
  const { api } = await requestCode();
  api.failRoute('POST /auth/verify', 400, 'invalidCode');

  await submitCode('111111');

  expect(screen.getByText('Sign-in failed, try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('111111');
});

it('verifies against the newest challenge after a resend', async () => {
  const { api } = await requestCode();
  api.on('POST /auth/code', { challengeId: 'challenge-2' });
  await pressControl('Send a new code');

  await submitCode('123456');

  expect(api.getRequests('POST /auth/verify')[0]?.body).toMatchObject({
    challengeId: 'challenge-2',
  });
});

it('keeps the address when the user goes back to correct it', async () => {
  await requestCode('sam@example.con');

  await pressControl('Use a different email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.con');
});

describe('after a sign-out', () => {
  const NOTICE = 'Signed out without a connection';

  async function signOut(isReachable: boolean) {
    const { api } = await renderApp();
    api.on('POST /auth/sign-out');
    await pressControl('Account');
    api.setReachable(isReachable);
    await pressControl('Sign out');
    await pressControl('Sign out');
  }

  it('says that the server was not reached', async () => {
    await signOut(false);

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('shows no notice when the server ended the session', async () => {
    await signOut(true);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
