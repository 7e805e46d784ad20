import { screen } from '@testing-library/react-native';
import { COMMANDS_ROUTE } from '../../../test/fakeApi';
import {
  buildCommand,
  buildEvent,
  buildPanel,
  PANEL_ID,
} from '../../../test/fixtures';
import { advanceTime } from '../../../test/render';
import { pressControl, renderApp } from '../../../test/renderApp';
import type { Panel } from '../../services/types';
import * as progressMessage from './arming/useProgressMessage';

const OWNER_LINKS = /^(Settings|Schedules|Numbers|Members|Firmware)/;

async function openPanel(overrides: Partial<Panel> = {}, hasPassword = true) {
  const events = [
    buildEvent({ id: 'event-2', type: 'disarmed', actorName: 'Sam' }),
    buildEvent({ type: 'intrusion', zone: 3, source: 'panel' }),
  ];
  const app = await renderApp({
    hasPassword,
    setUp({ api }) {
      api.on('GET /panels', [buildPanel(overrides)]);
      api.on('GET /events', { items: events, nextCursor: null });
      api.on(COMMANDS_ROUTE, buildCommand());
    },
  });
  await pressControl(/^Corner shop/);
  return app;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

async function enterDigits(digits: string) {
  for (const digit of digits) {
    await pressControl(digit);
  }
}

describe('arming', () => {
  it('keeps the reported state while a command is in flight', async () => {
    await openPanel();

    await pressControl('Arm');

    expect(screen.getByRole('heading', { name: 'Disarmed' })).toBeOnTheScreen();
    expect(getButton('Arm')).toBeBusy();
    expect(getButton('Disarm')).toBeDisabled();
  });

  it('names another user whose command is in flight', async () => {
    await openPanel({
      activeCommand: {
        id: 'command-2',
        type: 'arm',
        userId: 'user-2',
        userName: 'Alex',
        expiresAt: buildCommand().expiresAt,
      },
    });

    expect(screen.getByText('Alex is arming this panel…')).toBeOnTheScreen();
  });

  it('clears a timeout message when the panel reports a new state', async () => {
    const { api, platform } = await openPanel();
    api.on(COMMANDS_ROUTE, buildCommand({ status: 'timedOut' }));
    await pressControl('Arm');
    expect(screen.getByText(/^Panel did not answer/)).toBeOnTheScreen();

    platform.emitServerEvent('panel.changed', {
      serverTime: new Date().toISOString(),
      panel: buildPanel({ revision: 2, state: 'armed' }),
    });
    await advanceTime();

    expect(screen.queryByText(/^Panel did not answer/)).toBeNull();
  });

  it('offers to disarm by text while offline', async () => {
    const { platform } = await openPanel({ state: 'armed' });
    platform.setOnline(false);

    await pressControl('Disarm');
    await pressControl('Send by text from this phone instead');

    expect(platform.links.openTextMessage).toHaveBeenCalledWith(
      '+447400123470',
      '0888 DISARM'
    );
  });
});

describe('countdown', () => {
  async function startExitDelay(serverOffsetMs = 0) {
    const { platform } = await openPanel();
    const serverTime = Date.now() + serverOffsetMs;
    platform.emitServerEvent('panel.changed', {
      serverTime: new Date(serverTime).toISOString(),
      panel: buildPanel({
        revision: 2,
        state: 'exitDelay',
        delayEndsAt: new Date(serverTime + 30_000).toISOString(),
      }),
    });
    await advanceTime();
  }

  it('uses the server clock when the phone clock is wrong', async () => {
    await startExitDelay(3_600_000);

    await advanceTime(7_200);

    expect(screen.getByLabelText('23 seconds left')).toBeOnTheScreen();
  });

  it('waits for the panel instead of showing Armed at zero', async () => {
    await startExitDelay();

    await advanceTime(31_000);

    expect(screen.getByText('Waiting for the panel to confirm…')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Exit delay' })).toBeVisible();
  });

  it('does not re-render the hero card on a tick', async () => {
    // PanelHero calls this hook on every render.
    const heroRender = jest.spyOn(progressMessage, 'useProgressMessage');
    await startExitDelay();
    expect(heroRender).toHaveBeenCalled();
    heroRender.mockClear();

    await advanceTime(5_000);

    expect(heroRender).not.toHaveBeenCalled();
  });
});

describe('PIN pad', () => {
  it('sends the entered password with its leading zero', async () => {
    const { api } = await openPanel({}, false);
    await pressControl('Arm');

    await enterDigits('0888');
    await pressControl('Continue');

    expect(api.getRequests(COMMANDS_ROUTE)[0]?.body).toMatchObject({
      commandText: '0888 ARM',
    });
  });

  it('cannot submit fewer than four digits', async () => {
    await openPanel({}, false);
    await pressControl('Arm');

    await enterDigits('0888');
    await pressControl('Delete last digit');

    expect(getButton('Continue')).toBeDisabled();
  });

  it('asks again when the panel rejects the password', async () => {
    const { api } = await openPanel();
    api.on(
      COMMANDS_ROUTE,
      buildCommand({ status: 'failed', error: 'wrongPassword' })
    );

    await pressControl('Arm');

    expect(screen.getByText(/rejected that password/)).toBeOnTheScreen();
  });

  it('lets a member update the stored password', async () => {
    const { api } = await openPanel({ role: 'member' });
    await pressControl('Update panel password');
    await enterDigits('4321');
    await pressControl('Save password');

    await pressControl('Arm');

    expect(api.getRequests(COMMANDS_ROUTE)[0]?.body).toMatchObject({
      commandText: '4321 ARM',
    });
  });
});

describe('status', () => {
  it('shows the backup minutes during a power cut', async () => {
    await openPanel({
      powerSource: 'backup',
      backupMinutesLeft: 440,
      lastSeenAt: new Date().toISOString(),
    });

    expect(screen.getByText(/440 minutes of backup left/)).toBeOnTheScreen();
  });

  it('drops the backup estimate of a panel that stopped answering', async () => {
    await openPanel({
      state: 'unknown',
      powerSource: 'backup',
      backupMinutesLeft: 30,
      lastSeenAt: new Date().toISOString(),
    });

    expect(screen.getByText(/battery may be flat/)).toBeOnTheScreen();
    expect(screen.queryByText(/30 min/)).toBeNull();
  });

  it('drops a backup estimate that has run out', async () => {
    await openPanel({
      powerSource: 'backup',
      backupMinutesLeft: 2,
      lastSeenAt: new Date().toISOString(),
    });
    await advanceTime(3 * 60_000);

    expect(screen.getByText(/battery may be flat/)).toBeOnTheScreen();
  });

  it('names the actor of a recent event', async () => {
    await openPanel({ zones: [{ zone: 3, name: 'Kitchen window' }] });

    expect(screen.getByText('Disarmed by Sam')).toBeOnTheScreen();
  });

  it('names the zone of a recent event', async () => {
    await openPanel({ zones: [{ zone: 3, name: 'Kitchen window' }] });

    expect(screen.getByText('Zone 3 · Kitchen window')).toBeOnTheScreen();
  });

  it.each<[string, Partial<Panel>]>([
    ['SIM credit', { state: 'unknown' }],
    ['No alarm call number', { alarmCallNumberCount: 0 }],
    ['Reconnect panel', { state: 'unknown', isPaired: false }],
  ])('shows the guidance "%s" for %j', async (guidance, overrides) => {
    await openPanel(overrides);

    expect(screen.getByText(guidance)).toBeOnTheScreen();
  });

  it('gives no alarm call guidance before the import', async () => {
    await openPanel({ alarmCallNumberCount: null });

    expect(screen.queryByText('No alarm call number')).toBeNull();
  });
});

describe('access', () => {
  it.each([
    ['owner', 5],
    ['member', 0],
  ] as const)('shows the role %s %d owner links', async (role, linkCount) => {
    await openPanel({ role });

    const links = screen.queryAllByRole('button', { name: OWNER_LINKS });
    expect(links).toHaveLength(linkCount);
  });

  it('returns to Panels after leaving', async () => {
    const { api } = await openPanel({ role: 'member', memberCount: 2 });
    api.on(`DELETE /panels/${PANEL_ID}/membership`);

    await pressControl('Leave panel');
    await pressControl('Leave panel');

    expect(screen.getByText('No panels yet')).toBeOnTheScreen();
  });

  it('explains why the last owner cannot leave', async () => {
    const { api } = await openPanel({ memberCount: 2 });
    api.failRoute(`DELETE /panels/${PANEL_ID}/membership`, 409, 'lastOwner');

    await pressControl('Leave panel');
    await pressControl('Leave panel');

    expect(screen.getByText(/You are the only owner/)).toBeOnTheScreen();
  });

  it('says so when the open panel is removed', async () => {
    const { platform } = await openPanel();

    platform.emitServerEvent('panel.removed', { panelId: PANEL_ID });
    await advanceTime();

    expect(screen.getByText('Panel no longer available')).toBeOnTheScreen();
  });
});
