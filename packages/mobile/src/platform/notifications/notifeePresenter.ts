import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification as NotifeeNotification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notification } from '../../services/types';
import { getNotificationContent } from '../push/notificationContent';
import type { NotificationPresenter } from '../push/NotificationPresenter';
import { ANDROID_DEFAULTS, CHANNEL_IDS } from './channels';

/** On Android, Notifee parses a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function displayNotification(
  notification: Notification
): Promise<boolean> {
  const { title, body, isAlarm } = getNotificationContent(notification);
  const channelId = isAlarm ? CHANNEL_IDS.alarm : CHANNEL_IDS.notice;
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // displayNotification() resolves even when the system discards it.
  if (
    authorizationStatus !== AuthorizationStatus.AUTHORIZED ||
    (await notifee.isChannelBlocked(channelId))
  ) {
    return false;
  }
  await notifee.displayNotification({
    id: notification.id,
    title: escapeText(title),
    body: escapeText(body),
    // Notifee rejects null data values.
    data: { notificationJson: JSON.stringify(notification) },
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      timestamp: Date.parse(notification.at),
      showTimestamp: true,
      ...(isAlarm && {
        category: AndroidCategory.ALARM,
        visibility: AndroidVisibility.PUBLIC,
        lightUpScreen: true,
        loopSound: notification.type !== 'test',
        // Android 7 has no channels and reads these two instead.
        importance: AndroidImportance.HIGH,
        sound: 'alarm',
      }),
    },
    ios: {
      sound: isAlarm ? 'alarm.wav' : 'default',
      interruptionLevel: isAlarm ? 'timeSensitive' : 'active',
    },
  });
  return true;
}

function setPressHandler(handler: (notification: Notification) => void): void {
  // A cold start can report one tap as an event and as the initial notification.
  let lastPressedId: string | undefined;

  function handlePress(pressed: NotifeeNotification | undefined): void {
    const notificationJson = pressed?.data?.notificationJson;
    if (typeof notificationJson === 'string' && pressed?.id !== lastPressedId) {
      lastPressedId = pressed?.id;
      handler(JSON.parse(notificationJson) as Notification);
    }
  }

  function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
    return Promise.resolve();
  }

  notifee.onForegroundEvent(event => void handleEvent(event));
  notifee.onBackgroundEvent(handleEvent);
  void notifee
    .getInitialNotification()
    .then(initial => handlePress(initial?.notification));
}

export const notifeePresenter: NotificationPresenter = {
  display: displayNotification,
  dismiss: notificationId =>
    notifee.cancelDisplayedNotification(notificationId),
  dismissAll: () => notifee.cancelDisplayedNotifications(),
  setPressHandler,
};
