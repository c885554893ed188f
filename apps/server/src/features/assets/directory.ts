import { setImmediate } from 'node:timers/promises';

import type {
  AssetLevel,
  AssetStatus,
  AssetType,
} from '@fault-tracker/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import { Turns } from '../../core/turns';
import { NodeTable } from './node-table';
import { assets } from './tables';

/** Small enough that one page does not hold up the embedded database. */
const PAGE_ROWS = 5000;

type Change = [
  id: string,
  parentId: string | null,
  level: AssetLevel,
  name: string,
  type: AssetType,
  status: AssetStatus,
  retired: boolean,
];

/** Some nodes in an order that only their names can change. */
export interface Ordering {
  /** The sort key, which ends with the id. */
  columns: SQL;
  where?: SQL;
}

/** One organisation's tree, kept current as a phone's replica is. */
export class Directory {
  readonly nodes = new NodeTable();
  readonly #sorted = new Map<Ordering, Int32Array>();
  #bookmark: [revision: number, id: string] = [0, ''];

  async catchUp(scope: Reader) {
    for (;;) {
      const unseen = sql`(revision, id) > ${this.#bookmark}`;
      const [page] = await scope.rows<{
        changes: Change[] | null;
        revision: number;
      }>(sql`
        select max(revision) as revision, json_agg(json_build_array(
          id, parent_id, level, name, type, status, retired)) as changes
        from (select * from ${assets} where ${scope.owns(assets, unseen)}
          order by revision, id limit ${PAGE_ROWS}) as page`);
      const last = page?.changes?.at(-1);
      if (!page?.changes || !last) return;
      for (const change of page.changes) {
        const [id, parentId, level, name, type, status, retired] = change;
        const node = { id, parentId, level, name, type, status, retired };
        if (this.nodes.put(node)) this.#sorted.clear();
      }
      this.#bookmark = [page.revision, last[0]];
      if (page.changes.length < PAGE_ROWS) return;
      await setImmediate();
    }
  }

  /** Rows of `nodes`. The database sorts, since the order of text depends on its locale. */
  async sorted(scope: Reader, ordering: Ordering): Promise<Int32Array> {
    const known = this.#sorted.get(ordering);
    if (known) return known;
    const [{ ids = [] } = {}] = await scope.rows<{ ids: string[] }>(sql`
      select to_json(array(
        select id from ${assets} where ${scope.owns(assets, ordering.where)}
        order by ${ordering.columns})) as ids`);
    const rows = Int32Array.from(ids, (id) => this.nodes.rowOf(id));
    this.#sorted.set(ordering, rows);
    return rows;
  }
}

/**
 * The asset trees in memory, from the first search of each. Indexes that served
 * these searches would have to be written at every change of status.
 */
export class Directories {
  readonly #byOrganisation = new Map<string, Directory>();
  readonly #turns = new Turns();

  /** `work` sees every write that was committed before this call. */
  read<Result>(
    scope: Reader,
    work: (directory: Directory) => Result | Promise<Result>,
  ): Promise<Result> {
    const directory = this.#byOrganisation.get(scope.orgId) ?? new Directory();
    this.#byOrganisation.set(scope.orgId, directory);
    return this.#turns.take(scope.orgId, async () => {
      await directory.catchUp(scope);
      return work(directory);
    });
  }
}
