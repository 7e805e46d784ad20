import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../services/errors';
import { Banner } from './Banner';

interface Props {
  title: string;
  error: Error;
  onRetry: () => unknown;
}

/** The error state of one part of a screen. */
export function RetryBanner({ title, error, onRetry }: Props): ReactElement {
  return (
    <Banner
      tone="neutral"
      icon={CircleAlert}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
