import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { it, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../support/fixtures.js';

const ENTRY = { days: [1, 3], time: '18:00', action: 'arm', enabled: true };

async function listSchedules(owner, panel) {
  return (await owner.callApi(`GET ${panel.path}/schedules`)).schedules;
}

it('stores twenty entries in order, with their ids', async ({
  owner,
  panel,
}) => {
  const schedules = Array.from({ length: 20 }, (_, index) => ({
    ...ENTRY,
    id: randomUUID(),
    time: `18:${59 - index}`,
  }));
  await owner.saveList(panel, 'schedules', schedules);

  expect(await listSchedules(owner, panel)).toEqual(schedules);
  expect(panel.device.getState().schedules).toHaveLength(20);
});

it.for([[[3, 1]], [[1, 3, 3]], [[3, 1, 3]]])(
  'stores the days %j as [1,3]',
  async ([days], { owner, panel }) => {
    await owner.saveList(panel, 'schedules', [{ ...ENTRY, days }]);

    expect(await listSchedules(owner, panel)).toMatchObject([ENTRY]);
  }
);

it.for(['7:30', ' 07:30 '])(
  'stores the time %j as 07:30',
  async (time, { owner, panel }) => {
    await owner.saveList(panel, 'schedules', [{ ...ENTRY, time }]);

    expect(await listSchedules(owner, panel)).toMatchObject([
      { time: '07:30' },
    ]);
  }
);

it.for([
  ['is disabled', { enabled: false }],
  ['is on other days', { days: [2] }],
  ['is at another time', { time: '18:01' }],
])(
  'accepts an opposite action that %s',
  async ([, difference], { owner, panel }) => {
    await owner.saveList(panel, 'schedules', [
      ENTRY,
      { ...ENTRY, action: 'disarm', ...difference },
    ]);

    expect(await listSchedules(owner, panel)).toHaveLength(2);
  }
);

it('imports the entries that a new panel already holds', async ({ owner }) => {
  const panel = await owner.pairPanel({ schedules: [ENTRY] });

  expect(await listSchedules(owner, panel)).toEqual([
    { ...ENTRY, id: expect.any(String) },
  ]);
});

it('stores the entries only when the late acknowledgement arrives', async ({
  environment,
  owner,
  panel,
}) => {
  const reports = await environment.holdReports(() =>
    owner.saveList(panel, 'schedules', [ENTRY])
  );
  await environment.advanceTime(60);
  expect(await listSchedules(owner, panel)).toEqual([]);

  await environment.deliverTexts(reports);
  expect(await listSchedules(owner, panel)).toMatchObject([ENTRY]);
});

it("fires an entry in the panel's timezone", async ({
  environment,
  owner,
  panel,
}) => {
  await owner.saveList(panel, 'schedules', [ENTRY]);
  await environment.advanceTime(6 * SECONDS_PER_HOUR);

  expect(await owner.listEvents()).toMatchObject([
    { type: 'armed', source: 'schedule', at: '2027-01-11T17:00:00.000Z' },
  ]);
});

it.for([
  ['2027-03-28', '2027-03-28T01:00:00.000Z'],
  ['2027-10-31', '2027-10-31T00:30:00.000Z'],
])(
  'fires an 02:30 entry once in Europe/Berlin on %s',
  async ([date, expectedTime], { environment, owner }) => {
    const { clock } = environment;
    const startTime = Date.parse(date) - 2 * SECONDS_PER_HOUR * 1000;
    // In steps that are shorter than the idle limit of a session.
    while (clock.getTime() < startTime) {
      clock.advanceTime(
        Math.min(startTime - clock.getTime(), 80 * SECONDS_PER_DAY * 1000)
      );
      await owner.callApi('GET /account');
    }
    const panel = await owner.pairPanel();
    await owner.sendCommand(panel, 'settings', {
      payload: { timezone: 'Europe/Berlin' },
    });
    await owner.saveList(panel, 'schedules', [
      { ...ENTRY, days: [7], time: '02:30' },
    ]);

    await environment.advanceTime(3 * SECONDS_PER_HOUR);
    await owner.sendCommand(panel, 'disarm');
    await environment.advanceTime(3 * SECONDS_PER_HOUR);

    expect(await owner.listEvents('type=armed')).toMatchObject([
      { at: expectedTime },
    ]);
  }
);
