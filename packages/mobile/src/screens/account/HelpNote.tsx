import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeypadHelpNote, Text } from '../../components';
import { usePanels } from '../../hooks/usePanels';
import { usePlatform } from '../../platform/PlatformContext';
import type { Panel } from '../../services/types';
import { spacing, useTheme } from '../../theme';

/** One line per version: "Firmware 2.4.1: Home, Corner shop". */
function formatFirmwareVersions(panels: Panel[]): string[] {
  const versions = new Set(panels.map(panel => panel.firmwareVersion));
  return [...versions].map(version => {
    const names = panels
      .filter(panel => panel.firmwareVersion === version)
      .map(panel => panel.name);
    return `Firmware ${version}: ${names.join(', ')}`;
  });
}

export function HelpNote(): ReactElement {
  const { colors } = useTheme();
  const { device } = usePlatform();
  const { data: panels = [] } = usePanels();
  const lines = [
    `Wardline ${device.appVersion}`,
    ...formatFirmwareVersions(panels),
  ];
  return (
    <KeypadHelpNote>
      <View style={[styles.versions, { borderColor: colors.border }]}>
        {lines.map(line => (
          <Text
            key={line}
            variant="caption"
            color="secondary"
            numberOfLines={3}
            selectable
          >
            {line}
          </Text>
        ))}
      </View>
    </KeypadHelpNote>
  );
}

const styles = StyleSheet.create({
  versions: {
    gap: 2,
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
