import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { FieldError, TextField, Touchable } from '../../../components';
import { spacing, useTheme } from '../../../theme';
import type { zonesFormSchema } from '../../../validation/schemas';

interface Props {
  control: Control<
    z.input<typeof zonesFormSchema>,
    unknown,
    z.output<typeof zonesFormSchema>
  >;
  index: number;
  onRemove: () => void;
}

export function ZoneFields({ control, index, onRemove }: Props): ReactElement {
  const { tones } = useTheme();
  const zone = useWatch({ control, name: `zones.${index}.zone` });
  const { errors } = useFormState({ control, name: `zones.${index}` });
  const fieldErrors = errors.zones?.[index];

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.zone}>
          <TextField
            control={control}
            name={`zones.${index}.zone`}
            label="Zone"
            isErrorHidden
            keyboardType="number-pad"
            autoComplete="off"
            returnKeyType="done"
            selectTextOnFocus
          />
        </View>
        <View style={styles.name}>
          <TextField
            control={control}
            name={`zones.${index}.name`}
            label="Name"
            isErrorHidden
            placeholder="Front door"
            autoCapitalize="sentences"
            autoComplete="off"
            returnKeyType="done"
          />
        </View>
        <Touchable
          aria-label={`Remove zone ${zone}`}
          onPress={onRemove}
          style={styles.remove}
        >
          <Trash size={20} color={tones.danger.foreground} />
        </Touchable>
      </View>
      <FieldError message={fieldErrors?.zone?.message} />
      <FieldError message={fieldErrors?.name?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  zone: { flex: 1, minWidth: 60 },
  name: { flex: 4 },
  // Level with the inputs, below their labels.
  remove: { marginTop: 28, alignItems: 'center', justifyContent: 'center' },
});
