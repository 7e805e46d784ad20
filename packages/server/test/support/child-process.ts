// Child processes for tests that run real programs.
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Environment } from '../../src/config/config.js';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export interface RunningProcess {
  pid: number | undefined;
  /** Resolves to the exit code, or to null when a signal ended the process. */
  exitCode: Promise<number | null>;
  /** Returns what the process has written to stdout and stderr. */
  getOutput: () => string;
  /** Polls `isReady`, and rejects with the output when the process exits first. */
  waitUntilReady: (isReady: () => Promise<boolean>) => Promise<void>;
  /** Sends `signal` (default SIGTERM) and resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Returns a TCP port that stays free until the caller binds it, and across a
 * restart. It is below the ephemeral range, so the system does not assign it. A
 * UDP socket on the same number reserves it against other test processes.
 */
export async function findFreePort(): Promise<number> {
  const port = randomInt(10_000, 32_768);
  try {
    const reservation = createSocket('udp4').unref();
    await once(reservation.bind(port, '127.0.0.1'), 'listening');
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening');
    await once(server.close(), 'close');
    return port;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return findFreePort();
  }
}

/** The process inherits no variable: it gets exactly `environment`. */
export function startProcess(
  command: string,
  commandArguments: string[],
  environment: Environment
): RunningProcess {
  const child = spawn(command, commandArguments, { env: environment });
  let output = '';
  let hasExited = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  child.on('error', error => (output += error.message));
  const exitCode = new Promise<number | null>(resolve =>
    child.on('close', code => {
      hasExited = true;
      resolve(code);
    })
  );

  function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  async function waitUntilReady(
    isReady: () => Promise<boolean>
  ): Promise<void> {
    const timeout = AbortSignal.timeout(START_TIMEOUT_MS);
    // A refused connection means that the process does not listen yet.
    while (!(await isReady().catch(() => false))) {
      if (hasExited || timeout.aborted) {
        await stop('SIGKILL');
        throw new Error(`${command} did not become ready. Output:\n${output}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  return {
    pid: child.pid,
    exitCode,
    getOutput: () => output,
    waitUntilReady,
    stop,
  };
}
