import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';

/** Like inArray(), but with one parameter for any number of `values`. */
export function isAnyOf(column: Column, values: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** A placeholder for a value of `column`. Drizzle's own throws for a null timestamp. */
export function createNullablePlaceholder(name: string, column: Column): SQL {
  const parameter = sql.param(sql.placeholder(name), {
    mapToDriverValue: value =>
      value === null ? null : column.mapToDriverValue(value),
  });
  return sql`${parameter}`;
}
