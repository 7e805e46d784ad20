import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radius, spacing, typography, useTheme } from '../theme';
import { FieldError } from './FieldError';
import { Footnote } from './Footnote';
import { Text } from './Text';

export function FieldLabel({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="captionStrong" color="secondary" style={styles.label}>
      {children}
    </Text>
  );
}

export interface TextFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** For a field too narrow for its message, which the caller then shows. */
  isErrorHidden?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isErrorHidden = false,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { colors, tones, isDark } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;
  const validBorderColor = isFocused ? tones.primary.foreground : colors.border;

  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          field.onBlur();
        }}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? tones.danger.foreground : validBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {!isErrorHidden && <FieldError message={error} />}
      {hint && !error ? <Footnote>{hint}</Footnote> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin separates a hint from the next field's label.
  field: { gap: 6, marginBottom: spacing.xs },
  label: { paddingHorizontal: spacing.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.input,
    fontSize: typography.headline.fontSize,
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
