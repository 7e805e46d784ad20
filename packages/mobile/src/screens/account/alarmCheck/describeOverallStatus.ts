import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import type { Presentation } from '../../../formatting/states';
import { formatCount } from '../../../formatting/text';
import type { AlarmReport } from '../../../hooks/useAlarmChecks';

interface StatusDescription extends Presentation {
  message: string;
}

/** Replaces any overall status after a test push has timed out. */
export const TEST_TIMEOUT_DESCRIPTION: StatusDescription = {
  icon: BellOff,
  tone: 'warning',
  label: 'This phone may not wake you',
  message: 'Check your connection, then send the test again.',
};

/** `summary` is short enough for the value of a list row. */
export function describeOverallStatus({
  overallStatus,
  failedCount,
}: AlarmReport): StatusDescription & { summary: string } {
  switch (overallStatus) {
    case 'ready':
      return {
        icon: BellRing,
        tone: 'success',
        label: 'Ready to wake you',
        message: 'Every check passed. Send a test to hear the alarm.',
        summary: 'Ready',
      };
    case 'foregroundOnly':
      return {
        icon: Smartphone,
        tone: 'warning',
        label: 'Only while Wardline is open',
        message: 'To be woken at night, let the panel call you.',
        summary: 'Only while open',
      };
    case 'failed':
      return {
        icon: BellOff,
        tone: 'warning',
        label: 'This phone may not wake you',
        message: `${formatCount(failedCount, 'thing', 'things')} to fix below.`,
        summary: `${failedCount} to fix`,
      };
    case 'pending':
      return {
        icon: Wifi,
        tone: 'neutral',
        label: 'Connecting…',
        message: 'Alarms arrive once this phone is connected.',
        summary: 'Connecting…',
      };
  }
}
