import { restoreBackup } from '../core/backup/restore';
import type { Config } from '../core/config';
import { openRuntime } from '../core/runtime';
import { releaseAbandonedAlarms } from '../features/alarms/release-abandoned';
import { organisations } from '../features/organisations/tables';
import { markOrdersAsPossiblySent } from '../features/work-orders/after-restore';

const ACCESS_KEPT =
  'accounts, passwords, sessions, links, feed keys and licences stay as they were before this restore.';
const ACCESS_UNKNOWN =
  'this database held no later data, so access is as in the backup. Whatever was withdrawn since works again: revoked feed keys, deactivated users, old passwords, sessions and links, administrator flags and licences. Feed keys and users added since are gone. Check both in the console now.';

/** Loads a backup, and resolves to what the operator has to know of it. */
export async function restore(
  config: Config,
  file: string,
  options: { replace?: boolean },
) {
  const { createdAt, accessKeptFor } = await restoreBackup(
    config,
    file,
    options,
  );
  const lines = [
    `Restored the backup of ${createdAt}. Phones will sync afresh.`,
  ];
  const runtime = await openRuntime(config);
  try {
    const restored = await runtime.database.orm.select().from(organisations);
    for (const { orgId, name } of restored) {
      const isKept = accessKeptFor.includes(orgId);
      await runtime.scopeOf(orgId).write(async (tx) => {
        await markOrdersAsPossiblySent(tx, config);
        // The backup may give alarms to users who have been shut out since.
        if (isKept) await releaseAbandonedAlarms(tx);
      });
      lines.push(`"${name}": ${isKept ? ACCESS_KEPT : ACCESS_UNKNOWN}`);
    }
  } finally {
    await runtime.close();
  }
  return lines.join('\n');
}
