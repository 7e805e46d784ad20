// An alarm can arrive in the middle of any other task.

import {
  buildCommand,
  buildPanel,
  buildUser,
  INTRUSION,
  PANEL_ID,
} from '../../test/fixtures';
import { advanceTime, type TestApp } from '../../test/render';
import {
  pressControl,
  queryHeading,
  renderApp,
  typeText,
} from '../../test/renderApp';

const OTHER_PANEL = buildPanel({ id: 'panel-2', name: 'Home', state: 'armed' });

function renderPanels() {
  return renderApp({
    setUp: ({ api }) =>
      api.on('GET /panels', [buildPanel({ state: 'armed' }), OTHER_PANEL]),
  });
}

async function raiseAlarm({ platform }: TestApp) {
  platform.emitNotification({ ...INTRUSION, panelId: PANEL_ID });
  await advanceTime();
}

describe('during pairing', () => {
  async function acknowledgeBelowAlert() {
    const app = await renderPanels();
    const command = buildCommand({ type: 'pair', panelId: null });
    app.api.on('POST /panels', command);
    app.api.on('GET /panels/panel-3', buildPanel({ id: 'panel-3' }));
    await pressControl('Add or join a panel');
    await pressControl(/^Add panel/);
    await typeText('Name', 'Workshop');
    await typeText('SIM number', '+447400123471');
    await typeText('Panel password', '0888');
    await pressControl('Add panel');
    await raiseAlarm(app);
    app.platform.emitServerEvent('command.changed', {
      ...command,
      status: 'acked',
      panelId: 'panel-3',
    });
    await advanceTime();
  }

  it('keeps the alert when the new panel acknowledges', async () => {
    await acknowledgeBelowAlert();

    expect(queryHeading('Intrusion')).toBeOnTheScreen();
  });

  it('opens the new panel after the alert closes', async () => {
    await acknowledgeBelowAlert();

    await pressControl('Close');

    expect(queryHeading('Disarmed')).toBeOnTheScreen();
  });
});

it('keeps the alert when a save completes below it', async () => {
  const app = await renderPanels();
  const respond = app.api.deferRoute('PATCH /account');
  await pressControl('Account');
  await pressControl(/^Display name/);
  await typeText('Your name', 'Robin');
  await pressControl('Save');
  await raiseAlarm(app);

  respond(buildUser({ displayName: 'Robin' }));
  await advanceTime();

  expect(queryHeading('Intrusion')).toBeOnTheScreen();
});

describe('with the PIN pad open', () => {
  async function interruptDisarm(panelName: RegExp) {
    const app = await renderPanels();
    await pressControl(panelName);
    await pressControl('Disarm');
    await raiseAlarm(app);
  }

  it('closes the PIN pad of another panel', async () => {
    await interruptDisarm(/^Home/);

    expect(queryHeading('Intrusion')).toBeOnTheScreen();
  });

  it('keeps the PIN pad of the alarming panel', async () => {
    await interruptDisarm(/^Corner shop/);

    expect(queryHeading('Panel password')).toBeOnTheScreen();
  });
});
