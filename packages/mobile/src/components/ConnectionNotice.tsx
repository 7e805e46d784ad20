import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { formatTimestamp } from '../formatting/time';
import { useConnection } from '../hooks/useConnection';
import { Banner } from './Banner';

/** A refetch that ends sooner shows no notice, so the layout does not jump. */
export const UPDATING_NOTICE_DELAY_MS = 1_000;

function formatLastUpdate(updatedAt: number): string {
  return `Last updated ${formatTimestamp(updatedAt, Date.now())}.`;
}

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
      message={`Updating… ${formatLastUpdate(updatedAt)}`}
    />
  ) : null;
}

/** Says that the screen shows cached data. Renders nothing while it is current. */
export function ConnectionNotice(): ReactElement | null {
  const { isOffline, isOnline, lastUpdatedAt } = useConnection();
  if (lastUpdatedAt === null) {
    return null;
  }
  if (!isOffline) {
    return <UpdatingNotice updatedAt={lastUpdatedAt} />;
  }
  const cause = isOnline ? 'Can’t reach Wardline.' : 'You’re offline.';
  return (
    <Banner
      tone="neutral"
      icon={isOnline ? CloudOff : WifiOff}
      message={`${cause} ${formatLastUpdate(lastUpdatedAt)}`}
    />
  );
}
