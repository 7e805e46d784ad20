import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildPanel } from '../../../test/fixtures';
import { advanceTime } from '../../../test/render';
import { pressControl, renderApp } from '../../../test/renderApp';

function renderPanels(panels = [buildPanel()]) {
  return renderApp({ setUp: ({ api }) => api.on('GET /panels', panels) });
}

it('offers Add panel and Join panel when there are no panels', async () => {
  await renderPanels([]);

  expect(screen.getByRole('button', { name: 'Add panel' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Join panel' })).toBeEnabled();
});

it('lists the panels that need attention first', async () => {
  await renderPanels([
    buildPanel({ id: 'a', name: 'Site A' }),
    buildPanel({ id: 'b', name: 'Site B', powerSource: 'backup' }),
    buildPanel({ id: 'c', name: 'Site C', state: 'alarm' }),
  ]);

  const names = screen.getAllByText(/^Site/).map(text => text.props.children);
  expect(names).toEqual(['Site C', 'Site B', 'Site A']);
});

it('polls the panels on pull-to-refresh', async () => {
  const { api } = await renderPanels();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(api.getRequests('POST /status-polls')).toHaveLength(1);
});

it('loads the list on Retry after a failure', async () => {
  const { api } = await renderApp({
    setUp: app => app.api.failRoute('GET /panels', 500, 'internalError'),
  });
  await advanceTime(10_000);
  api.on('GET /panels', [buildPanel()]);

  await pressControl('Retry');

  expect(screen.getByText('Corner shop')).toBeOnTheScreen();
});

it('shows cached panels with their update time while offline', async () => {
  const { platform } = await renderPanels();

  platform.setOnline(false);

  expect(screen.getByText(/Last updated \d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('Corner shop')).toBeOnTheScreen();
});

it('links to the settings when notifications are denied', async () => {
  const { platform } = await renderApp({
    setUp: app =>
      app.platform.notifications.getPermission.mockResolvedValue('denied'),
  });

  await pressControl('Open settings');

  expect(screen.getByText(/Alarms will not arrive/)).toBeOnTheScreen();
  expect(platform.notifications.openSettings).toHaveBeenCalled();
});

it('explains the background limit on an iPhone', async () => {
  await renderApp({
    setUp({ api, platform }) {
      api.on('GET /panels', [buildPanel()]);
      platform.device.operatingSystem = 'ios';
    },
  });

  expect(screen.getByText(/only while Wardline is open/)).toBeOnTheScreen();
});
