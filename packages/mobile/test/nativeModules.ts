// Replaces only the native halves of the libraries, so their JavaScript,
// including Notifee's option validation, runs as it does on a phone.

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

function mockResolving(value?: unknown) {
  return jest.fn().mockResolvedValue(value);
}

function createNativeModules() {
  const emitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };
  return {
    AlarmDelivery: {
      showConnectionStatus: mockResolving(),
      stopConnectionService: mockResolving(),
      isAlarmVolumeMuted: mockResolving(false),
    },
    NotifeeApiModule: {
      ...emitterMethods,
      ANDROID_API_LEVEL: 36,
      cancelAllNotificationsWithIds: mockResolving(),
      cancelDisplayedNotifications: mockResolving(),
      displayNotification: mockResolving(),
      getChannel: mockResolving(null),
      getDisplayedNotifications: mockResolving([]),
      getInitialNotification: mockResolving(null),
      getNotificationSettings: mockResolving({
        authorizationStatus: 1,
        ios: { sound: 1 },
      }),
      isBatteryOptimizationEnabled: mockResolving(false),
      isChannelBlocked: mockResolving(false),
      openBatteryOptimizationSettings: mockResolving(),
      openNotificationSettings: mockResolving(),
      requestPermission: mockResolving({}),
    },
    RNEncryptedStorage: {
      getItem: mockResolving(),
      setItem: mockResolving(),
      removeItem: mockResolving(),
      clear: mockResolving(),
    },
    RNCNetInfo: {
      ...emitterMethods,
      configure: jest.fn(),
      getCurrentState: mockResolving({ type: 'wifi', isConnected: true }),
    },
    RNDeviceInfo: { ...emitterMethods, appVersion: '1.2.3', model: 'Pixel 9' },
    SettingsManager: {
      getConstants: () => ({ settings: {} }),
      setValues: jest.fn(),
    },
  };
}

/** Resets the module registry: load the module under test afterwards. */
export function setUpPhone(operatingSystem: 'android' | 'ios') {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
      '@react-native-async-storage/async-storage/jest/async-storage-mock'
    )
  );
  const {
    AppRegistry,
    AppState,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = jest.requireActual<typeof import('react-native')>('react-native');
  const nativeModules = createNativeModules();
  Object.assign(NativeModules, nativeModules);
  Object.assign(Platform, {
    OS: operatingSystem,
    select: (options: Record<string, unknown>) =>
      options[operatingSystem] ?? options.native ?? options.default,
  });
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  return {
    ...nativeModules,
    Linking,
    emitNativeEvent(name: string, payload: object) {
      DeviceEventEmitter.emit(name, payload);
    },
    runHeadlessTask(name: string, data: object = {}) {
      const [, getTask] = registerHeadlessTask.mock.calls.find(
        ([taskName]) => taskName === name
      )!;
      return getTask()(data);
    },
    setAppState(state: 'active' | 'inactive' | 'background') {
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener(state));
    },
  };
}
