import { dequal } from 'dequal';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  ConnectionNotice,
  DiscardGuard,
  EmptyState,
  Footnote,
  ListGroup,
  OwnerGate,
  Screen,
} from '../../../components';
import { formatTimezone } from '../../../formatting/timezones';
import {
  useSaveSchedules,
  useSchedules,
} from '../../../hooks/useConfiguration';
import { usePanelSave } from '../../../hooks/usePanelSave';
import type { RootScreenProps } from '../../../navigation/types';
import { useHeaderButton } from '../../../navigation/useHeaderButton';
import type { Panel, ScheduleEntry } from '../../../services/types';
import { LIMITS } from '../../../validation/limits';
import {
  findScheduleConflict,
  normalizeSchedule,
} from '../../../validation/schedules';
import { SaveStatus } from '../SaveStatus';
import { StoredListGate } from '../StoredListGate';
import { ScheduleEditor } from './ScheduleEditor';
import { ScheduleRow } from './ScheduleRow';

interface Editing {
  entry: ScheduleEntry | null;
  otherEntries: ScheduleEntry[];
}

interface ListProps {
  panel: Panel;
  stored: ScheduleEntry[];
}

function ScheduleList({ panel, stored }: ListProps): ReactElement {
  const [draft, setDraft] = useState<ScheduleEntry[] | null>(null);
  const [editing, setEditing] = useState<Editing | null>(null);
  const [conflict, setConflict] = useState<string | null>(null);
  const entries = draft ?? stored;
  const { status, error, hasChanges, save } = usePanelSave({
    flow: useSaveSchedules(panel.id),
    stored,
    edited: entries,
    onSaved: () => setDraft(null),
  });
  const isPending = status === 'pending';
  const isFull = entries.length >= LIMITS.maxScheduleCount;

  function saveEntries(editedEntries: ScheduleEntry[]): void {
    const schedule = normalizeSchedule(editedEntries);
    setEditing(null);
    setConflict(null);
    if (dequal(schedule, entries) && !hasChanges) {
      return;
    }
    setDraft(schedule);
    save(schedule);
  }

  function getOtherEntries(entry: ScheduleEntry | null): ScheduleEntry[] {
    return entries.filter(other => other !== entry);
  }

  function editEntry(entry: ScheduleEntry | null): void {
    setEditing({ entry, otherEntries: getOtherEntries(entry) });
  }

  function toggleEntry(entry: ScheduleEntry, enabled: boolean): void {
    const toggled = { ...entry, enabled };
    const message = findScheduleConflict(toggled, getOtherEntries(entry));
    setConflict(message);
    if (message === null) {
      saveEntries([...getOtherEntries(entry), toggled]);
    }
  }

  useHeaderButton({
    label: 'Add',
    onPress: () => editEntry(null),
    isDisabled: isFull,
    isLoading: isPending,
  });

  return (
    <>
      <SaveStatus status={status} error={error} onRetry={() => save(entries)} />
      <Screen>
        <ConnectionNotice />
        {conflict !== null && <Banner tone="danger" message={conflict} />}
        {hasChanges && status === 'idle' && (
          <Banner
            tone="warning"
            message="Your changes are not on the panel yet."
            action={{ label: 'Send now', onPress: () => save(entries) }}
          />
        )}
        {entries.length === 0 ? (
          <EmptyState
            icon={CalendarClock}
            title="No schedule."
            message="Have the panel arm and disarm itself at set times, such as closing and opening."
          >
            <Button
              label="Add entry"
              icon={Plus}
              isDisabled={isPending}
              onPress={() => editEntry(null)}
            />
          </EmptyState>
        ) : (
          <>
            <Footnote>
              {`Times are the panel’s local time (${formatTimezone(panel.timezone)}).`}
            </Footnote>
            <ListGroup>
              {entries.map((entry, index) => (
                <ScheduleRow
                  key={index}
                  entry={entry}
                  isStored={stored.some(other => dequal(other, entry))}
                  isDisabled={isPending}
                  onPress={() => editEntry(entry)}
                  onToggle={enabled => toggleEntry(entry, enabled)}
                />
              ))}
            </ListGroup>
          </>
        )}
        {isFull && (
          <Footnote>
            {`The panel holds up to ${LIMITS.maxScheduleCount} entries. Delete one to add another.`}
          </Footnote>
        )}
      </Screen>
      {editing && (
        <ScheduleEditor
          {...editing}
          onSave={saveEntries}
          onClose={() => setEditing(null)}
        />
      )}
      <DiscardGuard hasChanges={hasChanges} />
    </>
  );
}

export function SchedulesScreen({
  route,
}: RootScreenProps<'Schedules'>): ReactElement {
  const { panelId } = route.params;
  const query = useSchedules(panelId);
  return (
    <OwnerGate panelId={panelId}>
      {panel => (
        <StoredListGate panelId={panelId} contents="schedule" query={query}>
          {schedules => (
            <ScheduleList panel={panel} stored={normalizeSchedule(schedules)} />
          )}
        </StoredListGate>
      )}
    </OwnerGate>
  );
}
