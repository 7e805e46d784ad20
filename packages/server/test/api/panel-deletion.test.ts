import { describe, expect } from 'vitest';
import { getOutcome, it, SIM_NUMBER } from '../support/fixtures.js';

describe('the deletion of a panel', () => {
  it('unpairs it', async ({ owner, panel }) => {
    await owner.callApi(`DELETE ${panel.path}`);

    expect(panel.device.getState().pairing).toBeNull();
  });

  it('succeeds while the relay refuses', async ({
    environment,
    owner,
    panel,
  }) => {
    environment.simulator.relay.setMode(SIM_NUMBER, 'refuse');

    expect(getOutcome(await owner.sendRequest(`DELETE ${panel.path}`))).toBe(
      '204'
    );
  });

  it("reaches each member's socket", async ({ owner, member, panel }) => {
    const socket = await member.connectSocket();
    await owner.callApi(`DELETE ${panel.path}`);

    expect(socket.getPayloads('panel.removed')).toEqual([
      { panelId: panel.id },
    ]);
  });

  it('leaves no row with its id or SIM number, also after a late report', async ({
    environment,
    owner,
    member,
    panel,
  }) => {
    await member.sendCommand(panel, 'arm');
    await panel.raiseAlarm();
    const reports = await environment.holdReports(() =>
      panel.device.tripSensor(4)
    );
    await owner.callApi(`DELETE ${panel.path}`);
    await environment.deliverTexts(reports);

    const dump = JSON.stringify(await environment.dumpTables());
    expect(dump).not.toContain(panel.id);
    expect(dump).not.toContain(SIM_NUMBER);
  });
});
