import path from 'node:path';

import { Command } from 'commander';

import { loadConfig } from '../core/config';
import { restore } from '../operations/restore';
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
  .option(
    '--replace',
    'overwrite the data that is there, but for who has access',
  )
  .action(async (file: string, options: { replace?: true }) => {
    console.log(await restore(loadConfig(process.env), file, options));
  });
