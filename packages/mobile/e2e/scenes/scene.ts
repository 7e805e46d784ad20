import type { Locator } from '@playwright/test';
import type { TestFixtures, WorkerFixtures } from '../support/fixtures';

export interface SceneContext
  extends
    Pick<WorkerFixtures, 'backend' | 'devConsole'>,
    Pick<TestFixtures, 'openPhone' | 'owner'> {
  /** Called for each screen or sheet. `content` is visible once it has loaded. */
  inspectScreen: (name: string, content: Locator) => Promise<void>;
}

/** Walks through related screens and sheets, and inspects each. */
export type Scene = (context: SceneContext) => Promise<void>;
