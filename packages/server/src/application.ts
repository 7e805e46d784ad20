// Builds the HTTP and socket server. An entry point then calls listen() and starts SweepService.
import 'reflect-metadata';
import helmet from '@fastify/helmet';
import { NestFactory } from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { DestinationStream } from 'pino';
import { AppModule, type Dependencies } from './app.module.js';
import type { Clock } from './clock/clock.js';
import { createValidationError } from './common/api-error.js';
import { sendError } from './common/error.filter.js';
import { MAX_BODY_BYTES, SERVER_TIME_HEADER } from './common/http.js';
import {
  createLogger,
  createNestLogger,
  type Logger,
} from './logging/logger.js';

const REQUEST_TIMEOUT_MS = 30_000;

interface ApplicationOptions extends Omit<Dependencies, 'logger'> {
  /** Defaults to stdout. */
  logDestination?: DestinationStream;
}

function setCommonHeaders(reply: FastifyReply, clock: Clock): void {
  reply.header(SERVER_TIME_HEADER, clock.getTime().toISOString());
  reply.header('Cache-Control', 'no-store');
}

function addHooks(server: FastifyInstance, clock: Clock, logger: Logger): void {
  server.addHook('onSend', (_request, reply, _payload, done) => {
    setCommonHeaders(reply, clock);
    done();
  });
  // Logs the route's pattern only: a URL, header or body can hold a secret.
  server.addHook('onResponse', (request, reply, done) => {
    logger.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed'
    );
    done();
  });
}

/** Many HTTP clients send the JSON content type on every request, also without a body. */
function acceptEmptyJsonBody(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done)
  );
}

export async function createApplication({
  logDestination,
  ...dependencies
}: ApplicationOptions): Promise<NestFastifyApplication> {
  const { config, clock } = dependencies;
  const logger = createLogger(config.LOG_LEVEL, logDestination);
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    // The router's own answer quotes the URL. No hook or filter runs for it.
    frameworkErrors: (
      _error: Error,
      _request: unknown,
      reply: FastifyReply
    ) => {
      setCommonHeaders(reply, clock);
      sendError(
        reply,
        createValidationError('url', 'is malformed or too long')
      );
    },
  });
  addHooks(adapter.getInstance(), clock, logger);
  acceptEmptyJsonBody(adapter.getInstance());

  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register({ ...dependencies, logger }),
    adapter,
    // Fastify parses JSON and text by itself; Nest would add form bodies.
    { logger: createNestLogger(logger), bodyParser: false, abortOnError: false }
  );
  await app.register(helmet);
  if (config.CORS_ORIGINS.length > 0) {
    app.enableCors({
      origin: config.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER],
    });
  }
  return app;
}
