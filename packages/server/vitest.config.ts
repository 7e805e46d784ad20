import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/{kannel,faults}/**'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
