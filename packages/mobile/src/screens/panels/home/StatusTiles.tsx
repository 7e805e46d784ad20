import type { LucideIcon } from 'lucide-react-native';
import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Text } from '../../../components';
import { formatBackupLeft, POWER_ICONS } from '../../../formatting/power';
import { MINUTE_MS } from '../../../formatting/time';
import { useServerTime } from '../../../hooks/useServerTime';
import type { Panel } from '../../../services/types';
import { spacing, useTheme } from '../../../theme';

const MIN_TILE_WIDTH = 130;

interface TileProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  isWarning?: boolean;
}

function Tile({
  icon: Icon,
  title,
  detail,
  isWarning = false,
}: TileProps): ReactElement {
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon
        size={20}
        color={isWarning ? tones.warning.foreground : colors.secondaryText}
      />
      <View style={styles.texts}>
        <Text variant="captionStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

export function StatusTiles({ panel }: { panel: Panel }): ReactElement {
  const now = useServerTime(MINUTE_MS);
  const mainsDetail =
    panel.state === 'unknown' ? 'When last heard' : 'Backup 10 h';
  const isOnBackup = panel.powerSource === 'backup';
  return (
    <View style={styles.tiles}>
      <Tile
        icon={POWER_ICONS[panel.powerSource]}
        title={isOnBackup ? 'On backup' : 'Mains power'}
        detail={
          isOnBackup ? (formatBackupLeft(panel, now) ?? 'Battery') : mainsDetail
        }
        isWarning={isOnBackup}
      />
      <Tile icon={Cpu} title={panel.firmwareVersion} detail="Firmware" />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flexShrink: 1 },
  title: { fontSize: 14, lineHeight: 19 },
});
