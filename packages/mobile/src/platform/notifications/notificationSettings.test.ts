import { setUpPhone } from '../../../test/nativeModules';
import type { NotificationSettings } from '../types';

const ALARM_CHANNEL = {
  importance: 4,
  soundURI: 'android.resource://com.wardline.app/raw/alarm',
  bypassDnd: false,
};

let phone: ReturnType<typeof setUpPhone>;
let settings: NotificationSettings;

function setUpSettings(operatingSystem: 'android' | 'ios') {
  phone = setUpPhone(operatingSystem);
  settings = jest.requireActual('./notificationSettings').notificationSettings;
}

function setNativeSettings(nativeSettings: object) {
  phone.NotifeeApiModule.getNotificationSettings.mockResolvedValue(
    nativeSettings
  );
}

describe('on Android', () => {
  beforeEach(() => setUpSettings('android'));

  it('reports DENIED as undetermined before the first request', async () => {
    setNativeSettings({ authorizationStatus: 0 });
    expect(await settings.getPermission()).toBe('undetermined');
  });

  it('reports denied after a refused request', async () => {
    setNativeSettings({ authorizationStatus: 0 });
    expect(await settings.requestPermission()).toBe('denied');
  });

  it('reads readiness from the alarm channel and the battery setting', async () => {
    phone.NotifeeApiModule.getChannel.mockResolvedValue(ALARM_CHANNEL);
    phone.NotifeeApiModule.isBatteryOptimizationEnabled.mockResolvedValue(true);
    expect(await settings.getAlarmReadiness()).toEqual({
      isAlarmChannelEnabled: true,
      isAlarmVolumeMuted: false,
      canBypassDoNotDisturb: false,
      isBatteryOptimized: true,
    });
  });

  it('reports a muted alarm volume', async () => {
    phone.AlarmDelivery.isAlarmVolumeMuted.mockResolvedValue(true);
    expect((await settings.getAlarmReadiness()).isAlarmVolumeMuted).toBe(true);
  });

  it.each([
    ['is blocked', { importance: 0 }],
    ['is set to silent', { importance: 2 }],
    ['has no sound', { soundURI: undefined }],
  ])(
    'reports an alarm channel that %s as disabled',
    async (_title, changes) => {
      phone.NotifeeApiModule.getChannel.mockResolvedValue({
        ...ALARM_CHANNEL,
        ...changes,
      });
      expect((await settings.getAlarmReadiness()).isAlarmChannelEnabled).toBe(
        false
      );
    }
  );

  it('reports no channel settings on Android 7', async () => {
    phone.NotifeeApiModule.ANDROID_API_LEVEL = 24;
    expect(await settings.getAlarmReadiness()).toMatchObject({
      isAlarmChannelEnabled: null,
      canBypassDoNotDisturb: null,
    });
  });

  it.each([
    ['notifications', null],
    ['alarmChannel', 'alarms'],
  ] as const)(
    'opens the %s page with channel id %s',
    async (page, channelId) => {
      await settings.openSettings(page);
      expect(
        phone.NotifeeApiModule.openNotificationSettings
      ).toHaveBeenCalledWith(channelId);
    }
  );

  it('opens the sound settings for the volume page', async () => {
    await settings.openSettings('volume');
    expect(phone.Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.SOUND_SETTINGS'
    );
  });

  it('opens the battery optimisation page', async () => {
    await settings.openSettings('battery');
    expect(
      phone.NotifeeApiModule.openBatteryOptimizationSettings
    ).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => setUpSettings('ios'));

  it.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [1, 'granted'],
  ])(
    'maps authorization status %i to %s',
    async (authorizationStatus, expected) => {
      setNativeSettings({ authorizationStatus });
      expect(await settings.getPermission()).toBe(expected);
    }
  );

  it('reports disabled sounds as a disabled alarm channel', async () => {
    setNativeSettings({ authorizationStatus: 1, ios: { sound: 0 } });
    expect((await settings.getAlarmReadiness()).isAlarmChannelEnabled).toBe(
      false
    );
  });

  it("opens the app's page in Settings", async () => {
    await settings.openSettings('notifications');
    expect(phone.Linking.openSettings).toHaveBeenCalled();
  });
});
