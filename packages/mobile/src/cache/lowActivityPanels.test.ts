import { screen } from '@testing-library/react-native';
import { serveEvents } from '../../test/fakeApi';
import { buildEvent, buildPanel, PANEL_ID } from '../../test/fixtures';
import {
  advanceTime,
  PERSIST_DELAY_MS,
  renderHookWithData,
  type TestApp,
} from '../../test/render';
import { useRecentEvents } from '../hooks/useEvents';
import { usePanels } from '../hooks/usePanels';
import { LATEST_EVENT_COUNT } from './eventCache';
import { CACHE_KEY } from './persistence';
import {
  MAX_LOW_ACTIVITY_PANEL_COUNT,
  LOW_ACTIVITY_PANEL_EVENT_COUNT,
} from './lowActivityPanels';
import { POLL_INTERVAL_MS } from './sync';

const HIGH_ACTIVITY_PANEL_ID = 'high-activity';

function buildEvents(panelId: string, count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildEvent({ id: `event-${panelId}-${index}`, panelId })
  );
}

/** The high-activity panel's events are newer than those of all other panels. */
async function launchApp(lowActivityPanelIds = [PANEL_ID]) {
  const events = [
    ...buildEvents(HIGH_ACTIVITY_PANEL_ID, 10_000),
    ...lowActivityPanelIds.flatMap(id => buildEvents(id, 50)),
  ];
  const panels = [HIGH_ACTIVITY_PANEL_ID, ...lowActivityPanelIds].map(id =>
    buildPanel({ id })
  );
  const app = await renderHookWithData(usePanels, {
    setUp({ api }) {
      api.on('GET /panels', panels);
      api.on('GET /events', serveEvents(events));
    },
  });
  await advanceTime(PERSIST_DELAY_MS);
  return { ...app, events };
}

async function readEventsOffline({ platform }: TestApp) {
  await advanceTime(PERSIST_DELAY_MS);
  screen.unmount();
  platform.setOnline(false);
  const { result } = await renderHookWithData(
    () => useRecentEvents(PANEL_ID).data,
    { platform }
  );
  return result.current;
}

function countPanelRequests({ api }: TestApp) {
  return api.getRequests('GET /events').filter(({ query }) => query.panelId)
    .length;
}

it('shows a low-activity panel’s recent events after an offline start', async () => {
  const app = await launchApp();

  expect(await readEventsOffline(app)).toEqual(buildEvents(PANEL_ID, 5));
});

it('replaces the stored events when their actor name changes', async () => {
  const app = await launchApp();
  app.events.forEach(event => (event.actorName = 'Robin'));

  app.platform.emitServerEvent('panel.invalidated', {
    panelId: PANEL_ID,
    resource: 'events',
  });

  expect((await readEventsOffline(app))?.[0]?.actorName).toBe('Robin');
});

it('does not fetch them again for another panel’s event', async () => {
  const app = await launchApp();

  const event = buildEvent({ panelId: HIGH_ACTIVITY_PANEL_ID });
  app.platform.emitServerEvent('event.created', event);
  await advanceTime();

  expect(countPanelRequests(app)).toBe(1);
});

it('does not poll them while the socket is down', async () => {
  const app = await launchApp();

  app.platform.setConnectionStatus('disconnected');
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(countPanelRequests(app)).toBe(1);
});

it('bounds the stored events for 200 panels with 20,000 events', async () => {
  const { platform } = await launchApp(
    Array.from({ length: 200 }, (_, index) => `panel-${index}`)
  );

  const storedCache = platform.storage.entries.get(CACHE_KEY);
  expect(storedCache?.match(/"event-/g)).toHaveLength(
    LATEST_EVENT_COUNT +
      MAX_LOW_ACTIVITY_PANEL_COUNT * LOW_ACTIVITY_PANEL_EVENT_COUNT
  );
});
