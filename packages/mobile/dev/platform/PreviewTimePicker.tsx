import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../src/platform/types';

export function PreviewTimePicker({
  value,
  label,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      className="system-time-picker"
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
