// Carries messages between server instances with PostgreSQL's LISTEN and NOTIFY.
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { CONFIG, type Config } from '../config/config.js';
import { CONNECTION_OPTIONS, Database } from '../database/database.js';
import { Logger } from '../logging/logger.js';

const CHANNEL_NAME = 'wardline';
const RETRY_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 2000;
/** PostgreSQL ends the session of an instance whose heartbeat has stopped. */
const SESSION_TIMEOUT_MS = 30_000;
/** The pause between batches, so that a burst of reports costs few statements. */
const BATCH_INTERVAL_MS = 20;
/** A NOTIFY payload must be shorter than 8000 bytes. */
const CHUNK_PATTERN = /.{1,7900}/g;

interface ClusterListener<Message> {
  onMessages(messages: Message[]): void;
  /** Follows a reconnect, and the end of an instance that may have had unsent messages. */
  onPossibleLoss(): void;
}

function getSessionName(instanceId: string): string {
  return `${CHANNEL_NAME} ${instanceId}`;
}

@Injectable()
export class ClusterChannel<Message> implements OnApplicationShutdown {
  private readonly instanceId = randomUUID();
  /** The application_name of each listening session, as of the last heartbeat. */
  private readonly sessionNames = new Set<string>();
  private queuedMessages: Message[] = [];
  private isSending = false;
  private isClosed = false;
  private listeningClient?: pg.Client;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly logger: Logger
  ) {}

  /** Sends `message` to the other instances, in order. Retries until shutdown. */
  sendMessage(message: Message): void {
    this.queuedMessages.push(message);
    if (this.isSending) return;
    this.isSending = true;
    setImmediate(() => void this.sendQueuedMessages());
  }

  /** Resolves after the first connection attempt, and reconnects until shutdown. */
  async listen(
    listener: ClusterListener<Message>,
    isReconnect = false
  ): Promise<void> {
    if (this.isClosed) return;
    const client = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString: this.config.DATABASE_URL,
    });
    this.listeningClient = client;
    client.on('notification', this.createReceiver(listener));
    client.on('error', error =>
      this.logger.warn({ error }, 'Cluster channel connection lost')
    );
    client.once('end', () =>
      setTimeout(() => void this.listen(listener, true), RETRY_DELAY_MS).unref()
    );
    try {
      await client.connect();
      await client.query(`
        set application_name = '${getSessionName(this.instanceId)}';
        set idle_session_timeout = ${SESSION_TIMEOUT_MS};
        listen ${CHANNEL_NAME};
        notify ${CHANNEL_NAME}, '${this.instanceId}'`);
      if (isReconnect) listener.onPossibleLoss();
      void this.repeatHeartbeat(client, listener);
    } catch (error) {
      this.logger.warn({ error }, 'Cluster channel cannot listen');
      await client.end();
    }
  }

  async onApplicationShutdown(): Promise<void> {
    this.isClosed = true;
    await this.listeningClient?.end();
  }

  /** Detects the end of another instance, and closes `client` when it stops answering. */
  private async repeatHeartbeat(
    client: pg.Client,
    listener: ClusterListener<Message>
  ): Promise<void> {
    try {
      while (!this.isClosed) {
        const hasLostInstance = await this.updateSessionNames(client);
        // The pause comes first, so that the last commits of that instance complete.
        await delay(HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
        if (hasLostInstance && !this.isClosed) listener.onPossibleLoss();
      }
    } catch (error) {
      if (this.isClosed) return;
      this.logger.warn({ error }, 'Cluster channel heartbeat failed');
      await client.end();
    }
  }

  /** Returns true when a session that was known has ended. */
  private async updateSessionNames(client: pg.Client): Promise<boolean> {
    const knownNames = [...this.sessionNames];
    this.sessionNames.clear();
    const { rows } = await client.query<{ name: string }>(
      `select application_name as name from pg_stat_activity
       where datname = current_database() and application_name like $1`,
      [getSessionName('_%')]
    );
    for (const { name } of rows) this.sessionNames.add(name);
    return knownNames.some(name => !this.sessionNames.has(name));
  }

  private async sendQueuedMessages(): Promise<void> {
    while (this.queuedMessages.length > 0 && !this.isClosed) {
      const batch = this.queuedMessages;
      this.queuedMessages = [];
      try {
        await this.sendBatch(batch);
        await delay(BATCH_INTERVAL_MS);
      } catch (error) {
        this.logger.warn({ error }, 'Cluster channel cannot send');
        this.queuedMessages = [...batch, ...this.queuedMessages];
        await delay(RETRY_DELAY_MS, undefined, { ref: false });
      }
    }
    this.isSending = false;
  }

  /** One statement sends every chunk, so listeners receive them consecutively. */
  private async sendBatch(batch: Message[]): Promise<void> {
    const encodedBatch = Buffer.from(JSON.stringify(batch)).toString('base64');
    const payloads = (encodedBatch.match(CHUNK_PATTERN) ?? []).map(
      (chunk, index, chunks) =>
        `${this.instanceId} ${chunks.length - 1 - index} ${chunk}`
    );
    await this.database.queries.execute(
      sql`select pg_notify(${CHANNEL_NAME}, unnest(${sql.param(payloads)}::text[]))`
    );
  }

  private createReceiver(
    listener: ClusterListener<Message>
  ): (notification: pg.Notification) => void {
    let encodedBatch = '';
    return ({ payload = '' }) => {
      const [senderId = '', remainingChunkCount, chunk] = payload.split(' ');
      if (senderId === this.instanceId) return;
      // A payload without a chunk announces an instance, which can end before the next heartbeat.
      if (chunk === undefined) {
        this.sessionNames.add(getSessionName(senderId));
        return;
      }
      encodedBatch += chunk;
      if (remainingChunkCount !== '0') return;

      const json = Buffer.from(encodedBatch, 'base64').toString();
      encodedBatch = '';
      listener.onMessages(JSON.parse(json) as Message[]);
    };
  }
}
