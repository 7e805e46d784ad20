// The dev entry point's variables, and its defaults for the server's.
import { join } from 'node:path';
import { z } from 'zod';
import { PACKAGE_DIRECTORY } from '../src/common/package-directory.js';
import {
  parseConfig,
  parseEnvironment,
  type Config,
} from '../src/config/config.js';

export const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/wardline_dev';

const SERVER_DEFAULTS = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  MAIL_FROM: 'no-reply@wardline.example',
  LOG_LEVEL: 'warn',
  CORS_ORIGINS: 'http://localhost:5173,http://127.0.0.1:5173',
  SIGN_IN_CODES_PER_EMAIL: '100',
  SIGN_IN_CODES_PER_IP: '100000',
  FIRMWARE_AVAILABLE_VERSION: '1.5.0',
};

const devConfigSchema = z.object({
  CONSOLE_PORT: z.coerce.number().int().min(1).max(65535).default(3001),
  DEV_DATA_DIRECTORY: z.string().default(join(PACKAGE_DIRECTORY, '.dev-data')),
  DEV_SEED: z.stringbool().default(true),
});

type DevConfig = Config & z.infer<typeof devConfigSchema>;

/** Ignores HOST and SMTP_URL in `environment`: nothing leaves the machine. */
export function parseDevConfig(
  environment: NodeJS.ProcessEnv,
  smtpUrl: string
): DevConfig {
  return {
    ...parseEnvironment(devConfigSchema, environment),
    ...parseConfig({
      ...SERVER_DEFAULTS,
      ...environment,
      HOST: '127.0.0.1',
      SMTP_URL: smtpUrl,
    }),
  };
}
