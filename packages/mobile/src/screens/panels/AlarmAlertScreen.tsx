import { useCallback, useEffect, useRef, type ReactElement } from 'react';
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
  // A further alarm of the same panel replaces the route's notification.
  const shownIds = useRef(new Set<string>());

  const silenceAlarms = useCallback(() => {
    shownIds.current.forEach(id => void push.dismissNotification(id));
  }, [push]);

  useEffect(() => {
    shownIds.current.add(notification.id);
  }, [notification.id]);

  useEffect(
    () => navigation.addListener('beforeRemove', silenceAlarms),
    [navigation, silenceAlarms]
  );

  return notification.panelId === null ? (
    <TestAlarm at={notification.at} onClose={() => navigation.goBack()} />
  ) : (
    <PanelAlarm
      panelId={notification.panelId}
      notification={notification}
      onRespond={silenceAlarms}
      onClose={() => navigation.goBack()}
    />
  );
}
