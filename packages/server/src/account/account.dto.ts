import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../common/fields.js';
import type { UserRow } from '../database/schema/index.js';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const accountRequestSchema = z
  .object({ displayName: nameSchema })
  .meta({ id: 'AccountRequest' });

export const sessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Session' });

export const testAlarmSchema = z
  .object({ notificationId: idSchema })
  .meta({ id: 'TestAlarm' });

export type User = z.infer<typeof userSchema>;
export type AccountRequest = z.infer<typeof accountRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type TestAlarm = z.infer<typeof testAlarmSchema>;

export function mapUser(user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    createdAt: user.createdAt.toISOString(),
  };
}
