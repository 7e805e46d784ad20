import { readFileSync } from 'node:fs';
import { INTRUSION } from '../../../test/fixtures';
import { flushPromises, setUpPhone } from '../../../test/nativeModules';
import type { Notification } from '../../services/types';
import type { NotificationPresenter } from '../push/NotificationPresenter';
import { CHANNEL_IDS } from './channels';

const NOTIFEE_EVENT = 'app.notifee.notification-event';
const DISMISSED_EVENT_TYPE = 0;
const PRESS_EVENT_TYPE = 1;
const GROUP_ALERT_SUMMARY = 1;
const ALERT_RATE_LIMIT_MS = 1_000;

let phone: ReturnType<typeof setUpPhone>;
let presenter: NotificationPresenter;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
});

function setUpPresenter(operatingSystem: 'android' | 'ios') {
  phone = setUpPhone(operatingSystem);
  presenter = jest.requireActual('./notifeePresenter').notifeePresenter;
}

/** Resolves to the options that reach Notifee's native module. */
async function displayIntrusion(overrides: Partial<Notification> = {}) {
  await presenter.display({ ...INTRUSION, ...overrides });
  return phone.NotifeeApiModule.displayNotification.mock.lastCall[0];
}

describe('on Android', () => {
  beforeEach(() => setUpPresenter('android'));

  it('loops the sound of an intrusion on the alarm channel', async () => {
    expect((await displayIntrusion()).android).toMatchObject({
      channelId: 'alarms',
      loopSound: true,
    });
  });

  it('plays the sound of a test alarm once', async () => {
    expect((await displayIntrusion({ type: 'test' })).android).toMatchObject({
      channelId: 'alarms',
      loopSound: false,
    });
  });

  it('posts a power cut on the notice channel', async () => {
    const { android } = await displayIntrusion({ type: 'powerLost' });
    expect(android).toMatchObject({ channelId: 'notices', loopSound: false });
  });

  it('opens the app on a tap', async () => {
    const { android } = await displayIntrusion();
    expect(android.pressAction.launchActivity).toBe('default');
  });

  it('escapes HTML in a panel name', async () => {
    const { title } = await displayIntrusion({ panelName: '<b>B&B' });
    expect(title).toBe('Intrusion at &lt;b>B&amp;B');
  });

  it('resolves to false when the permission is denied', async () => {
    phone.NotifeeApiModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 0,
    });
    expect(await presenter.display(INTRUSION)).toBe(false);
  });

  it('resolves to false when the channel is blocked', async () => {
    phone.NotifeeApiModule.isChannelBlocked.mockResolvedValue(true);
    expect(await presenter.display(INTRUSION)).toBe(false);
  });

  it('resolves to true for an audible alarm', async () => {
    expect(await presenter.display(INTRUSION)).toBe(true);
  });

  it('resolves to false when the alarm channel is silent', async () => {
    phone.NotifeeApiModule.getChannel.mockResolvedValue({ importance: 2 });
    expect(await presenter.display(INTRUSION)).toBe(false);
  });

  it('resolves to false when the alarm volume is muted', async () => {
    phone.AlarmDelivery.isAlarmVolumeMuted.mockResolvedValue(true);
    expect(await presenter.display(INTRUSION)).toBe(false);
  });

  it('posts an alarm while the alarm volume is muted', async () => {
    phone.AlarmDelivery.isAlarmVolumeMuted.mockResolvedValue(true);
    expect((await displayIntrusion()).id).toBe(INTRUSION.id);
  });

  it('lists only the displayed alarms whose sound loops', async () => {
    phone.NotifeeApiModule.getDisplayedNotifications.mockResolvedValue([
      { notification: await displayIntrusion() },
      { notification: await displayIntrusion({ id: 'test-1', type: 'test' }) },
      {
        notification: await displayIntrusion({
          id: 'event-2',
          type: 'powerLost',
        }),
      },
      { notification: { title: 'Connected' } },
    ]);
    expect(await presenter.getLoopingAlarms()).toEqual([INTRUSION]);
  });

  it('posts a notice silently while a siren loops', async () => {
    const notification = await displayIntrusion();
    phone.NotifeeApiModule.getDisplayedNotifications.mockResolvedValue([
      { notification },
    ]);
    const { android } = await displayIntrusion({ type: 'powerLost' });
    expect(android).toMatchObject({
      groupId: 'silent',
      groupAlertBehavior: GROUP_ALERT_SUMMARY,
    });
  });

  it("delays an alarm past Android's rate limit after a notice", async () => {
    const { displayNotification } = phone.NotifeeApiModule;
    void presenter.display({ ...INTRUSION, type: 'powerLost' });
    void presenter.display(INTRUSION);
    await jest.advanceTimersByTimeAsync(ALERT_RATE_LIMIT_MS);
    expect(displayNotification).toHaveBeenCalledTimes(1);
    await jest.runAllTimersAsync();
    expect(displayNotification).toHaveBeenCalledTimes(2);
  });

  it('displays an alarm after an earlier display failed', async () => {
    phone.NotifeeApiModule.displayNotification.mockRejectedValueOnce(
      new Error('Native failure')
    );
    await Promise.allSettled([presenter.display(INTRUSION)]);
    expect(await presenter.display(INTRUSION)).toBe(true);
  });

  it('dismisses a notification under the id that displayed it', async () => {
    const { id } = await displayIntrusion();
    await presenter.dismiss(INTRUSION.id);
    const { lastCall } =
      phone.NotifeeApiModule.cancelAllNotificationsWithIds.mock;
    expect(lastCall[0]).toEqual([id]);
  });

  it('uses the channel ids that the native project creates', () => {
    const source = readFileSync(
      'android/app/src/main/java/com/wardline/app/NotificationChannels.kt',
      'utf8'
    );
    const nativeIds = [...source.matchAll(/_CHANNEL_ID = "(\w+)"/g)].map(
      match => match[1]
    );
    expect(nativeIds).toEqual(
      expect.arrayContaining(Object.values(CHANNEL_IDS))
    );
  });
});

describe('on iOS', () => {
  beforeEach(() => setUpPresenter('ios'));

  it('makes an intrusion time-sensitive, with the siren', async () => {
    expect((await displayIntrusion()).ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'alarm.wav',
    });
  });

  it('resolves to false when sounds are disabled', async () => {
    phone.NotifeeApiModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
      ios: { sound: 0 },
    });
    expect(await presenter.display(INTRUSION)).toBe(false);
  });

  it('leaves a panel name unescaped', async () => {
    const { title } = await displayIntrusion({ panelName: 'B&B' });
    expect(title).toBe('Intrusion at B&B');
  });
});

describe('taps', () => {
  let handler: jest.Mock;
  let pressEvent: { type: number; detail: object };

  beforeEach(async () => {
    setUpPresenter('android');
    handler = jest.fn();
    const notification = await displayIntrusion();
    pressEvent = { type: PRESS_EVENT_TYPE, detail: { notification } };
  });

  async function launchFromTap() {
    phone.NotifeeApiModule.getInitialNotification.mockResolvedValue(
      pressEvent.detail
    );
    presenter.setPressHandler(handler);
    await flushPromises();
  }

  it('reports a tap in the foreground', () => {
    presenter.setPressHandler(handler);
    phone.emitNativeEvent(NOTIFEE_EVENT, pressEvent);
    expect(handler.mock.calls).toEqual([[INTRUSION]]);
  });

  it('reports a tap in the background', async () => {
    presenter.setPressHandler(handler);
    await phone.runHeadlessTask(NOTIFEE_EVENT, pressEvent);
    expect(handler.mock.calls).toEqual([[INTRUSION]]);
  });

  it('reports the tap that launched the app', async () => {
    await launchFromTap();
    expect(handler.mock.calls).toEqual([[INTRUSION]]);
  });

  it('reports a launch tap once when its event also arrives', async () => {
    await launchFromTap();
    await phone.runHeadlessTask(NOTIFEE_EVENT, pressEvent);
    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('ignores a dismissal', () => {
    presenter.setPressHandler(handler);
    phone.emitNativeEvent(NOTIFEE_EVENT, {
      ...pressEvent,
      type: DISMISSED_EVENT_TYPE,
    });
    expect(handler).not.toHaveBeenCalled();
  });
});
