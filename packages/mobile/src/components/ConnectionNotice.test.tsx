import { screen } from '@testing-library/react-native';
import { buildEvent, buildPanel } from '../../test/fixtures';
import { advanceTime, type TestApp } from '../../test/render';
import { pressControl, renderApp } from '../../test/renderApp';
import { POLL_INTERVAL_MS } from '../cache/sync';
import { UPDATING_NOTICE_DELAY_MS } from './ConnectionNotice';

const HOUR_MS = 3_600_000;
const NOTICE = /^Updating… Last updated/;

async function openPanel() {
  const launchTime = new Date('2027-01-10T12:00:00');
  const at = launchTime.toISOString();
  const app = await renderApp({
    setUp({ api }) {
      jest.setSystemTime(launchTime);
      api.on('GET /panels', [buildPanel()]);
      api.on('GET /events', { items: [buildEvent({ at })], nextCursor: null });
    },
  });
  await pressControl(/^Corner shop/);
  return app;
}

async function returnToForeground({ platform }: TestApp, absenceMs = HOUR_MS) {
  jest.setSystemTime(Date.now() + absenceMs);
  platform.setAppState('active');
  await advanceTime(UPDATING_NOTICE_DELAY_MS);
}

it('shows no notice after a prompt refetch', async () => {
  await returnToForeground(await openPanel());

  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('marks the cached state while the refetch is slow', async () => {
  const app = await openPanel();
  app.api.deferRoute('GET /panels');

  await returnToForeground(app);

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

it('enables Disarm while a cached disarmed state is unconfirmed', async () => {
  const app = await openPanel();
  app.api.deferRoute('GET /panels');

  await returnToForeground(app);

  expect(screen.getByRole('button', { name: 'Disarm' })).toBeEnabled();
});

it('repeats a failed list request while the socket is up', async () => {
  const app = await openPanel();
  app.api.failRoute('GET /panels', 500, 'internalError');
  await returnToForeground(app);

  app.api.on('GET /panels', [buildPanel({ revision: 2, state: 'armed' })]);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByRole('heading', { name: 'Armed' })).toBeOnTheScreen();
});

it('keeps the time of a stale list when one panel changes', async () => {
  const app = await openPanel();
  app.api.deferRoute('GET /panels');
  await returnToForeground(app);

  app.platform.emitPanelChange(buildPanel({ revision: 2 }));
  await advanceTime();

  expect(screen.getByText(NOTICE)).toHaveTextContent(/12:00/);
});

it('adds the day to a recent event after a day in the background', async () => {
  await returnToForeground(await openPanel(), 24 * HOUR_MS);

  await advanceTime(60_000);

  expect(screen.getByText(/^Yesterday/)).toBeOnTheScreen();
});
