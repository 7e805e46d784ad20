import { describe, expect } from 'vitest';
import { getOutcome, it, SIM_NUMBER } from '../support/fixtures.js';

const PANEL_SETTINGS = {
  exitDelaySec: 255,
  entryDelaySec: 1,
  sirenOn: false,
  timezone: 'Asia/Tokyo',
};
const CHANGE = { ...PANEL_SETTINGS, name: 'Café ☕', siteType: 'shop' };
const UNCHANGED = {
  name: 'Home',
  siteType: 'home',
  exitDelaySec: 0,
  sirenOn: true,
};

function saveSettings(owner, panel, payload) {
  return owner.sendCommand(panel, 'settings', { payload });
}

it('stores the settings that the panel acknowledges', async ({
  owner,
  panel,
}) => {
  await saveSettings(owner, panel, CHANGE);

  expect(await owner.getPanel(panel)).toMatchObject(CHANGE);
  expect(panel.device.getState().settings).toEqual(PANEL_SETTINGS);
});

it('keeps the settings that a change omits', async ({ owner, panel }) => {
  await saveSettings(owner, panel, CHANGE);
  await saveSettings(owner, panel, { exitDelaySec: 0 });

  expect(await owner.getPanel(panel)).toMatchObject({
    ...CHANGE,
    exitDelaySec: 0,
  });
});

it.for([
  ['surrounding spaces', '  Shop ', 'Shop'],
  ['40 emoji', '🏠'.repeat(40), '🏠'.repeat(40)],
  ['SQL and HTML', `'); drop table x; <b>"$1"`, `'); drop table x; <b>"$1"`],
])('stores a name with %s', async ([, name, expected], { owner, panel }) => {
  await saveSettings(owner, panel, { name });

  expect(await owner.getPanel(panel)).toMatchObject({ name: expected });
});

it('stores nothing when the panel rejects the password', async ({
  owner,
  panel,
}) => {
  await owner.sendCommand(panel, 'settings', {
    payload: CHANGE,
    commandText: '9999 SETTINGS',
  });

  expect(await owner.getPanel(panel)).toMatchObject(UNCHANGED);
});

it('stores nothing without an acknowledgement', async ({
  environment,
  owner,
  panel,
}) => {
  environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
  await saveSettings(owner, panel, CHANGE);
  await environment.advanceTime(60);

  expect(await owner.getPanel(panel)).toMatchObject(UNCHANGED);
});

describe('a late acknowledgement', () => {
  it('stores the change', async ({ environment, owner, panel }) => {
    const reports = await environment.holdReports(() =>
      saveSettings(owner, panel, CHANGE)
    );
    await environment.advanceTime(60);
    await environment.deliverTexts(reports);

    expect(await owner.getPanel(panel)).toMatchObject(CHANGE);
  });

  it('does not replace a newer change', async ({
    environment,
    owner,
    panel,
  }) => {
    const newerChange = { name: 'Newer', siteType: 'office', exitDelaySec: 10 };
    const reports = await environment.holdReports(async () => {
      await saveSettings(owner, panel, CHANGE);
      await environment.advanceTime(60);
      await saveSettings(owner, panel, newerChange);
    });
    await environment.deliverTexts(reports.toReversed());

    expect(await owner.getPanel(panel)).toMatchObject(newerChange);
  });
});

describe('while a change is in flight', () => {
  it.beforeEach(async ({ environment, owner, panel }) => {
    await environment.holdReports(() => saveSettings(owner, panel, CHANGE));
  });

  it('a second change gets 409', async ({ owner, panel }) => {
    const response = await owner.requestCommand(panel, 'settings', {
      payload: CHANGE,
    });
    expect(getOutcome(response)).toBe('409 commandInFlight');
  });

  it('a disarm command is sent', async ({ owner, panel }) => {
    expect(await owner.sendCommand(panel, 'disarm')).toMatchObject({
      status: 'acked',
    });
  });
});
