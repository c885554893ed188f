import { emailSchema } from '@fault-tracker/contract';
import { Command } from 'commander';

import { parseInput } from '../core/problem';
import { runOperation } from './run-operation';

export const resetPasswordCommand = new Command('reset-password')
  .description('print a one-time link with which a user sets a new password')
  .requiredOption('--user <email>', "the user's e-mail address")
  .action((options: { user: string }) =>
    runOperation('resetPassword', {
      user: parseInput(emailSchema, options.user, '--user'),
    }),
  );
