import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { needsAttention } from '../../../cache/panelOrder';
import { ConnectionNotice, LargeTitle } from '../../../components';
import { formatCount } from '../../../formatting/text';
import type { Panel } from '../../../services/types';
import { spacing } from '../../../theme';
import { AddMenu } from './AddMenu';
import { PermissionBanner } from './PermissionBanner';

function formatSummary(panels: Panel[]): string {
  const attentionCount = panels.filter(needsAttention).length;
  return attentionCount > 0
    ? formatCount(attentionCount, 'needs attention', 'need attention')
    : formatCount(panels.length, 'panel', 'panels');
}

interface Props {
  /** Undefined until the list has loaded. */
  panels: Panel[] | undefined;
}

export function PanelsHeader({ panels }: Props): ReactElement {
  return (
    <View style={styles.header}>
      {panels?.length ? (
        <LargeTitle
          title="Panels"
          subtitle={formatSummary(panels)}
          action={<AddMenu />}
        />
      ) : (
        <LargeTitle title="Panels" />
      )}
      {panels && <ConnectionNotice />}
      <PermissionBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
