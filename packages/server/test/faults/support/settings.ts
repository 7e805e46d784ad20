import { z } from 'zod';
import { parseEnvironment } from '../../../src/config/config.js';

export const { FAULT_SEED, FAULT_REPORT_COUNT } = parseEnvironment(
  z.object({
    FAULT_SEED: z.coerce.number().int().default(1),
    FAULT_REPORT_COUNT: z.coerce.number().int().min(100).default(10_000),
  }),
  process.env
);
