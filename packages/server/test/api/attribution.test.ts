import { expect } from 'vitest';
import { it, PASSWORD } from '../support/fixtures.js';

const CALLER_NUMBER = '+31612345678';

it("credits an app command's events to its user, also at the end of the exit delay", async ({
  environment,
  owner,
  member,
  panel,
}) => {
  await owner.sendCommand(panel, 'settings', { payload: { exitDelaySec: 30 } });
  await member.sendCommand(panel, 'arm');
  await owner.sendCommand(panel, 'arm');
  await environment.advanceTime(30);
  await owner.sendCommand(panel, 'disarm');

  expect(await owner.listEvents()).toMatchObject([
    { type: 'disarmed', source: 'app', actorName: 'Owner' },
    { type: 'armed', source: 'app', actorName: 'Member' },
    { type: 'exitStarted', source: 'app', actorName: 'Member' },
  ]);
});

it.for([
  ['keypad', device => device.useKeypad('disarm', PASSWORD)],
  ['rfid', device => device.presentRfidTag()],
  ['panel', device => device.tripSensor(3)],
])(
  'credits nobody for the source %s while a command is in flight',
  async ([source, causeEvent], { environment, owner, panel }) => {
    await owner.sendCommand(panel, 'arm');
    await environment.interceptTexts('toPanel', 'drop', async () => {
      await owner.sendCommand(panel, 'disarm');
      causeEvent(panel.device);
    });

    expect(await owner.listEvents('limit=1')).toMatchObject([
      { source, actorName: null },
    ]);
  }
);

it('credits nobody for a schedule', async ({ environment, owner, panel }) => {
  await owner.saveList(panel, 'schedules', [
    { days: [1], time: '13:01', action: 'disarm', enabled: true },
  ]);
  await owner.sendCommand(panel, 'arm');
  await environment.advanceTime(60);

  expect(await owner.listEvents('limit=1')).toMatchObject([
    { source: 'schedule', actorName: null },
  ]);
});

it("credits a call and a text to the stored number's label", async ({
  environment,
  owner,
  panel,
}) => {
  await owner.saveList(panel, 'numbers', [
    { kind: 'alarmCall', slot: 1, number: CALLER_NUMBER, label: 'Call label' },
    { kind: 'sms', slot: 1, number: CALLER_NUMBER, label: 'Text label' },
  ]);
  panel.device.receiveCall(CALLER_NUMBER, 'arm');
  panel.device.receiveText({ from: CALLER_NUMBER, text: `${PASSWORD} DISARM` });
  await environment.waitUntilIdle();

  expect(await owner.listEvents()).toMatchObject([
    { type: 'disarmed', source: 'sms', actorName: 'Text label' },
    { type: 'armed', source: 'call', actorName: 'Call label' },
  ]);
});

it('credits nobody for a stored number without a label', async ({
  environment,
  owner,
  panel,
}) => {
  await owner.saveList(panel, 'numbers', [
    { kind: 'sms', slot: 1, number: CALLER_NUMBER },
  ]);
  panel.device.receiveCall(CALLER_NUMBER, 'arm');
  await environment.waitUntilIdle();

  expect(await owner.listEvents()).toMatchObject([
    { source: 'call', actorName: null },
  ]);
});

it("shows the user's current display name", async ({
  owner,
  member,
  panel,
}) => {
  await member.sendCommand(panel, 'arm');
  await member.callApi('PATCH /account', { displayName: 'Renamed' });

  expect(await owner.listEvents()).toMatchObject([{ actorName: 'Renamed' }]);
});

it('keeps the event without the name when the account is deleted', async ({
  owner,
  member,
  panel,
}) => {
  await member.sendCommand(panel, 'arm');
  await member.callApi('DELETE /account');

  expect(await owner.listEvents()).toMatchObject([
    { type: 'armed', actorName: null },
  ]);
});

it('tells open phones to fetch the history again when an account is deleted', async ({
  owner,
  member,
  panel,
}) => {
  const socket = await owner.connectSocket();
  await member.callApi('DELETE /account');

  expect(socket.getPayloads('panel.invalidated')).toContainEqual({
    panelId: panel.id,
    resource: 'events',
  });
});
