// Playwright's global setup.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../../server');

/** Separate from the output that `npm run dev` watches. */
export const SERVER_OUTPUT_DIRECTORY = join(SERVER_DIRECTORY, 'build/e2e');

export default function compileServer(): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/typescript/bin/tsc',
      '--noCheck',
      '--outDir',
      SERVER_OUTPUT_DIRECTORY,
    ],
    { cwd: SERVER_DIRECTORY, stdio: 'inherit' }
  );
}
