// A real Socket.IO server on loopback, and a presenter to connect it to.

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server, type Socket } from 'socket.io';
import type { ConnectionStatus, PushService } from '../src/platform/types';

export async function startPushServer() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const server = new Server(httpServer, { transports: ['websocket'] });
  /** Each entry refuses one handshake. */
  const refusals: string[] = [];
  server.use((_socket, next) => {
    const message = refusals.shift();
    next(message === undefined ? undefined : new Error(message));
  });
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    refusals,
    waitForSocket: () =>
      new Promise<Socket>(resolve => server.once('connection', resolve)),
    close: () => server.close(),
  };
}

export type PushServer = Awaited<ReturnType<typeof startPushServer>>;

export function createMockPresenter() {
  return {
    display: jest.fn().mockResolvedValue(true),
    getLoopingAlarms: jest.fn().mockResolvedValue([]),
    dismiss: jest.fn().mockResolvedValue(undefined),
    dismissAll: jest.fn().mockResolvedValue(undefined),
    setPressHandler: jest.fn(),
  };
}

export function waitForStatus(push: PushService, expected: ConnectionStatus) {
  return new Promise<void>(resolve => {
    push.onConnectionChange(status => status === expected && resolve());
  });
}

/** Resolves to the server's side of the new connection. */
export async function connectPush(push: PushService, server: PushServer) {
  const [socket] = await Promise.all([
    server.waitForSocket(),
    waitForStatus(push, 'connected'),
    push.register('token-1'),
  ]);
  return socket;
}
