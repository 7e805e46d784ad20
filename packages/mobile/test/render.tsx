import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { PlatformContext } from '../src/platform/PlatformContext';
import { DataProvider } from '../src/stores/DataProvider';
import { PASSWORDS_KEY } from '../src/stores/passwords';
import { SESSION_KEY } from '../src/stores/session';
import { API_URL, installFakeApi, type FakeApi } from './fakeApi';
import { createFakePlatform, type FakePlatform } from './fakePlatform';
import { PANEL_ID, PASSWORD, TOKEN, USER_ID } from './fixtures';

export interface TestApp {
  api: FakeApi;
  platform: FakePlatform;
}

export interface RenderOptions {
  /** Runs before the first render. */
  setUp?: (app: TestApp) => void;
  isSignedIn?: boolean;
  /** Stores PASSWORD for PANEL_ID. */
  hasPassword?: boolean;
  /** The platform of an earlier render, to simulate a restart. */
  platform?: FakePlatform;
}

/** Longer than the interval at which the cache is written to storage. */
export const PERSIST_DELAY_MS = 2000;

const FLUSH_ROUND_COUNT = 5;

/** Advances the fake clock, then runs the requests and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export function createTestApp({
  setUp,
  isSignedIn = true,
  hasPassword = false,
  platform,
}: RenderOptions = {}): TestApp {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask'],
    now: Date.now(),
  });
  const app = {
    api: installFakeApi(),
    platform: platform ?? createFakePlatform(),
  };
  const { entries } = app.platform.secureStore;
  if (isSignedIn && !platform) {
    entries.set(SESSION_KEY, JSON.stringify({ token: TOKEN, userId: USER_ID }));
  }
  if (hasPassword) {
    entries.set(PASSWORDS_KEY, JSON.stringify({ [PANEL_ID]: PASSWORD }));
  }
  setUp?.(app);
  return app;
}

/** Renders `element` on a fake platform and API, with Jest's fake timers. */
export async function renderWithData(
  element: ReactElement,
  options?: RenderOptions
): Promise<TestApp> {
  const app = createTestApp(options);
  render(
    <PlatformContext.Provider value={app.platform}>
      <DataProvider apiUrl={API_URL}>{element}</DataProvider>
    </PlatformContext.Provider>
  );
  await advanceTime();
  return app;
}

export async function renderHookWithData<Value>(
  useValue: () => Value,
  options?: RenderOptions
) {
  const result = {} as { current: Value };
  function HookHost() {
    result.current = useValue();
    return null;
  }
  return { result, ...(await renderWithData(<HookHost />, options)) };
}
