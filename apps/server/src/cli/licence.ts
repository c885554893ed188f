import { emailSchema } from '@fault-tracker/contract';
import { Argument, Command } from 'commander';

import { parseInput } from '../core/problem';
import { runOperation } from './run-operation';

export const licenceCommand = new Command('licence')
  .description(
    'set the contract flag of an organisation, or of one of its users',
  )
  .requiredOption('--org <name>', "the organisation's name")
  .option('--user <email>', 'only this user')
  .addArgument(new Argument('<state>').choices(['on', 'off']))
  .action((state: string, options: { org: string; user?: string }) =>
    runOperation('licence', {
      org: options.org.trim(),
      user: parseInput(emailSchema.optional(), options.user, '--user'),
      active: state === 'on',
    }),
  );
