import { fileURLToPath } from 'node:url';

import { defineProject } from 'vitest/config';

export default defineProject({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    name: 'mobile',
    include: ['test/{logic,native}/**/*.test.ts'],
    // The files share one real server per worker, as the server's own tests do.
    isolate: false,
    environment: '../server/test/support/environment.ts',
    globalSetup: '../server/test/support/global-setup.ts',
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
  },
});
