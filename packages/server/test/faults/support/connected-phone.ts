// A signed-in phone that reconnects, acknowledges and caches panels as the app does.
import { setTimeout as delay } from 'node:timers/promises';
import { io, type Socket } from 'socket.io-client';
import { expect } from 'vitest';
import type { Panel } from '../../../src/panels/panels.dto.js';
import type { Notification } from '../../../src/push/push.dto.js';
import { PhoneClient } from '../../support/phone-client.js';
import { waitUntil } from '../../support/wait-until.js';

const RETRY_DELAY_MS = 200;

export class ConnectedPhone extends PhoneClient {
  /** By id, so a repeat counts once. */
  readonly notifications = new Map<string, Notification>();
  /** What the phone shows, by id. */
  readonly panels = new Map<string, Panel>();
  readonly socket: Socket;
  resyncCount = 0;
  private isClosed = false;

  constructor(
    serverUrl: string,
    readonly email: string
  ) {
    super(serverUrl);
    this.socket = io(serverUrl, {
      transports: ['websocket'],
      auth: provide => provide({ token: this.token }),
      autoConnect: false,
      forceNew: true,
      reconnectionDelay: RETRY_DELAY_MS,
      reconnectionDelayMax: RETRY_DELAY_MS,
    });
    this.socket
      .on('connect', () => void this.refetchPanels())
      .on('connect_error', ({ message }) => {
        if (message === 'serviceUnavailable')
          void this.reconnectAfter(RETRY_DELAY_MS);
      })
      .on('resync', () => {
        this.resyncCount++;
        void this.refetchPanels();
      })
      .on('panel.changed', ({ panel }) => this.storePanel(panel))
      .on('notification', (notification: Notification) => {
        const { id } = notification;
        this.notifications.set(id, notification);
        this.socket.emit('notification.acknowledge', { id, displayed: true });
      });
  }

  async connectSocket(): Promise<void> {
    this.socket.connect();
    await waitUntil(() => expect(this.socket.connected).toBe(true));
  }

  async reconnectAfter(delayMs: number): Promise<void> {
    this.socket.disconnect();
    await delay(delayMs);
    if (!this.isClosed && !this.socket.active) this.socket.connect();
  }

  /** Returns the zone of each notified alarm, oldest first. */
  getAlarmZones(): (number | null)[] {
    return [...this.notifications.values()].map(({ zone }) => zone);
  }

  close(): void {
    this.isClosed = true;
    this.socket.disconnect();
  }

  private storePanel(panel: Panel): void {
    const cachedRevision = this.panels.get(panel.id)?.revision ?? 0;
    if (panel.revision >= cachedRevision) this.panels.set(panel.id, panel);
  }

  private async refetchPanels(): Promise<void> {
    while (this.socket.connected) {
      try {
        for (const panel of await this.getResource('/panels'))
          this.storePanel(panel);
        return;
      } catch {
        await delay(RETRY_DELAY_MS);
      }
    }
  }
}
