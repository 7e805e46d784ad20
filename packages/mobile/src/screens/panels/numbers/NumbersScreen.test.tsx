import { screen } from '@testing-library/react-native';
import { buildCommand, PANEL_ID } from '../../../../test/fixtures';
import { openPanelScreen } from '../../../../test/openPanelScreen';
import { advanceTime } from '../../../../test/render';
import { pressControl, typeText } from '../../../../test/renderApp';
import type { ContactNumber } from '../../../services/types';

const PATH = `/panels/${PANEL_ID}/numbers`;
const SAM: ContactNumber = {
  kind: 'sms',
  slot: 2,
  number: '+31612345678',
  label: 'Sam',
};
const CAFE: ContactNumber = {
  kind: 'sms',
  slot: 1,
  number: '+31687654321',
  label: 'Café ☕',
};

function openNumbers(numbers: ContactNumber[] | null) {
  return openPanelScreen('Numbers', {
    setUp({ api }) {
      api.on(`GET ${PATH}`, { numbers });
      api.on(`PUT ${PATH}`, buildCommand({ type: 'numbers' }));
    },
  });
}

async function addNumber(list: string, number: string, label = '') {
  await pressControl(`Add ${list} number`);
  await typeText('Phone number', number);
  await typeText('Label', label);
  await pressControl('Done');
}

async function saveNewNumber() {
  const app = await openNumbers([SAM]);
  await addNumber('text message', '0031 6 8765 4321', CAFE.label);
  await pressControl('Save');
  return app;
}

it('disables Add for a list of five', async () => {
  await openNumbers(
    [1, 2, 3, 4, 5].map(slot => ({
      kind: 'alarmCall',
      slot,
      number: `+3161234567${slot}`,
      label: '',
    }))
  );
  expect(screen.getByLabelText('Add alarm call number')).toBeDisabled();
  expect(screen.getByLabelText('Add text message number')).toBeEnabled();
});

it('rejects a duplicate in the same list', async () => {
  await openNumbers([SAM]);
  await addNumber('text message', '+31 6 1234 5678');
  expect(screen.getByText('Number already stored.')).toBeVisible();
});

it('accepts a number from the other list', async () => {
  await openNumbers([SAM]);
  await addNumber('alarm call', SAM.number);
  expect(screen.getAllByText('1 of 5')).toHaveLength(2);
});

it('sends a new number in the first free slot', async () => {
  const { api } = await saveNewNumber();
  expect(api.getRequests(`PUT ${PATH}`)[0]?.body).toEqual({
    numbers: [CAFE, SAM],
    commandText: '0888 NUMBERS',
  });
});

it('sends the lists without a cleared slot', async () => {
  const { api } = await openNumbers([CAFE, SAM]);
  await pressControl(/^Sam/);
  await pressControl('Clear slot');
  await pressControl('Save');
  expect(api.getRequests(`PUT ${PATH}`)[0]?.body).toMatchObject({
    numbers: [CAFE],
  });
});

it('keeps an unacknowledged number, marked as unsaved', async () => {
  const app = await saveNewNumber();
  await app.resolveCommand('numbers', 'timedOut');
  expect(screen.getByText('Not saved')).toBeVisible();
  expect(screen.getByLabelText(/^Café ☕.*Unsaved$/)).toBeVisible();
});

it('shows a late acknowledgement without a refresh', async () => {
  const app = await saveNewNumber();
  await app.resolveCommand('numbers', 'timedOut');
  app.api.on(`GET ${PATH}`, { numbers: [SAM, CAFE] });
  app.platform.emitServerEvent('panel.invalidated', {
    panelId: PANEL_ID,
    resource: 'numbers',
  });
  await advanceTime();
  expect(screen.getByText('Saved on the panel.')).toBeVisible();
  expect(screen.queryByText('Unsaved')).toBeNull();
});

it('shows no empty list before the import', async () => {
  await openNumbers(null);
  expect(screen.getByText('Reading from the panel…')).toBeVisible();
  expect(screen.queryByText('0 of 5')).toBeNull();
});
