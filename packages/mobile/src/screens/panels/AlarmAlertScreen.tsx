import { useEffect, type ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/PlatformContext';
import { PanelAlarm } from './alarm/PanelAlarm';
import { TestAlarm } from './alarm/TestAlarm';

export function AlarmAlertScreen({
  navigation,
  route,
}: RootScreenProps<'AlarmAlert'>): ReactElement {
  const { notification } = route.params;
  const { push } = usePlatform();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        void push.dismissNotification(notification.id);
      }),
    [navigation, notification.id, push]
  );

  return notification.panelId === null ? (
    <TestAlarm at={notification.at} onClose={() => navigation.goBack()} />
  ) : (
    <PanelAlarm
      panelId={notification.panelId}
      notification={notification}
      onClose={() => navigation.goBack()}
    />
  );
}
