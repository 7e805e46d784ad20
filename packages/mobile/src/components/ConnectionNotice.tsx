import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactElement } from 'react';
import { formatTimestamp } from '../formatting/time';
import { useConnection } from '../hooks/useConnection';
import { Banner } from './Banner';
import { OfflineNotice } from './OfflineNotice';

/** A refetch that ends sooner shows no notice, so the layout does not jump. */
export const UPDATING_NOTICE_DELAY_MS = 1_000;

function UpdatingNotice({
  updatedAt,
}: {
  updatedAt: number;
}): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsVisible(true),
      UPDATING_NOTICE_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? (
    <Banner
      tone="neutral"
      icon={RefreshCw}
      message={`Updating… Last updated ${formatTimestamp(updatedAt, Date.now())}.`}
    />
  ) : null;
}

/** Says that the screen shows cached data. Renders nothing while it is current. */
export function ConnectionNotice(): ReactElement | null {
  const { isOffline, isOnline, lastUpdatedAt } = useConnection();
  if (lastUpdatedAt === null) {
    return null;
  }
  return isOffline ? (
    <OfflineNotice updatedAt={lastUpdatedAt} isPhoneOffline={!isOnline} />
  ) : (
    <UpdatingNotice updatedAt={lastUpdatedAt} />
  );
}
