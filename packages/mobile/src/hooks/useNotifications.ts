// The queries here are refetched when the app returns from system settings.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '../cache/queryKeys';
import type { AlarmReadiness, NotificationPermission } from '../platform/types';
import { useSessionScope } from '../stores/sessionScope';

export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
} {
  const { notifications } = useSessionScope().platform;
  const { data, refetch } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.getPermission(),
  });
  return {
    permission: data,
    async requestPermission() {
      await notifications.requestPermission();
      await refetch();
    },
    openSettings: () => notifications.openSettings('notifications'),
  };
}

export function useAlarmReadiness(): UseQueryResult<AlarmReadiness> {
  const { notifications } = useSessionScope().platform;
  return useQuery({
    queryKey: queryKeys.alarmReadiness,
    queryFn: () => notifications.getAlarmReadiness(),
  });
}
