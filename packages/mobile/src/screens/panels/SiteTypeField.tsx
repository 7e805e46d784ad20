import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldLabel, SegmentedControl } from '../../components';
import { SITE_TYPES } from '../../formatting/states';
import type { SiteType } from '../../services/types';
import { spacing } from '../../theme';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, SiteType>;
}

export function SiteTypeField<Values extends FieldValues, Output>({
  control,
  name,
}: Props<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <View style={styles.field}>
      <FieldLabel>Site type</FieldLabel>
      <SegmentedControl<SiteType>
        label="Site type"
        options={Object.values(SITE_TYPES)}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: spacing.xs },
});
