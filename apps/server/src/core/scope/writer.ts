import { randomUUID } from 'node:crypto';

import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { compile, type Connection } from '../database/database';
import type { Job, JobChange, JobOptions } from '../jobs/job';
import {
  commaList,
  givenOrDefault,
  givenValue,
  nameOf,
  recordsetOf,
} from './bulk';
import { Reader, type OrgTable, type RowOf } from './reader';

/** A row to insert; the writer adds `orgId` and `revision`. */
export type NewRow<Table extends PgTable> = Omit<
  Table['$inferInsert'],
  'orgId' | 'revision'
>;

type FieldOf<Table extends PgTable> = keyof RowOf<Table> & string;

interface BulkInsertOptions<Table extends PgTable, Returned> {
  /** Skip rows that exist, or overwrite those that match a unique key. */
  onConflict?: 'skip' | { key: FieldOf<Table>[]; update?: FieldOf<Table>[] };
  returning?: Returned[];
}

/** One transaction on one organisation. No other of its writes runs meanwhile. */
export class Writer extends Reader {
  /** What phones have to sync once this is committed. */
  readonly changedTables = new Set<string>();
  /** The last change to each job, stored as the transaction ends. */
  readonly jobChanges = new Map<string, JobChange>();

  constructor(
    connection: Connection,
    orgId: string,
    /** Counts the organisation's transactions, in the order of their commits. */
    readonly revision: number,
    /** The clock's time. It may repeat or step back; `revision` gives the order. */
    readonly now: string,
  ) {
    super(connection, orgId);
  }

  async insert<Table extends OrgTable>(
    table: Table,
    row: NewRow<Table>,
  ): Promise<RowOf<Table>> {
    const [inserted] = await this.connection.orm
      .insert(table as PgTable)
      .values({ ...row, ...this.#stamp(table) })
      .returning();
    this.#wrote(table);
    return inserted as RowOf<Table>;
  }

  async update<Table extends OrgTable>(
    table: Table,
    where: SQL | undefined,
    values: PgUpdateSetSource<Table>,
  ): Promise<RowOf<Table>[]> {
    const rows = await this.connection.orm
      .update(table as PgTable)
      .set({ ...values, ...this.#stamp(table) })
      .where(this.owns(table, where))
      .returning();
    if (rows.length > 0) this.#wrote(table);
    return rows as RowOf<Table>[];
  }

  /** Resolves to the number of rows deleted. */
  async delete(table: OrgTable, where: SQL | undefined): Promise<number> {
    const [result] = await this.run<{ count: number }>(sql`
      with deleted as (delete from ${table} where ${this.owns(table, where)} returning 1)
      select count(*) from deleted`);
    if (result?.count) this.#wrote(table);
    return result?.count ?? 0;
  }

  /** Inserts any number of rows in one statement. */
  async insertMany<
    Table extends OrgTable,
    Returned extends FieldOf<Table> = never,
  >(
    table: Table,
    rows: readonly NewRow<Table>[],
    { onConflict, returning }: BulkInsertOptions<Table, Returned> = {},
  ): Promise<Pick<RowOf<Table>, Returned>[]> {
    if (rows.length === 0) return [];
    const { fields, source } = recordsetOf(table, rows);
    const stamp = this.#stamp(table);
    const names = (list: string[]) =>
      commaList(list.map((field) => nameOf(table, field)));
    const query = sql`
      insert into ${table} (${names([...fields, ...Object.keys(stamp)])})
      select ${commaList([
        ...fields.map((field) => givenOrDefault(table, field)),
        ...Object.values(stamp).map((value) => sql`${value}`),
      ])} from ${source}`;

    if (onConflict === 'skip') {
      query.append(sql` on conflict do nothing`);
    } else if (onConflict) {
      const assignments = [
        ...(onConflict.update ?? fields),
        ...Object.keys(stamp),
      ]
        .map((field) => nameOf(table, field))
        .map((name) => sql`${name} = excluded.${name}`);
      query.append(sql` on conflict (${names(onConflict.key)})
        do update set ${commaList(assignments)} where ${this.owns(table)}`);
    }
    if (returning) {
      const results = returning.map(
        (field) => sql`${nameOf(table, field)} as ${sql.identifier(field)}`,
      );
      query.append(sql` returning ${commaList(results)}`);
    }
    return this.execute(table, query);
  }

  /** Updates rows found by `key`. Every row must have the same fields. */
  async updateMany<Table extends OrgTable>(
    table: Table,
    key: FieldOf<Table>[],
    rows: readonly Partial<NewRow<Table>>[],
  ): Promise<void> {
    if (rows.length === 0) return;
    const { fields, source } = recordsetOf(table, rows);
    const assignments = [
      ...fields
        .filter((field) => !key.includes(field))
        .map((field) => sql`${nameOf(table, field)} = ${givenValue(field)}`),
      ...Object.entries(this.#stamp(table)).map(
        ([field, value]) => sql`${nameOf(table, field)} = ${value}`,
      ),
    ];
    const matches = key.map(
      (field) => sql`${table}.${nameOf(table, field)} = ${givenValue(field)}`,
    );
    await this.execute(
      table,
      sql`
      update ${table} set ${commaList(assignments)} from ${source}
      where ${this.owns(table, sql.join(matches, sql` and `))}`,
    );
  }

  /** A raw statement that writes to `table`, and stamps `revision` itself. */
  execute<Row>(table: OrgTable, statement: SQL): Promise<Row[]> {
    this.#wrote(table);
    return this.run(statement);
  }

  /** Call it after filling a table, or queries are slow until the database notices. */
  async analyze(table: OrgTable): Promise<void> {
    await this.connection.query(compile(sql`analyze ${table}`).sql);
  }

  /** Queues a job, which exists only if this transaction commits. */
  enqueue<Data>(
    { name }: Job<Data>,
    data: Data,
    options: JobOptions = {},
  ): void {
    const key = options.key ?? randomUUID();
    this.jobChanges.set(`${name} ${key}`, { name, key, data, options });
  }

  /** Cancels the job with this key, if there is one. */
  cancel({ name }: Job, key: string): void {
    this.jobChanges.set(`${name} ${key}`, { name, key });
  }

  /** Makes phones sync although no row of this table has a revision. */
  announce(table: OrgTable): void {
    this.changedTables.add(getTableName(table));
  }

  #stamp(table: OrgTable) {
    const { orgId, revision } = this;
    return 'revision' in table ? { orgId, revision } : { orgId };
  }

  #wrote(table: OrgTable) {
    if ('revision' in table) this.announce(table);
  }
}
