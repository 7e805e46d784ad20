import { flushPromises, setUpPhone } from '../../test/nativeModules';
import { startPushServer, type PushServer } from '../../test/pushServer';
import { holdConnection } from './push/holdConnection';
import type { PlatformServices } from './types';

let server: PushServer;
let phone: ReturnType<typeof setUpPhone>;
let platform: PlatformServices;

// The pickers have their own tests. They would load the whole component kit.
jest.mock('./TimePicker', () => ({}));

function setUpPlatform(operatingSystem: 'android' | 'ios') {
  phone = setUpPhone(operatingSystem);
  platform = jest
    .requireActual('./createNativePlatform')
    .createNativePlatform(server.url);
}

beforeEach(async () => {
  server = await startPushServer();
});

afterEach(async () => {
  await platform.push.unregister();
  await server.close();
});

it('describes the device', () => {
  setUpPlatform('android');
  expect(platform.device).toEqual({
    operatingSystem: 'android',
    appVersion: '1.2.3',
    deviceName: 'Pixel 9',
  });
});

it.each([
  ['android', 'sms:+31612345678?body=0888%20DISARM'],
  ['ios', 'sms:+31612345678&body=0888%20DISARM'],
] as const)(
  'opens a text message on %s as %s',
  async (operatingSystem, expectedUrl) => {
    setUpPlatform(operatingSystem);
    await platform.links.openTextMessage('+31612345678', '0888 DISARM');
    expect(phone.Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  }
);

it.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
] as const)('passes the color scheme %s on as %s', (scheme, expectedScheme) => {
  setUpPlatform('android');
  const { Appearance } = jest.requireActual('react-native');
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  platform.setColorScheme(scheme);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it('opens the dialer with a tel: URL', async () => {
  setUpPlatform('android');
  await platform.links.openDialer('+31612345678');
  expect(phone.Linking.openURL).toHaveBeenCalledWith('tel:+31612345678');
});

it('rejects when no app handles a link', async () => {
  setUpPlatform('android');
  jest
    .mocked(phone.Linking.openURL)
    .mockRejectedValue(new Error('No activity'));
  await expect(platform.links.openDialer('+31612345678')).rejects.toThrow(
    'No activity'
  );
});

it('replaces the socket when the network type changes', async () => {
  setUpPlatform('android');
  await Promise.all([
    server.waitForSocket(),
    platform.push.register('token-1'),
  ]);
  phone.emitNativeEvent('netInfo.networkStatusDidChange', {
    type: 'cellular',
    isConnected: true,
  });
  expect((await server.waitForSocket()).connected).toBe(true);
});

describe('when Android starts the service', () => {
  beforeEach(() => setUpPlatform('android'));

  function storeSession() {
    phone.RNEncryptedStorage.getItem.mockResolvedValue(
      JSON.stringify({ token: 'stored-token', userId: 'user-1' })
    );
  }

  it('connects with the stored session', async () => {
    storeSession();
    void holdConnection(platform);
    const socket = await server.waitForSocket();
    expect(socket.handshake.auth).toEqual({ token: 'stored-token' });
  });

  it('keeps the task pending once connected', async () => {
    const onTaskEnd = jest.fn();
    storeSession();
    void holdConnection(platform).then(onTaskEnd);
    await server.waitForSocket();
    expect(onTaskEnd).not.toHaveBeenCalled();
  });

  it('stops the service without a stored session', async () => {
    void holdConnection(platform);
    await flushPromises();
    expect(phone.AlarmDelivery.stopConnectionService).toHaveBeenCalled();
  });
});
