// Production server processes on one throwaway database, with everything they connect to.
import { expect, test } from 'vitest';
import {
  Simulator,
  SmtpInbox,
  type SimulatedPanel,
} from '../../../dev/simulator/index.js';
import { SystemClock } from '../../../src/clock/clock.js';
import type { Environment } from '../../../src/config/config.js';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../support/database.js';
import {
  startServer,
  type ServerProcess,
} from '../../support/server-process.js';
import { waitUntil } from '../../support/wait-until.js';
import { ConnectedPhone } from './connected-phone.js';
import { SmsGateway } from './sms-gateway.js';
import { TcpProxy } from './tcp-proxy.js';

export const PASSWORD = '088817';
/** Matches the password, but not the same digits inside a time or an id. */
export const LEAKED_PASSWORD_PATTERN = new RegExp(`\\b${PASSWORD}\\b`);

export interface Instance {
  url: string;
  process: ServerProcess;
  /** Carries every database connection of this instance. */
  databaseProxy: TcpProxy;
}

export interface PairedPanel {
  id: string;
  /** `/panels/{id}` */
  path: string;
  device: SimulatedPanel;
}

export function createCommandRequest(type: string): object {
  return { type, commandText: `${PASSWORD} ${type.toUpperCase()}` };
}

/** Arms at the keypad and trips `zone`. The panel must have no delays. */
export function raiseAlarm({ device }: PairedPanel, zone: number): void {
  device.useKeypad('arm', PASSWORD);
  device.tripSensor(zone);
}

export class Deployment {
  readonly instances: Instance[] = [];
  readonly phones: ConnectedPhone[] = [];
  private readonly processes: ServerProcess[] = [];

  private constructor(
    readonly database: TestDatabase,
    readonly simulator: Simulator,
    readonly gateway: SmsGateway,
    readonly inbox: SmtpInbox,
    readonly smtpProxy: TcpProxy
  ) {}

  /** Starts no server instance. */
  static async create(): Promise<Deployment> {
    const simulator = new Simulator(new SystemClock());
    const inbox = await SmtpInbox.start();
    return new Deployment(
      await createTestDatabase(),
      simulator,
      await SmsGateway.start(simulator),
      inbox,
      await TcpProxy.start(inbox.url)
    );
  }

  /** The first instance receives the panels' texts while it answers. */
  async startInstance(variables: Environment = {}): Promise<Instance> {
    const databaseProxy = await TcpProxy.start(this.database.url);
    const process = await this.startProcess({
      DATABASE_URL: databaseProxy.url,
      SMTP_URL: this.smtpProxy.url,
      KANNEL_URL: this.gateway.url,
      SIGN_IN_CODES_PER_IP: '1000',
      ...variables,
    });
    const instance = { url: process.url, process, databaseProxy };
    this.instances.push(instance);
    this.gateway.serverUrls.push(instance.url);
    return instance;
  }

  /** Sends SIGKILL, and starts a new process on the same port. */
  async restartInstance(instance: Instance): Promise<void> {
    await instance.process.stop('SIGKILL');
    // A database fault during start-up ends the process, and systemd then starts another.
    instance.process = await waitUntil(() =>
      this.startProcess(instance.process.environment)
    );
  }

  /** Signs in a phone that uses `instance` only, and connects its socket. */
  async addPhone(
    instance: Instance,
    email = 'owner@example.com'
  ): Promise<ConnectedPhone> {
    const phone = new ConnectedPhone(instance.url, email);
    this.phones.push(phone);
    await phone.signIn(email, this.inbox);
    await phone.connectSocket();
    return phone;
  }

  /** Resolves when `owner` has the panel with its imported configuration. */
  async pairPanel(
    owner: ConnectedPhone,
    exitDelaySec = 0
  ): Promise<PairedPanel> {
    const simNumber = `+${31_687_650_000 + this.simulator.getPanels().length}`;
    const device = this.simulator.addPanel({
      simNumber,
      password: PASSWORD,
      settings: { exitDelaySec, entryDelaySec: 0 },
    });
    const { id, path } = await owner.pairPanel(simNumber, PASSWORD);
    await waitUntil(() => expect(owner.panels.get(id)?.scheduleCount).toBe(0));
    return { id, path, device };
  }

  /** Starts an instance, with one phone that owns one panel. */
  async setUpPanel(variables: Environment = {}) {
    const instance = await this.startInstance(variables);
    const phone = await this.addPhone(instance);
    return { instance, phone, panel: await this.pairPanel(phone) };
  }

  async sharePanel(
    { path }: PairedPanel,
    owner: ConnectedPhone,
    invitee: ConnectedPhone
  ): Promise<void> {
    const { code } = await owner.callApi('POST', `${path}/invites`, {
      email: invitee.email,
    });
    await invitee.callApi('POST', '/invites/accept', { code });
  }

  /** Returns the output of every process, including the killed ones. */
  getServerOutput(): string {
    return this.processes.map(process => process.getOutput()).join('');
  }

  /** Returns each process's exit code, or null when a signal ended it. */
  stopProcesses(): Promise<(number | null)[]> {
    return Promise.all(this.processes.map(process => process.stop('SIGKILL')));
  }

  async close(): Promise<void> {
    for (const phone of this.phones) phone.close();
    this.gateway.close();
    await this.stopProcesses();
    for (const { databaseProxy } of this.instances) databaseProxy.close();
    this.smtpProxy.close();
    await this.inbox.close();
    await this.database.drop();
  }

  private async startProcess(environment: Environment): Promise<ServerProcess> {
    const process = await startServer(environment);
    this.processes.push(process);
    return process;
  }
}

/** Gives each test its own deployment. */
export const it = test.extend<{ deployment: Deployment }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires the pattern.
  deployment: async ({}, provide) => {
    const deployment = await Deployment.create();
    await provide(deployment);
    await deployment.close();
  },
});
