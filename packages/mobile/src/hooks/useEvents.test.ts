import { act } from '@testing-library/react-native';
import { buildEvent, buildPanel } from '../../test/fixtures';
import { advanceTime, renderHookWithData } from '../../test/render';
import {
  HISTORY_PAGE_SIZE,
  LATEST_EVENT_COUNT,
  MAX_PAGE_COUNT,
} from '../cache/eventCache';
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

  async function fetchPages(
    method: 'fetchNextPage' | 'fetchPreviousPage',
    pageCount: number
  ) {
    for (let index = 0; index < pageCount; index++) {
      act(() => void app.result.current[method]());
      await advanceTime();
    }
  }
  return { ...app, server, fetchPages };
}

it('keeps a bounded number of events in memory', async () => {
  const { result, fetchPages } = await renderHistory();
  await fetchPages('fetchNextPage', MAX_PAGE_COUNT + 5);
  expect(result.current.data).toHaveLength(MAX_PAGE_COUNT * HISTORY_PAGE_SIZE);
});

it('pages back to the top without a gap after new events', async () => {
  const { result, server, fetchPages } = await renderHistory();
  await fetchPages('fetchNextPage', MAX_PAGE_COUNT + 1);
  server.newestSequence += 3;
  await fetchPages('fetchPreviousPage', 2);
  await advanceTime(100);

  expect(result.current.data?.map(event => event.sequence)).toEqual(
    Array.from(
      { length: MAX_PAGE_COUNT * HISTORY_PAGE_SIZE },
      (_, index) => server.newestSequence - index
    )
  );
});

it('stores only the latest events after paging far down', async () => {
  const { platform, fetchPages } = await renderHistory();
  await fetchPages('fetchNextPage', MAX_PAGE_COUNT + 1);
  await advanceTime(2000);
  const ids = platform.storage.entries.get(CACHE_KEY)?.match(/event-\d+/g);
  expect(ids).toHaveLength(LATEST_EVENT_COUNT);
  expect(ids?.[0]).toBe(`event-${EVENT_COUNT}`);
});
