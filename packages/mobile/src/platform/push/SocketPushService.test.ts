import { once } from 'node:events';
import type { Socket } from 'socket.io';
import { INTRUSION } from '../../../test/fixtures';
import { flushPromises } from '../../../test/nativeModules';
import {
  connectPush,
  createMockPresenter,
  startPushServer,
  waitForStatus,
  type PushServer,
} from '../../../test/pushServer';
import { SocketPushService } from './SocketPushService';

const MAX_RETRY_DELAY_MS = 3_000;

let server: PushServer;
let presenter: ReturnType<typeof createMockPresenter>;
let push: SocketPushService;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = await startPushServer();
  presenter = createMockPresenter();
  push = new SocketPushService(server.url, presenter);
});

afterEach(async () => {
  await push.unregister();
  await server.close();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function deliverIntrusion(socket: Socket) {
  socket.emit('notification', INTRUSION);
  const [acknowledgement] = await once(socket, 'notification.acknowledge');
  return acknowledgement;
}

function waitForMessage() {
  return new Promise(resolve => push.onMessage(resolve));
}

function waitForRevocation() {
  return new Promise(resolve => push.onServerEvent('session.revoked', resolve));
}

async function waitForRetry() {
  const nextSocket = server.waitForSocket();
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  return nextSocket;
}

function pressIntrusion() {
  presenter.setPressHandler.mock.calls[0][0](INTRUSION);
}

describe('connection', () => {
  it('sends the token in the handshake', async () => {
    const socket = await connectPush(push, server);
    expect(socket.handshake.auth).toEqual({ token: 'token-1' });
  });

  it('keeps the connection when the same token is registered again', async () => {
    await connectPush(push, server);
    await push.register('token-1');
    expect(push.getConnectionStatus()).toBe('connected');
  });

  it('closes the old connection when another token is registered', async () => {
    const oldSocket = await connectPush(push, server);
    await Promise.all([
      once(oldSocket, 'disconnect'),
      push.register('token-2'),
    ]);
    expect(oldSocket.connected).toBe(false);
  });

  it('reconnects after the transport closes', async () => {
    (await connectPush(push, server)).conn.close();
    await waitForStatus(push, 'disconnected');
    expect((await waitForRetry()).connected).toBe(true);
  });

  it('reconnects after a server-side disconnect', async () => {
    (await connectPush(push, server)).disconnect(true);
    await waitForStatus(push, 'disconnected');
    expect((await waitForRetry()).connected).toBe(true);
  });

  it('retries a handshake refused as serviceUnavailable', async () => {
    server.refusals.push('serviceUnavailable');
    await push.register('token-1');
    await waitForStatus(push, 'disconnected');
    expect((await waitForRetry()).connected).toBe(true);
  });

  it('reports an unauthorized handshake as session.revoked', async () => {
    server.refusals.push('unauthorized');
    await push.register('token-1');
    expect(await waitForRevocation()).toEqual({});
  });

  it('stays disconnected after session.revoked', async () => {
    (await connectPush(push, server)).emit('session.revoked', {});
    await waitForRevocation();
    push.reconnect();
    expect(push.getConnectionStatus()).toBe('disconnected');
  });

  it('passes a server event only to the listeners of its name', async () => {
    const socket = await connectPush(push, server);
    socket.emit('resync', {});
    socket.emit('panel.removed', { panelId: 'panel-1' });
    const payload = await new Promise(resolve =>
      push.onServerEvent('panel.removed', resolve)
    );
    expect(payload).toEqual({ panelId: 'panel-1' });
  });
});

describe('delivery', () => {
  it('acknowledges a displayed notification', async () => {
    const acknowledgement = await deliverIntrusion(
      await connectPush(push, server)
    );
    expect(acknowledgement).toEqual({ id: INTRUSION.id, displayed: true });
  });

  it('acknowledges a blocked notification as not displayed', async () => {
    presenter.display.mockResolvedValue(false);
    const acknowledgement = await deliverIntrusion(
      await connectPush(push, server)
    );
    expect(acknowledgement).toEqual({ id: INTRUSION.id, displayed: false });
  });

  it('does not acknowledge a notification before it is displayed', async () => {
    let finishDisplay = (_isDisplayed: boolean) => {};
    presenter.display.mockReturnValueOnce(
      new Promise(resolve => (finishDisplay = resolve))
    );
    const socket = await connectPush(push, server);
    socket.emit('notification', { ...INTRUSION, id: 'still-displaying' });
    const firstAcknowledgement = await deliverIntrusion(socket);
    finishDisplay(true);
    expect(firstAcknowledgement.id).toBe(INTRUSION.id);
  });

  it('displays a redelivered notification once', async () => {
    const socket = await connectPush(push, server);
    await deliverIntrusion(socket);
    await deliverIntrusion(socket);
    expect(presenter.display).toHaveBeenCalledTimes(1);
  });

  it('calls onMessage once for a redelivered notification', async () => {
    const listener = jest.fn();
    push.onMessage(listener);
    const socket = await connectPush(push, server);
    await deliverIntrusion(socket);
    await deliverIntrusion(socket);
    expect(listener.mock.calls).toEqual([[INTRUSION]]);
  });

  it('displays a redelivered notification whose first display failed', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    presenter.display.mockRejectedValueOnce(new Error('Native failure'));
    const socket = await connectPush(push, server);
    socket.emit('notification', INTRUSION);
    await waitForMessage();
    await flushPromises();
    await deliverIntrusion(socket);
    expect(presenter.display).toHaveBeenCalledTimes(2);
  });

  it('dismisses every notification on unregister', async () => {
    await push.unregister();
    expect(presenter.dismissAll).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  it('replays a tap made before any listener to the first listener only', () => {
    const listener = jest.fn();
    pressIntrusion();
    push.onOpen(listener)();
    push.onOpen(listener);
    expect(listener.mock.calls).toEqual([[INTRUSION]]);
  });

  it('does not replay a tap after unregister', async () => {
    const listener = jest.fn();
    pressIntrusion();
    await push.unregister();
    push.onOpen(listener);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('launch while alarms are sounding', () => {
  const LATER_ALARM = {
    ...INTRUSION,
    id: 'event-2',
    at: '2027-01-11T01:15:00.000Z',
  };

  async function collectOpenedAlarms() {
    presenter.getLoopingAlarms.mockResolvedValue([LATER_ALARM, INTRUSION]);
    const listener = jest.fn();
    push.onOpen(listener);
    await flushPromises();
    return listener.mock.calls.flat();
  }

  it('opens each alarm, oldest first, after a launch without a tap', async () => {
    expect(await collectOpenedAlarms()).toEqual([INTRUSION, LATER_ALARM]);
  });

  it('opens only the tapped alarm after a launch by a tap', async () => {
    pressIntrusion();
    expect(await collectOpenedAlarms()).toEqual([INTRUSION]);
  });
});
