// The production build, real Kannel and simulated panels on its fake SMSC.
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createPanelState,
  SimulatedPanel,
  SmtpInbox,
  type PanelOptions,
} from '../../dev/simulator/index.js';
import { SystemClock } from '../../src/clock/clock.js';
import { findFreePort } from '../support/child-process.js';
import { createTestDatabase, type TestDatabase } from '../support/database.js';
import { PhoneClient } from '../support/phone-client.js';
import {
  KANNEL_PASSWORD,
  startServer,
  WEBHOOK_SECRET,
  type ServerProcess,
} from '../support/server-process.js';
import { FakeSmscClient } from './fake-smsc-client.js';
import { KannelGateway } from './kannel-gateway.js';

const PASSWORD = '090817';

const NUMBERS = (['alarmCall', 'sms'] as const).flatMap(kind =>
  [1, 2, 3, 4, 5].map(slot => ({ kind, slot, number: `+491511234567${slot}` }))
);
const SCHEDULES = Array.from({ length: 20 }, (_, index) => ({
  days: [1, 2, 3, 4, 5, 6, 7],
  time: `03:${10 + index}`,
  action: 'disarm' as const,
  enabled: index % 2 === 0,
}));

const panelsBySimNumber = new Map<string, SimulatedPanel>();
const rejectedTexts: string[] = [];
let database: TestDatabase;
let inbox: SmtpInbox;
let gateway: KannelGateway;
let smsc: FakeSmscClient;
let server: ServerProcess;

beforeAll(async () => {
  const serverPort = await findFreePort();
  database = await createTestDatabase();
  inbox = await SmtpInbox.start();
  gateway = await KannelGateway.start(serverPort);
  server = await startServer({
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    KANNEL_URL: gateway.sendUrl,
    PORT: String(serverPort),
    LOG_LEVEL: 'debug',
    SIGN_IN_CODES_PER_IP: '100',
  });
  smsc = await FakeSmscClient.connect(gateway.ports.smsc, message => {
    const isAccepted = panelsBySimNumber.get(message.to)?.receiveText(message);
    if (!isAccepted) rejectedTexts.push(message.text);
  });
});

afterAll(async () => {
  smsc?.close();
  await server?.stop();
  await gateway?.close();
  await inbox?.close();
  await database?.drop();
});

/** Pairs a new panel for a new user. The network reports `senderPrefix` for `+`. */
async function pairPanel({
  senderPrefix = '+',
  ...options
}: Partial<PanelOptions> & { senderPrefix?: string } = {}) {
  const simNumber = `+316123456${10 + panelsBySimNumber.size}`;
  const settings = { exitDelaySec: 0, entryDelaySec: 0 };
  const panel = new SimulatedPanel(
    createPanelState(
      { simNumber, password: PASSWORD, settings, ...options },
      new Date()
    ),
    new SystemClock(),
    message =>
      smsc.sendText({ ...message, from: simNumber.replace('+', senderPrefix) })
  );
  panelsBySimNumber.set(simNumber, panel);

  const api = new PhoneClient(server.url);
  await api.signIn(`owner${panelsBySimNumber.size}@example.com`, inbox);
  const { path } = await api.pairPanel(simNumber, PASSWORD);

  return {
    api,
    panel,
    path,
    armPanel: () =>
      api.runCommand('POST', `${path}/commands`, {
        type: 'arm',
        commandText: `${PASSWORD} ARM`,
      }),
    getIntrusions: async () =>
      (await api.getResource('/events?type=intrusion')).items,
  };
}

async function countWebhookFailures() {
  return (await gateway.readWrittenText()).split("Couldn't fetch").length - 1;
}

describe('commands and reports', () => {
  it('pairs a panel', async () => {
    const { api, panel } = await pairPanel();

    expect(await api.getResource('/panels')).toMatchObject([
      { simNumber: panel.simNumber, role: 'owner', state: 'disarmed' },
    ]);
  });

  it('arms a panel', async () => {
    const { api, path, armPanel } = await pairPanel();

    expect(await armPanel()).toMatchObject({ status: 'acked' });
    expect(await api.getResource(path)).toMatchObject({ state: 'armed' });
  });

  it('stores an alarm with its zone', async () => {
    const { panel, armPanel, getIntrusions } = await pairPanel();
    await armPanel();

    panel.tripSensor(3);

    await expect.poll(getIntrusions).toMatchObject([{ zone: 3 }]);
  });

  it('sends a panel nothing but commands', async () => {
    const { armPanel } = await pairPanel();

    await armPanel();

    expect(rejectedTexts).toEqual([]);
  });

  it.each(['', '00'])(
    'accepts a sender with "%s" in place of "+"',
    async senderPrefix => {
      const { armPanel } = await pairPanel({ senderPrefix });

      expect(await armPanel()).toMatchObject({ status: 'acked' });
    }
  );
});

describe('multi-part texts', () => {
  it('saves ten numbers', async () => {
    const { api, panel, path } = await pairPanel();
    const numbers = NUMBERS.map(entry => ({ ...entry, label: 'Staff' }));

    await api.runCommand('PUT', `${path}/numbers`, {
      numbers,
      commandText: `${PASSWORD} NUMBERS`,
    });

    expect(panel.getState().numbers).toEqual(NUMBERS);
    expect(await api.getResource(`${path}/numbers`)).toEqual({ numbers });
  });

  it('saves twenty schedule entries', async () => {
    const { api, panel, path } = await pairPanel();

    await api.runCommand('PUT', `${path}/schedules`, {
      schedules: SCHEDULES,
      commandText: `${PASSWORD} SCHEDULES`,
    });

    expect(panel.getState().schedules).toEqual(SCHEDULES);
    expect(await api.getResource(`${path}/schedules`)).toMatchObject({
      schedules: SCHEDULES,
    });
  });

  it('imports a full configuration at pairing', async () => {
    const { api, path } = await pairPanel({
      numbers: NUMBERS,
      schedules: SCHEDULES,
    });

    expect(await api.getResource(path)).toMatchObject({
      alarmCallNumberCount: 5,
      smsNumberCount: 5,
      scheduleCount: 20,
    });
  });
});

describe('outages', () => {
  it('fails a command while the gateway is down', async () => {
    const { armPanel } = await pairPanel();

    await gateway.stopSmsbox();
    const command = await armPanel().finally(() => gateway.startSmsbox());

    expect(command).toMatchObject({
      status: 'failed',
      error: 'relayUnavailable',
    });
  });

  it('fails a command when the gateway refuses the credentials', async () => {
    const { armPanel } = await pairPanel();
    const { environment } = server;
    await server.stop();
    server = await startServer({ ...environment, KANNEL_PASSWORD: 'wrong' });

    const command = await armPanel().finally(async () => {
      await server.stop();
      server = await startServer(environment);
    });

    expect(command).toMatchObject({ status: 'failed', error: 'relayRefused' });
  });

  it('stores an alarm that was sent while the server restarted', async () => {
    const { panel, armPanel, getIntrusions } = await pairPanel();
    await armPanel();
    await server.stop('SIGKILL');
    const failureCount = await countWebhookFailures();

    panel.tripSensor(3);
    await expect.poll(countWebhookFailures).toBeGreaterThan(failureCount);
    server = await startServer(server.environment);

    await expect.poll(getIntrusions).toMatchObject([{ zone: 3 }]);
  });
});

// Runs last, so that it also covers what the outages above have logged.
describe.each([
  ['panel password', PASSWORD],
  ['webhook secret', WEBHOOK_SECRET],
  ['sendsms password', KANNEL_PASSWORD],
])('the %s', (_name, secret) => {
  beforeEach(async () => {
    const { armPanel } = await pairPanel();
    await armPanel();
  });

  it("is in none of Kannel's files or output", async () => {
    const writtenText = await gateway.readWrittenText();

    expect(writtenText).toContain('Sent SMS');
    expect(writtenText).not.toContain(secret);
  });

  it("is not in the server's log", () => {
    expect(server.getOutput()).not.toContain(secret);
  });
});
