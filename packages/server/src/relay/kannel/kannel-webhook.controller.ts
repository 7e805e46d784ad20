import {
  Body,
  Controller,
  Header,
  Headers,
  HttpCode,
  Post,
  UseGuards,
} from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../../auth/public.decorator.js';
import { createValidationError } from '../../common/api-error.js';
import { ReportsService } from '../../reports/reports.service.js';
import { KannelWebhookGuard } from './kannel-webhook.guard.js';

@Public()
@UseGuards(KannelWebhookGuard)
@Controller('webhooks/kannel')
export class KannelWebhookController {
  constructor(private readonly reportsService: ReportsService) {}

  /** Answers after the commit. Kannel retries every status but 200 and 202. */
  @Post()
  @HttpCode(200)
  @Header('Content-Type', 'text/plain')
  async receiveText(
    @Headers('x-kannel-from') from: string | undefined,
    @Body({ schema: z.string().default('') }) text: string
  ): Promise<void> {
    if (from === undefined) {
      throw createValidationError(
        'X-Kannel-From',
        'is missing; set send-sender = true in kannel.conf'
      );
    }
    await this.reportsService.receiveText({ from, text });
  }
}
