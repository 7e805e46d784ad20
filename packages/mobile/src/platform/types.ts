// Native capabilities. The entry point passes their implementations to App.

import type { ComponentType } from 'react';
import type { Notification, ServerEvents } from '../services/types';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export type ConnectionStatus = 'connecting' | 'connected' | 'disconnected';

export interface PushService {
  /** Connects and stays connected until unregister(). Idempotent per token. */
  register(token: string): Promise<void>;
  /** Disconnects and removes every displayed notification. */
  unregister(): Promise<void>;
  /** Calls `listener` once per notification id. */
  onMessage(listener: (notification: Notification) => void): Unsubscribe;
  /**
   * Calls `listener` for each tap, including one that launched the app. After
   * a launch without a tap, calls it for each alarm that is still sounding.
   */
  onOpen(listener: (notification: Notification) => void): Unsubscribe;
  /** A handshake refused as unauthorized is reported as `session.revoked`. */
  onServerEvent<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void
  ): Unsubscribe;
  getConnectionStatus(): ConnectionStatus;
  onConnectionChange(listener: (status: ConnectionStatus) => void): Unsubscribe;
  /** Removes a displayed notification, which stops its sound. */
  dismissNotification(notificationId: string): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** A field is null where the operating system has no such setting. */
export interface AlarmReadiness {
  isAlarmChannelEnabled: boolean | null;
  isAlarmVolumeMuted: boolean | null;
  canBypassDoNotDisturb: boolean | null;
  isBatteryOptimized: boolean | null;
}

export interface NotificationSettings {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getAlarmReadiness(): Promise<AlarmReadiness>;
  openSettings(
    page: 'notifications' | 'alarmChannel' | 'volume' | 'battery'
  ): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current value, then on each change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Each method rejects when no installed app handles the link. */
export interface PhoneLinks {
  openDialer(phoneNumber: string): Promise<void>;
  openTextMessage(phoneNumber: string, body: string): Promise<void>;
}

export interface DeviceInfo {
  operatingSystem: 'android' | 'ios';
  appVersion: string;
  deviceName: string;
}

export interface TimePickerProps {
  /** HH:mm */
  value: string;
  label: string;
  onChange: (value: string) => void;
}

export interface PlatformServices {
  /** Encrypted. Each method rejects when the keystore is unavailable. */
  secureStore: KeyValueStore;
  /** Not encrypted: never holds a token or a panel password. */
  storage: KeyValueStore;
  push: PushService;
  notifications: NotificationSettings;
  network: NetworkStatus;
  links: PhoneLinks;
  device: DeviceInfo;
  /** Themes the keyboard, dialogs and system bars. Null follows the phone. */
  setColorScheme: (scheme: 'light' | 'dark' | null) => void;
  TimePicker: ComponentType<TimePickerProps>;
}
