// One dev server with its own database, and a preview that is built for it.
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview, type InlineConfig, type PreviewServer } from 'vite';
import {
  findFreePort,
  startProcess,
} from '../../../server/test/support/child-process';
import { createEmptyDatabase } from '../../../server/test/support/database';
import { SERVER_OUTPUT_DIRECTORY } from './compileServer';

const HOST = '127.0.0.1';

export interface Environment {
  apiUrl: string;
  consoleUrl: string;
  previewUrl: string;
  /** Returns what the server has logged. */
  getServerOutput: () => string;
  stop: () => Promise<void>;
}

async function startPreview(
  apiUrl: string,
  outputDirectory: string
): Promise<PreviewServer> {
  // React reports invalid keys, props and nesting only in a development build.
  Object.assign(process.env, { NODE_ENV: 'development', VITE_API_URL: apiUrl });
  const config: InlineConfig = {
    configFile: join(import.meta.dirname, '../../dev/vite.config.mts'),
    mode: 'development',
    logLevel: 'error',
    build: { outDir: outputDirectory, reportCompressedSize: false },
    preview: { host: HOST, port: 0 },
  };
  await build(config);
  return preview(config);
}

export async function startEnvironment(): Promise<Environment> {
  const directory = await mkdtemp(join(tmpdir(), 'wardline-e2e-'));
  const apiUrl = new URL(`http://${HOST}:${await findFreePort()}`);
  const consoleUrl = new URL(`http://${HOST}:${await findFreePort()}`);
  const previewServer = await startPreview(
    apiUrl.origin,
    join(directory, 'preview')
  );
  const { port } = previewServer.httpServer.address() as AddressInfo;
  const previewUrl = `http://${HOST}:${port}`;
  const database = await createEmptyDatabase();
  const server = startProcess(
    process.execPath,
    [join(SERVER_OUTPUT_DIRECTORY, 'dev/main.js')],
    {
      DATABASE_URL: database.url,
      PORT: apiUrl.port,
      CONSOLE_PORT: consoleUrl.port,
      CORS_ORIGINS: previewUrl,
      DEV_DATA_DIRECTORY: directory,
      DEV_SEED: 'false',
    }
  );

  async function stop(): Promise<void> {
    await server.stop('SIGKILL');
    await previewServer.close();
    await database.drop();
    await rm(directory, { recursive: true });
  }

  try {
    await server.waitUntilReady(
      async () => (await fetch(new URL('/api/overview', consoleUrl))).ok
    );
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    apiUrl: apiUrl.origin,
    consoleUrl: consoleUrl.origin,
    previewUrl,
    getServerOutput: server.getOutput,
    stop,
  };
}
