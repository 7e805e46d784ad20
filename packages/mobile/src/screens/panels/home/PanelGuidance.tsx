import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Plug from 'lucide-react-native/icons/plug';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { Banner, ListGroup, ListRow, SectionHeader } from '../../../components';
import type { RootNavigation } from '../../../navigation/types';
import type { Panel } from '../../../services/types';

function UnknownStateChecklist(): ReactElement {
  return (
    <>
      <SectionHeader title="What to check" />
      <ListGroup>
        <ListRow
          icon={Plug}
          title="Power"
          subtitle="Is the panel plugged in, with its display on?"
        />
        <ListRow
          icon={RadioTower}
          title="Signal"
          subtitle="Does its display show a mobile signal?"
        />
        <ListRow
          icon={CreditCard}
          title="SIM credit"
          subtitle="Is its SIM card active, with credit to send texts?"
        />
      </ListGroup>
    </>
  );
}

/** Explains the most urgent setup problem, if there is one. */
export function PanelGuidance({
  panel,
}: {
  panel: Panel;
}): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const params = { panelId: panel.id };
  const isOwner = panel.role === 'owner';

  if (!panel.isPaired) {
    const cause =
      'Its SIM number was paired again, so you get no alarms from it.';
    return (
      <Banner
        tone="warning"
        icon={Unplug}
        title="This panel is no longer connected"
        message={isOwner ? cause : `${cause} Ask an owner to reconnect it.`}
        action={
          isOwner
            ? {
                label: 'Reconnect panel',
                onPress: () => navigation.navigate('Reconnect', params),
              }
            : undefined
        }
      />
    );
  }
  if (panel.state === 'unknown') {
    return <UnknownStateChecklist />;
  }
  if (isOwner && panel.alarmCallNumberCount === 0) {
    return (
      <Banner
        tone="warning"
        icon={PhoneOff}
        title="No alarm call number"
        message="This panel has nobody to call when the alarm goes off."
        action={{
          label: 'Add a number',
          onPress: () => navigation.navigate('Numbers', params),
        }}
      />
    );
  }
  return null;
}
