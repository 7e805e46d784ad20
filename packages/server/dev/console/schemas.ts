import { z } from 'zod';
import { phoneNumberSchema, timezoneSchema } from '../../src/common/fields.js';
import {
  numbersRequestSchema,
  schedulesRequestSchema,
} from '../../src/configuration/configuration.dto.js';
import {
  FIRMWARE_VERSION_PATTERN,
  MAX_DELAY_SEC,
  MAX_ZONE,
  PASSWORD_PATTERN,
} from '../../src/protocol/index.js';

const delaySchema = z.int().min(0).max(MAX_DELAY_SEC);

export const actionSchema = z.enum(['arm', 'disarm']);
export const zoneSchema = z.int().min(1).max(MAX_ZONE);
export const passwordSchema = z
  .string()
  .trim()
  .regex(PASSWORD_PATTERN, 'must have 4 to 6 digits');

export const newPanelSchema = z.object({
  simNumber: phoneNumberSchema,
  password: passwordSchema,
  firmwareVersion: z.string().regex(FIRMWARE_VERSION_PATTERN).optional(),
  settings: z
    .object({
      exitDelaySec: delaySchema,
      entryDelaySec: delaySchema,
      sirenOn: z.boolean(),
      timezone: timezoneSchema,
    })
    .partial()
    .optional(),
  numbers: numbersRequestSchema.shape.numbers.optional(),
  schedules: schedulesRequestSchema.shape.schedules.optional(),
});
