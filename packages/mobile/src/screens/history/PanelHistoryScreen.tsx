import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components';
import { usePanel } from '../../hooks/usePanels';
import type { RootScreenProps } from '../../navigation/types';
import { useScreenExit } from '../../navigation/useScreenExit';
import type { EventType } from '../../services/types';
import { spacing } from '../../theme';
import { TypeFilter } from './HistoryFilters';
import { HistoryLayout } from './HistoryLayout';

export function PanelHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'PanelHistory'>): ReactElement {
  const { panelId } = route.params;
  const { data: panel } = usePanel(panelId);
  const [type, setType] = useState<EventType>();

  // Panel home explains that the panel is gone.
  useScreenExit(panel === null, () => navigation.goBack());

  return (
    <HistoryLayout
      filter={{ panelId, type }}
      hasPanelNames={false}
      onClearFilters={type && (() => setType(undefined))}
    >
      <Text variant="title" numberOfLines={1} style={styles.panelName}>
        {panel?.name}
      </Text>
      <TypeFilter value={type} onChange={setType} />
    </HistoryLayout>
  );
}

const styles = StyleSheet.create({
  panelName: { flex: 1, minWidth: '35%', paddingLeft: spacing.xs },
});
