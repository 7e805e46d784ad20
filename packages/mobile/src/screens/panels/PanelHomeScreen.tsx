import ShieldX from 'lucide-react-native/icons/shield-x';
import { useLayoutEffect, type ReactElement } from 'react';
import {
  Button,
  ConnectionNotice,
  EmptyState,
  KeypadHelpNote,
  QueryPlaceholder,
  Screen,
  Skeleton,
} from '../../components';
import { usePanel, useRefreshPanels } from '../../hooks/usePanels';
import type { RootScreenProps } from '../../navigation/types';
import { AccessLinks } from './home/AccessLinks';
import { PanelGuidance } from './home/PanelGuidance';
import { PanelHero } from './home/PanelHero';
import { PanelLinks } from './home/PanelLinks';
import { PowerCutBanner } from './home/PowerCutBanner';
import { RecentEvents } from './home/RecentEvents';
import { RefreshButton } from './home/RefreshButton';
import { StatusTiles } from './home/StatusTiles';

export function PanelHomeScreen({
  navigation,
  route,
}: RootScreenProps<'PanelHome'>): ReactElement {
  const { panelId } = route.params;
  const { data: panel, error, refetch } = usePanel(panelId);
  const refreshProps = useRefreshPanels(panelId);
  const title = panel?.name;

  useLayoutEffect(() => {
    if (title !== undefined) {
      navigation.setOptions({
        title,
        headerRight: () => <RefreshButton panelId={panelId} />,
      });
    }
  }, [navigation, panelId, title]);

  if (panel === null) {
    return (
      <Screen>
        <EmptyState
          icon={ShieldX}
          tone="neutral"
          title="Panel no longer available"
          message="It was deleted, or it is no longer shared with you."
        >
          <Button
            label="Back to Panels"
            onPress={() => navigation.popTo('Tabs', { screen: 'Panels' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  if (panel === undefined) {
    return (
      <Screen>
        {!error && <Skeleton height={320} />}
        <QueryPlaceholder
          query={{ error, refetch }}
          errorTitle="Couldn’t load this panel"
        />
      </Screen>
    );
  }

  return (
    // A notification can switch this route to another panel.
    <Screen key={panelId} {...refreshProps}>
      <ConnectionNotice />
      {panel.powerSource === 'backup' && <PowerCutBanner panel={panel} />}
      <PanelHero panel={panel} />
      <PanelGuidance panel={panel} />
      <StatusTiles panel={panel} />
      <RecentEvents panel={panel} />
      <PanelLinks panel={panel} />
      <AccessLinks panel={panel} />
      <KeypadHelpNote />
    </Screen>
  );
}
