import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The tests mostly wait for servers, so no core is kept free.
    maxWorkers: '100%',
    projects: ['{apps,packages}/*/vitest.config.{ts,mts}'],
  },
});
