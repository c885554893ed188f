import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    // Test files share one server per worker, each test with its own organisation.
    isolate: false,
    environment: './test/support/environment.ts',
    globalSetup: './test/support/global-setup.ts',
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
  },
});
