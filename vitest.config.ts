import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The tests mostly wait for servers, so no core is kept free.
    maxWorkers: '100%',
    // A worker's server flushes its database to the disk as it closes.
    teardownTimeout: 60_000,
    projects: ['{apps,packages}/*/vitest.config.{ts,mts}'],
  },
});
