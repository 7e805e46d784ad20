import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../components';
import type { RootNavigation } from '../../navigation/types';

interface Props {
  onClearFilters?: () => void;
}

export function EmptyHistory({ onClearFilters }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  if (onClearFilters) {
    return (
      <EmptyState
        icon={ListFilter}
        tone="neutral"
        title="No matching events"
        message="Nothing in the history fits these filters."
      >
        <Button label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Clock}
      title="No events yet"
      message="Arming, disarming, alarms and power cuts appear here."
    >
      <Button
        label="Go to Panels"
        onPress={() => navigation.popTo('Tabs', { screen: 'Panels' })}
      />
    </EmptyState>
  );
}
