import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { ListRow } from '../../components';
import { useNotificationPermission } from '../../hooks/useNotifications';

export function PermissionRow(): ReactElement {
  const { permission, requestPermission, openSettings } =
    useNotificationPermission();
  const isOff = permission === 'denied' || permission === 'undetermined';
  return (
    <ListRow
      icon={isOff ? BellOff : Bell}
      title="Notifications"
      subtitle={isOff ? 'Alarms will not arrive' : undefined}
      value={permission && (isOff ? 'Off' : 'Allowed')}
      valueTone={isOff ? 'danger' : undefined}
      onPress={() =>
        void (permission === 'undetermined'
          ? requestPermission()
          : openSettings())
      }
    />
  );
}
