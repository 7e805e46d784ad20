import { describe, expect } from 'vitest';
import { ReportsService } from '../../src/reports/reports.service.js';
import {
  it,
  PASSWORD,
  SECOND_SIM_NUMBER,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  SIM_NUMBER,
  START_TIME,
} from '../support/fixtures.js';

/** Returns the undelivered report of an intrusion in zone 3. */
async function holdIntrusion(environment, panel) {
  panel.device.useKeypad('arm', PASSWORD);
  await environment.waitUntilIdle();
  const [report] = await environment.holdReports(() =>
    panel.device.tripSensor(3)
  );
  return report;
}

it('follows an entry delay into an alarm', async ({ environment, owner }) => {
  const panel = await owner.pairPanel({
    settings: { exitDelaySec: 0, entryDelaySec: 15 },
  });
  const socket = await owner.connectSocket();
  await panel.raiseAlarm();
  await environment.advanceTime(15);

  expect(socket.getPayloads('panel.changed')).toMatchObject([
    { panel: { state: 'armed' } },
    { panel: { state: 'entryDelay', delayEndsAt: '2027-01-11T12:00:15.000Z' } },
    { panel: { state: 'alarm', delayEndsAt: null } },
  ]);
});

describe('a repeated report', () => {
  it('gives one event and one notification', async ({
    environment,
    owner,
    panel,
  }) => {
    const socket = await owner.connectSocket();
    const report = await holdIntrusion(environment, panel);
    await environment.deliverTexts([report, report, report]);

    expect(await owner.listEvents('type=intrusion')).toHaveLength(1);
    expect(socket.getPayloads('notification')).toHaveLength(1);
  });

  it('gives one event when two instances receive it at once', async ({
    environment,
    owner,
    panel,
  }) => {
    const servers = [environment.server, await environment.startServer()];
    const { text } = await holdIntrusion(environment, panel);
    await Promise.all(
      servers.map(server =>
        server.get(ReportsService).receiveText({ from: SIM_NUMBER, text })
      )
    );

    expect(await owner.listEvents('type=intrusion')).toHaveLength(1);
  });

  it('changes no row', async ({ environment, panel }) => {
    const report = await holdIntrusion(environment, panel);
    await environment.deliverTexts([report]);
    const expected = await environment.dumpTables();

    environment.clock.advanceTime(10_000);
    await environment.deliverTexts([report]);
    expect(await environment.dumpTables()).toEqual(expected);
  });
});

describe('an intrusion that arrives after a later disarm', () => {
  it.beforeEach(async ({ environment, panel }) => {
    const intrusion = await holdIntrusion(environment, panel);
    environment.clock.advanceTime(10_000);
    const [disarm] = await environment.holdReports(() =>
      panel.device.useKeypad('disarm', PASSWORD)
    );
    await environment.deliverTexts([disarm, intrusion]);
  });

  it('is logged with its own time', async ({ owner }) => {
    expect(await owner.listEvents()).toMatchObject([
      { type: 'disarmed' },
      { type: 'intrusion', zone: 3, at: START_TIME.toISOString() },
      { type: 'armed' },
    ]);
  });

  it('is pushed with its own time', async ({ owner }) => {
    const socket = await owner.connectSocket();

    expect(socket.getPayloads('notification')).toMatchObject([
      { type: 'intrusion', at: START_TIME.toISOString() },
    ]);
  });

  it('leaves the state disarmed', async ({ owner, panel }) => {
    expect(await owner.getPanel(panel)).toMatchObject({ state: 'disarmed' });
  });
});

it("sets lastSeenAt to a late report's own time", async ({
  environment,
  owner,
  panel,
}) => {
  const reports = await environment.holdReports(() =>
    panel.device.useKeypad('arm', PASSWORD)
  );
  environment.clock.advanceTime(10 * SECONDS_PER_MINUTE * 1000);
  await environment.deliverTexts(reports);

  expect(await owner.getPanel(panel)).toMatchObject({
    state: 'armed',
    lastSeenAt: START_TIME.toISOString(),
  });
});

describe('a text changes nothing', () => {
  it.for([
    [
      'with a wrong signature',
      ({ text }) => ({ text: text.replace(/\S+$/, 'A'.repeat(16)) }),
    ],
    [
      'without a signature',
      ({ text }) => ({ text: text.replace(/ \S+$/, '') }),
    ],
    [
      'with an altered sequence',
      ({ text }) => ({ text: text.replace(/^REPORT \S+/, 'REPORT 9') }),
    ],
    ["from another panel's number", () => ({ simNumber: SECOND_SIM_NUMBER })],
    ['from an unknown number', () => ({ simNumber: '+31600000000' })],
    ['from an alphanumeric sender', () => ({ simNumber: 'Carrier\0' })],
    ['that is not a report', () => ({ text: 'Your credit is low\0' })],
  ])('%s', async ([, getChanges], { environment, owner, panel }) => {
    await owner.pairPanel({ simNumber: SECOND_SIM_NUMBER });
    const report = await holdIntrusion(environment, panel);
    const expected = await environment.dumpTables();

    await environment.deliverTexts([{ ...report, ...getChanges(report) }]);
    expect(await environment.dumpTables()).toEqual(expected);
  });
});

it.for(['', '00'])(
  'accepts a sender with the prefix "%s" for +',
  async (prefix, { environment, owner, panel }) => {
    const report = await holdIntrusion(environment, panel);
    await environment.deliverTexts([
      { ...report, simNumber: SIM_NUMBER.replace('+', prefix) },
    ]);

    expect(await owner.getPanel(panel)).toMatchObject({ state: 'alarm' });
  }
);

describe('a lost report', () => {
  it('is recovered through one RESEND, and its event is pushed', async ({
    environment,
    owner,
    panel,
  }) => {
    const socket = await owner.connectSocket();
    await holdIntrusion(environment, panel);
    await owner.sendCommand(panel, 'disarm');
    await owner.sendCommand(panel, 'arm');

    expect(environment.getSentTexts(SIM_NUMBER, 'RESEND')).toHaveLength(1);
    expect(socket.getPayloads('notification')).toMatchObject([
      { type: 'intrusion', zone: 3 },
    ]);
  });

  it('is recovered at the next poll when the RESEND is lost too', async ({
    environment,
    owner,
    panel,
  }) => {
    await environment.holdReports(() =>
      panel.device.useKeypad('arm', PASSWORD)
    );
    await environment.interceptTexts('toPanel', 'drop', () =>
      panel.device.presentRfidTag()
    );
    await environment.advanceTime(SECONDS_PER_HOUR);

    expect(await owner.listEvents()).toMatchObject([
      { type: 'disarmed' },
      { type: 'armed' },
    ]);
  });

  it('is recovered without a poll when the RESEND is lost and the panel keeps reporting', async ({
    environment,
    owner,
    panel,
  }) => {
    await environment.holdReports(() =>
      panel.device.useKeypad('arm', PASSWORD)
    );
    await environment.interceptTexts('toPanel', 'drop', () =>
      panel.device.presentRfidTag()
    );
    for (let count = 0; count < 10; count++)
      panel.device.setPowerSource(count % 2 ? 'mains' : 'backup');
    await environment.advanceTime(1);

    expect(await owner.listEvents()).toContainEqual(
      expect.objectContaining({ type: 'armed' })
    );
  });

  it('is recovered only among the last 20 reports', async ({
    environment,
    owner,
    panel,
  }) => {
    await environment.holdReports(() => {
      for (let count = 0; count < 30; count++)
        panel.device.setPowerSource(count % 2 ? 'mains' : 'backup');
    });
    await owner.sendCommand(panel, 'arm');

    expect(await owner.listEvents()).toHaveLength(20);
  });
});

describe('on backup power', () => {
  it.beforeEach(async ({ environment, panel }) => {
    panel.device.setPowerSource('backup');
    await environment.waitUntilIdle();
  });

  it('the panel has the reported minutes left', async ({
    environment,
    owner,
    panel,
  }) => {
    await environment.advanceTime(30 * SECONDS_PER_MINUTE);

    expect(await owner.getPanel(panel)).toMatchObject({
      powerSource: 'backup',
      backupMinutesLeft: 570,
    });
  });

  it('powerLost is pushed at once', async ({ environment, owner }) => {
    await environment.waitUntilIdle();

    const socket = await owner.connectSocket();
    expect(socket.getPayloads('notification')).toMatchObject([
      { type: 'powerLost' },
    ]);
  });

  it('lowBackup follows with 60 minutes left', async ({
    environment,
    owner,
  }) => {
    await environment.advanceTime(9 * SECONDS_PER_HOUR);

    const socket = await owner.connectSocket();
    expect(socket.getPayloads('notification')).toMatchObject([
      { type: 'powerLost' },
      { type: 'lowBackup', at: '2027-01-11T21:00:00.000Z' },
    ]);
  });

  it('an alarm after an empty battery is pushed', async ({
    environment,
    owner,
    panel,
  }) => {
    await environment.advanceTime(11 * SECONDS_PER_HOUR);
    const socket = await owner.connectSocket();
    panel.device.setPowerSource('mains');
    await panel.raiseAlarm();

    expect(socket.getPayloads('notification').at(-1)).toMatchObject({
      type: 'intrusion',
    });
  });
});
