import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** The restart tests wait a minute for real deadlines, so the others run meanwhile. */
class RestartFirstSequencer extends BaseSequencer {
  override async sort(
    files: TestSpecification[]
  ): Promise<TestSpecification[]> {
    const getPriority = ({ moduleId }: TestSpecification): number =>
      Number(moduleId.endsWith('/restart.test.ts'));
    return (await super.sort(files)).toSorted(
      (first, second) => getPriority(second) - getPriority(first)
    );
  }
}

export default defineConfig({
  test: {
    include: ['test/faults/**/*.test.ts'],
    maxWorkers: 3,
    sequence: { sequencer: RestartFirstSequencer },
    // These bounds detect a hang, and leave room for a slow machine.
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
