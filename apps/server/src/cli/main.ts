#!/usr/bin/env node
import { program } from 'commander';

import { version } from '../../package.json';
import { OperatorError } from '../core/errors';
import { ProblemError } from '../core/problem';
import { backupCommand, restoreCommand } from './backup';
import { demoCommand } from './demo';
import { initCommand } from './init';
import { licenceCommand } from './licence';
import { resetPasswordCommand } from './reset-password';
import { serveCommand } from './serve';

program
  .name('fault-tracker')
  .description('The server of the Railway Maintenance Fault Tracker')
  .version(version)
  .addCommand(demoCommand)
  .addCommand(initCommand)
  .addCommand(serveCommand)
  .addCommand(licenceCommand)
  .addCommand(resetPasswordCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof ProblemError))
    throw error;
  program.error(error.message);
}
