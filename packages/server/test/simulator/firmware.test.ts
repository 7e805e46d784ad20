import { expect, it } from 'vitest';
import { FACTORY_FIRMWARE_VERSION } from '../../dev/simulator/index.js';
import { password, PanelHarness } from './panel-harness.js';

const UPGRADE = { type: 'firmware', password, version: '2.0.0' } as const;

it('reports each status of an upgrade in one sequence', () => {
  const panel = PanelHarness.createPaired();
  panel.sendCommand(UPGRADE);
  panel.advanceTime(45);
  expect(panel.getReports()).toMatchObject([
    { sequence: 3, snapshot: { firmwareStatus: 'requested' } },
    { sequence: 4, snapshot: { firmwareStatus: 'downloading' } },
    { sequence: 5, snapshot: { firmwareStatus: 'installing' } },
    {
      sequence: 6,
      snapshot: { firmwareStatus: 'done', firmwareVersion: '2.0.0' },
      event: { type: 'firmware' },
    },
  ]);
});

it('keeps its version when an upgrade fails', () => {
  const panel = PanelHarness.createPaired();
  panel.device.setUpgradeFailure(true);
  panel.sendCommand(UPGRADE);
  panel.advanceTime(45);
  expect(panel.getReports().at(-1)?.snapshot).toMatchObject({
    firmwareStatus: 'failed',
    firmwareVersion: FACTORY_FIRMWARE_VERSION,
  });
});

it('fails an upgrade when mains power is lost', () => {
  const panel = PanelHarness.createPaired();
  panel.sendCommand(UPGRADE);
  panel.device.setPowerSource('backup');
  panel.advanceTime(45);
  expect(panel.getReports().at(-1)?.snapshot.firmwareStatus).toBe('failed');
});

it.each<[string, (panel: PanelHarness) => unknown]>([
  ['panelArmed', panel => panel.device.useKeypad('arm', password)],
  ['onBackupPower', panel => panel.device.setPowerSource('backup')],
  ['upgradeInProgress', panel => panel.sendCommand(UPGRADE)],
])('refuses an upgrade with %s', (error, preparePanel) => {
  const panel = PanelHarness.createPaired();
  preparePanel(panel);
  const commandId = panel.sendCommand(UPGRADE);
  expect(panel.getReports().at(-1)?.reply).toEqual({ commandId, error });
});
