import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { NOTIFIED_EVENT_TYPES } from '../../src/push/push.dto.js';
import { waitUntil } from '../support/wait-until.js';
import {
  Deployment,
  LEAKED_PASSWORD_PATTERN,
  type PairedPanel,
} from './support/deployment.js';
import {
  generateRounds,
  INSTANCE_COUNT,
  PANEL_COUNT,
  PHONE_COUNT,
} from './support/fault-plan.js';
import { FaultRun } from './support/fault-run.js';
import { FAULT_REPORT_COUNT, FAULT_SEED } from './support/settings.js';

const USER_COUNT = 6;
const RUN_TIMEOUT_MS = 300_000 + FAULT_REPORT_COUNT * 200;

let deployment: Deployment;
let run: FaultRun;
const panels: (PairedPanel & { memberEmails: string[] })[] = [];

/** Phones alternate between the instances, and the first users have two phones. */
async function setUpDeployment() {
  const { instances, phones } = deployment;
  await Promise.all(
    Array.from({ length: INSTANCE_COUNT }, () => deployment.startInstance())
  );
  for (let index = 0; index < PHONE_COUNT; index++) {
    const email = `user${index % USER_COUNT}@example.com`;
    await deployment.addPhone(instances[index % INSTANCE_COUNT]!, email);
  }
  for (let index = 0; index < PANEL_COUNT; index++) {
    const owner = phones[index % USER_COUNT]!;
    const member = phones[(index + 1) % USER_COUNT]!;
    const panel = await deployment.pairPanel(owner);
    await deployment.sharePanel(panel, owner, member);
    panels.push({ ...panel, memberEmails: [owner.email, member.email] });
  }
}

function getPanelsOfUser(email: string) {
  return panels.filter(({ memberEmails }) => memberEmails.includes(email));
}

function getSimulatedStatus({ device }: PairedPanel) {
  const { state, powerSource } = device.getSnapshot();
  return { state, powerSource };
}

function listStoredEvents() {
  return deployment.database.query<{
    id: string;
    panelId: string;
    sequence: number;
    type: string;
    zone: number | null;
    at: Date;
  }>('SELECT id, panel_id AS "panelId", sequence, type, zone, at FROM events');
}

describe(`${FAULT_REPORT_COUNT} reports under the faults of seed ${FAULT_SEED}`, () => {
  beforeAll(async () => {
    deployment = await Deployment.create();
    await setUpDeployment();
    run = new FaultRun(deployment, panels);
    await run.runRounds(generateRounds());
    console.info('Webhook outcomes:', deployment.gateway.webhookOutcomeCounts);
  }, RUN_TIMEOUT_MS);

  afterAll(() => deployment?.close());

  it('stores the event of each accepted report once', async () => {
    const expectedEvents = run.acceptedReports.map(
      ({ panelId, sequence, event }) =>
        [panelId, sequence, event?.type, event?.zone].join()
    );

    const storedEvents = (await listStoredEvents()).map(
      ({ panelId, sequence, type, zone }) =>
        [panelId, sequence, type, zone].join()
    );

    expect(expectedEvents).toHaveLength(FAULT_REPORT_COUNT);
    expect(storedEvents.sort()).toEqual(expectedEvents.sort());
  });

  it("delivers each alarm to every member's phone and to no other", async () => {
    const alarms = (await listStoredEvents()).filter(event =>
      NOTIFIED_EVENT_TYPES.some(type => type === event.type)
    );

    for (const { email, notifications } of deployment.phones) {
      const panelIds = getPanelsOfUser(email).map(({ id }) => id);
      const expectedIds = alarms
        .filter(({ panelId }) => panelIds.includes(panelId))
        .map(({ id }) => id);
      expect(expectedIds).not.toHaveLength(0);
      await waitUntil(() =>
        expect([...notifications.keys()].sort()).toEqual(expectedIds.sort())
      );
    }
  });

  it('keeps no delivery after the phones have acknowledged', async () => {
    await waitUntil(async () =>
      expect(
        await deployment.database.query('SELECT FROM deliveries')
      ).toHaveLength(0)
    );
  });

  it("ends each panel in its simulator's state", async () => {
    for (const phone of deployment.phones) {
      for (const panel of getPanelsOfUser(phone.email)) {
        // The first request on a connection that a fault has closed can get 503.
        const storedPanel = await waitUntil(() =>
          phone.getResource(panel.path)
        );
        expect(storedPanel).toMatchObject(getSimulatedStatus(panel));
      }
    }
  });

  it("shows each simulator's state on every member's phone", async () => {
    for (const phone of deployment.phones) {
      for (const panel of getPanelsOfUser(phone.email)) {
        await waitUntil(() =>
          expect(phone.panels.get(panel.id)).toMatchObject(
            getSimulatedStatus(panel)
          )
        );
      }
    }
  });

  it('answers the webhook with 200 or 503 only', () => {
    for (const outcome of deployment.gateway.webhookOutcomeCounts.keys())
      expect(outcome).toBeOneOf([200, 503, 'noResponse']);
  });

  it('logs no password, pairing key or session token', () => {
    const secrets = [
      ...panels.map(({ device }) => device.getState().pairing!.key),
      ...deployment.phones.map(({ token }) => token),
    ];

    const output = deployment.getServerOutput();

    expect(output).toContain('Database connection lost');
    expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
    expect(output.match(LEAKED_PASSWORD_PATTERN)?.[0]).toBeUndefined();
  });

  it('loses no process except by SIGKILL', async () => {
    const exitCodes = await deployment.stopProcesses();

    expect(new Set(exitCodes)).toEqual(new Set([null]));
  });
});
