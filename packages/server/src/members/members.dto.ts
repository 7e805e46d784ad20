import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  timestampSchema,
  typedCodeSchema,
} from '../common/fields.js';
import type { InviteRow } from '../database/schema/index.js';
import { roleSchema } from '../panels/panels.dto.js';

export const memberSchema = z
  .object({
    userId: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    joinedAt: timestampSchema,
  })
  .meta({ id: 'Member' });

export const roleRequestSchema = z
  .object({ role: z.literal('owner') })
  .meta({ id: 'RoleRequest' });

export const inviteSchema = z
  .object({
    id: idSchema,
    code: z.string().describe('Eight characters, as ABCD-EFGH'),
    panelId: idSchema,
    email: z.string(),
    expiresAt: timestampSchema,
    usedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Invite' });

export const inviteRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'InviteRequest' });

export const acceptRequestSchema = z
  .object({
    code: typedCodeSchema.pipe(
      z.string().regex(/^[A-Z\d]{8}$/, 'must be 8 letters and digits')
    ),
  })
  .meta({ id: 'AcceptRequest' });

export type Member = z.infer<typeof memberSchema>;
export type RoleRequest = z.infer<typeof roleRequestSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type InviteRequest = z.infer<typeof inviteRequestSchema>;
export type AcceptRequest = z.infer<typeof acceptRequestSchema>;

export function mapInvite(invite: InviteRow): Invite {
  return {
    id: invite.id,
    code: `${invite.code.slice(0, 4)}-${invite.code.slice(4)}`,
    panelId: invite.panelId,
    email: invite.email,
    expiresAt: invite.expiresAt.toISOString(),
    usedAt: invite.usedAt?.toISOString() ?? null,
  };
}
