import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, type ControllerProps } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ConfirmSheet,
  DiscardSheet,
  FieldError,
  SegmentedControl,
  Sheet,
  Text,
  Toggle,
} from '../../../components';
import {
  formatScheduleEntry,
  SCHEDULE_ACTIONS,
} from '../../../formatting/schedules';
import { usePlatform } from '../../../platform/PlatformContext';
import type { ScheduleEntry } from '../../../services/types';
import { spacing } from '../../../theme';
import { createScheduleFormSchema } from '../../../validation/schemas';
import { DayPicker } from './DayPicker';

const NEW_ENTRY: ScheduleEntry = {
  action: 'arm',
  time: '22:30',
  days: [],
  enabled: true,
};

interface Props {
  /** Null for a new entry. */
  entry: ScheduleEntry | null;
  otherEntries: ScheduleEntry[];
  /** Receives the whole schedule. */
  onSave: (entries: ScheduleEntry[]) => void;
  onClose: () => void;
}

export function ScheduleEditor({
  entry,
  otherEntries,
  onSave,
  onClose,
}: Props): ReactElement {
  const { TimePicker } = usePlatform();
  const [isDeleting, setIsDeleting] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createScheduleFormSchema(otherEntries)),
    defaultValues: entry ?? NEW_ENTRY,
  });
  const submitForm = handleSubmit(values => onSave([...otherEntries, values]));
  // A conflict is reported on `days`, and a change to any field can resolve it.
  const fieldProps = {
    control,
    rules: { deps: ['days'] },
  } satisfies Partial<ControllerProps<ScheduleEntry>>;

  if (isDiscarding) {
    return (
      <DiscardSheet
        isOpen
        onKeepEditing={() => setIsDiscarding(false)}
        onDiscard={onClose}
      />
    );
  }

  if (entry && isDeleting) {
    return (
      <ConfirmSheet
        isOpen
        onClose={() => setIsDeleting(false)}
        title="Delete this entry?"
        message={`${entry.time} · ${formatScheduleEntry(entry)} is removed from the panel.`}
        confirmLabel="Delete entry"
        onConfirm={() => onSave(otherEntries)}
      />
    );
  }
  return (
    <Sheet
      isOpen
      onClose={formState.isDirty ? () => setIsDiscarding(true) : onClose}
      title={entry ? 'Edit entry' : 'New entry'}
    >
      <Controller
        {...fieldProps}
        name="action"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            label="Action"
            options={Object.values(SCHEDULE_ACTIONS)}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <View style={styles.row}>
        <Text>Time</Text>
        <Controller
          {...fieldProps}
          name="time"
          render={({ field: { value, onChange } }) => (
            <TimePicker label="Time" value={value} onChange={onChange} />
          )}
        />
      </View>
      <Controller
        control={control}
        name="days"
        render={({ field: { value, onChange } }) => (
          <DayPicker value={value} onChange={onChange} />
        )}
      />
      <FieldError
        message={(formState.errors.days ?? formState.errors.time)?.message}
      />
      <View style={styles.row}>
        <Text>Enabled</Text>
        <Controller
          {...fieldProps}
          name="enabled"
          render={({ field: { value, onChange } }) => (
            <Toggle label="Enabled" value={value} onChange={onChange} />
          )}
        />
      </View>
      <Button label="Save" onPress={() => void submitForm()} />
      {entry && (
        <Button
          label="Delete entry"
          variant="destructiveSecondary"
          onPress={() => setIsDeleting(true)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
