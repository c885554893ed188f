import { emailSchema, newPasswordSchema, text } from '@fault-tracker/contract';
import askPassword from '@inquirer/password';
import { Command } from 'commander';

import { OperatorError } from '../core/errors';
import { parseInput } from '../core/problem';
import { runOperation } from './run-operation';

/** A prompt rejects when Ctrl+C ends it. */
const ask = (prompt: Parameters<typeof askPassword>[0]) =>
  askPassword(prompt).catch(() => {
    throw new OperatorError('Cancelled; nothing was added.');
  });

async function readPassword(): Promise<string> {
  const { ADMIN_PASSWORD } = process.env;
  if (ADMIN_PASSWORD)
    return parseInput(newPasswordSchema, ADMIN_PASSWORD, 'ADMIN_PASSWORD');
  if (!process.stdin.isTTY) {
    throw new OperatorError(
      'Set ADMIN_PASSWORD, or run this in a terminal to be asked for one.',
    );
  }
  const password = await ask({
    message: "The administrator's password:",
    validate: (typed) =>
      newPasswordSchema.safeParse(typed).error?.issues[0]?.message ?? true,
  });
  await ask({
    message: 'Once more:',
    validate: (typed) => typed === password || 'The two differ',
  });
  return password;
}

export const initCommand = new Command('init')
  .description('add an organisation and its first administrator')
  .requiredOption('--org <name>', "the organisation's name")
  .requiredOption('--admin <email>', "the administrator's e-mail address")
  .option('--name <name>', 'the name that colleagues see', 'Administrator')
  .action(async (options: { org: string; admin: string; name: string }) =>
    runOperation('init', {
      org: parseInput(text(1, 100), options.org, '--org'),
      admin: parseInput(emailSchema, options.admin, '--admin'),
      name: parseInput(text(1, 100), options.name, '--name'),
      password: await readPassword(),
    }),
  );
