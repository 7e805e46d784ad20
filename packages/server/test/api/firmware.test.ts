import { expect } from 'vitest';
import {
  AVAILABLE_FIRMWARE_VERSION,
  getOutcome,
  it,
  PASSWORD,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  SIM_NUMBER,
} from '../support/fixtures.js';

async function getUpgradeOutcome(owner, panel) {
  return getOutcome(await owner.requestCommand(panel, 'firmware'));
}

it.for([
  ['1.4.10', AVAILABLE_FIRMWARE_VERSION],
  ['1.5.0', null],
  ['1.10.0', null],
])(
  'offers a panel with version %s the upgrade %s',
  async ([firmwareVersion, firmwareAvailable], { owner }) => {
    const panel = await owner.pairPanel({ firmwareVersion });

    expect(await owner.getPanel(panel)).toMatchObject({
      firmwareVersion,
      firmwareAvailable,
    });
  }
);

it('publishes each step of an upgrade', async ({
  environment,
  owner,
  panel,
}) => {
  const socket = await owner.connectSocket();
  await owner.sendCommand(panel, 'firmware');
  await environment.advanceTime(45);

  expect(
    socket.getPayloads('panel.changed').map(({ panel }) => panel)
  ).toMatchObject([
    { firmwareStatus: 'requested' },
    { firmwareStatus: 'downloading' },
    { firmwareStatus: 'installing' },
    { firmwareStatus: 'done', firmwareVersion: AVAILABLE_FIRMWARE_VERSION },
  ]);
});

it('keeps the version when the upgrade fails', async ({
  environment,
  owner,
  panel,
}) => {
  panel.device.setUpgradeFailure(true);
  await owner.sendCommand(panel, 'firmware');
  await environment.advanceTime(45);

  expect(await owner.getPanel(panel)).toMatchObject({
    firmwareStatus: 'failed',
    firmwareAvailable: AVAILABLE_FIRMWARE_VERSION,
  });
});

it('pushes an alarm after an upgrade', async ({
  environment,
  owner,
  panel,
}) => {
  await owner.sendCommand(panel, 'firmware');
  await environment.advanceTime(45);
  const socket = await owner.connectSocket();
  await panel.raiseAlarm();

  expect(socket.getPayloads('notification')).toMatchObject([
    { type: 'intrusion' },
  ]);
});

it.for([
  ['exitDelay', { exitDelaySec: 30 }, false],
  ['armed', { exitDelaySec: 0 }, false],
  ['entryDelay', { exitDelaySec: 0, entryDelaySec: 30 }, true],
  ['alarm', { exitDelaySec: 0, entryDelaySec: 0 }, true],
])(
  'refuses an upgrade in the state %s',
  async ([state, settings, isTripped], { owner }) => {
    const panel = await owner.pairPanel({ settings });
    await (isTripped ? panel.raiseAlarm() : owner.sendCommand(panel, 'arm'));

    expect(await owner.getPanel(panel)).toMatchObject({ state });
    expect(await getUpgradeOutcome(owner, panel)).toBe('409 panelArmed');
  }
);

it('refuses an upgrade in the state unknown', async ({
  environment,
  owner,
  panel,
}) => {
  environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
  await environment.advanceTime(SECONDS_PER_HOUR);
  await environment.advanceTime(10 * SECONDS_PER_MINUTE);

  expect(await getUpgradeOutcome(owner, panel)).toBe('409 panelArmed');
});

it('refuses an upgrade on backup power', async ({
  environment,
  owner,
  panel,
}) => {
  panel.device.setPowerSource('backup');
  await environment.waitUntilIdle();

  expect(await getUpgradeOutcome(owner, panel)).toBe('409 onBackupPower');
});

it.for(['ack', 'silent'])(
  'refuses a second upgrade with the relay mode %s',
  async (relayMode, { environment, owner, panel }) => {
    environment.simulator.relay.setMode(SIM_NUMBER, relayMode);
    await owner.sendCommand(panel, 'firmware');

    expect(await getUpgradeOutcome(owner, panel)).toBe('409 upgradeInProgress');
  }
);

it('refuses an upgrade without a newer version', async ({ owner }) => {
  const panel = await owner.pairPanel({
    firmwareVersion: AVAILABLE_FIRMWARE_VERSION,
  });

  expect(await getUpgradeOutcome(owner, panel)).toBe('409 noFirmwareAvailable');
});

it('fails the command when the panel was armed without a report', async ({
  environment,
  owner,
  panel,
}) => {
  await environment.holdReports(() => panel.device.useKeypad('arm', PASSWORD));

  expect(await owner.sendCommand(panel, 'firmware')).toMatchObject({
    status: 'failed',
    error: 'panelArmed',
  });
});

it.for([
  [30 * SECONDS_PER_MINUTE - 1, 'downloading'],
  [30 * SECONDS_PER_MINUTE, 'failed'],
])(
  'shows an upgrade without progress for %i s as %s',
  async ([seconds, firmwareStatus], { environment, owner, panel }) => {
    await owner.sendCommand(panel, 'firmware');
    await environment.advanceTime(5);
    environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
    await environment.advanceTime(seconds);

    expect(await owner.getPanel(panel)).toMatchObject({ firmwareStatus });
  }
);

it('allows a retry of a stalled upgrade', async ({
  environment,
  owner,
  panel,
}) => {
  await owner.sendCommand(panel, 'firmware');
  environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
  await environment.advanceTime(30 * SECONDS_PER_MINUTE);

  expect(await getUpgradeOutcome(owner, panel)).toBe('202');
});

it('shows a stalled upgrade as done when the panel reports that', async ({
  environment,
  owner,
  panel,
}) => {
  await owner.sendCommand(panel, 'firmware');
  await environment.deliverTexts(
    await environment.holdReports(() =>
      environment.advanceTime(30 * SECONDS_PER_MINUTE)
    )
  );

  expect(await owner.getPanel(panel)).toMatchObject({ firmwareStatus: 'done' });
});
