import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Button } from '../../../components';
import { formatTime } from '../../../formatting/time';
import { AlertFacts, AlertMessage } from './AlertDetails';
import { AlertLayout } from './AlertLayout';

interface Props {
  at: string;
  onClose: () => void;
}

export function TestAlarm({ at, onClose }: Props): ReactElement {
  return (
    <AlertLayout
      presentation={{ label: 'Test alarm', icon: BellRing, tone: 'primary' }}
      subtitle="This is only a test"
      onClose={onClose}
      actions={
        <Button label="Done" variant="gradientPrimary" onPress={onClose} />
      }
    >
      <AlertFacts facts={[{ label: 'Sent at', value: formatTime(at) }]} />
      <AlertMessage message="Nothing happened at your panels. A real alarm is red and lets you disarm from here." />
    </AlertLayout>
  );
}
