import { screen } from '@testing-library/react-native';
import { COMMANDS_ROUTE } from '../../../../test/fakeApi';
import { buildCommand } from '../../../../test/fixtures';
import { openPanelScreen } from '../../../../test/openPanelScreen';
import { pressControl } from '../../../../test/renderApp';
import type { Panel } from '../../../services/types';

const DISARM_FIRST = 'Disarm the panel before upgrading.';

function openFirmware(panel: Partial<Panel> = {}) {
  return openPanelScreen('Firmware', {
    panel: { firmwareAvailable: '2.5.0', ...panel },
    setUp: ({ api }) =>
      api.on(COMMANDS_ROUTE, buildCommand({ type: 'firmware' })),
  });
}

it.each<[Partial<Panel>, string]>([
  [{ state: 'armed' }, DISARM_FIRST],
  [{ state: 'exitDelay' }, DISARM_FIRST],
  [{ powerSource: 'backup' }, 'Restore mains power before upgrading.'],
])('refuses an upgrade for %j', async (panel, message) => {
  const { api } = await openFirmware(panel);
  await pressControl('Upgrade');
  expect(screen.getByText(message)).toBeVisible();
  expect(api.getRequests(COMMANDS_ROUTE)).toEqual([]);
});

it('removes the refusal after a disarm', async () => {
  const app = await openFirmware({ state: 'armed' });
  await pressControl('Upgrade');
  await app.changePanel({ state: 'disarmed' });
  expect(screen.queryByText(DISARM_FIRST)).toBeNull();
});

it('sends the upgrade command', async () => {
  const { api } = await openFirmware();
  await pressControl('Upgrade');
  expect(api.getRequests(COMMANDS_ROUTE)[0]?.body).toEqual({
    type: 'firmware',
    commandText: '0888 FIRMWARE',
  });
});

it('shows progress in place of Upgrade', async () => {
  await openFirmware({ firmwareStatus: 'downloading' });
  expect(screen.getByText('In progress')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

it('offers Upgrade again after a failure', async () => {
  await openFirmware({ firmwareStatus: 'failed' });
  expect(screen.getByText('Upgrade failed')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeEnabled();
});
