import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { getAlarmDeliveryModule } from '../specs/NativeAlarmDelivery';
import type {
  AlarmReadiness,
  NotificationPermission,
  NotificationSettings,
} from '../types';
import { CHANNEL_IDS } from './channels';

const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.AUTHORIZED:
      return 'granted';
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    default: {
      // Android reports DENIED before the first request too.
      const isFirstRequest =
        Platform.OS === 'android' &&
        (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) === null;
      return isFirstRequest ? 'undetermined' : 'denied';
    }
  }
}

async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermission();
}

async function getAndroidReadiness(): Promise<AlarmReadiness> {
  // null on Android 7, which has no channels.
  const channel = await notifee.getChannel(CHANNEL_IDS.alarm);
  return {
    // A channel below DEFAULT importance, or with no sound, is silent.
    isAlarmChannelEnabled:
      channel &&
      (channel.importance ?? AndroidImportance.NONE) >=
        AndroidImportance.DEFAULT &&
      channel.soundURI !== undefined,
    isAlarmVolumeMuted: await getAlarmDeliveryModule().isAlarmVolumeMuted(),
    canBypassDoNotDisturb: channel && channel.bypassDnd === true,
    isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
  };
}

async function getIosReadiness(): Promise<AlarmReadiness> {
  const { ios } = await notifee.getNotificationSettings();
  return {
    isAlarmChannelEnabled: ios.sound === IOSNotificationSetting.ENABLED,
    // iOS does not expose its silent switch or Focus.
    isAlarmVolumeMuted: null,
    // Notifee does not expose the Time Sensitive setting.
    canBypassDoNotDisturb: null,
    isBatteryOptimized: null,
  };
}

function getAlarmReadiness(): Promise<AlarmReadiness> {
  return Platform.OS === 'ios' ? getIosReadiness() : getAndroidReadiness();
}

export async function isAlarmAudible(): Promise<boolean> {
  const { isAlarmChannelEnabled, isAlarmVolumeMuted } =
    await getAlarmReadiness();
  return isAlarmChannelEnabled !== false && isAlarmVolumeMuted !== true;
}

export const notificationSettings: NotificationSettings = {
  getPermission,
  requestPermission,
  getAlarmReadiness,
  openSettings(page) {
    // Notifee's settings calls do nothing on iOS.
    if (Platform.OS === 'ios') {
      return Linking.openSettings();
    }
    switch (page) {
      case 'notifications':
        return notifee.openNotificationSettings();
      case 'alarmChannel':
        return notifee.openNotificationSettings(CHANNEL_IDS.alarm);
      case 'volume':
        return Linking.sendIntent('android.settings.SOUND_SETTINGS');
      case 'battery':
        return notifee.openBatteryOptimizationSettings();
    }
  },
};
