import { getNotificationContent } from '../../src/platform/push/notificationContent';
import type { NotificationPresenter } from '../../src/platform/push/NotificationPresenter';
import { readPreviewSettings } from './previewSettings';
import { removeNotification, useSystemUi } from './systemUiStore';

export const bannerPresenter: NotificationPresenter = {
  display(notification) {
    const { permission, isAlarmChannelEnabled, isAlarmVolumeMuted } =
      readPreviewSettings();
    const { isAlarm } = getNotificationContent(notification);
    if (permission !== 'granted' || (isAlarm && !isAlarmChannelEnabled)) {
      return Promise.resolve(false);
    }
    useSystemUi.setState(({ notifications }) => ({
      notifications: [notification, ...notifications],
    }));
    // As on Android, a muted alarm is posted but does not count as displayed.
    return Promise.resolve(!(isAlarm && isAlarmVolumeMuted));
  },
  // A banner is silent and does not outlive the page.
  getLoopingAlarms: () => Promise.resolve([]),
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
