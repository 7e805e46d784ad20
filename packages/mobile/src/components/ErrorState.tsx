import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  message: string;
  onRetry: () => void;
  title: string;
}

export function ErrorState({ message, onRetry, title }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title}
      message={message}
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
