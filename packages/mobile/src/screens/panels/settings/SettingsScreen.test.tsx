import { fireEvent, screen } from '@testing-library/react-native';
import { COMMANDS_ROUTE } from '../../../../test/fakeApi';
import { buildCommand, buildPanel, PANEL_ID } from '../../../../test/fixtures';
import { openPanelScreen } from '../../../../test/openPanelScreen';
import { advanceTime } from '../../../../test/render';
import { pressControl, typeText } from '../../../../test/renderApp';

const EXIT_DELAY = 'Exit delay (seconds)';
const ENTRY_DELAY = 'Entry delay (seconds)';
const SAVED = 'Saved on the panel.';

function openSettings() {
  return openPanelScreen('Settings', {
    setUp: ({ api }) =>
      api.on(COMMANDS_ROUTE, buildCommand({ type: 'settings' })),
  });
}

async function saveExitDelay(text: string) {
  const app = await openSettings();
  await typeText(EXIT_DELAY, text);
  await pressControl('Save');
  return app;
}

describe('saving', () => {
  it('sends only the changed settings', async () => {
    const { api } = await saveExitDelay('60');
    expect(api.getRequests(COMMANDS_ROUTE)[0]?.body).toEqual({
      type: 'settings',
      commandText: '0888 SETTINGS',
      payload: { exitDelaySec: 60 },
    });
  });

  it('refuses a delay over 255 without a request', async () => {
    const { api } = await saveExitDelay('256');
    expect(
      screen.getByText('Enter a whole number from 0 to 255.')
    ).toBeVisible();
    expect(api.getRequests(COMMANDS_ROUTE)).toEqual([]);
  });

  it('says saved only after the acknowledgement', async () => {
    const app = await saveExitDelay('60');
    expect(screen.queryByText(SAVED)).toBeNull();
    await app.changePanel({ exitDelaySec: 60 });
    await app.resolveCommand('settings', 'acked');
    expect(screen.getByText(SAVED)).toBeVisible();
  });

  it('keeps an edit that the panel never acknowledges', async () => {
    const app = await saveExitDelay('60');
    await app.resolveCommand('settings', 'timedOut');
    expect(screen.getByText('Not saved')).toBeVisible();
    expect(screen.getByLabelText(EXIT_DELAY)).toHaveDisplayValue('60');
  });

  it('replaces the error when the acknowledgement comes late', async () => {
    const app = await saveExitDelay('60');
    await app.resolveCommand('settings', 'timedOut');
    await app.changePanel({ exitDelaySec: 60 });
    expect(screen.queryByText('Not saved')).toBeNull();
    expect(screen.getByText(SAVED)).toBeVisible();
  });

  it('follows a later change to a field that was saved', async () => {
    const app = await saveExitDelay('060');
    await app.changePanel({ exitDelaySec: 60 });
    await app.resolveCommand('settings', 'acked');
    await app.changePanel({ exitDelaySec: 90 });
    expect(screen.getByLabelText(EXIT_DELAY)).toHaveDisplayValue('90');
  });
});

it('keeps an edit while another owner changes a different field', async () => {
  const app = await openSettings();
  await typeText(EXIT_DELAY, '60');
  await app.changePanel({ entryDelaySec: 10 });
  expect(screen.getByLabelText(EXIT_DELAY)).toHaveDisplayValue('60');
  expect(screen.getByLabelText(ENTRY_DELAY)).toHaveDisplayValue('10');
});

it('warns only about an entry delay over 45 seconds', async () => {
  await openSettings();
  await typeText(ENTRY_DELAY, '45');
  expect(screen.queryByText(/gives an intruder/)).toBeNull();
  await typeText(ENTRY_DELAY, '46');
  expect(screen.getByText(/gives an intruder 46 seconds/)).toBeVisible();
});

it('sends a timezone chosen by search', async () => {
  const { api } = await openSettings();
  await pressControl(/^Timezone/);
  await typeText('Search', 'berlin');
  await pressControl(/^Berlin/);
  await pressControl('Save');
  expect(api.getRequests(COMMANDS_ROUTE)[0]?.body).toMatchObject({
    payload: { timezone: 'Europe/Berlin' },
  });
});

it('saves a zone name and returns to Settings', async () => {
  const zones = [{ zone: 3, name: 'Kitchen window' }];
  const route = `PUT /panels/${PANEL_ID}/zones`;
  const { api } = await openSettings();
  api.on(route, buildPanel({ revision: 2, zones }));
  await pressControl(/^Zone names/);
  await pressControl('Add zone');
  await typeText('Zone', '3');
  await typeText('Name', ' Kitchen window ');
  await pressControl('Save');

  expect(api.getRequests(route)[0]?.body).toEqual({ zones });
  expect(
    screen.getByRole('button', { name: 'Zone names, 1 zone' })
  ).toBeVisible();
});

it('explains the keypad step and keeps the input when reconnecting fails', async () => {
  const { api } = await openSettings();
  api.on(
    `POST /panels/${PANEL_ID}/pairing`,
    buildCommand({ type: 'pair', status: 'failed', error: 'notInPairingMode' })
  );
  await pressControl(/^Reconnect panel/);
  await typeText('Panel password', '0888');
  await pressControl('Reconnect');

  expect(screen.getByText(/already paired. Start pairing mode/)).toBeVisible();
  expect(screen.getByLabelText('Panel password')).toHaveDisplayValue('0888');
});

it('returns to Panels after deletion, even with unsaved edits', async () => {
  const { api } = await openSettings();
  api.on(`DELETE /panels/${PANEL_ID}`);
  await typeText(EXIT_DELAY, '60');
  await pressControl('Delete panel');
  fireEvent.press(screen.getByRole('button', { name: 'Delete panel' }));
  await advanceTime();
  expect(screen.getByText('No panels yet')).toBeVisible();
});
