import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildCommand, buildPanel, PANEL_ID } from '../../../test/fixtures';
import { advanceTime } from '../../../test/render';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';
import type { Command } from '../../services/types';

const PAIR_COMMAND = buildCommand({ type: 'pair', panelId: null });

async function fillForm() {
  const app = await renderApp();
  app.api.on('POST /panels', PAIR_COMMAND);
  app.api.on(`GET /panels/${PANEL_ID}`, buildPanel());
  await pressControl('Add panel');
  await typeText('Name', 'Corner shop');
  await typeText('SIM number', '0044 7400 123470');
  await typeText('Panel password', '0888');
  return app;
}

async function pairPanel(outcome: Partial<Command>) {
  const { platform } = await fillForm();
  await pressControl('Add panel');
  platform.emitServerEvent('command.changed', { ...PAIR_COMMAND, ...outcome });
  await advanceTime();
}

it('waits for the panel after the form is sent', async () => {
  await fillForm();

  await pressControl('Add panel');

  expect(screen.getByText('Waiting for panel…')).toBeOnTheScreen();
  expect(screen.getByText(/We texted \+44 7400 123470/)).toBeOnTheScreen();
});

it('opens Panel home when the panel acknowledges', async () => {
  await pairPanel({ status: 'acked', panelId: PANEL_ID });

  expect(screen.getByRole('heading', { name: 'Disarmed' })).toBeOnTheScreen();
});

it('keeps the input when the panel does not answer', async () => {
  await pairPanel({ status: 'timedOut' });

  expect(screen.getByText(/^Panel did not answer\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Corner shop');
  expect(screen.getByLabelText('Panel password')).toHaveDisplayValue('0888');
});

it('sends nothing while a field is invalid', async () => {
  const { api } = await fillForm();
  await typeText('Panel password', '088');

  await pressControl('Add panel');

  expect(screen.getByText('Enter 4 to 6 digits.')).toBeOnTheScreen();
  expect(api.getRequests('POST /panels')).toEqual([]);
});

describe('Android back button', () => {
  type Handler = Parameters<typeof BackHandler.addEventListener>[1];
  let handlers: Handler[];

  async function pressBack() {
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    act(() => void [...handlers].reverse().some(handler => handler(event)));
    await advanceTime();
  }

  beforeEach(() => {
    handlers = [];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_name, handler) => {
        handlers.push(handler);
        return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
      });
  });

  afterEach(() => jest.restoreAllMocks());

  it('leaves a filled form only after a confirmation', async () => {
    await fillForm();

    await pressBack();
    await pressControl('Discard changes');

    expect(screen.getByText('No panels yet')).toBeOnTheScreen();
  });

  it('closes an open sheet and stays on the screen', async () => {
    await fillForm();
    await pressBack();

    await pressBack();

    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Corner shop');
  });
});
