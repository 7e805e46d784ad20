import { act } from '@testing-library/react-native';
import { buildEvent, buildPanel } from '../../test/fixtures';
import { advanceTime, renderHookWithData } from '../../test/render';
import { HISTORY_PAGE_SIZE, LATEST_EVENT_COUNT } from '../cache/eventCache';
import { CACHE_KEY } from '../cache/persistence';
import type { PanelEvent } from '../services/types';
import { useEvents } from './useEvents';

const EVENT_COUNT = 10_000;

async function renderHistory() {
  const server = { newestSequence: EVENT_COUNT };
  const app = await renderHookWithData(() => ({ ...useEvents({}) }), {
    setUp({ api }) {
      api.on('GET /panels', [buildPanel()]);
      api.on('GET /events', ({ query }) => {
        const start = Number(query.cursor ?? server.newestSequence);
        const items = Array.from({ length: Number(query.limit) }, (_, index) =>
          buildEvent({ id: `event-${start - index}`, sequence: start - index })
        );
        return { items, nextCursor: String(start - items.length) };
      });
    },
  });

  async function fetchNextPages(pageCount: number) {
    for (let index = 0; index < pageCount; index++) {
      act(() => void app.result.current.fetchNextPage());
      await advanceTime();
    }
  }
  return { ...app, server, fetchNextPages };
}

it('shows missed events above the loaded pages without a gap', async () => {
  const { result, server, platform, fetchNextPages } = await renderHistory();
  await fetchNextPages(2);
  server.newestSequence += 3;
  platform.emitServerEvent('resync', {});
  await advanceTime(100);

  expect(result.current.data?.map(event => event.sequence)).toEqual(
    Array.from(
      { length: 3 * HISTORY_PAGE_SIZE },
      (_, index) => server.newestSequence - index
    )
  );
});

describe('a new event in a long list', () => {
  async function emitEvent(overrides: Partial<PanelEvent>) {
    const app = await renderHistory();
    await app.fetchNextPages(3);
    const requestCount = app.api.getRequests().length;
    app.platform.emitServerEvent(
      'event.created',
      buildEvent({ id: 'new', ...overrides })
    );
    await advanceTime();
    return {
      ids: app.result.current.data!.map(({ id }) => id),
      newRequestCount: app.api.getRequests().length - requestCount,
    };
  }

  it('sends one request, for the stored events', async () => {
    const { newRequestCount } = await emitEvent({ sequence: EVENT_COUNT + 1 });
    expect(newRequestCount).toBe(1);
  });

  it.each([
    ['first when it is the newest', { sequence: EVENT_COUNT + 1 }, 0],
    ['in order when it arrives late', { sequence: EVENT_COUNT - 120 }, 120],
    ['nowhere when its page is not loaded', { sequence: 1 }, -1],
  ])('appears %s', async (_title, overrides, expectedIndex) => {
    const { ids } = await emitEvent(overrides);
    expect(ids.indexOf('new')).toBe(expectedIndex);
  });

  it('is kept while a page request is in flight', async () => {
    const { result, server, platform, fetchNextPages } = await renderHistory();
    await fetchNextPages(2);
    act(() => void result.current.fetchNextPage());
    server.newestSequence += 1;
    const sequence = server.newestSequence;
    platform.emitServerEvent(
      'event.created',
      buildEvent({ id: `event-${sequence}`, sequence })
    );
    await advanceTime(100);
    expect(result.current.data?.[0]?.sequence).toBe(sequence);
  });
});

it('stores only the latest events after paging far down', async () => {
  const { platform, fetchNextPages } = await renderHistory();
  await fetchNextPages(10);
  await advanceTime(2000);
  const ids = platform.storage.entries.get(CACHE_KEY)?.match(/event-\d+/g);
  expect(ids).toHaveLength(LATEST_EVENT_COUNT);
  expect(ids?.[0]).toBe(`event-${EVENT_COUNT}`);
});
