import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Changes } from './changes';
import { type Clock, systemClock } from './clock';
import { mediaDirOf, type Config } from './config';
import type { Database } from './database/database';
import {
  openEmbeddedDatabase,
  openMemoryDatabase,
} from './database/embedded/open-embedded';
import { migrate } from './database/migrations';
import { openPostgres } from './database/postgres';
import { OperatorError } from './errors';
import { INSTALLATION_ID } from './jobs/job';
import { createLog, type Logger } from './log';
import { Scope, type Storage } from './scope/scope';
import { loadSecretKey, secretKeyFileOf } from './secret-key';
import { Secrets } from './secrets';
import type { Services } from './services';
import { clocks, installation } from './tables';

/** An open installation, for the server and for commands alike. */
export interface Runtime extends Storage {
  services: Services;
  /** Differs after a restore. */
  epoch: string;
  scopeOf(orgId: string): Scope;
  organisationIds(): Promise<string[]>;
  close(): Promise<void>;
}

/** Opens the configured database as it is, without migrating it. */
export function openDatabase(config: Config, log: Logger): Promise<Database> {
  try {
    mkdirSync(mediaDirOf(config), { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new OperatorError(`Cannot use DATA_DIR: ${(error as Error).message}`);
  }
  return config.databaseUrl
    ? openPostgres(config.databaseUrl, log)
    : openEmbeddedDatabase(config.dataDir, log);
}

async function joinInstallation(
  database: Database,
  { config, secrets }: Services,
) {
  const keyCheck = secrets.sign('key-check', '');
  await database.orm
    .insert(installation)
    .values({ keyCheck })
    .onConflictDoNothing();
  const [row] = await database.orm.select().from(installation);
  if (row?.keyCheck !== keyCheck) {
    throw new OperatorError(
      `This database was set up with another secret key. Use the same DATA_DIR as its other servers, or copy their key to ${secretKeyFileOf(config)} or SECRET_KEY.`,
    );
  }
  return row.epoch;
}

/** With `memory`, nothing outlives {@link Runtime.close}. */
export async function openRuntime(
  settings: Config,
  {
    memory = false,
    clock = systemClock,
  }: { memory?: boolean; clock?: Clock } = {},
): Promise<Runtime> {
  const config = memory
    ? {
        ...settings,
        databaseUrl: undefined,
        dataDir: mkdtempSync(path.join(tmpdir(), 'fault-tracker-')),
      }
    : settings;
  const log = createLog(config);
  if (memory) mkdirSync(mediaDirOf(config));
  const database = await (memory
    ? openMemoryDatabase(log)
    : openDatabase(config, log));
  const storage = {
    database,
    clock,
    changes: new Changes(),
  };
  const close = async () => {
    await storage.changes.close();
    await database.close();
    if (memory) rmSync(config.dataDir, { recursive: true });
  };

  try {
    await database.transaction((tx) => migrate(tx));
    const secrets = new Secrets(loadSecretKey(config));
    const services = { config, clock, secrets, log };
    return {
      ...storage,
      services,
      epoch: await joinInstallation(database, services),
      scopeOf: (orgId) => new Scope(storage, orgId),
      organisationIds: async () =>
        (await database.orm.select({ orgId: clocks.orgId }).from(clocks))
          .map(({ orgId }) => orgId)
          .filter((orgId) => orgId !== INSTALLATION_ID),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
