import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from './Card';
import { Note } from './Note';

export function KeypadHelpNote({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      <Note
        icon={Grid3x3}
        title="At the panel"
        message="RFID tags, voice memo and speed dial are set on the panel’s keypad."
      >
        {children}
      </Note>
    </Card>
  );
}
