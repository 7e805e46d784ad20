import { z } from 'zod';
import { userSchema } from '../account/account.dto.js';
import {
  createTextSchema,
  emailSchema,
  idInputSchema,
  idSchema,
  typedCodeSchema,
} from '../common/fields.js';

const MAX_DEVICE_NAME_LENGTH = 200;

export const codeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CodeRequest' });

export const challengeSchema = z
  .object({ challengeId: idSchema })
  .meta({ id: 'Challenge' });

export const verifyRequestSchema = z
  .object({
    challengeId: idInputSchema,
    code: typedCodeSchema.pipe(z.string().regex(/^\d{6}$/, 'must be 6 digits')),
    deviceName: createTextSchema(0, MAX_DEVICE_NAME_LENGTH).optional(),
  })
  .meta({ id: 'VerifyRequest' });

export const signInSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignIn' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type SignIn = z.infer<typeof signInSchema>;
