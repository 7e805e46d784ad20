import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../platform/PlatformContext';
import { getNotificationContent } from '../platform/push/notificationContent';
import type { Notification } from '../services/types';
import type { PasswordPromptStore } from '../stores/passwordPrompt';
import { useSessionScope } from '../stores/sessionScope';
import type { RootScreenProps, RootStackParamList } from './types';

type Navigation = RootScreenProps<'Tabs'>['navigation'];

function isAlarm(notification: Notification): boolean {
  return getNotificationContent(notification).isAlarm;
}

/** Updates the open alert of the same panel, and stacks any other. */
function openAlarmAlert(
  navigation: Navigation,
  passwordPrompt: PasswordPromptStore,
  notification: Notification
): void {
  Keyboard.dismiss();
  // The PIN pad is above every screen. It stays only for the alarming panel.
  const { request, cancelRequest } = passwordPrompt.getState();
  if (request?.panelId !== notification.panelId) {
    cancelRequest();
  }
  const route = navigation.getState().routes.at(-1);
  const openAlert =
    route?.name === 'AlarmAlert'
      ? (route.params as RootStackParamList['AlarmAlert'])
      : null;
  if (openAlert?.notification.panelId === notification.panelId) {
    navigation.navigate('AlarmAlert', { notification });
  } else {
    navigation.push('AlarmAlert', { notification });
  }
}

/** Opens the screen for an incoming alarm or a tapped notification. */
export function useNotificationRouting(navigation: Navigation): void {
  const { push } = usePlatform();
  const { passwordPrompt } = useSessionScope();

  useEffect(
    () =>
      // The notification keeps sounding: the user may not be looking.
      push.onMessage(notification => {
        if (isAlarm(notification)) {
          openAlarmAlert(navigation, passwordPrompt, notification);
        }
      }),
    [navigation, passwordPrompt, push]
  );

  useEffect(
    () =>
      push.onOpen(notification => {
        void push.dismissNotification(notification.id);
        if (isAlarm(notification)) {
          openAlarmAlert(navigation, passwordPrompt, notification);
        } else if (notification.panelId !== null) {
          navigation.navigate('PanelHome', { panelId: notification.panelId });
        }
      }),
    [navigation, passwordPrompt, push]
  );
}
