import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { useNotificationPermission } from '../../../hooks/useNotifications';

export function PermissionBanner(): ReactElement | null {
  const { permission, openSettings } = useNotificationPermission();
  if (permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={BellOff}
      message="Notifications are off. Alarms will not arrive on this phone."
      action={{ label: 'Open settings', onPress: () => void openSettings() }}
    />
  );
}
