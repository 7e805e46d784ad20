// Counts renders and mounted rows. Every screen shows its content through Text,
// so the Text renders reveal which parts of the app rendered.

import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';
import { buildEvent, buildPanel } from '../test/fixtures';
import { advanceTime, type TestApp } from '../test/render';
import { pressControl, renderApp } from '../test/renderApp';
import * as textModule from './components/Text';
import type { Panel, PanelEvent } from './services/types';

const PANELS = Array.from({ length: 10 }, (_, index) =>
  buildPanel({ id: `panel-${index}`, name: `Site ${index}` })
);
const textRender = jest.spyOn(textModule, 'Text');

function getRenderedTexts() {
  return textRender.mock.calls.map(([{ children }]) => String(children));
}

function renderPanels(events: PanelEvent[] = [buildEvent()]) {
  return renderApp({
    setUp({ api }) {
      api.on('GET /panels', PANELS);
      api.on('GET /events', { items: events, nextCursor: null });
    },
  });
}

async function changePanel(
  { platform }: TestApp,
  index: number,
  changes: Partial<Panel>
) {
  textRender.mockClear();
  platform.emitPanelChange(
    buildPanel({ ...PANELS[index], ...changes, revision: 2 })
  );
  await advanceTime();
}

it('renders only the countdown on a tick', async () => {
  const app = await renderPanels();
  await pressControl(/^Site 1/);
  await changePanel(app, 1, {
    state: 'exitDelay',
    delayEndsAt: new Date(Date.now() + 30_000).toISOString(),
  });
  await advanceTime(750);
  textRender.mockClear();

  await advanceTime(500);

  expect(getRenderedTexts()).toEqual([
    '29',
    'seconds',
    'Exit delay',
    expect.stringMatching(/^Leave now/),
  ]);
});

describe('a change of one panel', () => {
  function getRenderedNames() {
    return getRenderedTexts().filter(text => text.startsWith('Site'));
  }

  it('renders one of the ten cards', async () => {
    await changePanel(await renderPanels(), 4, { state: 'armed' });

    expect(getRenderedNames()).toEqual(['Site 4']);
  });

  it('renders one card when the order changes too', async () => {
    await changePanel(await renderPanels(), 4, { state: 'alarm' });

    expect(getRenderedNames()).toEqual(['Site 4']);
  });

  it('does not render the Panel home of another panel', async () => {
    const app = await renderPanels();
    await changePanel(app, 4, {});
    const listTexts = getRenderedTexts();
    await pressControl(/^Site 1/);

    await changePanel(app, 4, { sirenOn: false });

    expect(getRenderedTexts()).toEqual(listTexts);
  });

  it('renders no History row', async () => {
    const app = await renderPanels([buildEvent({ actorName: 'Sam' })]);
    await pressControl('History');
    expect(getRenderedTexts()).toContain('Armed by Sam');

    await changePanel(app, 1, { state: 'armed' });

    expect(getRenderedTexts()).not.toContain('Armed by Sam');
  });
});

describe('History with 10,000 loaded events', () => {
  const EVENT_COUNT = 10_000;
  const ROW_HEIGHT = 60;
  const VIEWPORT = { width: 390, height: 700 };
  const CONTENT_SIZE = { ...VIEWPORT, height: EVENT_COUNT * ROW_HEIGHT };
  const MAX_MOUNTED_ROW_COUNT = 100;

  function getRows() {
    return screen.getAllByText(/^Armed by/);
  }

  function getRowIndex(row: ReturnType<typeof getRows>[number]) {
    return Number(/\d+/.exec(row.props.children)?.[0]);
  }

  /** Sends the layout events that the native views would. */
  async function scrollToRow(index: number) {
    const list = screen
      .UNSAFE_getAllByType(FlatList)
      .find(({ props }) => props.onEndReached)!
      .findByType(ScrollView);
    fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
    fireEvent(list, 'contentSizeChange', VIEWPORT.width, CONTENT_SIZE.height);
    getRows().forEach(row => {
      const y = getRowIndex(row) * ROW_HEIGHT;
      const layout = { x: 0, y, width: VIEWPORT.width, height: ROW_HEIGHT };
      fireEvent(row, 'layout', { nativeEvent: { layout } });
    });
    fireEvent.scroll(list, {
      timeStamp: Date.now(),
      nativeEvent: {
        contentOffset: { x: 0, y: index * ROW_HEIGHT },
        contentSize: CONTENT_SIZE,
        layoutMeasurement: VIEWPORT,
      },
    });
    // The list adds a batch of rows every 50 ms until its window is full.
    for (let batch = 0; batch < 12; batch++) {
      await advanceTime(50);
    }
  }

  it.each([0, 5_000, 9_988])(
    'mounts a bounded number of rows around row %i',
    async index => {
      await renderPanels(
        Array.from({ length: EVENT_COUNT }, (_, eventIndex) =>
          buildEvent({ id: `event-${eventIndex}`, actorName: `${eventIndex}` })
        )
      );
      await pressControl('History');

      await scrollToRow(index);

      expect(getRows().map(getRowIndex)).toContain(index);
      expect(getRows().length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
    }
  );
});
