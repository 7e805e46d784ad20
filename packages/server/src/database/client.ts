import pg from 'pg';

/** Runs `work` on a connection of its own, outside the pool, and then closes it. */
export async function runWithClient<Result>(
  config: pg.ClientConfig,
  work: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client(config);
  // A dropped connection also rejects the query, which reports it.
  client.on('error', () => undefined);
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
