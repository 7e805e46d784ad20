import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Public } from '../auth/public.decorator.js';
import { Responds } from '../common/http.js';
import { Database } from '../database/database.js';

const healthSchema = z
  .object({ status: z.literal('ok') })
  .meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  /** Answers 503 while the database is unavailable. */
  @Get()
  @Public()
  @Responds(200, healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.queries.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
