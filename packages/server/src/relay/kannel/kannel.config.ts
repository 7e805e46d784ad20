import { z } from 'zod';
import { isLoopbackHost } from '../../config/config.js';
import { PHONE_NUMBER_PATTERN } from '../../protocol/index.js';

/** Survives both an HTTP header and an unquoted value in kannel.conf. */
const CREDENTIAL_PATTERN = /^[\w.+/=-]+$/;

const credentialSchema = z
  .string({ error: 'is required' })
  .regex(CREDENTIAL_PATTERN, 'must consist of letters, digits and _.+/=-');

const sendUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' })
  .transform(value => new URL(value))
  .refine(
    url => url.protocol === 'https:' || isLoopbackHost(url.hostname),
    'must use https unless the host is loopback'
  )
  .refine(
    url => url.pathname !== '/',
    'must include the sendsms path, such as /cgi-bin/sendsms'
  )
  .refine(
    url => url.username === '' && url.password === '',
    'must not hold credentials: set KANNEL_USERNAME and KANNEL_PASSWORD'
  );

export const kannelConfigSchema = z.object({
  KANNEL_URL: sendUrlSchema,
  KANNEL_USERNAME: credentialSchema,
  KANNEL_PASSWORD: credentialSchema,
  KANNEL_SENDER: z
    .string({ error: 'is required' })
    .regex(PHONE_NUMBER_PATTERN, 'must be in E.164, such as +31612345678'),
  KANNEL_WEBHOOK_SECRET: credentialSchema.min(
    32,
    'must have at least 32 characters'
  ),
});

export type KannelConfig = z.infer<typeof kannelConfigSchema>;
