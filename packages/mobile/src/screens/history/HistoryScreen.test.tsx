import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { serveEvents } from '../../../test/fakeApi';
import { buildEvent, buildPanel, PANEL_ID } from '../../../test/fixtures';
import { openPanelScreen } from '../../../test/openPanelScreen';
import { advanceTime } from '../../../test/render';
import { pressControl, renderApp } from '../../../test/renderApp';
import { HISTORY_PAGE_SIZE } from '../../cache/eventCache';
import { MAX_UNFOCUSED_EVENT_COUNT } from '../../hooks/useEventHistory';
import type { Panel } from '../../services/types';

const PHONE_TIMEZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
/** UTC+14 all year. */
const DISTANT_TIMEZONE = 'Pacific/Kiritimati';
const TIMEZONE_NOTE = 'Times are in this phone’s timezone.';

const SHOP = buildPanel({
  timezone: PHONE_TIMEZONE,
  zones: [{ zone: 3, name: 'Kitchen window' }],
});
const HOME = buildPanel({
  id: 'panel-2',
  name: 'Home',
  timezone: PHONE_TIMEZONE,
});
const INTRUSION = buildEvent({ type: 'intrusion', zone: 3, source: 'panel' });
const DISARM = buildEvent({
  id: 'event-2',
  panelId: HOME.id,
  type: 'disarmed',
  actorName: 'Alex',
});

function buildEvents(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildEvent({ id: `event-${index}`, actorName: `User ${index}` })
  );
}

async function openHistory(
  events = [INTRUSION, DISARM],
  panels: Panel[] = [SHOP, HOME]
) {
  const app = await renderApp({
    setUp({ api }) {
      api.on('GET /panels', panels);
      api.on('GET /events', serveEvents(events));
    },
  });
  await pressControl('History');
  return app;
}

async function chooseFilter(chipLabel: string, optionLabel: string) {
  await pressControl(chipLabel);
  await pressControl(optionLabel, 'radio');
}

function getEventList() {
  return screen
    .UNSAFE_getAllByType(FlatList)
    .filter(list => list.props.onEndReached)[0]!;
}

async function loadEarlierPages(pageCount: number) {
  for (let index = 0; index < pageCount; index++) {
    fireEvent(getEventList(), 'endReached');
    await advanceTime();
  }
}

describe('History', () => {
  it('groups the events under one heading per day', async () => {
    const today = new Date();
    const yesterday = new Date(today);
    yesterday.setDate(today.getDate() - 1);
    await openHistory(
      [today, today, yesterday].map((date, index) =>
        buildEvent({ id: `event-${index}`, at: date.toISOString() })
      )
    );

    expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeTruthy();
  });

  it('shows only the events of the chosen panel', async () => {
    await openHistory();
    await chooseFilter('All panels', 'Home');

    expect(screen.getByText('Disarmed by Alex')).toBeTruthy();
    expect(screen.queryByText('Intrusion')).toBeNull();
  });

  it('shows only the events of the chosen type', async () => {
    await openHistory();
    await chooseFilter('All types', 'Intrusion');

    expect(screen.getByText(/Zone 3 · Kitchen window/)).toBeTruthy();
    expect(screen.queryByText('Disarmed by Alex')).toBeNull();
  });

  it('offers to clear filters that match no event', async () => {
    await openHistory();
    await chooseFilter('All types', 'Tamper');
    await pressControl('Clear filters');

    expect(screen.getByText('Disarmed by Alex')).toBeTruthy();
  });

  it('clears the filter of a panel that the user lost', async () => {
    const { platform } = await openHistory();
    await chooseFilter('All panels', 'Home');
    platform.emitServerEvent('panel.removed', { panelId: HOME.id });
    await advanceTime();

    expect(screen.getByRole('button', { name: 'All panels' })).toBeTruthy();
    expect(screen.getByText('Intrusion')).toBeTruthy();
  });

  it('says when there are no events', async () => {
    await openHistory([]);

    expect(screen.getByText('No events yet')).toBeTruthy();
  });

  it('loads the events on Retry after a failure', async () => {
    const { api } = await renderApp({
      setUp: app => app.api.failRoute('GET /events', 500, 'internalError'),
    });
    await pressControl('History');
    api.on('GET /events', serveEvents([DISARM]));
    await pressControl('Retry');

    expect(screen.getByText('Disarmed by Alex')).toBeTruthy();
  });

  it('shows cached events with their update time while offline', async () => {
    const { api, platform } = await openHistory();
    api.setReachable(false);
    platform.setOnline(false);
    await chooseFilter('All panels', 'Home');

    expect(screen.getByText(/You’re offline\. Last updated/)).toBeTruthy();
    expect(screen.getByText('Disarmed by Alex')).toBeTruthy();
  });

  it('does not claim that a cached list is complete', async () => {
    const { api } = await openHistory();
    api.setReachable(false);
    await chooseFilter('All panels', 'Home');

    expect(screen.queryByText('No earlier events')).toBeNull();
  });

  it('lists one panel’s events when opened from Panel home', async () => {
    await openPanelScreen('History', {
      setUp: ({ api }) =>
        api.on('GET /events', serveEvents([INTRUSION, DISARM])),
    });

    expect(screen.getByRole('button', { name: /^Intrusion/ })).toBeTruthy();
    expect(screen.queryByText('Disarmed by Alex')).toBeNull();
  });
});

describe('History paging', () => {
  it('appends the next page at the end of the list', async () => {
    await openHistory(buildEvents(10_000));
    await loadEarlierPages(2);

    expect(getEventList().props.data).toEqual(
      buildEvents(3 * HISTORY_PAGE_SIZE)
    );
  });

  it('shrinks a long list to its first page on leaving the tab', async () => {
    await openHistory(buildEvents(1_000));
    await loadEarlierPages(MAX_UNFOCUSED_EVENT_COUNT / HISTORY_PAGE_SIZE);
    await pressControl('Panels');

    expect(getEventList().props.data).toHaveLength(HISTORY_PAGE_SIZE);
  });

  it('keeps the list and offers Retry when a page fails', async () => {
    const { api } = await openHistory(buildEvents(60));
    api.failRoute('GET /events', 500, 'internalError');
    await loadEarlierPages(1);

    expect(screen.getByText('Couldn’t load earlier events')).toBeTruthy();
    expect(screen.getByText('Armed by User 0')).toBeTruthy();
  });
});

describe('Event detail', () => {
  async function openDetail(name: RegExp, title: string) {
    await pressControl(name);
    return within(screen.getByLabelText(title));
  }

  it('shows the zone and source of an intrusion', async () => {
    await openHistory([{ ...INTRUSION, source: 'keypad' }]);
    const detail = await openDetail(/^Intrusion/, 'Intrusion');

    expect(detail.getByText('Zone 3 · Kitchen window')).toBeTruthy();
    expect(detail.getByText('Keypad')).toBeTruthy();
  });

  it('shows who disarmed', async () => {
    await openHistory();
    const detail = await openDetail(/^Disarmed by/, 'Disarmed');

    expect(detail.getByText('Alex')).toBeTruthy();
  });

  it('adds the panel’s local time in another timezone', async () => {
    await openHistory([INTRUSION], [{ ...SHOP, timezone: DISTANT_TIMEZONE }]);
    const detail = await openDetail(/^Intrusion/, 'Intrusion');

    expect(detail.getByText('Panel time (Kiritimati)')).toBeTruthy();
    expect(detail.getByText('11 Jan 2027, 02:00')).toBeTruthy();
  });
});

describe('History timezone note', () => {
  it('shows when a panel’s clock differs from the phone’s', async () => {
    await openHistory(
      [INTRUSION],
      [buildPanel({ id: PANEL_ID, timezone: DISTANT_TIMEZONE })]
    );

    expect(screen.getByText(TIMEZONE_NOTE)).toBeTruthy();
  });

  it('is absent when the clocks agree', async () => {
    await openHistory();

    expect(screen.queryByText(TIMEZONE_NOTE)).toBeNull();
  });
});
