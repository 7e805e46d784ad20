// Keeps the simulated panels and the clock offset across restarts. They stay
// out of the database, because they hold panel passwords.
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { SavedPanel } from './simulator/index.js';

export interface DevState {
  clockOffsetMs: number;
  panels: SavedPanel[];
}

export class StateFile {
  private readonly path: string;

  constructor(directory: string, databaseName: string) {
    mkdirSync(directory, { recursive: true });
    this.path = join(directory, `${encodeURIComponent(databaseName)}.json`);
  }

  readState(): DevState | null {
    if (!existsSync(this.path)) return null;
    return JSON.parse(readFileSync(this.path, 'utf8')) as DevState;
  }

  /** Replaces the file atomically. */
  writeState(state: DevState): void {
    const temporaryPath = `${this.path}.tmp`;
    writeFileSync(temporaryPath, JSON.stringify(state));
    renameSync(temporaryPath, this.path);
  }

  deleteState(): void {
    rmSync(this.path, { force: true });
  }
}
