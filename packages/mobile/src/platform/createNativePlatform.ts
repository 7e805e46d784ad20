import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Linking, Platform } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import { network, onNetworkTypeChange } from './network';
import { notifeePresenter } from './notifications/notifeePresenter';
import { notificationSettings } from './notifications/notificationSettings';
import { createPhoneLinks } from './phoneLinks';
import { AndroidPushService } from './push/AndroidPushService';
import { IosPushService } from './push/IosPushService';
import { secureStore } from './secureStore';
import { AndroidTimePicker, IosTimePicker } from './TimePicker';
import type { PlatformServices } from './types';

/** Call once, while the bundle loads: Notifee needs its handlers by then. */
export function createNativePlatform(apiUrl: string): PlatformServices {
  const isIos = Platform.OS === 'ios';
  const operatingSystem = isIos ? 'ios' : 'android';
  const push = isIos
    ? new IosPushService(apiUrl, notifeePresenter)
    : new AndroidPushService(apiUrl, notifeePresenter);
  onNetworkTypeChange(() => push.reconnect());
  return {
    secureStore,
    storage: AsyncStorage,
    push,
    notifications: notificationSettings,
    network,
    links: createPhoneLinks(operatingSystem, url => Linking.openURL(url)),
    device: {
      operatingSystem,
      appVersion: getVersion(),
      // Since iOS 16, getDeviceName() returns only "iPhone".
      deviceName: getModel(),
    },
    setColorScheme: scheme =>
      Appearance.setColorScheme(scheme ?? 'unspecified'),
    TimePicker: isIos ? IosTimePicker : AndroidTimePicker,
  };
}
