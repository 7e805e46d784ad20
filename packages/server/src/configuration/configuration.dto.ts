import { z } from 'zod';
import { commandTextSchema } from '../commands/command-text.js';
import {
  idInputSchema,
  idSchema,
  labelSchema,
  phoneNumberSchema,
  requireUnique,
} from '../common/fields.js';
import { contactKind, scheduleAction } from '../database/schema/index.js';
import {
  MAX_SCHEDULE_COUNT,
  SLOT_COUNT,
  type ScheduleEntry,
} from '../protocol/index.js';

const numberShape = {
  kind: z.enum(contactKind.enumValues),
  slot: z.int().min(1).max(SLOT_COUNT),
};

export const contactNumberSchema = z
  .object({ ...numberShape, number: z.string(), label: z.string() })
  .meta({ id: 'ContactNumber' });

export const numberListSchema = z
  .object({
    numbers: z
      .array(contactNumberSchema)
      .nullable()
      .describe('Null until the panel has reported its numbers'),
  })
  .meta({ id: 'NumberList' });

export const numbersRequestSchema = z
  .object({
    numbers: z
      .array(
        z.object({
          ...numberShape,
          number: phoneNumberSchema,
          label: labelSchema.default(''),
        })
      )
      .max(2 * SLOT_COUNT)
      .superRefine(requireUnique('slot', ({ kind, slot }) => kind + slot))
      .superRefine(
        requireUnique('number', ({ kind, number }) => kind + number)
      ),
    commandText: commandTextSchema,
  })
  .meta({ id: 'NumbersRequest' });

const scheduleShape = {
  days: z
    .array(z.int().min(1).max(7))
    .min(1)
    .max(7)
    .describe('ISO weekdays, 1 for Monday'),
  time: z
    .string()
    .trim()
    .overwrite(time => time.replace(/^\d:/, '0$&'))
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time as HH:mm')
    .describe("HH:mm in the panel's timezone"),
  action: z.enum(scheduleAction.enumValues),
  enabled: z.boolean(),
};

export const scheduleSchema = z
  .object({ id: idSchema, ...scheduleShape })
  .meta({ id: 'Schedule' });

export const scheduleListSchema = z
  .object({
    schedules: z
      .array(scheduleSchema)
      .nullable()
      .describe('Null until the panel has reported its schedules'),
  })
  .meta({ id: 'ScheduleList' });

function areConflicting(first: ScheduleEntry, second: ScheduleEntry): boolean {
  return (
    first.enabled &&
    second.enabled &&
    first.action !== second.action &&
    first.time === second.time &&
    first.days.some(day => second.days.includes(day))
  );
}

function rejectConflicts(
  entries: ScheduleEntry[],
  context: z.RefinementCtx
): void {
  const index = entries.findIndex((entry, entryIndex) =>
    entries.slice(0, entryIndex).some(other => areConflicting(entry, other))
  );
  if (index === -1) return;
  context.addIssue({
    code: 'custom',
    path: [index, 'time'],
    message: 'conflicts with an earlier entry on the same day and time',
  });
}

export const schedulesRequestSchema = z
  .object({
    schedules: z
      .array(z.object({ id: idInputSchema.optional(), ...scheduleShape }))
      .max(MAX_SCHEDULE_COUNT)
      .transform(entries =>
        entries.map(entry => ({
          ...entry,
          id: entry.id ?? crypto.randomUUID(),
          days: [...new Set(entry.days)].sort((a, b) => a - b),
        }))
      )
      .superRefine(requireUnique('id', ({ id }) => id))
      .superRefine(rejectConflicts),
    commandText: commandTextSchema,
  })
  .meta({ id: 'SchedulesRequest' });

export type ContactNumber = z.infer<typeof contactNumberSchema>;
export type NumberList = z.infer<typeof numberListSchema>;
export type NumbersRequest = z.infer<typeof numbersRequestSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type ScheduleList = z.infer<typeof scheduleListSchema>;
export type SchedulesRequest = z.infer<typeof schedulesRequestSchema>;
