import { z } from 'zod';
import {
  idInputSchema,
  idSchema,
  nameSchema,
  phoneNumberSchema,
  timestampSchema,
  timezoneSchema,
} from '../common/fields.js';
import {
  contactNumberSchema,
  scheduleSchema,
} from '../configuration/configuration.dto.js';
import {
  commandError,
  commandStatus,
  commandType,
  siteType,
  type CommandRow,
} from '../database/schema/index.js';
import { siteTypeSchema } from '../panels/panels.dto.js';
import { MAX_DELAY_SEC } from '../protocol/index.js';
import { commandTextSchema } from './command-text.js';

const delaySchema = z.int().min(0).max(MAX_DELAY_SEC);

const commandPayloadSchema = z
  .object({
    name: z.string(),
    siteType: siteTypeSchema,
    simNumber: z.string(),
    timezone: z.string(),
    exitDelaySec: z.int(),
    entryDelaySec: z.int(),
    sirenOn: z.boolean(),
    numbers: z.array(contactNumberSchema),
    schedules: z.array(scheduleSchema),
    version: z.string(),
  })
  .partial();

export const commandSchema = z
  .object({
    id: idSchema,
    panelId: idSchema
      .nullable()
      .describe('Null for a first pairing until it is acknowledged'),
    userId: idSchema,
    type: z.enum(commandType.enumValues).meta({ id: 'CommandType' }),
    status: z.enum(commandStatus.enumValues).meta({ id: 'CommandStatus' }),
    payload: commandPayloadSchema.nullable(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
    resolvedAt: timestampSchema.nullable(),
    error: z
      .enum(commandError.enumValues)
      .meta({ id: 'CommandError' })
      .nullable(),
  })
  .meta({ id: 'Command' });

const settingsChangeSchema = z
  .strictObject(
    {
      exitDelaySec: delaySchema,
      entryDelaySec: delaySchema,
      sirenOn: z.boolean(),
      timezone: timezoneSchema,
      name: nameSchema,
      siteType: z.enum(siteType.enumValues),
    },
    { error: 'must be an object with known settings only' }
  )
  .partial()
  .refine(
    change => Object.keys(change).length > 0,
    'must have at least one setting'
  )
  .meta({ id: 'SettingsChange' });

export const commandRequestSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.enum(['arm', 'disarm', 'firmware']),
      commandText: commandTextSchema,
    }),
    z.object({
      type: z.literal('settings'),
      commandText: commandTextSchema,
      payload: settingsChangeSchema,
    }),
  ])
  .meta({ id: 'CommandRequest' });

export const pairRequestSchema = z
  .object({
    name: nameSchema,
    siteType: z.enum(siteType.enumValues),
    simNumber: phoneNumberSchema,
    timezone: timezoneSchema,
    commandText: commandTextSchema,
  })
  .meta({ id: 'PairRequest' });

export const reconnectRequestSchema = z
  .object({ simNumber: phoneNumberSchema, commandText: commandTextSchema })
  .meta({ id: 'ReconnectRequest' });

export const statusPollRequestSchema = z
  .object({
    panelId: idInputSchema
      .optional()
      .describe("Omit it to poll each of the caller's panels"),
  })
  .meta({ id: 'StatusPollRequest' });

export type Command = z.infer<typeof commandSchema>;
export type CommandPayload = z.infer<typeof commandPayloadSchema>;
export type CommandRequest = z.infer<typeof commandRequestSchema>;
export type PairRequest = z.infer<typeof pairRequestSchema>;
export type ReconnectRequest = z.infer<typeof reconnectRequestSchema>;
export type StatusPollRequest = z.infer<typeof statusPollRequestSchema>;

export function mapCommand(command: CommandRow): Command {
  return {
    id: command.id,
    panelId: command.panelId,
    userId: command.userId,
    type: command.type,
    status: command.status,
    payload: command.payload,
    createdAt: command.createdAt.toISOString(),
    expiresAt: command.expiresAt.toISOString(),
    resolvedAt: command.resolvedAt?.toISOString() ?? null,
    error: command.error,
  };
}
