import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  ScreenFrame,
  useRefreshControl,
  useScreenContentStyle,
} from '../../components';
import { usePanels, useRefreshPanels } from '../../hooks/usePanels';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { BackgroundLimitNote } from './list/BackgroundLimitNote';
import { PanelCard } from './list/PanelCard';
import { PanelsHeader } from './list/PanelsHeader';
import { PanelsPlaceholder } from './list/PanelsPlaceholder';

export function PanelsScreen({
  navigation,
}: TabScreenProps<'Panels'>): ReactElement {
  const contentStyle = useScreenContentStyle();
  const { data: panels, error, refetch } = usePanels();
  const refreshControl = useRefreshControl(useRefreshPanels());
  const openPanel = useCallback(
    (panelId: string) => navigation.navigate('PanelHome', { panelId }),
    [navigation]
  );

  return (
    <ScreenFrame>
      <FlatList
        data={panels}
        keyExtractor={panel => panel.id}
        renderItem={({ item }) => (
          <PanelCard panel={item} onPress={openPanel} />
        )}
        ListHeaderComponent={<PanelsHeader panels={panels} />}
        ListEmptyComponent={
          <PanelsPlaceholder
            isLoaded={panels !== undefined}
            query={{ error, refetch }}
          />
        }
        ListFooterComponent={panels?.length ? <BackgroundLimitNote /> : null}
        contentContainerStyle={[contentStyle, styles.list]}
        refreshControl={refreshControl}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
