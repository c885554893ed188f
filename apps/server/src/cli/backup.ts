import path from 'node:path';

import { Command } from 'commander';

import { restoreBackup } from '../core/backup/restore';
import { loadConfig } from '../core/config';
import { runOperation } from './run-operation';

export const backupCommand = new Command('backup')
  .description('write the database, the media and the secret key to a file')
  .argument('<file>')
  .action((file: string) =>
    runOperation('backup', { file: path.resolve(file) }),
  );

export const restoreCommand = new Command('restore')
  .description('load a backup; no server may be running')
  .argument('<file>')
  .option('--replace', 'overwrite the data that is there')
  .action(async (file: string, options: { replace?: true }) => {
    const { createdAt } = await restoreBackup(
      loadConfig(process.env),
      file,
      options,
    );
    console.log(
      `Restored the backup of ${createdAt}. Phones will sync afresh.`,
    );
  });
