import { expect, it } from 'vitest';
import { password, PanelHarness } from './panel-harness.js';

const BACKUP_SEC = 600 * 60;

it('reports a power loss with 600 minutes left', () => {
  const panel = PanelHarness.createPaired();
  panel.device.setPowerSource('backup');
  expect(panel.getReports()).toMatchObject([
    {
      event: { type: 'powerLost' },
      snapshot: { powerSource: 'backup', backupMinutesLeft: 600 },
    },
  ]);
});

it('reports every 30 minutes on backup power', () => {
  const panel = PanelHarness.createPaired();
  panel.device.setPowerSource('backup');
  panel.advanceTime(100 * 60);
  expect(
    panel.getReports().map(({ snapshot }) => snapshot.backupMinutesLeft)
  ).toEqual([600, 570, 540, 510]);
});

it('reports lowBackup once, with 60 minutes left', () => {
  const panel = PanelHarness.createPaired();
  panel.device.setPowerSource('backup');
  panel.advanceTime(2 * BACKUP_SEC);
  expect(
    panel.getReports().filter(({ event }) => event?.type === 'lowBackup')
  ).toMatchObject([{ snapshot: { backupMinutesLeft: 60 } }]);
});

it('sends nothing while the battery is empty', () => {
  const panel = PanelHarness.createArmed();
  panel.device.setPowerSource('backup');
  panel.advanceTime(BACKUP_SEC);
  panel.sentTexts = [];
  panel.device.tripSensor(3);
  panel.sendCommand({ type: 'disarm', password });
  panel.advanceTime(3600);
  expect(panel.sentTexts).toEqual([]);
});

it('restarts armed with the next sequence number after an empty battery', () => {
  const panel = PanelHarness.createArmed();
  panel.device.setPowerSource('backup');
  panel.advanceTime(2 * BACKUP_SEC);
  const lastSequence = panel.getReports().at(-1)!.sequence;
  panel.device.setPowerSource('mains');
  expect(panel.getReports().at(-1)).toMatchObject({
    sequence: lastSequence + 1,
    event: { type: 'powerRestored' },
    snapshot: { state: 'armed', backupMinutesLeft: null },
  });
});

it('raises the alarm at restart when the battery emptied during the entry delay', () => {
  const panel = PanelHarness.createArmed();
  panel.device.setPowerSource('backup');
  panel.advanceTime(BACKUP_SEC - 5);
  panel.device.tripSensor(3);
  panel.advanceTime(3600);
  panel.device.setPowerSource('mains');
  expect(panel.getEvents().slice(-2)).toMatchObject([
    { type: 'powerRestored' },
    { type: 'intrusion', zone: 3 },
  ]);
});
