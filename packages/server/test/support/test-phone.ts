// One phone's calls to the API. Each resolves after all of its effects.
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import supertest, { type Response } from 'supertest';
import { expect } from 'vitest';
import type {
  PanelOptions,
  SimulatedPanel,
} from '../../dev/simulator/index.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import type { Command } from '../../src/commands/commands.dto.js';
import { computeHash } from '../../src/common/hash.js';
import { Database, getOnlyRow } from '../../src/database/database.js';
import { users } from '../../src/database/schema/index.js';
import type { PanelEvent } from '../../src/events/events.dto.js';
import type { Panel } from '../../src/panels/panels.dto.js';
import type { TestEnvironment } from './test-environment.js';
import { TestSocket } from './test-socket.js';

export const PASSWORD = '0888';
export const SIM_NUMBER = '+31687654321';
export const SECOND_SIM_NUMBER = '+31687654322';

export const PAIR_REQUEST = {
  name: 'Home',
  siteType: 'home',
  simNumber: SIM_NUMBER,
  timezone: 'Europe/Amsterdam',
  commandText: `${PASSWORD} PAIR`,
};

export interface TestPanel {
  id: string;
  /** `/panels/{id}` */
  path: string;
  device: SimulatedPanel;
  /** Arms at the keypad and trips `zone`. The panel must have no delays. */
  raiseAlarm(zone?: number): Promise<void>;
}

export class TestPhone {
  constructor(
    private readonly environment: TestEnvironment,
    readonly account = { id: '', email: '', token: '' },
    private readonly server?: NestFastifyApplication
  ) {}

  /** Creates a session without the sign-in email, which costs 100 ms of SMTP greeting. */
  static async signIn(
    environment: TestEnvironment,
    displayName: string,
    deviceName = 'Phone'
  ): Promise<TestPhone> {
    const { server, clock } = environment;
    const { queries } = server.get(Database);
    const email = `${displayName.toLowerCase()}@example.com`;
    const { id } = getOnlyRow(
      await queries
        .insert(users)
        .values({ email, displayName, createdAt: clock.getTime() })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning()
    );
    const token = await server
      .get(SessionsService)
      .createSession(queries, id, deviceName);
    return new TestPhone(environment, { id, email, token });
  }

  /** Returns the same session, connected to the instance `server`. */
  switchServer(server: NestFastifyApplication): TestPhone {
    return new TestPhone(this.environment, this.account, server);
  }

  /** `route` is a method and a path, such as `GET /panels`. */
  async sendRequest(
    route: string,
    body?: object | string,
    headers: Record<string, string> = {}
  ): Promise<Response> {
    const [method = '', path = ''] = route.split(' ');
    const request = new supertest.Test(await this.getUrl(), method, path);
    const { token } = this.account;
    if (token) request.set('Authorization', `Bearer ${token}`);
    const response = await request.set(headers).send(body);
    this.environment.responseTexts.push(response.text);
    await this.environment.waitUntilIdle();
    return response;
  }

  /** Returns the body of a response that must be a success. */
  async callApi<Body>(route: string, body?: object): Promise<Body> {
    const response = await this.sendRequest(route, body);
    expect(response.ok, `${route} answered ${response.text}`).toBe(true);
    return response.body as Body;
  }

  /** Returns the command as it stands after the panel's reply, if there is one. */
  async runCommand(route: string, body: object): Promise<Command> {
    return this.getCommand(await this.callApi<Command>(route, body));
  }

  requestCommand(
    panel: TestPanel,
    type: string,
    fields: object = {}
  ): Promise<Response> {
    return this.sendRequest(`POST ${panel.path}/commands`, {
      type,
      commandText: `${PASSWORD} ${type.toUpperCase()}`,
      ...fields,
    });
  }

  /** Like runCommand(), for the command types of `POST /panels/{id}/commands`. */
  async sendCommand(
    panel: TestPanel,
    type: string,
    fields: object = {}
  ): Promise<Command> {
    const response = await this.requestCommand(panel, type, fields);
    expect(response.status, response.text).toBe(202);
    return this.getCommand(response.body as Command);
  }

  saveList(
    panel: TestPanel,
    type: 'numbers' | 'schedules',
    entries: object[]
  ): Promise<Command> {
    return this.runCommand(`PUT ${panel.path}/${type}`, {
      [type]: entries,
      commandText: `${PASSWORD} ${type.toUpperCase()}`,
    });
  }

  getCommand({ id }: { id: string }): Promise<Command> {
    return this.callApi(`GET /commands/${id}`);
  }

  getPanel({ id }: { id: string }): Promise<Panel> {
    return this.callApi(`GET /panels/${id}`);
  }

  async listEvents(query = ''): Promise<PanelEvent[]> {
    const page = await this.callApi<{ items: PanelEvent[] }>(
      `GET /events?${query}`
    );
    return page.items;
  }

  /** Installs a simulated panel, by default without delays, and pairs it. */
  async pairPanel(options: Partial<PanelOptions> = {}): Promise<TestPanel> {
    const device = this.environment.simulator.addPanel({
      simNumber: SIM_NUMBER,
      password: PASSWORD,
      settings: { exitDelaySec: 0, entryDelaySec: 0 },
      ...options,
    });
    const { panelId, status } = await this.runCommand('POST /panels', {
      ...PAIR_REQUEST,
      simNumber: device.simNumber,
    });
    expect(status).toBe('acked');
    return {
      id: String(panelId),
      path: `/panels/${panelId}`,
      device,
      raiseAlarm: (zone = 3) => {
        device.useKeypad('arm', PASSWORD);
        device.tripSensor(zone);
        return this.environment.waitUntilIdle();
      },
    };
  }

  async sharePanel(panel: TestPanel, invitee: TestPhone): Promise<void> {
    const { code } = await this.callApi<{ code: string }>(
      `POST ${panel.path}/invites`,
      { email: invitee.account.email }
    );
    await invitee.callApi('POST /invites/accept', { code });
    this.environment.inbox.clearEmails();
  }

  /** Resolves after the pending notifications have arrived. */
  async connectSocket(): Promise<TestSocket> {
    const { id, token } = this.account;
    const socket = new TestSocket(await this.getUrl(), token, id);
    this.environment.sockets.push(socket);
    await socket.connect();
    await this.environment.waitUntilIdle();
    return socket;
  }

  /** Acknowledges each notification that `socket` received, and waits for the commit. */
  async acknowledgeNotifications(
    socket: TestSocket,
    displayed = true
  ): Promise<void> {
    const ids = socket.getPayloads('notification').map(({ id }) => id);
    for (const id of ids)
      socket.emit('notification.acknowledge', { id, displayed });
    await this.environment.waitForRowCount(
      0,
      `SELECT FROM deliveries JOIN sessions ON sessions.id = session_id
       WHERE token_hash = $1 AND notification_id = ANY($2)`,
      [computeHash(this.account.token), ids]
    );
    await this.environment.waitUntilIdle();
  }

  private getUrl(): Promise<string> {
    return (this.server ?? this.environment.server).getUrl();
  }
}
