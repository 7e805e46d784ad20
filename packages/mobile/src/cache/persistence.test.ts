import { screen } from '@testing-library/react-native';
import {
  buildEvent,
  buildPanel,
  PANEL_ID,
  PASSWORD,
  TOKEN,
} from '../../test/fixtures';
import {
  advanceTime,
  PERSIST_DELAY_MS,
  renderHookWithData,
  type TestApp,
} from '../../test/render';
import { useConnection } from '../hooks/useConnection';
import { useRecentEvents } from '../hooks/useEvents';
import { usePanels } from '../hooks/usePanels';
import { useSessionScope } from '../stores/sessionScope';
import { CACHE_KEY, MAX_STORED_QUERY_COUNT } from './persistence';
import { getPanelResourceKey } from './queryKeys';

async function runFirstLaunch() {
  const app = await renderHookWithData(useSessionScope, {
    hasPassword: true,
    setUp({ api }) {
      api.on('GET /panels', [buildPanel()]);
      api.on('GET /events', { items: [buildEvent()], nextCursor: null });
    },
  });
  await advanceTime(PERSIST_DELAY_MS);
  return app;
}

async function restartApp(
  { platform }: TestApp,
  setUp?: (app: TestApp) => void
) {
  await advanceTime(PERSIST_DELAY_MS);
  screen.unmount();
  return renderHookWithData(
    () => ({
      panels: usePanels().data,
      events: useRecentEvents(PANEL_ID).data,
      connection: useConnection(),
    }),
    { platform, setUp }
  );
}

function goOffline({ platform }: TestApp) {
  platform.setOnline(false);
}

it('shows cached panels before any response', async () => {
  const { result } = await restartApp(await runFirstLaunch(), ({ api }) =>
    api.deferRoute('GET /panels')
  );
  expect(result.current.panels).toEqual([buildPanel()]);
});

it('replaces cached panels with the first response', async () => {
  const panel = buildPanel({ revision: 2, state: 'armed' });
  const { result } = await restartApp(await runFirstLaunch(), ({ api }) =>
    api.on('GET /panels', [panel])
  );
  expect(result.current.panels).toEqual([panel]);
});

it('shows offline the events of a panel that was never opened', async () => {
  const { result } = await restartApp(await runFirstLaunch(), goOffline);
  expect(result.current.events).toEqual([buildEvent()]);
});

it('keeps the cache and its update time over two offline launches', async () => {
  const firstLaunch = await runFirstLaunch();
  const updatedAt = firstLaunch.result.current.queryClient.getQueryState([
    'panels',
  ])?.dataUpdatedAt;
  jest.setSystemTime(Date.now() + 30 * 24 * 3_600_000);

  const { result } = await restartApp(await restartApp(firstLaunch, goOffline));

  expect(result.current.panels).toEqual([buildPanel()]);
  expect(result.current.connection.lastUpdatedAt).toBe(updatedAt);
});

it('stores neither the token nor a password', async () => {
  const { platform } = await runFirstLaunch();
  const { clientState } = JSON.parse(platform.storage.entries.get(CACHE_KEY)!);
  const data = clientState.queries.map(
    (query: { state: { data: unknown } }) => query.state.data
  );
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`${TOKEN}|${PASSWORD}`));
});

it('bounds the stored queries and keeps the panel list among them', async () => {
  const app = await runFirstLaunch();
  for (let index = 0; index < 100; index++) {
    const key = getPanelResourceKey(`panel-${index}`, 'numbers');
    app.result.current.queryClient.setQueryData(key, []);
  }
  const { result, platform } = await restartApp(app, goOffline);

  const { clientState } = JSON.parse(platform.storage.entries.get(CACHE_KEY)!);
  expect(clientState.queries).toHaveLength(MAX_STORED_QUERY_COUNT);
  expect(result.current.panels).toEqual([buildPanel()]);
});

it('starts without a cache when the stored one is corrupt', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { result } = await renderHookWithData(() => usePanels().data, {
    setUp: ({ platform }) => platform.storage.entries.set(CACHE_KEY, '{"times'),
  });
  expect(result.current).toEqual([]);
});
