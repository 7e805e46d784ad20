// PlatformServices in memory. Every method is a Jest mock.

import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState, TextInput, type AppStateStatus } from 'react-native';
import type {
  ConnectionStatus,
  NotificationSettings,
  PhoneLinks,
  PlatformServices,
  PushService,
  TimePickerProps,
} from '../src/platform/types';
import type { Notification, Panel, ServerEvents } from '../src/services/types';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

function createFakeStore() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: jest.fn(async (key: string) => entries.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      entries.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => {
      entries.delete(key);
    }),
    clear: jest.fn(async () => entries.clear()),
  };
}

function TimePicker({ label, value, onChange }: TimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={label}
      value={value}
      onChangeText={onChange}
    />
  );
}

export function createFakePlatform() {
  const emitter = new EventEmitter().setMaxListeners(0);
  let connectionStatus: ConnectionStatus = 'connected';
  let isOnline = true;

  function subscribe<Value>(name: string, listener: (value: Value) => void) {
    emitter.on(name, listener);
    return () => {
      emitter.off(name, listener);
    };
  }

  function emit(name: string, value: unknown) {
    act(() => {
      emitter.emit(name, value);
    });
  }

  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((name, listener) => ({
      remove: subscribe(`appState.${name}`, listener),
    }));

  const push: PushService = {
    register: jest.fn(async () => undefined),
    unregister: jest.fn(async () => undefined),
    dismissNotification: jest.fn(async () => undefined),
    onMessage: listener => subscribe('message', listener),
    onOpen: listener => subscribe('open', listener),
    onServerEvent: (name, listener) => subscribe(name, listener),
    getConnectionStatus: () => connectionStatus,
    onConnectionChange: listener => subscribe('connection', listener),
  };
  const notifications: jest.Mocked<NotificationSettings> = {
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    getAlarmReadiness: jest.fn().mockResolvedValue({
      isAlarmChannelEnabled: true,
      isAlarmVolumeMuted: false,
      canBypassDoNotDisturb: true,
      isBatteryOptimized: false,
    }),
    openSettings: jest.fn().mockResolvedValue(undefined),
  };
  const links: jest.Mocked<PhoneLinks> = {
    openDialer: jest.fn().mockResolvedValue(undefined),
    openTextMessage: jest.fn().mockResolvedValue(undefined),
  };
  const device: PlatformServices['device'] = {
    operatingSystem: 'android',
    appVersion: '1.0.0',
    deviceName: 'Test phone',
  };

  return {
    secureStore: createFakeStore(),
    storage: createFakeStore(),
    push,
    notifications,
    links,
    device,
    setColorScheme: jest.fn(),
    TimePicker,
    network: {
      onChange(listener: (value: boolean) => void) {
        listener(isOnline);
        return subscribe('network', listener);
      },
    },
    emitServerEvent: <Name extends keyof ServerEvents>(
      name: Name,
      payload: ServerEvents[Name]
    ) => emit(name, payload),
    emitPanelChange: (panel: Panel) =>
      emit('panel.changed', { panel, serverTime: new Date().toISOString() }),
    emitNotification: (value: Notification) => emit('message', value),
    openNotification: (value: Notification) => emit('open', value),
    setAppState: (state: AppStateStatus) => emit('appState.change', state),
    setOnline(value: boolean) {
      isOnline = value;
      emit('network', value);
    },
    setConnectionStatus(status: ConnectionStatus) {
      connectionStatus = status;
      emit('connection', status);
    },
  };
}
