import { readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

const server = path.join(import.meta.dirname, '..');
const { dependencies } = JSON.parse(
  readFileSync(path.join(server, 'package.json'), 'utf8'),
);

await build({
  absWorkingDir: server,
  entryPoints: {
    main: 'src/cli/main.ts',
    'pglite-worker': 'src/core/database/embedded/worker.ts',
    'task-worker': 'src/worker-tasks.ts',
  },
  outdir: 'dist/cli',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Only our own code is bundled. The root package installs the rest.
  external: Object.keys(dependencies).filter(
    (name) => !name.startsWith('@fault-tracker/'),
  ),
  logLevel: 'warning',
});
