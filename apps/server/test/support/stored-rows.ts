import { listTables } from '../../src/core/backup/table-files';

/** Every row that has an organisation, or has this one, by table. */
export async function storedRows({ runtime: { database } }, orgId?: string) {
  const rows = {};
  for (const table of await listTables(database)) {
    const found = await database.query(
      `select row from (select to_jsonb(whole.*) as row from ${table} whole) rows
       where row ->> 'org_id' like $1 order by row::text collate "C"`,
      [orgId ?? '%'],
    );
    rows[table] = found.map(({ row }) => row);
  }
  return rows;
}
