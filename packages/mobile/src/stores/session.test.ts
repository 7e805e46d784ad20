import { act, screen } from '@testing-library/react-native';
import { buildPanel, buildUser, TOKEN } from '../../test/fixtures';
import {
  advanceTime,
  PERSIST_DELAY_MS,
  renderHookWithData,
  type TestApp,
} from '../../test/render';
import { CACHE_KEY } from '../cache/persistence';
import { useDeleteAccount } from '../hooks/useAccount';
import { usePanels } from '../hooks/usePanels';
import { useSession, useSignOut, useVerifyCode } from '../hooks/useSession';
import { SESSION_KEY } from './session';

function useSessionHooks() {
  const { status } = useSession();
  return {
    session: useSession(),
    panelNames: usePanels().data?.map(panel => panel.name),
    isSignedIn: status === 'signedIn',
    signOut: useSignOut(),
    verifyCode: useVerifyCode(),
    deleteAccount: useDeleteAccount(),
  };
}

async function renderSession(setUp?: (app: TestApp) => void) {
  const app = await renderHookWithData(useSessionHooks, {
    hasPassword: true,
    setUp(testApp) {
      testApp.api.on('GET /panels', ({ headers }) =>
        headers.get('Authorization') === `Bearer ${TOKEN}` ? [buildPanel()] : []
      );
      testApp.api.on('DELETE /account');
      testApp.api.on('POST /auth/verify', {
        token: 'token-2',
        user: buildUser({ id: 'user-2' }),
      });
      setUp?.(testApp);
    },
  });
  await advanceTime(PERSIST_DELAY_MS);
  return app;
}

type SessionApp = Awaited<ReturnType<typeof renderSession>>;

async function signOut({ result }: SessionApp) {
  act(() => result.current.signOut.mutate());
  await advanceTime();
}

async function signInAsSecondUser({ result }: SessionApp) {
  act(() => result.current.verifyCode.mutate({ challengeId: 'c', code: '1' }));
  await advanceTime();
}

describe.each<[string, (app: SessionApp) => unknown, boolean]>([
  ['sign-out', signOut, false],
  [
    'account deletion',
    ({ result }) => act(() => result.current.deleteAccount.mutate()),
    false,
  ],
  [
    'session.revoked',
    ({ platform }) => platform.emitServerEvent('session.revoked', {}),
    true,
  ],
  [
    'a 401 response',
    ({ api, platform }) => {
      api.failRoute('GET /account', 401, 'unauthorized');
      platform.setAppState('active');
    },
    true,
  ],
])('after %s', (_title, endSession, wasRevoked) => {
  let app: SessionApp;

  beforeEach(async () => {
    app = await renderSession();
    await endSession(app);
    await advanceTime(PERSIST_DELAY_MS);
  });

  it(`is signed out with wasRevoked ${wasRevoked}`, () => {
    expect(app.result.current.session).toMatchObject({
      status: 'signedOut',
      wasRevoked,
    });
  });

  it('keeps no token, password or cache', () => {
    expect(app.platform.secureStore.entries.size).toBe(0);
    expect(app.platform.storage.entries.has(CACHE_KEY)).toBe(false);
  });

  it('disconnects push', () => {
    expect(app.platform.push.unregister).toHaveBeenCalled();
  });
});

it('revokes the token on the server at sign-out', async () => {
  const app = await renderSession();
  await signOut(app);
  const [request] = app.api.getRequests('POST /auth/sign-out');
  expect(request?.headers.get('Authorization')).toBe(`Bearer ${TOKEN}`);
});

it('signs out without a network', async () => {
  const app = await renderSession();
  app.platform.setOnline(false);
  await signOut(app);
  expect(app.result.current.isSignedIn).toBe(false);
});

it('reports a sign-out that cannot erase the token', async () => {
  const app = await renderSession();
  app.platform.secureStore.clear.mockRejectedValue(new Error('Keystore'));
  await signOut(app);
  expect(app.result.current.signOut.error).toMatchObject({
    code: 'secureStorage',
  });
  expect(app.result.current.isSignedIn).toBe(true);
});

it('hides a late response for the first account from the second', async () => {
  const app = await renderSession();
  const respond = app.api.deferRoute('GET /panels');
  app.platform.setAppState('active');
  await advanceTime();
  app.api.on('GET /panels', []);
  await signOut(app);
  await signInAsSecondUser(app);

  respond([buildPanel()]);
  await advanceTime(PERSIST_DELAY_MS);

  expect(app.result.current.panelNames).toEqual([]);
  expect(app.platform.storage.entries.get(CACHE_KEY)).not.toContain('Corner');
});

it('discards a cache that another account left behind', async () => {
  const { platform } = await renderSession();
  screen.unmount();
  const session = { token: 'token-2', userId: 'user-2' };
  platform.secureStore.entries.set(SESSION_KEY, JSON.stringify(session));
  const { result } = await renderHookWithData(usePanels, {
    platform,
    setUp: ({ api }) => api.deferRoute('GET /panels'),
  });
  expect(result.current.data).toBeUndefined();
});

it('registers push with the new token after sign-in', async () => {
  const app = await renderSession();
  await signOut(app);
  await signInAsSecondUser(app);
  expect(app.platform.push.register).toHaveBeenLastCalledWith('token-2');
});

it('keeps push connected when the app unmounts', async () => {
  const { platform } = await renderSession();
  screen.unmount();
  expect(platform.push.unregister).not.toHaveBeenCalled();
});

describe('when the secure store cannot be read', () => {
  function lockKeystoreOnce({ platform }: TestApp) {
    platform.secureStore.getItem.mockRejectedValueOnce(new Error('Locked'));
  }

  it('reports the failure', async () => {
    const { result } = await renderSession(lockKeystoreOnce);
    expect(result.current.session).toMatchObject({
      status: 'unavailable',
      error: { code: 'secureStorage' },
    });
  });

  it('does not sign out', async () => {
    const { platform } = await renderSession(lockKeystoreOnce);
    expect(platform.secureStore.clear).not.toHaveBeenCalled();
    expect(platform.push.unregister).not.toHaveBeenCalled();
  });

  it('restores the session on the next foreground', async () => {
    const { result, platform } = await renderSession(lockKeystoreOnce);
    platform.setAppState('active');
    await advanceTime();
    expect(result.current.isSignedIn).toBe(true);
  });
});
