import { z } from 'zod';
import { idInputSchema, idSchema, timestampSchema } from '../common/fields.js';
import {
  eventSource,
  eventType,
  type EventRow,
} from '../database/schema/index.js';
import { MAX_SEQUENCE } from '../protocol/index.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

export const eventSchema = z
  .object({
    id: idSchema,
    panelId: idSchema,
    type: z.enum(eventType.enumValues).meta({ id: 'EventType' }),
    zone: z.int().nullable(),
    source: z.enum(eventSource.enumValues).meta({ id: 'EventSource' }),
    at: timestampSchema,
    sequence: z.int().describe('Orders events that have the same time'),
    actorName: z
      .string()
      .nullable()
      .describe("The user's display name, or the stored number's label"),
  })
  .meta({ id: 'PanelEvent' });

export const eventPageSchema = z
  .object({ items: z.array(eventSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'EventPage' });

const INVALID_CURSOR = 'must be a nextCursor value';

/** `<time in ms>_<sequence>_<id>`: the sort key of the last event of a page. */
const cursorSchema = z
  .string()
  .regex(/^\d{1,13}_\d{1,10}_[\w-]{36}$/, INVALID_CURSOR)
  .transform(cursor => {
    const [time, sequence, id] = cursor.split('_');
    return { at: new Date(Number(time)), sequence: Number(sequence), id };
  })
  .refine(
    ({ sequence, id }) =>
      sequence <= MAX_SEQUENCE && idInputSchema.safeParse(id).success,
    INVALID_CURSOR
  );

export const eventQuerySchema = z.object({
  panelId: idInputSchema.optional(),
  type: z.enum(eventType.enumValues).optional(),
  cursor: cursorSchema.optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});

export type PanelEvent = z.infer<typeof eventSchema>;
export type EventPage = z.infer<typeof eventPageSchema>;
export type EventQuery = z.infer<typeof eventQuerySchema>;

export function encodeCursor({ at, sequence, id }: PanelEvent): string {
  return `${Date.parse(at)}_${sequence}_${id}`;
}

export function mapEvent(event: EventRow, userName: string | null): PanelEvent {
  return {
    id: event.id,
    panelId: event.panelId,
    type: event.type,
    zone: event.zone,
    source: event.source,
    at: event.at.toISOString(),
    sequence: event.sequence,
    actorName: userName ?? event.callerLabel,
  };
}
