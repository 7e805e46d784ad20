import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FlatList, StyleSheet } from 'react-native';
import {
  EmptyState,
  GroupItem,
  ListRow,
  ScreenFrame,
  TextField,
  useScreenContentStyle,
} from '../../../components';
import {
  listTimezones,
  searchTimezones,
  type TimezoneOption,
} from '../../../formatting/timezones';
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

  const { current, options } = useMemo(() => {
    const all = listTimezones();
    const match = all.find(({ aliases }) => aliases.includes(timezone));
    const others = all.filter(option => option !== match);
    return { current: match, options: match ? [match, ...others] : others };
  }, [timezone]);
  const matches = searchTimezones(
    options,
    useWatch({ control, name: 'query' })
  );

  function chooseTimezone(option: TimezoneOption): void {
    const chosenTimezone = option === current ? timezone : option.name;
    navigation.popTo('Settings', { panelId, chosenTimezone });
  }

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
              label={item === current ? `${item.city}, selected` : undefined}
              trailing={
                item === current && (
                  <Check size={20} color={tones.primary.foreground} />
                )
              }
              onPress={() => chooseTimezone(item)}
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
