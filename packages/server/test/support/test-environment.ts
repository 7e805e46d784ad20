// The real application in this process, with simulated panels, an SMTP inbox and a manual clock.
import { randomUUID } from 'node:crypto';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { expect } from 'vitest';
import {
  ManualClock,
  Simulator,
  type NetworkText,
  type SmtpInbox,
  type TextAction,
} from '../../dev/simulator/index.js';
import { SimulationDriver } from '../../dev/simulator/simulation-driver.js';
import { createApplication } from '../../src/application.js';
import { BackgroundTasks } from '../../src/common/background-tasks.js';
import { parseConfig, type Environment } from '../../src/config/config.js';
import { Database } from '../../src/database/database.js';
import { getUserRoom, Publisher } from '../../src/push/publisher.js';
import type { TestDatabase } from './database.js';
import { MARKER_PREFIX, type TestSocket } from './test-socket.js';

/** A Monday, 13:00 in Europe/Amsterdam. */
export const START_TIME = new Date('2027-01-11T12:00:00Z');
export const AVAILABLE_FIRMWARE_VERSION = '1.5.0';

export class TestEnvironment {
  readonly clock = new ManualClock(START_TIME);
  readonly simulator = new Simulator(this.clock);
  readonly logLines: string[] = [];
  readonly responseTexts: string[] = [];
  readonly sockets: TestSocket[] = [];
  /** Receives the panels' texts, and the requests that name no other instance. */
  server!: NestFastifyApplication;
  private servers: NestFastifyApplication[] = [];
  private driver!: SimulationDriver;

  constructor(
    readonly database: TestDatabase,
    readonly inbox: SmtpInbox
  ) {}

  /** Starts one more instance on the same database. */
  async startServer(
    variables: Environment = {}
  ): Promise<NestFastifyApplication> {
    const server = await createApplication({
      config: parseConfig({
        DATABASE_URL: this.database.url,
        DATABASE_POOL_SIZE: '4',
        SMTP_URL: this.inbox.url,
        MAIL_FROM: 'no-reply@wardline.example',
        LOG_LEVEL: 'debug',
        FIRMWARE_AVAILABLE_VERSION: AVAILABLE_FIRMWARE_VERSION,
        ...variables,
      }),
      clock: this.clock,
      relay: this.simulator.relay,
      logDestination: { write: line => this.logLines.push(line) },
    });
    await server.listen(0, '127.0.0.1');
    this.servers.push(server);
    return server;
  }

  /** Replaces every instance with a new one. */
  async restartServer(variables: Environment = {}): Promise<void> {
    await this.stopServers();
    this.server = await this.startServer(variables);
    this.driver = new SimulationDriver(this.server, this.simulator, this.clock);
  }

  async stopServers(): Promise<void> {
    for (const socket of this.sockets) socket.disconnect();
    await Promise.all(this.servers.map(server => server.close()));
    this.servers = [];
  }

  /** Resolves when every text, email and socket event has been delivered. */
  async waitUntilIdle(): Promise<void> {
    for (const server of this.servers)
      await server.get(BackgroundTasks).waitUntilIdle();
    await this.driver.waitUntilIdle();
    for (const server of this.servers) await this.flushSocketEvents(server);
  }

  /** The sweep runs at each panel deadline and at the end of `seconds`. */
  async advanceTime(seconds: number): Promise<void> {
    await this.driver.advanceTime(seconds, 1);
    await this.waitUntilIdle();
  }

  /** Applies `action` to the texts in `direction` that `callback` causes. Returns the held ones. */
  async interceptTexts(
    direction: NetworkText['direction'],
    action: TextAction,
    callback: () => unknown
  ): Promise<NetworkText[]> {
    const { network } = this.simulator;
    network.setInterceptor(text =>
      text.direction === direction ? action : 'deliver'
    );
    await callback();
    await this.waitUntilIdle();
    network.setInterceptor(null);
    return network.takeHeldTexts();
  }

  /** Returns the panels' texts that `callback` causes, undelivered. */
  holdReports(callback: () => unknown): Promise<NetworkText[]> {
    return this.interceptTexts('toServer', 'hold', callback);
  }

  async deliverTexts(texts: NetworkText[]): Promise<void> {
    this.simulator.network.deliverTexts(texts);
    await this.waitUntilIdle();
  }

  /**
   * Makes `requests` overlap: all pass their guards, then wait for a lock on
   * the rows of `tableName`, which they get in the given order.
   */
  async runConcurrently<Result>(
    requests: (() => Promise<Result>)[],
    tableName = 'panels'
  ): Promise<Result[]> {
    const results: Promise<Result>[] = [];
    await this.server.get(Database).runTransaction(async ({ queries }) => {
      await queries.execute(`SELECT FROM ${tableName} FOR UPDATE`);
      for (const sendRequest of requests) {
        results.push(sendRequest());
        await this.waitForRowCount(
          results.length,
          `SELECT FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event_type = 'Lock'`
        );
      }
    });
    return Promise.all(results);
  }

  async waitForRowCount(
    rowCount: number,
    statement: string,
    values?: unknown[]
  ): Promise<void> {
    await expect
      .poll(() => this.database.query(statement, values), {
        interval: 10,
        timeout: 10_000,
      })
      .toHaveLength(rowCount);
  }

  /** Returns the texts that the server has sent to `simNumber` with `verb`. */
  getSentTexts(simNumber: string, verb: string): string[] {
    return this.simulator
      .getTexts(simNumber)
      .filter(({ direction }) => direction === 'toPanel')
      .map(({ text }) => text)
      .filter(text => text.split(' ', 2).includes(verb));
  }

  /** Returns the rows of every table, by table name. */
  async dumpTables(): Promise<Record<string, unknown[]>> {
    const tables = await this.database.query<{ name: string }>(
      `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`
    );
    const columns = tables.map(
      ({ name }) =>
        `ARRAY(SELECT to_jsonb(entry) FROM ${name} entry ORDER BY 1) AS ${name}`
    );
    const [dump] = await this.database.query(`SELECT ${columns.join(', ')}`);
    return dump ?? {};
  }

  /** An instance publishes in order, so a socket that has the marker has all earlier events. */
  private async flushSocketEvents(
    server: NestFastifyApplication
  ): Promise<void> {
    const sockets = this.sockets.filter(socket => socket.isConnected);
    if (sockets.length === 0) return;
    const marker = MARKER_PREFIX + randomUUID();
    const arrivals = sockets.map(socket => socket.waitForMarker(marker));
    const rooms = sockets.map(socket => getUserRoom(socket.userId));
    await server.get(Database).runTransaction(async transaction => {
      server
        .get(Publisher)
        .publishEvent(transaction, rooms, 'panel.removed', { panelId: marker });
    });
    await Promise.all(arrivals);
  }
}
