// The fields that Add panel and Reconnect panel share.

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../components';

type Props<Values extends FieldValues, Output> = Pick<
  TextFieldProps<Values, Output>,
  'control' | 'name' | 'hint' | 'onSubmitEditing'
>;

export function SimNumberField<Values extends FieldValues, Output>(
  props: Props<Values, Output>
): ReactElement {
  return (
    <TextField
      {...props}
      label="SIM number"
      keyboardType="phone-pad"
      autoComplete="off"
      returnKeyType="next"
      submitBehavior="submit"
    />
  );
}

export function PanelPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>
): ReactElement {
  return (
    <TextField
      {...props}
      label="Panel password"
      secureTextEntry
      keyboardType="number-pad"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
