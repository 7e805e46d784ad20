import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { BackgroundTasks } from '../common/background-tasks.js';
import { CONFIG, type Config } from '../config/config.js';
import { Logger } from '../logging/logger.js';
import {
  ConnectionError,
  isDatabaseUnavailable,
  isTransactionConflict,
} from './errors.js';

const MAX_TRANSACTION_ATTEMPTS = 3;
/** Shorter than the app's 15 s request timeout, so the user sees the cause. */
const QUERY_TIMEOUT_MS = 10_000;

export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 3000,
  query_timeout: QUERY_TIMEOUT_MS,
  // PostgreSQL enforces these two, so a connection that it cannot tell from a
  // live one neither waits for a panel's lock forever nor holds it forever.
  statement_timeout: QUERY_TIMEOUT_MS,
  idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** Runs queries, either on the pool or inside a transaction. */
export type Queries = NodePgDatabase;

export interface Transaction {
  queries: Queries;
  /** Calls `callback` once the transaction has committed, and never otherwise. */
  afterCommit(callback: () => void): void;
}

/** Returns the row of a statement that always yields one. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('Expected one row, received none');
  return row;
}

/** Unlike Drizzle's transaction(), does not wait for a rollback on a connection that has failed. */
async function commitWork<Result>(
  queries: Queries,
  work: () => Promise<Result>
): Promise<Result> {
  await queries.execute(sql`begin`);
  try {
    const result = await work();
    await queries.execute(sql`commit`);
    return result;
  } catch (error) {
    if (!isDatabaseUnavailable(error)) await queries.execute(sql`rollback`);
    throw error;
  }
}

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly queries: Queries;
  private readonly pool: pg.Pool;
  private readonly queriesByClient = new WeakMap<pg.PoolClient, Queries>();

  constructor(
    @Inject(CONFIG) config: Config,
    logger: Logger,
    private readonly backgroundTasks: BackgroundTasks
  ) {
    this.pool = new pg.Pool({
      ...CONNECTION_OPTIONS,
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      idleTimeoutMillis: 300_000,
    });
    // Without these listeners, a dropped connection would end the process.
    this.pool.on('connect', client =>
      client.on('error', error =>
        logger.warn({ error }, 'Database connection lost')
      )
    );
    this.pool.on('error', error =>
      logger.debug({ error }, 'Idle database connection removed')
    );
    this.queries = drizzle(this.pool);
  }

  /**
   * Runs `work` again after a conflict, so its side effects belong in afterCommit().
   * Lock order: panels by id, then every other row.
   */
  async runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>
  ): Promise<Result> {
    for (let attempt = 1; ; attempt++) {
      const callbacks: (() => void)[] = [];
      try {
        const result = await this.useConnection(queries =>
          commitWork(queries, () =>
            work({ queries, afterCommit: callback => callbacks.push(callback) })
          )
        );
        callbacks.forEach(callback => callback());
        return result;
      } catch (error) {
        const canRetry = attempt < MAX_TRANSACTION_ATTEMPTS;
        if (!canRetry || !isTransactionConflict(error)) throw error;
      }
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.backgroundTasks.waitUntilIdle();
    await this.pool.end();
  }

  private async useConnection<Result>(
    work: (queries: Queries) => Promise<Result>
  ): Promise<Result> {
    const client = await this.pool.connect().catch((cause: unknown) => {
      throw new ConnectionError('Cannot connect to the database', { cause });
    });
    const queries = this.queriesByClient.get(client) ?? drizzle(client);
    this.queriesByClient.set(client, queries);
    try {
      const result = await work(queries);
      client.release();
      return result;
    } catch (error) {
      // Closing a failed connection also rolls back its transaction.
      client.release(isDatabaseUnavailable(error));
      throw error;
    }
  }
}
