import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame, useScreenContentStyle } from '../../components';
import { spacing } from '../../theme';
import { EventList, type EventListProps } from './EventList';

interface Props extends EventListProps, PropsWithChildren {
  title?: ReactNode;
}

/** `title` and the filters in `children` stay fixed while the events scroll. */
export function HistoryLayout({
  title,
  children,
  ...listProps
}: Props): ReactElement {
  const contentStyle = useScreenContentStyle();
  const { panelId, type } = listProps.filter;
  return (
    <ScreenFrame>
      <View style={[contentStyle, styles.header]}>
        {title}
        <View style={styles.filters}>{children}</View>
      </View>
      {/* The key resets the scroll offset when the filter changes. */}
      <EventList key={`${panelId}:${type}`} {...listProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, gap: spacing.xs, paddingBottom: spacing.xs },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
