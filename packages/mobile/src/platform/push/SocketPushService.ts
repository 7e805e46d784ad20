// Push without a vendor: one Socket.IO connection to the Wardline server.

import { io, type Socket } from 'socket.io-client';
import type { Notification, ServerEvents } from '../../services/types';
import type { ConnectionStatus, PushService, Unsubscribe } from '../types';
import { ListenerSet } from './ListenerSet';
import type { NotificationPresenter } from './NotificationPresenter';

const RETRY_DELAY_MS = 2_000;

interface ServerEvent {
  name: string;
  payload: unknown;
}

export class SocketPushService implements PushService {
  private connection: { token: string; socket: Socket } | null = null;
  private status: ConnectionStatus = 'disconnected';
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** A tap that arrived before any onOpen listener, as on a cold start. */
  private pendingOpen: Notification | null = null;
  private readonly receivedIds = new Set<string>();
  private readonly displayResults = new Map<string, Promise<boolean>>();
  private readonly messageListeners = new ListenerSet<Notification>();
  private readonly openListeners = new ListenerSet<Notification>();
  private readonly eventListeners = new ListenerSet<ServerEvent>();
  private readonly statusListeners = new ListenerSet<ConnectionStatus>();

  constructor(
    private readonly apiUrl: string,
    private readonly presenter: NotificationPresenter
  ) {
    presenter.setPressHandler(notification => {
      this.pendingOpen = this.openListeners.isEmpty ? notification : null;
      this.openListeners.emit(notification);
    });
  }

  protected get isRegistered(): boolean {
    return this.connection !== null;
  }

  register(token: string): Promise<void> {
    if (this.connection?.token !== token) {
      this.openConnection(token);
    }
    return Promise.resolve();
  }

  async unregister(): Promise<void> {
    this.closeConnection();
    this.setStatus('disconnected');
    this.pendingOpen = null;
    const displayResults = [...this.displayResults.values()];
    this.receivedIds.clear();
    this.displayResults.clear();
    // A display that is still in flight would otherwise outlive dismissAll().
    await Promise.allSettled(displayResults);
    await this.presenter.dismissAll();
  }

  /**
   * Replaces the socket. After a network change or a suspension, the heartbeat
   * takes a full ping timeout to detect that the old one is dead.
   */
  reconnect(): void {
    if (this.connection !== null) {
      this.openConnection(this.connection.token);
    }
  }

  onMessage(listener: (notification: Notification) => void): Unsubscribe {
    return this.messageListeners.add(listener);
  }

  onOpen(listener: (notification: Notification) => void): Unsubscribe {
    const unsubscribe = this.openListeners.add(listener);
    const notification = this.pendingOpen;
    if (notification === null) {
      this.openLoopingAlarms().catch((error: unknown) =>
        console.error('Failed to read the displayed notifications', error)
      );
    } else {
      this.pendingOpen = null;
      listener(notification);
    }
    return unsubscribe;
  }

  onServerEvent<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void
  ): Unsubscribe {
    return this.eventListeners.add(event => {
      if (event.name === name) {
        listener(event.payload as ServerEvents[Name]);
      }
    });
  }

  getConnectionStatus(): ConnectionStatus {
    return this.status;
  }

  onConnectionChange(
    listener: (status: ConnectionStatus) => void
  ): Unsubscribe {
    return this.statusListeners.add(listener);
  }

  async dismissNotification(notificationId: string): Promise<void> {
    await Promise.allSettled([this.displayResults.get(notificationId)]);
    await this.presenter.dismiss(notificationId);
  }

  /**
   * An alarm that arrived while the user interface was closed reached no
   * listener. Oldest first, so that the newest alarm's screen is on top.
   */
  private async openLoopingAlarms(): Promise<void> {
    const alarms = await this.presenter.getLoopingAlarms();
    alarms
      .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
      .forEach(alarm => this.openListeners.emit(alarm));
  }

  private openConnection(token: string): void {
    this.closeConnection();
    const socket = io(this.apiUrl, {
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
    });
    this.connection = { token, socket };
    socket.on('connect', () => this.setStatus('connected'));
    socket.on('disconnect', () => this.handleConnectionLoss(socket));
    socket.on('connect_error', error => {
      if (error.message === 'unauthorized') {
        this.handleRevocation();
      } else {
        this.handleConnectionLoss(socket);
      }
    });
    socket.on('notification', (notification: Notification) =>
      this.handleNotification(socket, notification)
    );
    socket.onAny((name: string, payload: unknown) => {
      if (name === 'session.revoked') {
        this.handleRevocation();
      } else {
        this.eventListeners.emit({ name, payload });
      }
    });
    this.setStatus('connecting');
  }

  private closeConnection(): void {
    clearTimeout(this.retryTimer);
    this.connection?.socket.offAny().off().disconnect();
    this.connection = null;
  }

  private handleConnectionLoss(socket: Socket): void {
    // Socket.IO retries transport errors only. A refused handshake or a
    // server-side disconnect leaves the socket inactive.
    if (!socket.active) {
      const delayMs = RETRY_DELAY_MS * (0.5 + Math.random());
      this.retryTimer = setTimeout(() => socket.connect(), delayMs);
    }
    this.setStatus('disconnected');
  }

  private handleRevocation(): void {
    this.closeConnection();
    this.setStatus('disconnected');
    this.eventListeners.emit({ name: 'session.revoked', payload: {} });
  }

  private handleNotification(socket: Socket, notification: Notification): void {
    const { id } = notification;
    const displayResult =
      this.displayResults.get(id) ?? this.presenter.display(notification);
    this.displayResults.set(id, displayResult);
    displayResult.then(
      displayed => socket.emit('notification.acknowledge', { id, displayed }),
      (error: unknown) => {
        // Without an acknowledgement the server redelivers and escalates.
        this.displayResults.delete(id);
        console.error(`Failed to display notification ${id}`, error);
      }
    );
    if (!this.receivedIds.has(id)) {
      this.receivedIds.add(id);
      this.messageListeners.emit(notification);
    }
  }

  private setStatus(status: ConnectionStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.statusListeners.emit(status);
    }
  }
}
