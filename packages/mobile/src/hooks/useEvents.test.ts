import { act } from '@testing-library/react-native';
import { buildEvent, buildPanel } from '../../test/fixtures';
import { advanceTime, renderHookWithData } from '../../test/render';
import { HISTORY_PAGE_SIZE, LATEST_EVENT_COUNT } from '../cache/eventCache';
import { CACHE_KEY } from '../cache/persistence';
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

it('shows new events above the loaded pages without a gap', async () => {
  const { result, server, platform, fetchNextPages } = await renderHistory();
  await fetchNextPages(2);
  server.newestSequence += 3;
  platform.emitServerEvent('event.created', buildEvent());
  await advanceTime(100);

  expect(result.current.data?.map(event => event.sequence)).toEqual(
    Array.from(
      { length: 3 * HISTORY_PAGE_SIZE },
      (_, index) => server.newestSequence - index
    )
  );
});

it('stores only the latest events after paging far down', async () => {
  const { platform, fetchNextPages } = await renderHistory();
  await fetchNextPages(10);
  await advanceTime(2000);
  const ids = platform.storage.entries.get(CACHE_KEY)?.match(/event-\d+/g);
  expect(ids).toHaveLength(LATEST_EVENT_COUNT);
  expect(ids?.[0]).toBe(`event-${EVENT_COUNT}`);
});
