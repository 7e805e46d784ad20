import { Module, type DynamicModule, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { KannelWebhookController } from './kannel-webhook.controller.js';
import { WEBHOOK_SECRET } from './kannel-webhook.guard.js';

/** Kannel labels a text as binary when the SMSC marks it as 8-bit data. */
const TEXT_CONTENT_TYPES = ['text/plain', 'application/octet-stream'];

@Module({ controllers: [KannelWebhookController] })
export class KannelWebhookModule implements OnModuleInit {
  constructor(private readonly adapterHost: HttpAdapterHost<FastifyAdapter>) {}

  static register(secret: string): DynamicModule {
    return {
      module: KannelWebhookModule,
      providers: [{ provide: WEBHOOK_SECRET, useValue: secret }],
    };
  }

  /**
   * Fastify's own text parser rejects invalid UTF-8, and Kannel would retry
   * such a text for an hour. This one lets it through to be dropped. The
   * server's body limit applies to both.
   */
  onModuleInit(): void {
    this.adapterHost.httpAdapter
      .getInstance()
      .addContentTypeParser(
        TEXT_CONTENT_TYPES,
        { parseAs: 'buffer' },
        (_request, body, done) => done(null, body.toString())
      );
  }
}
