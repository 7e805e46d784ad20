import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/**/*.test.ts'],
    maxWorkers: 2,
    // These bounds detect a hang. No test depends on the speed of the machine.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
