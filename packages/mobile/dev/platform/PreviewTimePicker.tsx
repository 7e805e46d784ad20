import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../src/platform/types';
import { useTheme } from '../../src/theme';

export function PreviewTimePicker({
  value,
  label,
  onChange,
}: TimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="time"
      className="system-time-picker"
      style={{
        background: colors.fill,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
      }}
      aria-label={label}
      value={value}
      onChange={event => {
        // The value is empty while a segment is cleared.
        if (event.target.value !== '') {
          onChange(event.target.value);
        }
      }}
    />
  );
}
