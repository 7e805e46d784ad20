// A phone's Socket.IO connection, which records what it receives.
import { io, type Socket } from 'socket.io-client';
import type { ServerEvents } from '../../src/push/push.dto.js';

/** Starts the panelId of an event that only synchronises a test, and is not recorded. */
export const MARKER_PREFIX = 'marker-';

interface ReceivedEvent {
  name: keyof ServerEvents;
  payload: object;
}

export class TestSocket {
  readonly receivedEvents: ReceivedEvent[] = [];
  private readonly socket: Socket;
  private readonly markerListeners = new Map<string, () => void>();

  constructor(
    url: string,
    token: unknown,
    readonly userId: string
  ) {
    this.socket = io(url, {
      transports: ['websocket'],
      auth: { token },
      autoConnect: false,
      reconnection: false,
      forceNew: true,
    });
    this.socket.onAny(
      (name: keyof ServerEvents, payload: { panelId?: string | null }) => {
        const { panelId } = payload;
        if (panelId?.startsWith(MARKER_PREFIX))
          this.markerListeners.get(panelId)?.();
        else this.receivedEvents.push({ name, payload });
      }
    );
    this.socket.on('disconnect', () =>
      this.markerListeners.forEach(listener => listener())
    );
  }

  get isConnected(): boolean {
    return this.socket.connected;
  }

  /** Rejects with the server's connect_error. */
  connect(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.socket.once('connect', resolve).once('connect_error', reject);
      this.socket.connect();
    });
  }

  disconnect(): void {
    this.socket.disconnect();
  }

  emit(name: string, payload: unknown): void {
    this.socket.emit(name, payload);
  }

  /** Returns the payloads of the events named `name`, oldest first. */
  getPayloads<Name extends keyof ServerEvents>(
    name: Name
  ): ServerEvents[Name][] {
    return this.receivedEvents
      .filter(event => event.name === name)
      .map(({ payload }) => payload as ServerEvents[Name]);
  }

  /** Also resolves when the server closes the socket. */
  waitForMarker(marker: string): Promise<void> {
    return new Promise(resolve => this.markerListeners.set(marker, resolve));
  }
}
