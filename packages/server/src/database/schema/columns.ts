import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Has the precision of a JavaScript Date, so values round-trip exactly. */
export function instant(name: string): PgTimestampBuilderInitial<string> {
  return timestamp(name, { withTimezone: true, precision: 3 });
}

export const CASCADE = { onDelete: 'cascade' } as const;
