import { screen } from '@testing-library/react-native';
import { API_URL, COMMANDS_ROUTE } from '../../../test/fakeApi';
import {
  buildCommand,
  buildEvent,
  buildPanel,
  INTRUSION,
} from '../../../test/fixtures';
import { createMockPresenter } from '../../../test/pushServer';
import { advanceTime } from '../../../test/render';
import { pressControl, queryHeading, renderApp } from '../../../test/renderApp';
import { SocketPushService } from '../../platform/push/SocketPushService';
import type { Notification, Panel, PanelEvent } from '../../services/types';

const BEFORE_ALARM = '2027-01-10T11:00:00.000Z';
const AFTER_ALARM = '2027-01-10T12:02:00.000Z';
const ALARM = {
  ...INTRUSION,
  id: 'alarm-1',
  at: '2027-01-10T12:00:00.000Z',
  timezone: 'Europe/London',
};

interface Scenario {
  notification?: Partial<Notification>;
  panel?: Partial<Panel>;
  events?: PanelEvent[];
  trigger?: 'emitNotification' | 'openNotification';
}

async function raiseAlarm({
  notification,
  panel,
  events = [],
  trigger = 'emitNotification',
}: Scenario = {}) {
  const app = await renderApp({
    hasPassword: true,
    setUp({ api }) {
      api.on('GET /panels', [buildPanel({ state: 'alarm', ...panel })]);
      api.on('GET /events', { items: events, nextCursor: null });
      api.on(COMMANDS_ROUTE, buildCommand({ type: 'disarm' }));
    },
  });
  app.platform[trigger]({ ...ALARM, ...notification });
  await advanceTime();
  return app;
}

describe('opening', () => {
  it.each(['emitNotification', 'openNotification'] as const)(
    'shows the zone after %s',
    async trigger => {
      await raiseAlarm({ trigger });

      expect(screen.getByText('Zone 3 · Kitchen window')).toBeOnTheScreen();
    }
  );

  it('opens at launch for an alarm that is still sounding', async () => {
    const presenter = createMockPresenter();
    presenter.getLoopingAlarms.mockResolvedValue([ALARM]);
    const push = new SocketPushService(API_URL, presenter);

    await renderApp({
      setUp({ platform }) {
        platform.push.onOpen = listener => push.onOpen(listener);
      },
    });

    expect(screen.getByText('Zone 3 · Kitchen window')).toBeOnTheScreen();
  });

  it('opens for the tap that launched the app', async () => {
    await renderApp({
      setUp({ platform }) {
        jest.spyOn(platform.push, 'onOpen').mockImplementationOnce(listener => {
          listener(ALARM);
          return jest.fn();
        });
      },
    });

    expect(queryHeading('Intrusion')).toBeOnTheScreen();
  });

  it('opens one alert when an incoming alarm is also tapped', async () => {
    const { platform } = await raiseAlarm();
    platform.openNotification(ALARM);

    await pressControl('Close');

    expect(queryHeading('Intrusion')).toBeNull();
  });

  it('keeps the alert of another panel below a newer one', async () => {
    const { platform } = await raiseAlarm();
    platform.emitNotification({
      ...ALARM,
      id: 'alarm-2',
      panelId: 'panel-2',
      zone: 7,
    });
    await advanceTime();

    await pressControl('Close');

    expect(screen.getByText('Zone 3 · Kitchen window')).toBeOnTheScreen();
  });

  it('titles a tamper alarm as such', async () => {
    await raiseAlarm({ notification: { type: 'tamper', zone: null } });

    expect(queryHeading('Tamper')).toBeOnTheScreen();
  });

  it('titles a test alarm as such', async () => {
    await raiseAlarm({ notification: { type: 'test', panelId: null } });

    expect(queryHeading('Test alarm')).toBeOnTheScreen();
  });

  it('offers no Disarm for a test alarm', async () => {
    await raiseAlarm({ notification: { type: 'test', panelId: null } });

    expect(queryHeading('Test alarm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Disarm' })).toBeNull();
  });

  it('does not interrupt the user for a power notice', async () => {
    await raiseAlarm({ notification: { type: 'powerLost' } });

    expect(queryHeading('Panels')).toBeOnTheScreen();
  });

  it('opens Panel home when a power notice is tapped', async () => {
    await raiseAlarm({
      notification: { type: 'powerLost' },
      trigger: 'openNotification',
    });

    expect(queryHeading('Recent events')).toBeOnTheScreen();
  });
});

describe('notification sound', () => {
  it('continues until the user reacts', async () => {
    const { platform } = await raiseAlarm();

    expect(platform.push.dismissNotification).not.toHaveBeenCalled();
  });

  it.each(['Disarm', 'Call panel', 'Close'])('stops on %s', async name => {
    const { platform } = await raiseAlarm();

    await pressControl(name);

    expect(platform.push.dismissNotification).toHaveBeenCalledWith('alarm-1');
  });

  it('stops for every alarm that the alert showed', async () => {
    const { platform } = await raiseAlarm();
    platform.emitNotification({ ...ALARM, id: 'alarm-2' });
    await advanceTime();

    await pressControl('Close');

    expect(platform.push.dismissNotification).toHaveBeenCalledWith('alarm-1');
    expect(platform.push.dismissNotification).toHaveBeenCalledWith('alarm-2');
  });
});

describe('actions', () => {
  it('sends a disarm command', async () => {
    const { api } = await raiseAlarm();

    await pressControl('Disarm');

    expect(api.getRequests(COMMANDS_ROUTE)[0]?.body).toMatchObject({
      commandText: '0888 DISARM',
    });
  });

  it('opens the dialer with the SIM number', async () => {
    const { platform } = await raiseAlarm();

    await pressControl('Call panel');

    expect(platform.links.openDialer).toHaveBeenCalledWith('+447400123470');
  });

  it('shows the SIM number when the phone has no dialer', async () => {
    const { platform } = await raiseAlarm();
    platform.links.openDialer.mockRejectedValue(new Error('No dialer'));

    await pressControl('Call panel');

    expect(screen.getByText(/\+44 7400 123470/)).toBeOnTheScreen();
  });

  it('offers the text fallback while offline', async () => {
    const { platform } = await raiseAlarm();
    platform.setOnline(false);

    await pressControl('Disarm');

    expect(screen.getByText(/^Send by text from this phone/)).toBeOnTheScreen();
  });
});

describe('outcome', () => {
  it('says who has already disarmed', async () => {
    await raiseAlarm({
      panel: { state: 'disarmed', lastSeenAt: AFTER_ALARM },
      events: [
        buildEvent({ type: 'disarmed', actorName: 'Alex', at: AFTER_ALARM }),
      ],
    });

    expect(screen.getByText(/^Disarmed by Alex at/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Disarm' })).toBeNull();
  });

  it('says that the panel was armed again after the disarm', async () => {
    await raiseAlarm({
      panel: { state: 'armed', lastSeenAt: AFTER_ALARM },
      events: [
        buildEvent({ type: 'disarmed', actorName: 'Alex', at: AFTER_ALARM }),
      ],
    });

    expect(
      screen.getByText(/^Disarmed by Alex at .*, then armed again$/)
    ).toBeOnTheScreen();
  });

  it('ignores a disarm from before the alarm', async () => {
    await raiseAlarm({
      panel: { state: 'disarmed', lastSeenAt: BEFORE_ALARM },
      events: [buildEvent({ type: 'disarmed', at: BEFORE_ALARM })],
    });

    expect(screen.queryByText(/disarmed/i)).toBeNull();
    expect(screen.getByRole('button', { name: 'Disarm' })).toBeEnabled();
  });

  it('does not claim a disarm while a later alarm is sounding', async () => {
    await raiseAlarm({
      events: [buildEvent({ type: 'disarmed', at: AFTER_ALARM })],
    });

    expect(screen.queryByText(/disarmed/i)).toBeNull();
  });
});

describe('a panel that is not in the cached list', () => {
  function raiseOtherAlarm() {
    return raiseAlarm({ notification: { panelId: 'panel-2' } });
  }

  it('counts as removed while the list is current', async () => {
    await raiseOtherAlarm();

    expect(screen.getByText(/no longer in your list/)).toBeOnTheScreen();
  });

  it('explains the text to send by hand while offline', async () => {
    const { platform } = await raiseOtherAlarm();
    platform.setOnline(false);

    await pressControl('Disarm');

    expect(screen.getByText(/password, a space and DISARM/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Send by text/)).toBeNull();
  });
});
