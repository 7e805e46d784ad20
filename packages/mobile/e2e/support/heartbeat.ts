// The server pings in real time, so a page whose clock runs ahead would time
// out its socket. This sends the pings in step with the page's clock.
import { EventEmitter, once } from 'node:events';
import type { Page, WebSocketRoute } from '@playwright/test';

// Engine.IO packet types.
const PING = '2';
const PONG = '3';

/** Returns a function that pings the page's socket and awaits its pong. */
export async function interceptHeartbeat(
  page: Page
): Promise<() => Promise<void>> {
  const pongs = new EventEmitter();
  let pageSocket: WebSocketRoute | undefined;
  await page.routeWebSocket(/socket\.io/, socket => {
    pageSocket = socket;
    const server = socket.connectToServer();
    socket.onMessage(message => {
      server.send(message);
      if (message === PONG) pongs.emit(PONG);
    });
  });
  return async () => {
    pageSocket?.send(PING);
    await once(pongs, PONG);
  };
}
