import { act } from '@testing-library/react-native';
import {
  buildEvent,
  buildPanel,
  PANEL_ID,
  PASSWORD,
} from '../../test/fixtures';
import {
  advanceTime,
  renderHookWithData,
  renderWithData,
  type TestApp,
} from '../../test/render';
import { useEvents } from '../hooks/useEvents';
import { useLeavePanel, usePanel, usePanels } from '../hooks/usePanels';
import { useServerClock } from '../hooks/useServerTime';
import type { Panel } from '../services/types';
import { PASSWORDS_KEY } from '../stores/passwords';
import { POLL_INTERVAL_MS } from './sync';

const OTHER_PANEL = buildPanel({ id: 'panel-2', name: 'Home' });

function servePanels({ api }: TestApp) {
  api.on('GET /panels', [buildPanel({ revision: 5 }), OTHER_PANEL]);
  api.on('GET /events', { items: [buildEvent()], nextCursor: null });
}

function renderCache() {
  return renderHookWithData(
    () => ({
      panels: usePanels().data,
      panel: usePanel(PANEL_ID).data,
      events: useEvents({}).data,
      leave: useLeavePanel(PANEL_ID),
      getServerTime: useServerClock(),
    }),
    { setUp: servePanels, hasPassword: true }
  );
}

type CacheApp = Awaited<ReturnType<typeof renderCache>>;

async function emitPanel({ platform }: TestApp, overrides: Partial<Panel>) {
  platform.emitPanelChange(buildPanel(overrides));
  await advanceTime();
}

async function startSlowRefetch({ api, platform }: TestApp) {
  const respond = api.deferRoute('GET /panels');
  platform.setAppState('active');
  await advanceTime();
  return async (panels: Panel[]) => {
    respond(panels);
    await advanceTime();
  };
}

describe('panel changes', () => {
  it('applies a higher revision without a request', async () => {
    const app = await renderCache();
    const requestCount = app.api.getRequests().length;
    await emitPanel(app, { revision: 6, state: 'armed' });
    expect(app.result.current.panel?.state).toBe('armed');
    expect(app.api.getRequests()).toHaveLength(requestCount);
  });

  it('ignores a lower revision', async () => {
    const app = await renderCache();
    await emitPanel(app, { revision: 4, state: 'armed' });
    expect(app.result.current.panel?.state).toBe('disarmed');
  });

  it('keeps a change that preceded an older HTTP response', async () => {
    const app = await renderCache();
    const respond = await startSlowRefetch(app);
    await emitPanel(app, { revision: 6, state: 'alarm' });
    await respond([buildPanel({ revision: 5 })]);
    expect(app.result.current.panel?.state).toBe('alarm');
  });

  it('keeps a removal that preceded an older HTTP response', async () => {
    const app = await renderCache();
    const respond = await startSlowRefetch(app);
    app.platform.emitServerEvent('panel.removed', { panelId: PANEL_ID });
    await respond([buildPanel({ revision: 5 })]);
    expect(app.result.current.panel).toBeNull();
  });

  it('sorts an alarm before backup power, and both before the rest', async () => {
    const app = await renderCache();
    await emitPanel(app, { id: 'panel-3', name: 'Y', powerSource: 'backup' });
    await emitPanel(app, { id: 'panel-4', name: 'Z', state: 'alarm' });
    expect(app.result.current.panels?.map(({ name }) => name)).toEqual([
      'Z',
      'Y',
      'Corner shop',
      'Home',
    ]);
  });

  it('renders only the subscribers of the changed panel', async () => {
    const onRender = jest.fn();
    function Subscriber({ panelId }: { panelId: string }) {
      onRender(usePanel(panelId).data?.id);
      return null;
    }
    const app = await renderWithData(
      <>
        <Subscriber panelId={PANEL_ID} />
        <Subscriber panelId={OTHER_PANEL.id} />
      </>,
      { setUp: servePanels }
    );
    onRender.mockClear();
    await emitPanel(app, { ...OTHER_PANEL, revision: 2, state: 'alarm' });
    expect(onRender.mock.calls).toEqual([[OTHER_PANEL.id]]);
  });

  it('follows the server clock', async () => {
    const { result, platform } = await renderCache();
    const serverTime = '2030-01-01T00:00:00.000Z';
    platform.emitServerEvent('panel.changed', {
      panel: buildPanel(),
      serverTime,
    });
    expect(result.current.getServerTime()).toBe(Date.parse(serverTime));
  });
});

it.each<[string, (app: CacheApp) => void]>([
  [
    'panel.removed',
    ({ platform }) =>
      platform.emitServerEvent('panel.removed', { panelId: PANEL_ID }),
  ],
  [
    'leaving',
    ({ api, result }) => {
      api.on(`DELETE /panels/${PANEL_ID}/membership`);
      act(() => result.current.leave.mutate());
    },
  ],
  [
    'a list without the panel',
    ({ api, platform }) => {
      api.on('GET /panels', [OTHER_PANEL]);
      api.deferRoute('GET /events');
      platform.setAppState('active');
    },
  ],
])(
  'removes the panel, its events and its password after %s',
  async (_title, removePanel) => {
    const app = await renderCache();
    removePanel(app);
    await advanceTime();
    expect(app.result.current).toMatchObject({ panel: null, events: [] });
    expect(app.platform.secureStore.entries.get(PASSWORDS_KEY)).toBe('{}');
  }
);

it('keeps the password when the list request fails', async () => {
  const { api, platform } = await renderCache();
  api.setReachable(false);
  platform.setAppState('active');
  await advanceTime();
  expect(platform.secureStore.entries.get(PASSWORDS_KEY)).toContain(PASSWORD);
});

it('shows a new event after event.created', async () => {
  const { api, platform, result } = await renderCache();
  const event = buildEvent({ id: 'event-2' });
  api.on('GET /events', { items: [event, buildEvent()], nextCursor: null });
  platform.emitServerEvent('event.created', event);
  await advanceTime();
  expect(result.current.events?.[0]).toEqual(event);
});

describe('refetching', () => {
  it('sends no request while idle with the socket up', async () => {
    const { api } = await renderCache();
    const requestCount = api.getRequests().length;
    await advanceTime(10 * 60_000);
    expect(api.getRequests()).toHaveLength(requestCount);
  });

  it('polls while the socket is down', async () => {
    const { api, platform, result } = await renderCache();
    platform.setConnectionStatus('disconnected');
    api.on('GET /panels', [buildPanel({ revision: 6, state: 'armed' })]);
    await advanceTime(POLL_INTERVAL_MS);
    expect(result.current.panel?.state).toBe('armed');
  });

  it.each<[string, (app: TestApp) => void]>([
    [
      'a reconnect',
      ({ platform }) => platform.setConnectionStatus('connected'),
    ],
    ['resync', ({ platform }) => platform.emitServerEvent('resync', {})],
    [
      'a return to the foreground',
      ({ platform }) => platform.setAppState('active'),
    ],
    [
      'the network returns',
      ({ platform }) => {
        platform.setOnline(false);
        platform.setOnline(true);
      },
    ],
  ])('refetches after %s', async (_title, trigger) => {
    const app = await renderCache();
    app.api.on('GET /panels', [buildPanel({ revision: 6, state: 'armed' })]);
    trigger(app);
    await advanceTime();
    expect(app.result.current.panel?.state).toBe('armed');
  });
});
