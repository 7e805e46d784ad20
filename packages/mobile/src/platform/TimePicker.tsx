import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListGroup, ListRow } from '../components';
import { useTheme } from '../theme';
import type { TimePickerProps } from './types';

interface PickerOptions {
  mode: 'time';
  value: Date;
  timeZoneName: string;
  onValueChange: (event: unknown, date: Date) => void;
}

/**
 * A schedule time belongs to the panel's timezone. Picking in UTC keeps the
 * phone's own clock changes from shifting it.
 */
function getPickerOptions(props: TimePickerProps): PickerOptions {
  return {
    mode: 'time',
    value: new Date(`2000-01-01T${props.value}:00Z`),
    timeZoneName: 'UTC',
    onValueChange: (_event, date) =>
      props.onChange(date.toISOString().slice(11, 16)),
  };
}

export function IosTimePicker(props: TimePickerProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="spinner"
      // The app shows 24-hour times, and iOS takes the format from the locale.
      locale="en-GB"
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={props.label}
      style={styles.spinner}
    />
  );
}

/** Android's picker is a dialog, so a row shows the value and opens it. */
export function AndroidTimePicker(props: TimePickerProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon={Clock}
        title={props.label}
        value={props.value}
        onPress={() =>
          DateTimePickerAndroid.open({
            ...getPickerOptions(props),
            is24Hour: true,
          })
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
