import { screen } from '@testing-library/react-native';
import { buildCommand, PANEL_ID } from '../../../../test/fixtures';
import { openPanelScreen } from '../../../../test/openPanelScreen';
import { pressControl, typeText } from '../../../../test/renderApp';
import type { ScheduleEntry } from '../../../services/types';

const PATH = `/panels/${PANEL_ID}/schedules`;
const CONFLICT = 'Another entry disarms the panel on Monday at 08:30.';
const OPENING: ScheduleEntry = {
  days: [1, 2, 3, 4, 5],
  time: '08:30',
  action: 'disarm',
  enabled: true,
};
const CLOSING: ScheduleEntry = {
  days: [1, 7],
  time: '17:45',
  action: 'arm',
  enabled: true,
};

function addIds(entries: ScheduleEntry[]) {
  return {
    schedules: entries.map((entry, index) => ({
      ...entry,
      id: `entry-${index}`,
    })),
  };
}

function openSchedules(entries: ScheduleEntry[]) {
  return openPanelScreen('Schedules', {
    setUp({ api }) {
      api.on(`GET ${PATH}`, addIds(entries));
      api.on(`PUT ${PATH}`, buildCommand({ type: 'schedules' }));
    },
  });
}

async function addEntry(time: string, dayNames: string[]) {
  await pressControl('Add');
  await typeText('Time', time);
  for (const name of dayNames) {
    await pressControl(name, 'checkbox');
  }
  await pressControl('Save');
}

it('says that there is no schedule', async () => {
  await openSchedules([]);
  expect(screen.getByText('No schedule.')).toBeVisible();
});

it('blocks an entry without days', async () => {
  const { api } = await openSchedules([]);
  await addEntry('22:30', []);
  expect(screen.getByText('Pick at least one day.')).toBeVisible();
  expect(api.getRequests(`PUT ${PATH}`)).toEqual([]);
});

it('shows a conflict until the time changes', async () => {
  await openSchedules([OPENING]);
  await addEntry('08:30', ['Monday']);
  expect(screen.getByText(CONFLICT)).toBeVisible();
  await typeText('Time', '09:00');
  expect(screen.queryByText(CONFLICT)).toBeNull();
});

it('refuses to enable a conflicting entry', async () => {
  const { api } = await openSchedules([
    OPENING,
    { ...OPENING, action: 'arm', enabled: false },
  ]);
  await pressControl('08:30 · Arm · Weekdays', 'switch');
  expect(screen.getByText(CONFLICT)).toBeVisible();
  expect(api.getRequests(`PUT ${PATH}`)).toEqual([]);
});

it('sends the whole schedule with ISO weekdays', async () => {
  const { api } = await openSchedules([OPENING]);
  await addEntry('17:45', ['Sunday', 'Monday']);
  expect(api.getRequests(`PUT ${PATH}`)[0]?.body).toEqual({
    schedules: [OPENING, CLOSING],
    commandText: '0888 SCHEDULES',
  });
});

it('sends the schedule without a deleted entry', async () => {
  const { api } = await openSchedules([OPENING, CLOSING]);
  await pressControl(/^08:30/);
  await pressControl('Delete entry');
  expect(screen.getByText('Delete this entry?')).toBeVisible();
  await pressControl('Delete entry');
  expect(api.getRequests(`PUT ${PATH}`)[0]?.body).toMatchObject({
    schedules: [CLOSING],
  });
});

it('says saved after the acknowledgement', async () => {
  const app = await openSchedules([]);
  await addEntry('17:45', ['Monday', 'Sunday']);
  app.api.on(`GET ${PATH}`, addIds([CLOSING]));
  await app.resolveCommand('schedules', 'acked');
  expect(screen.getByText('Saved on the panel.')).toBeVisible();
});

it('keeps an unacknowledged entry, marked as unsaved', async () => {
  const app = await openSchedules([]);
  await addEntry('17:45', ['Monday']);
  await app.resolveCommand('schedules', 'timedOut');
  expect(screen.getByText('Not saved')).toBeVisible();
  expect(screen.getByLabelText('17:45 · Arm · Mon · Unsaved')).toBeVisible();
});

it('disables Add at twenty entries', async () => {
  await openSchedules(
    Array.from({ length: 20 }, (_, index) => ({
      ...OPENING,
      time: `08:${10 + index}`,
    }))
  );
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

describe('dismissing the editor', () => {
  async function dismissEditedEntry() {
    await openSchedules([]);
    await pressControl('Add');
    await typeText('Time', '06:15');
    await pressControl('Dismiss');
  }

  it('closes at once without an edit', async () => {
    await openSchedules([]);
    await pressControl('Add');
    await pressControl('Dismiss');
    expect(screen.queryByLabelText('Dismiss')).toBeNull();
  });

  it('keeps the edit on Keep editing', async () => {
    await dismissEditedEntry();
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Time')).toHaveDisplayValue('06:15');
  });

  it('drops the edit on Discard changes', async () => {
    await dismissEditedEntry();
    await pressControl('Discard changes');
    expect(screen.queryByLabelText('Dismiss')).toBeNull();
  });
});
