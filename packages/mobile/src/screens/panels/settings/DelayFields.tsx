import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Banner, TextField } from '../../../components';
import type { PanelSettings } from '../../../services/types';
import { delayField } from '../../../validation/fields';
import { LIMITS } from '../../../validation/limits';
import type { SettingsFormValues } from './useSettingsForm';

const RECOMMENDED_MAX_ENTRY_DELAY_SEC = 45;

const INPUT_PROPS = {
  keyboardType: 'number-pad',
  autoComplete: 'off',
  returnKeyType: 'done',
  selectTextOnFocus: true,
} as const;

interface Props {
  control: Control<SettingsFormValues, unknown, PanelSettings>;
}

export function DelayFields({ control }: Props): ReactElement {
  const { data: entryDelaySec = 0 } = delayField.safeParse(
    useWatch({ control, name: 'entryDelaySec' })
  );
  const range = `0 to ${LIMITS.maxDelaySec}`;

  return (
    <>
      <TextField
        {...INPUT_PROPS}
        control={control}
        name="exitDelaySec"
        label="Exit delay (seconds)"
        hint={`Time to leave after arming, ${range}.`}
      />
      <TextField
        {...INPUT_PROPS}
        control={control}
        name="entryDelaySec"
        label="Entry delay (seconds)"
        hint={`Time to disarm after coming in, ${range}.`}
      />
      {entryDelaySec > RECOMMENDED_MAX_ENTRY_DELAY_SEC && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`This gives an intruder ${entryDelaySec} seconds before the alarm starts. ${RECOMMENDED_MAX_ENTRY_DELAY_SEC} or less is safer.`}
        />
      )}
    </>
  );
}
