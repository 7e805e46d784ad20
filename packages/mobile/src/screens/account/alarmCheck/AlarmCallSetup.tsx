// iOS suspends the push socket in the background, so an iPhone relies on the
// panel's alarm call.

import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  IconCircle,
  InlineAction,
  ListGroup,
  ListRow,
  Note,
  SectionHeader,
} from '../../../components';
import { SITE_TYPES } from '../../../formatting/states';
import { formatPhoneNumber } from '../../../formatting/text';
import { usePanels } from '../../../hooks/usePanels';
import type { RootNavigation } from '../../../navigation/types';
import { usePlatform } from '../../../platform/PlatformContext';
import type { Panel } from '../../../services/types';
import { spacing } from '../../../theme';

function PanelRow({ panel }: { panel: Panel }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isOwner = panel.role === 'owner';
  const step = isOwner
    ? 'Store your number under Alarm calls'
    : 'Ask an owner to store your number';
  return (
    <ListRow
      leading={<IconCircle icon={SITE_TYPES[panel.siteType].icon} />}
      title={panel.name}
      subtitle={`${step}\nCalls from ${formatPhoneNumber(panel.simNumber)}`}
      onPress={
        isOwner
          ? () => navigation.navigate('Numbers', { panelId: panel.id })
          : undefined
      }
    />
  );
}

export function AlarmCallSetup(): ReactElement {
  const { notifications } = usePlatform();
  const { data: panels = [] } = usePanels();
  return (
    <>
      <SectionHeader title="On an iPhone" />
      <Card style={styles.notes}>
        <Note
          icon={BellOff}
          tone="warning"
          title="A closed app gets no alarms"
          message="iOS pauses Wardline when you leave it or lock the phone, so no notification arrives. An email follows after 30 seconds, but it may not wake you."
        />
        <Note
          icon={PhoneCall}
          tone="primary"
          title="Store your number for alarm calls"
          message="The panel then rings this phone, even when Wardline is closed."
        />
      </Card>
      {panels.length > 0 && (
        <>
          <SectionHeader title="Set up alarm calls" />
          <ListGroup>
            {panels.map(panel => (
              <PanelRow key={panel.id} panel={panel} />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeader title="Silent mode and Focus" />
      <Card style={styles.notes}>
        <Note
          icon={Volume2}
          title="Let the panel’s call ring"
          message="Save the panel’s number as a contact, and turn on Emergency Bypass for its ringtone."
        />
        <Note
          icon={Moon}
          title="Do Not Disturb can silence alarms"
          message="Keep Time Sensitive Notifications on for Wardline, and allow them in each Focus. Wardline cannot check this for you."
        >
          <InlineAction
            label="Open settings"
            onPress={() => void notifications.openSettings('notifications')}
          />
        </Note>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.lg },
});
