import { defineProject } from 'vitest/config';

export default defineProject({
  test: { name: 'contract', testTimeout: 60_000 },
});
