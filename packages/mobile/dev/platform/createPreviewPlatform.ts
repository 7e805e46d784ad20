// Browser stand-ins for the phone's services. Render SystemOverlay with them.

import { version } from '../../package.json';
import { createPhoneLinks } from '../../src/platform/phoneLinks';
import { SocketPushService } from '../../src/platform/push/SocketPushService';
import type {
  NetworkStatus,
  NotificationSettings,
  PlatformServices,
} from '../../src/platform/types';
import { bannerPresenter } from './bannerPresenter';
import { createLocalStorageStore } from './localStorageStore';
import { readPreviewSettings, updatePreviewSettings } from './previewSettings';
import { PreviewTimePicker } from './PreviewTimePicker';
import { useSystemUi } from './systemUiStore';

const network: NetworkStatus = {
  onChange(listener) {
    const emitStatus = (): void => listener(navigator.onLine);
    emitStatus();
    window.addEventListener('online', emitStatus);
    window.addEventListener('offline', emitStatus);
    return () => {
      window.removeEventListener('online', emitStatus);
      window.removeEventListener('offline', emitStatus);
    };
  },
};

const notifications: NotificationSettings = {
  getPermission: () => Promise.resolve(readPreviewSettings().permission),
  requestPermission() {
    if (readPreviewSettings().permission === 'undetermined') {
      updatePreviewSettings({ permission: 'granted' });
    }
    return Promise.resolve(readPreviewSettings().permission);
  },
  getAlarmReadiness() {
    const settings = readPreviewSettings();
    const isAndroid = settings.operatingSystem === 'android';
    return Promise.resolve({
      isAlarmChannelEnabled: settings.isAlarmChannelEnabled,
      isAlarmVolumeMuted: isAndroid ? settings.isAlarmVolumeMuted : null,
      canBypassDoNotDisturb: isAndroid ? settings.canBypassDoNotDisturb : null,
      isBatteryOptimized: isAndroid ? settings.isBatteryOptimized : null,
    });
  },
  openSettings() {
    useSystemUi.setState({ isSettingsOpen: true });
    return Promise.resolve();
  },
};

function openUrl(url: string): Promise<void> {
  if (!readPreviewSettings().canOpenLinks) {
    return Promise.reject(new Error('No installed app handles the URL'));
  }
  useSystemUi.setState({ openedUrl: url });
  return Promise.resolve();
}

export function createPreviewPlatform(apiUrl: string): PlatformServices {
  const { operatingSystem, deviceName } = readPreviewSettings();
  const push = new SocketPushService(apiUrl, bannerPresenter);
  network.onChange(() => push.reconnect());
  return {
    secureStore: createLocalStorageStore(
      'secureStore.',
      () => readPreviewSettings().isKeystoreAvailable
    ),
    storage: createLocalStorageStore('storage.'),
    push,
    notifications,
    network,
    links: createPhoneLinks(operatingSystem, openUrl),
    device: { operatingSystem, deviceName, appVersion: version },
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme ?? '';
    },
    TimePicker: PreviewTimePicker,
  };
}
