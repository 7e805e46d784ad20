import { z } from 'zod';
import {
  idSchema,
  nameSchema,
  requireUnique,
  timestampSchema,
} from '../common/fields.js';
import {
  firmwareStatus,
  panelState,
  powerSource,
  role,
  siteType,
} from '../database/schema/index.js';
import { MAX_ZONE } from '../protocol/index.js';

export const siteTypeSchema = z
  .enum(siteType.enumValues)
  .meta({ id: 'SiteType' });
export const roleSchema = z.enum(role.enumValues).meta({ id: 'Role' });

const zoneShape = { zone: z.int().min(1).max(MAX_ZONE), name: nameSchema };

const importedCountSchema = z
  .int()
  .nullable()
  .describe('Null until the panel has reported the list');

export const panelSchema = z
  .object({
    id: idSchema,
    revision: z.int().describe('Increases with every change of the panel'),
    name: z.string(),
    siteType: siteTypeSchema,
    simNumber: z.string(),
    isPaired: z
      .boolean()
      .describe('False once a newer pairing of the SIM number displaced it'),
    role: roleSchema,
    state: z.enum(panelState.enumValues).meta({ id: 'PanelState' }),
    delayEndsAt: timestampSchema.nullable(),
    exitDelaySec: z.int(),
    entryDelaySec: z.int(),
    sirenOn: z.boolean(),
    timezone: z.string(),
    powerSource: z.enum(powerSource.enumValues).meta({ id: 'PowerSource' }),
    backupMinutesLeft: z.int().nullable(),
    firmwareVersion: z.string(),
    firmwareAvailable: z.string().nullable(),
    firmwareStatus: z
      .enum(firmwareStatus.enumValues)
      .meta({ id: 'FirmwareStatus' }),
    lastSeenAt: timestampSchema,
    zones: z.array(z.object(zoneShape).meta({ id: 'Zone' })),
    memberCount: z.int(),
    alarmCallNumberCount: importedCountSchema,
    smsNumberCount: importedCountSchema,
    scheduleCount: importedCountSchema,
    activeCommand: z
      .object({
        id: idSchema,
        type: z.enum(['arm', 'disarm']),
        userId: idSchema,
        userName: z.string(),
        expiresAt: timestampSchema,
      })
      .nullable()
      .describe('The arm or disarm command in flight'),
  })
  .meta({ id: 'Panel' });

export const zonesRequestSchema = z
  .object({
    zones: z
      .array(z.object(zoneShape))
      .max(MAX_ZONE)
      .superRefine(requireUnique('zone', ({ zone }) => zone)),
  })
  .meta({ id: 'ZonesRequest' });

export type Panel = z.infer<typeof panelSchema>;
export type ZonesRequest = z.infer<typeof zonesRequestSchema>;
