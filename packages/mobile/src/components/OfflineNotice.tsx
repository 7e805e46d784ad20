import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { formatTimestamp, type Timestamp } from '../formatting/time';
import { Banner } from './Banner';

interface Props {
  updatedAt: Timestamp;
  /** False when the phone has a network but the server is unreachable. */
  isPhoneOffline?: boolean;
}

export function OfflineNotice({
  updatedAt,
  isPhoneOffline = true,
}: Props): ReactElement {
  const cause = isPhoneOffline ? 'You’re offline.' : 'Can’t reach Wardline.';
  return (
    <Banner
      tone="neutral"
      icon={isPhoneOffline ? WifiOff : CloudOff}
      message={`${cause} Last updated ${formatTimestamp(updatedAt, Date.now())}.`}
    />
  );
}
