import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const executablePath =
    CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      PATH.split(delimiter).map(directory => join(directory, name))
    ).find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.'
    );
  }
  return executablePath;
}
