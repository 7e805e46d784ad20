import type { ContactKind } from '../../../services/types';

interface ContactKindTexts {
  title: string;
  addLabel: string;
  purpose: string;
}

export const CONTACT_KINDS: Record<ContactKind, ContactKindTexts> = {
  alarmCall: {
    title: 'Alarm calls',
    addLabel: 'Add alarm call number',
    purpose: 'The panel calls this number when it detects an intrusion.',
  },
  sms: {
    title: 'Text messages',
    addLabel: 'Add text message number',
    purpose: 'The panel sends its alarm texts to this number.',
  },
};
