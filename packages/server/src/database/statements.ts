// Prepared statements for hot paths, built once per connection.
import { computeHash } from '../common/hash.js';
import type { Queries } from './database.js';

/** Caches the result of `build` per connection. */
export function cacheStatement<Statement extends object>(
  build: (queries: Queries) => Statement
): (queries: Queries) => Statement {
  const statements = new WeakMap<Queries, Statement>();
  return queries => {
    const statement = statements.get(queries) ?? build(queries);
    statements.set(queries, statement);
    return statement;
  };
}

/**
 * Like cacheStatement(), for SQL that depends on which of `values` are defined.
 * `build` receives their keys. Each combination stays prepared, so keep them few.
 */
export function cacheStatementVariants<
  Key extends string,
  Statement extends object,
>(
  build: (
    queries: Queries,
    keys: Key[]
  ) => { toSQL(): { sql: string }; prepare(name: string): Statement }
): (queries: Queries, values: Partial<Record<Key, unknown>>) => Statement {
  const variants = new Map<string, (queries: Queries) => Statement>();
  return (queries, values) => {
    const keys = (Object.keys(values) as Key[]).filter(
      key => values[key] !== undefined
    );
    const getStatement =
      variants.get(keys.join()) ??
      cacheStatement(connection => {
        const query = build(connection, keys);
        return query.prepare(computeHash(query.toSQL().sql));
      });
    variants.set(keys.join(), getStatement);
    return getStatement(queries);
  };
}
