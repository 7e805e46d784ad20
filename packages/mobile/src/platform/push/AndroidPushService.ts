// Keeps the process, and so the socket, alive in a foreground service.

import notifee, { AndroidImportance } from '@notifee/react-native';
import { AppState } from 'react-native';
import { ANDROID_DEFAULTS, CHANNEL_IDS } from '../notifications/channels';
import type { ConnectionStatus } from '../types';
import type { NotificationPresenter } from './NotificationPresenter';
import { SocketPushService } from './SocketPushService';

const STATUS_TEXTS: Record<ConnectionStatus, { title: string; body: string }> =
  {
    connected: {
      title: 'Connected',
      body: 'Listening for alarms from your panels.',
    },
    connecting: {
      title: 'Connecting…',
      body: 'Alarms cannot reach this phone yet.',
    },
    disconnected: {
      title: 'Not connected',
      body: 'Alarms cannot reach this phone. Trying again…',
    },
  };

export class AndroidPushService extends SocketPushService {
  /** The service and JavaScript timers run until `task` resolves. */
  private service: { task: Promise<void>; endTask: () => void } | null = null;
  /** Notifee runs calls on a thread pool, so concurrent calls can reorder. */
  private lastUpdate = Promise.resolve();

  constructor(apiUrl: string, presenter: NotificationPresenter) {
    super(apiUrl, presenter);
    notifee.registerForegroundService(async () => this.service?.task);
    this.onConnectionChange(() => void this.queueServiceUpdate());
    this.onServerEvent('session.revoked', () => void this.queueServiceUpdate());
    // Android hides a notification posted before the permission was granted,
    // and may refuse to start the service while the app is in the background.
    AppState.addEventListener('change', state => {
      if (state === 'active') {
        void this.queueServiceUpdate();
      }
    });
  }

  /** Resolves once the service has been started. */
  override async register(token: string): Promise<void> {
    await super.register(token);
    await this.lastUpdate;
  }

  override async unregister(): Promise<void> {
    await Promise.all([super.unregister(), this.queueServiceUpdate()]);
  }

  private queueServiceUpdate(): Promise<void> {
    this.lastUpdate = this.lastUpdate
      .then(() =>
        this.isRegistered ? this.displayStatus() : this.stopService()
      )
      .catch((error: unknown) =>
        console.error('Failed to update the foreground service', error)
      );
    return this.lastUpdate;
  }

  /** Starts the service, or updates its notification when it is running. */
  private async displayStatus(): Promise<void> {
    if (this.service === null) {
      let endTask = (): void => {};
      const task = new Promise<void>(resolve => (endTask = resolve));
      this.service = { task, endTask };
    }
    await notifee.displayNotification({
      id: 'connection',
      ...STATUS_TEXTS[this.getConnectionStatus()],
      android: {
        ...ANDROID_DEFAULTS,
        channelId: CHANNEL_IDS.connection,
        // The service type comes from AndroidManifest.xml.
        asForegroundService: true,
        importance: AndroidImportance.LOW,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
      },
    });
  }

  private async stopService(): Promise<void> {
    if (this.service !== null) {
      this.service.endTask();
      this.service = null;
      await notifee.stopForegroundService();
    }
  }
}
