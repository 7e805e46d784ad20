import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, StateBadge, Text, Touchable } from '../../../components';
import { formatPowerSource, POWER_ICONS } from '../../../formatting/power';
import { PANEL_STATES, SITE_TYPES } from '../../../formatting/states';
import { joinDetails } from '../../../formatting/text';
import { formatRelativeTime } from '../../../formatting/time';
import { useServerTime } from '../../../hooks/useServerTime';
import type { Panel } from '../../../services/types';
import { radius, spacing, useTheme } from '../../../theme';

const LAST_SEEN_REFRESH_MS = 30_000;
// With less room than this for the name, the badge moves below it.
const MIN_NAME_WIDTH = 120;
// A narrower window gives the site icon's width to the name.
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

interface Props {
  panel: Panel;
  onPress: (panelId: string) => void;
}

export const PanelCard = memo(function PanelCard({
  panel,
  onPress,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const now = useServerTime(LAST_SEEN_REFRESH_MS);
  const { label: siteLabel, icon: SiteIcon } = SITE_TYPES[panel.siteType];
  const PowerIcon = POWER_ICONS[panel.powerSource];
  const isOnBackup = panel.powerSource === 'backup';
  const site = joinDetails([
    siteLabel,
    panel.role === 'member' && 'Shared with you',
  ]);
  const power = formatPowerSource(panel, now);
  const lastSeen = `Seen ${formatRelativeTime(panel.lastSeenAt, now)}`;
  const stateLabel = PANEL_STATES[panel.state].label;

  return (
    <Touchable
      aria-label={[panel.name, stateLabel, site, power, lastSeen].join(', ')}
      onPress={() => onPress(panel.id)}
    >
      <Card>
        {panel.state === 'alarm' && (
          <View
            style={[styles.alarmOutline, { borderColor: colors.dangerFill }]}
          />
        )}
        <View style={styles.summary}>
          {width >= MIN_WINDOW_WIDTH_FOR_ICON && (
            <View style={[styles.siteIcon, { backgroundColor: colors.fill }]}>
              <SiteIcon size={22} color={colors.text} />
            </View>
          )}
          <View style={[styles.wrappingRow, styles.identity]}>
            <View
              style={[styles.titles, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
            >
              <Text variant="headline">{panel.name}</Text>
              <Text variant="caption" color="secondary">
                {site}
              </Text>
            </View>
            <StateBadge state={panel.state} />
          </View>
        </View>
        <View
          style={[
            styles.wrappingRow,
            styles.details,
            { borderColor: colors.border },
          ]}
        >
          <View style={styles.power}>
            <PowerIcon
              size={15}
              color={
                isOnBackup ? tones.warning.foreground : colors.secondaryText
              }
            />
            <Text
              variant="caption"
              color={isOnBackup ? 'warning' : 'secondary'}
              style={styles.powerLabel}
            >
              {power}
            </Text>
          </View>
          <Text variant="caption" color="secondary">
            {lastSeen}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  alarmOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  siteIcon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  identity: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1 },
  details: { paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
  power: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  powerLabel: { flexShrink: 1 },
});
