import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import {
  EventRow,
  ListGroup,
  ListRow,
  QueryPlaceholder,
  SectionHeader,
} from '../../../components';
import { MINUTE_MS } from '../../../formatting/time';
import { useRecentEvents } from '../../../hooks/useEvents';
import { useServerTime } from '../../../hooks/useServerTime';
import type { RootNavigation } from '../../../navigation/types';
import type { Panel } from '../../../services/types';

interface Props {
  panel: Panel;
}

function RecentEventList({ panel }: Props): ReactElement {
  const { data: events, error, refetch } = useRecentEvents(panel.id);
  const now = useServerTime(MINUTE_MS);
  if (events === undefined) {
    return (
      <QueryPlaceholder
        query={{ error, refetch }}
        errorTitle="Couldn’t load the events"
        rowCount={3}
        isInline
      />
    );
  }
  return (
    <ListGroup>
      {events.length === 0 && (
        <ListRow
          icon={Clock}
          title="No events yet"
          subtitle="Arming, disarming and alarms appear here."
        />
      )}
      {events.map(event => (
        <EventRow key={event.id} event={event} zones={panel.zones} now={now} />
      ))}
    </ListGroup>
  );
}

export function RecentEvents({ panel }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <>
      <SectionHeader
        title="Recent events"
        action={{
          label: 'See all',
          onPress: () =>
            navigation.navigate('PanelHistory', { panelId: panel.id }),
        }}
      />
      <RecentEventList panel={panel} />
    </>
  );
}
