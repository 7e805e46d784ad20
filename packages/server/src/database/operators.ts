import { sql, type Column, type SQL } from 'drizzle-orm';

/** Like inArray(), but with one parameter for any number of `values`. */
export function isAnyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
