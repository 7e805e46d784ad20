// Writes openapi.json from the controllers and their zod schemas. Needs no database.
import 'reflect-metadata';
import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';
import { AppModule, type Dependencies } from '../src/app.module.js';
import { apiErrorSchema } from '../src/common/api-error.js';

// Preview mode instantiates no provider, so it needs no dependency.
const app = await NestFactory.create(
  AppModule.register({} as Dependencies),
  new FastifyAdapter(),
  { preview: true, logger: ['error'] }
);

const baseDocument = new DocumentBuilder()
  .setTitle('Wardline API')
  .setDescription(
    'Every response has the header X-Server-Time. The schema ServerEvents describes the Socket.IO events.'
  )
  .setVersion('1.0.0')
  .addSecurity('session', { type: 'http', scheme: 'bearer' })
  .addSecurityRequirements('session')
  .addGlobalResponse({
    status: 'default',
    description: 'Error',
    standardSchema: apiErrorSchema,
  })
  .build();

const document = SwaggerModule.createDocument(app, baseDocument, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});

// No route refers to the socket's schemas, so they come from zod's registry.
const { schemas } = z.toJSONSchema(z.globalRegistry, {
  target: 'openapi-3.0',
  io: 'input',
  uri: id => `#/components/schemas/${id}`,
});
for (const id of ['ServerEvents', 'Notification']) {
  const { $id, ...schema } = schemas[id] ?? {};
  Object.assign(document.components?.schemas ?? {}, { [id]: schema });
}

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
