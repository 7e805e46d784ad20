import { expect } from 'vitest';
import { it, SIM_NUMBER } from '../support/fixtures.js';

const HALL = { zone: 1, name: 'Hall' };
const KITCHEN = { zone: 3, name: 'Kitchen window' };

it('shows members the zone names in zone order', async ({
  owner,
  member,
  panel,
}) => {
  await owner.callApi(`PUT ${panel.path}/zones`, { zones: [KITCHEN, HALL] });

  expect(await member.getPanel(panel)).toMatchObject({
    zones: [HALL, KITCHEN],
  });
});

it('removes the name of a zone that the request omits', async ({
  owner,
  panel,
}) => {
  await owner.callApi(`PUT ${panel.path}/zones`, { zones: [HALL, KITCHEN] });

  expect(
    await owner.callApi(`PUT ${panel.path}/zones`, { zones: [HALL] })
  ).toMatchObject({ zones: [HALL] });
});

it('sends the panel no text for a zone name', async ({
  environment,
  owner,
  panel,
}) => {
  const expected = environment.simulator.getTexts(SIM_NUMBER);
  await owner.callApi(`PUT ${panel.path}/zones`, { zones: [HALL] });

  expect(environment.simulator.getTexts(SIM_NUMBER)).toEqual(expected);
});

it('pushes an alarm in an unnamed zone without a name', async ({
  owner,
  panel,
}) => {
  await owner.callApi(`PUT ${panel.path}/zones`, { zones: [HALL] });
  const socket = await owner.connectSocket();
  await panel.raiseAlarm(2);

  expect(socket.getPayloads('notification')).toMatchObject([
    { zone: 2, zoneName: null },
  ]);
});
