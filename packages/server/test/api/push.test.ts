import { describe, expect } from 'vitest';
import { serverEventsSchema } from '../../src/push/push.dto.js';
import {
  getOutcome,
  it,
  PASSWORD,
  repeatRequest,
  SECONDS_PER_DAY,
  START_TIME,
  TestPhone,
} from '../support/fixtures.js';

async function getPendingNotifications(phone) {
  return (await phone.connectSocket()).getPayloads('notification');
}

it("pushes an intrusion to a member, with the event's id and the zone's name", async ({
  owner,
  member,
  panel,
}) => {
  await owner.callApi(`PUT ${panel.path}/zones`, {
    zones: [{ zone: 3, name: 'Kitchen window' }],
  });
  const socket = await member.connectSocket();
  await panel.raiseAlarm(3);

  const [event] = await member.listEvents();
  expect(socket.getPayloads('notification')).toEqual([
    {
      id: event.id,
      type: 'intrusion',
      panelId: panel.id,
      panelName: 'Home',
      zone: 3,
      zoneName: 'Kitchen window',
      at: START_TIME.toISOString(),
      timezone: 'Europe/Amsterdam',
    },
  ]);
});

it('sends a non-member nothing', async ({ owner, nonMember, panel }) => {
  const socket = await nonMember.connectSocket();
  await owner.sendCommand(panel, 'arm');
  await panel.raiseAlarm();

  expect(socket.receivedEvents).toEqual([]);
});

it("sends a member none of another user's commands", async ({
  owner,
  member,
  panel,
}) => {
  const socket = await member.connectSocket();
  await owner.saveList(panel, 'numbers', []);

  expect(socket.getPayloads('command.changed')).toEqual([]);
});

it('sends no notification for arming and disarming', async ({
  owner,
  panel,
}) => {
  const socket = await owner.connectSocket();
  await owner.sendCommand(panel, 'arm');
  await owner.sendCommand(panel, 'disarm');

  expect(socket.getPayloads('event.created')).toHaveLength(2);
  expect(socket.getPayloads('notification')).toEqual([]);
});

it('sends a keypad disarm to every open phone, with its own role', async ({
  environment,
  owner,
  member,
  panel,
}) => {
  await panel.raiseAlarm();
  const sockets = [await owner.connectSocket(), await member.connectSocket()];
  panel.device.useKeypad('disarm', PASSWORD);
  await environment.waitUntilIdle();

  expect(
    sockets.map(socket => socket.getPayloads('panel.changed'))
  ).toMatchObject([
    [{ panel: { state: 'disarmed', role: 'owner' } }],
    [{ panel: { state: 'disarmed', role: 'member' } }],
  ]);
});

it('increases the revision with every change of a panel', async ({
  owner,
  panel,
}) => {
  const { revision } = await owner.getPanel(panel);
  const socket = await owner.connectSocket();
  await panel.raiseAlarm();

  const [armed, alarm] = socket.getPayloads('panel.changed');
  expect(armed.panel.revision).toBeGreaterThan(revision);
  expect(alarm.panel.revision).toBeGreaterThan(armed.panel.revision);
});

it('emits payloads that match ServerEvents', async ({ owner, panel }) => {
  const socket = await owner.connectSocket();
  await owner.sendCommand(panel, 'arm');
  await owner.saveList(panel, 'numbers', []);
  await panel.raiseAlarm();
  await owner.callApi(`DELETE ${panel.path}`);
  await owner.callApi('POST /auth/sign-out');

  const { shape } = serverEventsSchema;
  for (const { name, payload } of socket.receivedEvents)
    expect(shape[name].parse(payload)).toEqual(payload);
  expect(
    new Set(['resync', ...socket.receivedEvents.map(({ name }) => name)])
  ).toEqual(new Set(Object.keys(shape)));
});

describe('a notification', () => {
  it('reaches a phone that was disconnected during two alarms and a restart', async ({
    environment,
    owner,
    panel,
  }) => {
    await panel.raiseAlarm(3);
    await environment.advanceTime(1);
    await panel.raiseAlarm(4);
    await environment.restartServer();

    expect(await getPendingNotifications(owner)).toMatchObject([
      { zone: 3 },
      { zone: 4 },
    ]);
  });

  it('is repeated on an open socket until it is acknowledged', async ({
    environment,
    owner,
    panel,
  }) => {
    const socket = await owner.connectSocket();
    await panel.raiseAlarm();
    await environment.advanceTime(5);
    await owner.acknowledgeNotifications(socket);
    await environment.advanceTime(5);

    const [first, ...repeats] = socket.getPayloads('notification');
    expect(repeats).toEqual([first]);
  });

  it.for([true, false])(
    'is not sent again after an acknowledgement with displayed %s',
    async (displayed, { owner, panel }) => {
      await panel.raiseAlarm();
      await owner.acknowledgeNotifications(
        await owner.connectSocket(),
        displayed
      );

      expect(await getPendingNotifications(owner)).toEqual([]);
    }
  );

  it("stays pending for the user's other phone", async ({
    environment,
    owner,
    panel,
  }) => {
    const secondPhone = await TestPhone.signIn(environment, 'Owner');
    await panel.raiseAlarm();
    await owner.acknowledgeNotifications(await owner.connectSocket());

    expect(await getPendingNotifications(secondPhone)).toHaveLength(1);
  });

  it.for([
    [SECONDS_PER_DAY - 1, 1],
    [SECONDS_PER_DAY, 0],
  ])(
    'that is %i s old is sent %i times on reconnect',
    async ([ageSec, count], { environment, owner, panel }) => {
      await panel.raiseAlarm();
      environment.clock.advanceTime(ageSec * 1000);

      expect(await getPendingNotifications(owner)).toHaveLength(count);
    }
  );
});

it('ignores a malformed acknowledgement', async ({ environment, owner }) => {
  const socket = await owner.connectSocket();
  for (const payload of [null, 'text', { id: 'x', displayed: true }])
    socket.emit('notification.acknowledge', payload);
  await owner.callApi('POST /account/test-alarm');
  await owner.acknowledgeNotifications(socket);

  expect(socket.isConnected).toBe(true);
  expect(environment.logLines.join('')).not.toContain('task failed');
});

describe('a test alarm', () => {
  it('reaches the calling phone only', async ({ environment, owner }) => {
    const secondPhone = await TestPhone.signIn(environment, 'Owner');
    const sockets = [
      await owner.connectSocket(),
      await secondPhone.connectSocket(),
    ];
    const { notificationId } = await owner.callApi('POST /account/test-alarm');

    expect(
      sockets.map(socket => socket.getPayloads('notification'))
    ).toMatchObject([
      [{ id: notificationId, type: 'test', panelId: null }],
      [],
    ]);
  });

  it('waits for a disconnected phone, like an alarm', async ({ owner }) => {
    await owner.callApi('POST /account/test-alarm');

    expect(await getPendingNotifications(owner)).toMatchObject([
      { type: 'test' },
    ]);
  });

  it('adds no event', async ({ environment, owner, panel }) => {
    await owner.callApi('POST /account/test-alarm');
    await environment.advanceTime(30);

    expect(await owner.listEvents(`panelId=${panel.id}`)).toEqual([]);
  });

  it('sends no email', async ({ environment, owner }) => {
    await owner.pairPanel();
    await owner.callApi('POST /account/test-alarm');
    await environment.advanceTime(30);

    expect(environment.inbox.getEmails()).toEqual([]);
  });

  it('is limited to 20 in 15 minutes', async ({ owner }) => {
    const outcomes = await repeatRequest(20, () =>
      owner.sendRequest('POST /account/test-alarm')
    );

    expect(outcomes).toEqual(Array(20).fill('202'));
    expect(
      getOutcome(await owner.sendRequest('POST /account/test-alarm'))
    ).toBe('429 rateLimited');
  });
});
