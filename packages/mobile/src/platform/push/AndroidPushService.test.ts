import { flushPromises, setUpPhone } from '../../../test/nativeModules';
import {
  connectPush,
  createMockPresenter,
  startPushServer,
  waitForStatus,
  type PushServer,
} from '../../../test/pushServer';
import type { PushService } from '../types';

const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';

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
});

async function getServiceNotification() {
  await flushPromises();
  return phone.NotifeeApiModule.displayNotification.mock.lastCall?.[0];
}

it('starts a foreground service before register resolves', async () => {
  await push.register('token-1');
  expect(phone.NotifeeApiModule.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      android: expect.objectContaining({
        asForegroundService: true,
        channelId: 'connection',
        ongoing: true,
      }),
    })
  );
});

it('shows Connected once the server accepts the handshake', async () => {
  await connectPush(push, server);
  expect((await getServiceNotification()).title).toBe('Connected');
});

it('shows Not connected when the connection drops', async () => {
  (await connectPush(push, server)).disconnect(true);
  await waitForStatus(push, 'disconnected');
  expect((await getServiceNotification()).title).toBe('Not connected');
});

it('keeps the service task pending while registered', async () => {
  const onTaskEnd = jest.fn();
  await connectPush(push, server);
  void phone.runHeadlessTask(SERVICE_TASK).then(onTaskEnd);
  await flushPromises();
  expect(onTaskEnd).not.toHaveBeenCalled();
});

it('ends the service task on unregister', async () => {
  await connectPush(push, server);
  const task = phone.runHeadlessTask(SERVICE_TASK);
  await push.unregister();
  await expect(task).resolves.toBeUndefined();
});

it('stops the service when the session is revoked', async () => {
  (await connectPush(push, server)).emit('session.revoked', {});
  await waitForStatus(push, 'disconnected');
  await flushPromises();
  expect(phone.NotifeeApiModule.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('posts the notification again on return to the foreground', async () => {
  await connectPush(push, server);
  await flushPromises();
  phone.NotifeeApiModule.displayNotification.mockClear();
  phone.setAppState('active');
  expect((await getServiceNotification()).title).toBe('Connected');
});

it('starts no service while signed out', async () => {
  phone.setAppState('active');
  expect(await getServiceNotification()).toBeUndefined();
});
