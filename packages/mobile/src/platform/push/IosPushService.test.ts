import { setUpPhone } from '../../../test/nativeModules';
import {
  connectPush,
  createMockPresenter,
  startPushServer,
  type PushServer,
} from '../../../test/pushServer';
import type { PushService } from '../types';

let phone: ReturnType<typeof setUpPhone>;
let server: PushServer;
let push: PushService;

beforeEach(async () => {
  phone = setUpPhone('ios');
  server = await startPushServer();
  const { IosPushService } = jest.requireActual('./IosPushService');
  push = new IosPushService(server.url, createMockPresenter());
  await connectPush(push, server);
});

afterEach(async () => {
  await push.unregister();
  await server.close();
});

it('opens a new connection on return from the background', async () => {
  phone.setAppState('background');
  phone.setAppState('active');
  const socket = await server.waitForSocket();
  expect(socket.handshake.auth).toEqual({ token: 'token-1' });
});

it('keeps the connection after a system dialog', () => {
  phone.setAppState('inactive');
  phone.setAppState('active');
  expect(push.getConnectionStatus()).toBe('connected');
});
