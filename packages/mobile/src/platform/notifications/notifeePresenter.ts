import notifee, {
  AndroidCategory,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification as NotifeeNotification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notification } from '../../services/types';
import { getNotificationContent } from '../push/notificationContent';
import type { NotificationPresenter } from '../push/NotificationPresenter';
import { CHANNEL_IDS } from './channels';
import { isAlarmAudible } from './notificationSettings';

/** Android mutes a notification within 1 s of the same app's previous sound. */
const NOTICE_COOLDOWN_MS = 1_200;

let lastDisplay: Promise<unknown> = Promise.resolve();
let noticeCooldown = Promise.resolve();

/** On Android, Notifee parses a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function getAlarmOptions({ type }: Notification): NotificationAndroid {
  // No lightUpScreen: Notifee never releases the wake locks that it acquires.
  return {
    category: AndroidCategory.ALARM,
    visibility: AndroidVisibility.PUBLIC,
    loopSound: type !== 'test',
    // Android 7 has no channels and reads these two instead.
    importance: AndroidImportance.HIGH,
    sound: 'alarm',
  };
}

/** Null for a notification that `displayNotification` did not post. */
function parseNotification(
  posted: NotifeeNotification | undefined
): Notification | null {
  const notificationJson = posted?.data?.notificationJson;
  return typeof notificationJson === 'string'
    ? (JSON.parse(notificationJson) as Notification)
    : null;
}

async function getLoopingAlarms(): Promise<Notification[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed
    .filter(({ notification }) => notification.android?.loopSound)
    .flatMap(({ notification }) => parseNotification(notification) ?? []);
}

/** Android plays one notification sound at a time: a notice would end a siren. */
async function getNoticeOptions(): Promise<NotificationAndroid> {
  const hasLoopingAlarm = (await getLoopingAlarms()).length > 0;
  // Only the group's summary may alert, and this group has none.
  return hasLoopingAlarm
    ? {
        groupId: 'silent',
        groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
      }
    : {};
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
  if (isAlarm) {
    await noticeCooldown;
  }
  await notifee.displayNotification({
    id: notification.id,
    title: escapeText(title),
    body: escapeText(body),
    // Notifee rejects null data values.
    data: { notificationJson: JSON.stringify(notification) },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      timestamp: Date.parse(notification.at),
      showTimestamp: true,
      ...(isAlarm ? getAlarmOptions(notification) : await getNoticeOptions()),
    },
    ios: {
      sound: isAlarm ? 'alarm.wav' : 'default',
      interruptionLevel: isAlarm ? 'timeSensitive' : 'active',
    },
  });
  if (isAlarm) {
    return isAlarmAudible();
  }
  noticeCooldown = new Promise(resolve =>
    setTimeout(resolve, NOTICE_COOLDOWN_MS)
  );
  return true;
}

/** A reconnection delivers several notifications at once. */
function queueDisplay(notification: Notification): Promise<boolean> {
  const result = lastDisplay.then(() => displayNotification(notification));
  lastDisplay = Promise.allSettled([result]);
  return result;
}

function setPressHandler(handler: (notification: Notification) => void): void {
  // A cold start can report one tap as an event and as the initial notification.
  let lastPressedId: string | undefined;

  function handlePress(pressed: NotifeeNotification | undefined): void {
    const notification = parseNotification(pressed);
    if (notification !== null && notification.id !== lastPressedId) {
      lastPressedId = notification.id;
      handler(notification);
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
  display: queueDisplay,
  getLoopingAlarms,
  dismiss: notificationId =>
    notifee.cancelDisplayedNotification(notificationId),
  dismissAll: () => notifee.cancelDisplayedNotifications(),
  setPressHandler,
};
