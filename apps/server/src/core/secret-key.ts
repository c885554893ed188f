import {
  existsSync,
  linkSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import type { Config } from './config';
import { syncToDisk } from './disk';
import { hasCode } from './errors';
import { randomToken } from './secrets';

export const secretKeyFileOf = (config: Config) =>
  path.join(config.dataDir, 'secret.key');

/** The server's key: `SECRET_KEY`, else a file that the first start makes. */
export function loadSecretKey(config: Config): string {
  if (config.secretKey) return config.secretKey;
  const file = secretKeyFileOf(config);
  if (!existsSync(file)) storeSecretKey(file, randomToken());
  return readFileSync(file, 'utf8').trim();
}

/** Of instances that start together, the first to link its key wins. */
function storeSecretKey(file: string, key: string) {
  const draft = `${file}.${randomToken()}`;
  writeFileSync(draft, `${key}\n`, { mode: 0o600, flush: true });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (!hasCode(error, 'EEXIST')) throw error;
  } finally {
    rmSync(draft);
  }
  syncToDisk(path.dirname(file));
}
