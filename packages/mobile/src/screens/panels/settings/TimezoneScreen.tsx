import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  EmptyState,
  GroupItem,
  ListRow,
  ScreenFrame,
  TextField,
  useScreenContentStyle,
} from '../../../components';
import { listTimezones, searchTimezones } from '../../../formatting/timezones';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing, useTheme } from '../../../theme';

export function TimezoneScreen({
  navigation,
  route,
}: RootScreenProps<'Timezone'>): ReactElement {
  const { panelId, timezone } = route.params;
  const { tones } = useTheme();
  const contentStyle = useScreenContentStyle();
  const { control } = useForm({ defaultValues: { query: '' } });

  const options = useMemo(() => listTimezones(timezone), [timezone]);
  const matches = searchTimezones(
    options,
    useWatch({ control, name: 'query' })
  );

  return (
    <ScreenFrame>
      <FlatList
        data={matches}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        contentContainerStyle={contentStyle}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <TextField
            control={control}
            name="query"
            label="Search"
            placeholder="City or country"
            hint="Schedules run at the local time of this place."
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            tone="neutral"
            title="No matching timezone"
            message="Try the country, or a large city nearby."
          />
        }
        renderItem={({ item, index }) => (
          <GroupItem
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            <ListRow
              title={item.city}
              subtitle={item.description}
              label={
                item.name === timezone ? `${item.city}, selected` : undefined
              }
              trailing={
                <View>
                  {item.name === timezone && (
                    <Check size={20} color={tones.primary.foreground} />
                  )}
                </View>
              }
              onPress={() =>
                navigation.popTo('Settings', {
                  panelId,
                  chosenTimezone: item.name,
                })
              }
            />
          </GroupItem>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.lg },
});
