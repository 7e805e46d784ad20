import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../theme';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
}

/** "SL" for "Sam de Lange". Empty when no word starts with a letter. */
function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap(word => word.match(/^\p{L}/u) ?? []);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 36 }: Props): ReactElement {
  const backgroundColor = useTheme().tones.primary.background;
  const initials = getInitials(name);
  if (initials === '') {
    return <IconCircle icon={UserRound} size={size} />;
  }
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Text
        variant="headline"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
