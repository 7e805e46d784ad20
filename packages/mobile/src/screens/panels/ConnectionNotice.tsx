import type { ReactElement } from 'react';
import { OfflineNotice } from '../../components';
import { useConnection } from '../../hooks/useConnection';

/** Says that the screen shows cached data. Renders nothing while connected. */
export function ConnectionNotice(): ReactElement | null {
  const { isOffline, isOnline, lastUpdatedAt } = useConnection();
  if (!isOffline || lastUpdatedAt === null) {
    return null;
  }
  return <OfflineNotice updatedAt={lastUpdatedAt} isPhoneOffline={!isOnline} />;
}
