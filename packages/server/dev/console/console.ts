// The dev console: a page and JSON routes that operate the simulated panels,
// the inbox and the clock. docs/development.md lists the routes.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { isLoopbackHost } from '../../src/config/config.js';
import { PACKAGE_DIRECTORY } from '../../src/common/package-directory.js';
import type { DevEnvironment } from '../environment.js';
import { DEMO_MEMBER, DEMO_OWNER } from '../seed/demo-data.js';
import { HttpError } from './http-error.js';
import { registerPanelRoutes } from './panel-routes.js';
import { createPanelView } from './panel-view.js';

const MAX_ADVANCE_SEC = 366 * 24 * 3600;
const PAGE_DIRECTORY = join(PACKAGE_DIRECTORY, 'dev/console/public');
const PAGE_CONTENT_TYPES = {
  'index.html': 'text/html',
  'console.css': 'text/css',
  'panel.css': 'text/css',
  'api.js': 'text/javascript',
  'dom.js': 'text/javascript',
  'main.js': 'text/javascript',
  'panel.js': 'text/javascript',
  'panel-status.js': 'text/javascript',
};

const mailQuerySchema = z.object({ to: z.string().optional() });
const advanceSchema = z.object({
  seconds: z.number().min(0).max(MAX_ADVANCE_SEC),
});

function registerPageRoutes(server: FastifyInstance): void {
  for (const [fileName, contentType] of Object.entries(PAGE_CONTENT_TYPES)) {
    const path = fileName === 'index.html' ? '/' : `/${fileName}`;
    server.get(path, async (_request, reply) => {
      const content = await readFile(join(PAGE_DIRECTORY, fileName));
      return reply.type(`${contentType}; charset=utf-8`).send(content);
    });
  }
}

export function createConsole(environment: DevEnvironment): FastifyInstance {
  const { clock, simulator, inbox, driver } = environment;
  const server = Fastify({ forceCloseConnections: true });

  // Without this check, DNS rebinding would let a web page read the inbox.
  server.addHook('onRequest', ({ hostname }, _reply, done) => {
    if (isLoopbackHost(hostname)) done();
    else done(new HttpError(403, `Host ${hostname} is not a loopback host`));
  });
  server.setErrorHandler((error: FastifyError, _request, reply) => {
    if (error instanceof z.ZodError)
      return reply.code(400).send({ message: z.prettifyError(error) });
    if (!error.statusCode) console.error(error);
    return reply.code(error.statusCode ?? 500).send({ message: error.message });
  });

  registerPageRoutes(server);
  registerPanelRoutes(server, environment);

  server.get('/api/overview', () => ({
    time: clock.getTime(),
    accounts: [DEMO_OWNER, DEMO_MEMBER],
    signInCode: inbox.findSignInCode(),
    panels: simulator
      .getPanels()
      .map(panel => createPanelView(panel, simulator)),
  }));

  server.get('/api/mail', request =>
    inbox.getEmails(mailQuerySchema.parse(request.query).to)
  );

  server.post('/api/clock/advance', async request => {
    await driver.advanceTime(advanceSchema.parse(request.body).seconds);
    return { time: clock.getTime() };
  });

  return server;
}
