import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Cpu from 'lucide-react-native/icons/cpu';
import Phone from 'lucide-react-native/icons/phone';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { formatFirmwareNote } from '../../../formatting/firmware';
import { formatCount } from '../../../formatting/text';
import type { RootNavigation } from '../../../navigation/types';
import type { Panel } from '../../../services/types';

/** `count` is null until the panel has reported its configuration. */
function formatStoredCount(
  count: number | null,
  singular: string,
  plural: string
): string | undefined {
  if (count === null) {
    return undefined;
  }
  return count === 0 ? 'None' : formatCount(count, singular, plural);
}

function countNumbers(panel: Panel): number | null {
  const { alarmCallNumberCount, smsNumberCount } = panel;
  return alarmCallNumberCount === null || smsNumberCount === null
    ? null
    : alarmCallNumberCount + smsNumberCount;
}

export function PanelLinks({ panel }: { panel: Panel }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const firmwareNote = formatFirmwareNote(panel);
  const links = [
    {
      route: 'Settings',
      title: 'Settings',
      icon: Settings,
      value: panel.sirenOn ? 'Siren on' : 'Siren off',
    },
    {
      route: 'Schedules',
      title: 'Schedules',
      icon: CalendarClock,
      value: formatStoredCount(panel.scheduleCount, 'entry', 'entries'),
    },
    {
      route: 'Numbers',
      title: 'Numbers',
      icon: Phone,
      value: formatStoredCount(countNumbers(panel), 'stored', 'stored'),
    },
    { route: 'PanelHistory', title: 'History', icon: Clock },
    {
      route: 'Members',
      title: 'Members',
      icon: Users,
      value: formatCount(panel.memberCount, 'person', 'people'),
    },
    {
      route: 'Firmware',
      title: 'Firmware',
      icon: Cpu,
      value: firmwareNote ?? 'Up to date',
      valueTone: firmwareNote === null ? undefined : 'primary',
    },
  ] as const;
  const visibleLinks = links.filter(
    ({ route }) => panel.role === 'owner' || route === 'PanelHistory'
  );

  return (
    <>
      <SectionHeader title="Manage" />
      <ListGroup>
        {visibleLinks.map(({ route, ...rowProps }) => (
          <ListRow
            key={route}
            {...rowProps}
            onPress={() => navigation.navigate(route, { panelId: panel.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
