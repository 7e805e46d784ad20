import { flushPromises, setUpPhone } from '../../../test/nativeModules';
import {
  connectPush,
  createMockPresenter,
  startPushServer,
  waitForStatus,
  type PushServer,
} from '../../../test/pushServer';
import type { PushService } from '../types';

let phone: ReturnType<typeof setUpPhone>;
let server: PushServer;
let push: PushService;

beforeEach(async () => {
  phone = setUpPhone('android');
  server = await startPushServer();
  const { AndroidPushService } = jest.requireActual('./AndroidPushService');
  push = new AndroidPushService(server.url, createMockPresenter());
});

afterEach(async () => {
  await push.unregister();
  await server.close();
  jest.restoreAllMocks();
});

async function getStatusTitle() {
  await flushPromises();
  return phone.AlarmDelivery.showConnectionStatus.mock.lastCall?.[0];
}

it('starts the service on register', async () => {
  await push.register('token-1');
  expect(phone.AlarmDelivery.showConnectionStatus).toHaveBeenCalledWith(
    'Connecting…',
    'Alarms cannot reach this phone yet.'
  );
});

it('shows Connected once the server accepts the handshake', async () => {
  await connectPush(push, server);
  expect(await getStatusTitle()).toBe('Connected');
});

it('shows Not connected when the connection drops', async () => {
  (await connectPush(push, server)).disconnect(true);
  await waitForStatus(push, 'disconnected');
  expect(await getStatusTitle()).toBe('Not connected');
});

it('connects when Android refuses to start the service', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  phone.AlarmDelivery.showConnectionStatus.mockRejectedValue(
    new Error('Not allowed to start service')
  );
  await connectPush(push, server);
  expect(push.getConnectionStatus()).toBe('connected');
});

it('stops the service on unregister', async () => {
  await connectPush(push, server);
  await push.unregister();
  expect(phone.AlarmDelivery.stopConnectionService).toHaveBeenCalled();
});

it('stops the service when the session is revoked', async () => {
  (await connectPush(push, server)).emit('session.revoked', {});
  await waitForStatus(push, 'disconnected');
  expect(phone.AlarmDelivery.stopConnectionService).toHaveBeenCalled();
});

it('posts the status again on return to the foreground', async () => {
  await connectPush(push, server);
  phone.AlarmDelivery.showConnectionStatus.mockClear();
  phone.setAppState('active');
  expect(await getStatusTitle()).toBe('Connected');
});

it('posts the status again when the same token is registered', async () => {
  await connectPush(push, server);
  phone.AlarmDelivery.showConnectionStatus.mockClear();
  await push.register('token-1');
  expect(await getStatusTitle()).toBe('Connected');
});

it('starts no service while signed out', async () => {
  phone.setAppState('active');
  expect(await getStatusTitle()).toBeUndefined();
});
