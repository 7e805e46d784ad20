import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../components';
import type { Action } from '../../components/Button';
import { spacing, useTheme } from '../../theme';

/** A link below the message of a Note. */
export function NoteAction({ label, onPress }: Action): ReactElement {
  const { tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Text variant="captionStrong" color="primary" style={styles.label}>
        {label}
      </Text>
      <ChevronRight size={16} color={tones.primary.foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the space above and below the label.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  label: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
});
