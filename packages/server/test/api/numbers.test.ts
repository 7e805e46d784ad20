import { describe, expect } from 'vitest';
import {
  getOutcome,
  it,
  PASSWORD,
  SECONDS_PER_HOUR,
  SIM_NUMBER,
} from '../support/fixtures.js';

const STORED_NUMBER = { kind: 'alarmCall', slot: 1, number: '+31612345678' };
const CONTACT = { ...STORED_NUMBER, label: 'Café ☕' };
const SPELLINGS = [
  '+31 6 1234 5678',
  '0031612345678',
  '+31 (0)6-1234-5678',
  '(+31) 6.12.34.56.78',
  '\u202a+31\u00a06\u20111234\u20115678\u202c',
];

async function listNumbers(owner, panel) {
  return (await owner.callApi(`GET ${panel.path}/numbers`)).numbers;
}

function requestNumbers(owner, panel, numbers) {
  return owner.sendRequest(`PUT ${panel.path}/numbers`, {
    numbers,
    commandText: `${PASSWORD} NUMBERS`,
  });
}

it('stores the number on the panel, and the whole label on the server', async ({
  owner,
  panel,
}) => {
  await owner.saveList(panel, 'numbers', [CONTACT]);

  expect(panel.device.getState().numbers).toEqual([STORED_NUMBER]);
  expect(await listNumbers(owner, panel)).toEqual([CONTACT]);
});

it('stores the same five numbers in both lists', async ({ owner, panel }) => {
  const numbers = ['alarmCall', 'sms'].flatMap(kind =>
    [1, 2, 3, 4, 5].map(slot => ({
      kind,
      slot,
      number: `+3161234567${slot}`,
      label: `${kind} ${slot}`,
    }))
  );
  await owner.saveList(panel, 'numbers', numbers.toReversed());

  expect(await listNumbers(owner, panel)).toEqual(numbers);
  expect(await owner.getPanel(panel)).toMatchObject({
    alarmCallNumberCount: 5,
    smsNumberCount: 5,
  });
});

it('clears a slot that the request omits', async ({ owner, panel }) => {
  await owner.saveList(panel, 'numbers', [CONTACT]);
  await owner.saveList(panel, 'numbers', []);

  expect(await listNumbers(owner, panel)).toEqual([]);
  expect(panel.device.getState().numbers).toEqual([]);
});

it('tells open phones to fetch the saved list', async ({ owner, panel }) => {
  const socket = await owner.connectSocket();
  await owner.saveList(panel, 'numbers', [CONTACT]);

  expect(socket.getPayloads('panel.invalidated')).toEqual([
    { panelId: panel.id, resource: 'numbers' },
  ]);
});

it.for(SPELLINGS)('stores %j in E.164', async (number, { owner, panel }) => {
  await owner.saveList(panel, 'numbers', [{ ...CONTACT, number }]);

  expect(await listNumbers(owner, panel)).toEqual([CONTACT]);
});

it.for(SPELLINGS)(
  'rejects %j as a duplicate in its list',
  async (number, { owner, panel }) => {
    const response = await requestNumbers(owner, panel, [
      CONTACT,
      { ...CONTACT, slot: 2, number },
    ]);

    expect(getOutcome(response)).toBe('400 validationFailed numbers.1.number');
  }
);

it('accepts a machine-to-machine number', async ({ owner, panel }) => {
  const command = await owner.saveList(panel, 'numbers', [
    { ...CONTACT, number: '+3197012345678' },
  ]);

  expect(command).toMatchObject({ status: 'acked' });
});

it('stores nothing without an acknowledgement', async ({
  environment,
  owner,
  panel,
}) => {
  environment.simulator.relay.setMode(SIM_NUMBER, 'silent');
  await owner.saveList(panel, 'numbers', [CONTACT]);
  await environment.advanceTime(60);

  expect(await listNumbers(owner, panel)).toEqual([]);
});

describe('a late acknowledgement', () => {
  it('stores the list, and the command stays timedOut', async ({
    environment,
    owner,
    panel,
  }) => {
    let command;
    const reports = await environment.holdReports(async () => {
      command = await owner.saveList(panel, 'numbers', [CONTACT]);
    });
    await environment.advanceTime(60);
    await environment.deliverTexts(reports);

    expect(await listNumbers(owner, panel)).toEqual([CONTACT]);
    expect(await owner.getCommand(command)).toMatchObject({
      status: 'timedOut',
    });
  });

  it('does not replace a newer list', async ({ environment, owner, panel }) => {
    const reports = await environment.holdReports(async () => {
      await owner.saveList(panel, 'numbers', [CONTACT]);
      await environment.advanceTime(60);
      await owner.saveList(panel, 'numbers', []);
    });
    await environment.deliverTexts(reports.toReversed());

    expect(await listNumbers(owner, panel)).toEqual([]);
  });
});

it('imports the lists again when an acknowledgement is lost beyond RESEND', async ({
  environment,
  owner,
  panel,
}) => {
  // As with a SIM without credit: the panel receives texts and sends none.
  await environment.interceptTexts('toServer', 'drop', async () => {
    await owner.saveList(panel, 'numbers', [CONTACT]);
    for (let count = 0; count < 19; count++)
      await environment.advanceTime(SECONDS_PER_HOUR);
  });
  await environment.advanceTime(SECONDS_PER_HOUR);

  expect(await listNumbers(owner, panel)).toMatchObject([STORED_NUMBER]);
});

it('imports the numbers that a new panel already holds', async ({ owner }) => {
  const panel = await owner.pairPanel({ numbers: [STORED_NUMBER] });

  expect(await listNumbers(owner, panel)).toEqual([
    { ...STORED_NUMBER, label: '' },
  ]);
});

describe('when the request for the import is lost', () => {
  async function pairWithoutImport(environment, owner) {
    const { network } = environment.simulator;
    network.setInterceptor(({ text }) =>
      text.startsWith('STATUS') ? 'drop' : 'deliver'
    );
    const panel = await owner.pairPanel({ numbers: [STORED_NUMBER] });
    network.setInterceptor(null);
    return panel;
  }

  it('the lists are null, not empty', async ({ environment, owner }) => {
    const panel = await pairWithoutImport(environment, owner);

    expect(await listNumbers(owner, panel)).toBeNull();
    expect(await owner.callApi(`GET ${panel.path}/schedules`)).toEqual({
      schedules: null,
    });
  });

  it('a change gets 409', async ({ environment, owner }) => {
    const panel = await pairWithoutImport(environment, owner);

    expect(getOutcome(await requestNumbers(owner, panel, []))).toBe(
      '409 configurationNotImported'
    );
  });

  it('the import is retried after two minutes', async ({
    environment,
    owner,
  }) => {
    const panel = await pairWithoutImport(environment, owner);
    await environment.advanceTime(120);

    expect(await listNumbers(owner, panel)).toMatchObject([STORED_NUMBER]);
  });
});
