import { randomBytes } from 'node:crypto';
import { cpSync, mkdtempSync } from 'node:fs';
import path from 'node:path';

import { inject } from 'vitest';

import { onPostgres, TEST_DATABASE_URL } from './postgres';

export type Settings = Record<string, string>;

/** A folder that is removed when the run ends. */
export const tempFolder = () =>
  mkdtempSync(path.join(inject('run').folder, 'x-'));

/** The settings of a new, empty installation on a free loopback port. */
export async function newInstallation({
  embedded = !TEST_DATABASE_URL,
} = {}): Promise<Settings> {
  const run = inject('run');
  const settings = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIR: tempFolder(),
    DATABASE_URL: '',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    MMS_ALLOWED_HOSTS: '127.0.0.1',
    WORK_ORDER_BACKOFF_MS: '50,100,200',
  };
  if (embedded) {
    cpSync(run.emptyCluster, path.join(settings.DATA_DIR, 'database'), {
      recursive: true,
    });
    return settings;
  }
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = `${run.id}_${randomBytes(4).toString('hex')}`;
  await onPostgres(`create database ${url.pathname.slice(1)}`);
  return { ...settings, DATABASE_URL: url.href };
}
