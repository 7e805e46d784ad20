// The simulated phone's system settings. They live in localStorage, so a test
// can set them before the page loads or while it runs.

import type {
  AlarmReadiness,
  DeviceInfo,
  NotificationPermission,
} from '../../src/platform/types';

const STORAGE_KEY = 'preview.settings';

export interface PreviewSettings extends AlarmReadiness {
  operatingSystem: DeviceInfo['operatingSystem'];
  deviceName: string;
  permission: NotificationPermission;
  isKeystoreAvailable: boolean;
  canOpenLinks: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  operatingSystem: 'android',
  deviceName: 'Preview phone',
  permission: 'granted',
  isAlarmChannelEnabled: true,
  isAlarmVolumeMuted: false,
  canBypassDoNotDisturb: true,
  isBatteryOptimized: false,
  isKeystoreAvailable: true,
  canOpenLinks: true,
};

export function readPreviewSettings(): PreviewSettings {
  const storedJson = localStorage.getItem(STORAGE_KEY) ?? '{}';
  const overrides = JSON.parse(storedJson) as Partial<PreviewSettings>;
  return { ...DEFAULT_SETTINGS, ...overrides };
}

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  const settings = { ...readPreviewSettings(), ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
