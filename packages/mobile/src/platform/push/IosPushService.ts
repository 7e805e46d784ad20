import { AppState } from 'react-native';
import type { NotificationPresenter } from './NotificationPresenter';
import { SocketPushService } from './SocketPushService';

/**
 * iOS suspends the socket in the background. A new connection on return makes
 * the server redeliver every unacknowledged notification.
 */
export class IosPushService extends SocketPushService {
  constructor(apiUrl: string, presenter: NotificationPresenter) {
    super(apiUrl, presenter);
    let wasInBackground = false;
    AppState.addEventListener('change', state => {
      if (state === 'background') {
        wasInBackground = true;
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        this.reconnect();
      }
    });
  }
}
