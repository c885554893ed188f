import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { startThrowawayPostgres } from './postgres.js';

const postgres = await startThrowawayPostgres();
// Ctrl-C ends the tests; this process stays to remove the database.
process.on('SIGINT', () => undefined);
try {
  const { status } = spawnSync(
    'npx',
    ['vitest', 'run', ...process.argv.slice(2)],
    {
      cwd: path.join(import.meta.dirname, '..'),
      env: { ...process.env, TEST_DATABASE_URL: postgres.url },
      stdio: 'inherit',
    },
  );
  process.exitCode = status ?? 1;
} finally {
  postgres.remove();
}
