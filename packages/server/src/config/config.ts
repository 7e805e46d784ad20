// Validated configuration. Each key is the name of its environment variable.
import { z } from 'zod';
import { FIRMWARE_VERSION_PATTERN } from '../protocol/index.js';

/** Injection token of the parsed Config. */
export const CONFIG = Symbol('CONFIG');

export class ConfigError extends Error {}

function createListSchema(
  itemSchema: z.ZodType<string, string>
): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .default('')
    .transform(text => text.split(/[\s,]+/).filter(item => item !== ''))
    .pipe(z.array(itemSchema));
}

const positiveIntegerSchema = z.coerce.number().int().positive();

export const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgres:// URL',
  }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be an smtp:// or smtps:// URL',
    })
    .refine(
      url => !/%(?![\da-f]{2})/i.test(url),
      'must have each % in its credentials encoded as %25'
    ),
  MAIL_FROM: z
    .string({ error: 'is required' })
    .regex(/\S@\S/, 'must contain an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
      error: 'must list IP addresses or CIDR ranges',
    })
  ),
  CORS_ORIGINS: createListSchema(
    z.url({ protocol: /^https?$/ }).transform(url => new URL(url).origin)
  ),
  ALLOWED_COUNTRY_CODES: createListSchema(
    z
      .string()
      .regex(/^(\+|00)?[1-9]\d{0,2}$/, 'must list calling codes, such as 31,44')
      .transform(code => String(Number(code)))
  ),
  STATUS_POLL_INTERVAL_MIN: positiveIntegerSchema.max(43_200).default(60),
  FIRMWARE_AVAILABLE_VERSION: z
    .string()
    .regex(FIRMWARE_VERSION_PATTERN, 'must be a version, such as 2.4.1')
    .optional(),
  SIGN_IN_CODES_PER_EMAIL: positiveIntegerSchema.default(5),
  SIGN_IN_CODES_PER_IP: positiveIntegerSchema.default(30),
});

export type Config = z.output<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** Treats an empty variable as unset. The error names variables, never values. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment
): z.output<Schema> {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const lines = result.error.issues.map(
    issue => `  ${String(issue.path[0])}: ${issue.message}`
  );
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function isLoopbackHost(hostname: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(hostname);
}
