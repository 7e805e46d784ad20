// Keeps the process, and so the socket, alive in a foreground service.

import { subscribeToForeground } from '../foreground';
import { getAlarmDeliveryModule } from '../specs/NativeAlarmDelivery';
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
  constructor(apiUrl: string, presenter: NotificationPresenter) {
    super(apiUrl, presenter);
    this.onConnectionChange(() => void this.updateService());
    this.onServerEvent('session.revoked', () => void this.updateService());
    // Android hides a notification posted before the permission was granted,
    // and may refuse to start the service while the app is in the background.
    subscribeToForeground(() => void this.updateService());
  }

  override async register(token: string): Promise<void> {
    await super.register(token);
    await this.updateService();
  }

  override async unregister(): Promise<void> {
    await Promise.all([super.unregister(), this.updateService()]);
  }

  private async updateService(): Promise<void> {
    const alarmDelivery = getAlarmDeliveryModule();
    const { title, body } = STATUS_TEXTS[this.getConnectionStatus()];
    try {
      await (this.isRegistered
        ? alarmDelivery.showConnectionStatus(title, body)
        : alarmDelivery.stopConnectionService());
    } catch (error) {
      console.error('Failed to update the foreground service', error);
    }
  }
}
