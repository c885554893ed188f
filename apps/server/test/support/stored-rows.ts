import { listTables } from '../../src/core/backup/table-files';
import { INSTALLATION_ID } from '../../src/core/jobs/job';

/** Every row that has an organisation, or has this one, by table. */
export async function storedRows({ runtime: { database } }, orgId?: string) {
  const rows = {};
  for (const table of await listTables(database)) {
    const found = await database.query(
      `select row from (select to_jsonb(whole.*) as row from ${table} whole) rows
       where row ->> 'org_id' like $1 and row ->> 'org_id' <> $2
       order by row::text collate "C"`,
      [orgId ?? '%', INSTALLATION_ID],
    );
    rows[table] = found.map(({ row }) => row);
  }
  return rows;
}
