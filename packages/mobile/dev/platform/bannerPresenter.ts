import { getNotificationContent } from '../../src/platform/push/notificationContent';
import type { NotificationPresenter } from '../../src/platform/push/NotificationPresenter';
import { readPreviewSettings } from './previewSettings';
import { removeNotification, useSystemUi } from './systemUiStore';

export const bannerPresenter: NotificationPresenter = {
  display(notification) {
    const { permission, isAlarmChannelEnabled } = readPreviewSettings();
    const isChannelBlocked =
      getNotificationContent(notification).isAlarm && !isAlarmChannelEnabled;
    if (permission !== 'granted' || isChannelBlocked) {
      return Promise.resolve(false);
    }
    useSystemUi.setState(({ notifications }) => ({
      notifications: [notification, ...notifications],
    }));
    return Promise.resolve(true);
  },
  dismiss(notificationId) {
    removeNotification(notificationId);
    return Promise.resolve();
  },
  dismissAll() {
    useSystemUi.setState({ notifications: [] });
    return Promise.resolve();
  },
  setPressHandler(pressHandler) {
    useSystemUi.setState({ pressHandler });
  },
};
