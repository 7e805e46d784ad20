import { createRequire } from 'node:module';
import { dirname } from 'node:path';

/** Not relative to this file, because src/, build/ and dist/ differ in depth. */
export const PACKAGE_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('#package.json')
);
