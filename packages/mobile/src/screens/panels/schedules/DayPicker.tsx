import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { MIN_TOUCH_SIZE, radius, useTheme } from '../../../theme';
import { WEEKDAY_NAMES } from '../../../validation/schedules';

const CIRCLE_SIZE = 38;

interface Props {
  /** ISO weekdays, 1 for Monday. */
  value: number[];
  onChange: (days: number[]) => void;
}

export function DayPicker({ value, onChange }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View role="group" aria-label="Days" style={styles.days}>
      {WEEKDAY_NAMES.map((name, index) => {
        const day = index + 1;
        const isSelected = value.includes(day);
        const backgroundColor = isSelected
          ? tones.primary.foreground
          : colors.fill;
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() =>
              onChange(
                isSelected
                  ? value.filter(other => other !== day)
                  : [...value, day]
              )
            }
            style={styles.day}
          >
            <View style={[styles.circle, { backgroundColor }]}>
              <Text
                variant="headline"
                maxFontSizeMultiplier={1.4}
                style={isSelected && { color: colors.onPrimary }}
              >
                {name.charAt(0)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt targets need the sheet's padding on a 320 pt screen.
  days: {
    width: '100%',
    minWidth: WEEKDAY_NAMES.length * MIN_TOUCH_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  day: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
