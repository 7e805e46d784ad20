import { Children, isValidElement } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../theme';

interface GroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card. Virtualized lists use it without ListGroup. */
export function GroupItem({
  isFirst,
  isLast,
  children,
}: GroupItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.card },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && (
        <View style={[styles.separator, { backgroundColor: colors.border }]} />
      )}
      {children}
    </View>
  );
}

export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  separator: { height: StyleSheet.hairlineWidth, marginHorizontal: spacing.lg },
});
