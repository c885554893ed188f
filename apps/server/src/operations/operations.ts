import { randomUUID } from 'node:crypto';

import { PASSWORD_LINK_HOURS } from '@fault-tracker/contract/admin';
import { eq, sql } from 'drizzle-orm';

import { writeBackup } from '../core/backup/backup';
import { originOf } from '../core/config';
import { OperatorError } from '../core/errors';
import type { Runtime } from '../core/runtime';
import { issuePasswordLink } from '../features/accounts/password-links';
import { users } from '../features/accounts/tables';
import { createUser, hashPassword } from '../features/accounts/users';
import { releaseAbandonedAlarms } from '../features/alarms/release-abandoned';
import { createOrganisation } from '../features/organisations/organisations';
import { organisations } from '../features/organisations/tables';
import { refuseDemoData } from './refuse-demo-data';

async function findOrganisation({ database }: Runtime, name: string) {
  const [organisation] = await database.orm
    .select()
    .from(organisations)
    .where(sql`lower(${organisations.name}) = lower(${name})`);
  return organisation;
}

async function init(
  runtime: Runtime,
  input: { org: string; admin: string; name: string; password: string },
) {
  await refuseDemoData(runtime);
  if (await findOrganisation(runtime, input.org)) {
    throw new OperatorError(
      `An organisation named "${input.org}" exists already.`,
    );
  }
  const passwordHash = await hashPassword(input.password);
  await runtime.scopeOf(randomUUID()).write(async (tx) => {
    await createOrganisation(tx, { name: input.org });
    await createUser(tx, {
      email: input.admin,
      displayName: input.name,
      role: 'manager',
      admin: true,
      passwordHash,
    });
  });
  return `Added "${input.org}". With the server running, ${input.admin} can sign in at /console.`;
}

async function licence(
  runtime: Runtime,
  input: { org: string; user?: string; active: boolean },
) {
  const { user: email, active: contractActive } = input;
  const organisation = await findOrganisation(runtime, input.org);
  if (!organisation)
    throw new OperatorError(`No organisation is named "${input.org}".`);

  const changed = await runtime
    .scopeOf(organisation.orgId)
    .write<unknown[]>(async (tx) => {
      if (!email)
        return tx.update(organisations, undefined, { contractActive });
      const found = await tx.update(users, eq(users.email, email), {
        contractActive,
      });
      if (!contractActive) await releaseAbandonedAlarms(tx);
      return found;
    });
  if (changed.length === 0)
    throw new OperatorError(`"${organisation.name}" has no user ${email}.`);

  const done = `The licence of ${email ?? `"${organisation.name}"`} is ${contractActive ? 'on' : 'off'}.`;
  return email && contractActive && !organisation.contractActive
    ? `${done} That of "${organisation.name}" is still off.`
    : done;
}

async function resetPassword(runtime: Runtime, input: { user: string }) {
  const [user] = await runtime.database.orm
    .select()
    .from(users)
    .where(eq(users.email, input.user));
  if (!user) throw new OperatorError(`No user has the address ${input.user}.`);
  if (!user.active) {
    throw new OperatorError(
      `${user.email} is deactivated. An administrator has to reactivate them first.`,
    );
  }
  const hours = PASSWORD_LINK_HOURS.reset;
  const { token } = await runtime
    .scopeOf(user.orgId)
    .write((tx) => issuePasswordLink(tx, user.id, hours), 'urgent');
  return [
    `This link sets the password of ${user.email}, once, within ${hours} hours:`,
    `${originOf(runtime.services.config)}/console/set-password#${token}`,
    'If users reach the server at another address, put that before /console.',
  ].join('\n');
}

async function backup(runtime: Runtime, { file }: { file: string }) {
  await writeBackup(runtime, file);
  return `Wrote ${file}. It holds the server's secret key: keep it safe.`;
}

const byName = { init, licence, resetPassword, backup };

export type OperationName = keyof typeof byName;
export type InputOf<Name extends OperationName> = Parameters<
  (typeof byName)[Name]
>[1];

/** What an operator can do to an installation; each resolves to a line for them. */
export const operations: {
  [Name in OperationName]: (
    runtime: Runtime,
    input: InputOf<Name>,
  ) => Promise<string>;
} = byName;
