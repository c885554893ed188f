import { fileURLToPath } from 'node:url';

// The bundle lies as deep below apps/server as this file does.
const inApps = (file: string) =>
  fileURLToPath(new URL(`../../../${file}`, import.meta.url));

export const MIGRATIONS_DIR = inApps('server/migrations');
export const DEMO_FILES_DIR = inApps('server/demo-files');
export const WEB_APP_DIR = inApps('mobile/dist');
export const CONSOLE_DIR = inApps('console/dist');
