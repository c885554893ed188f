import { count, eq, sql, type SQL } from 'drizzle-orm';
import type {
  PgColumn,
  PgSelect,
  PgTable,
  SelectedFields,
} from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { compile, type Connection } from '../database/database';
import { notFound } from '../problem';

export type OrgTable = PgTable & { orgId: PgColumn };
export type RowOf<Table extends PgTable> = Table['$inferSelect'];

/** A query that can be refined, but whose condition cannot be replaced. */
export type Query<Row> = PromiseLike<Row[]> & {
  orderBy(...terms: (PgColumn | SQL)[]): Query<Row>;
  groupBy(...terms: (PgColumn | SQL)[]): Query<Row>;
  limit(rows: number): Query<Row>;
};

/** A query of chosen fields, which may also come from joined tables. */
export type JoinableQuery<Row> = Query<Row> & {
  innerJoin(table: OrgTable, on: SQL | undefined): JoinableQuery<Row>;
  /** The row type does not show that this table's fields may be null. */
  leftJoin(table: OrgTable, on: SQL | undefined): JoinableQuery<Row>;
};

/** Reads one organisation's rows, and no other's. */
export class Reader {
  constructor(
    protected readonly connection: Connection,
    readonly orgId: string,
  ) {}

  /** The condition that keeps a table to this organisation. */
  owns(table: OrgTable, where?: SQL): SQL {
    // Hidden from the planner, which takes an id that is not yet in its
    // statistics for one row, and would scan a new organisation once per row.
    const own = eq(table.orgId, sql`(select ${this.orgId}::uuid)`);
    return where ? sql`(${own} and (${where}))` : own;
  }

  select<Table extends OrgTable>(
    table: Table,
    where?: SQL,
  ): Query<RowOf<Table>> {
    const query = this.connection.orm.select().from(table as PgTable);
    return this.#refinable(query.where(this.owns(table, where)).$dynamic());
  }

  selectFields<Fields extends SelectedFields>(
    fields: Fields,
    table: OrgTable,
    where?: SQL,
  ): JoinableQuery<SelectResultFields<Fields>> {
    const query = this.connection.orm
      .select(fields as SelectedFields)
      .from(table);
    return this.#refinable(query.where(this.owns(table, where)).$dynamic());
  }

  async find<Table extends OrgTable>(
    table: Table,
    where?: SQL,
  ): Promise<RowOf<Table> | undefined> {
    const [row] = await this.select(table, where).limit(1);
    return row;
  }

  /** Like {@link find}, but a missing row is a 404 that names `what`. */
  async get<Table extends OrgTable>(
    table: Table,
    where: SQL | undefined,
    what: string,
  ): Promise<RowOf<Table>> {
    const row = await this.find(table, where);
    if (!row) throw notFound(what);
    return row;
  }

  async count(table: OrgTable, where?: SQL): Promise<number> {
    const [row] = await this.selectFields({ rows: count() }, table, where);
    return row?.rows ?? 0;
  }

  /** A raw query. As a subquery it cannot write; `Writer.execute` can. */
  rows<Row>(query: SQL): Promise<Row[]> {
    return this.run(sql`select * from (${query}) as found`);
  }

  /** Quicker for many rows. Select a time with `isoText`, to get ISO 8601. */
  async rowsAsJson<Row>(query: SQL): Promise<Row[]> {
    const [result] = await this.run<{ rows: Row[] | null }>(
      sql`select json_agg(found) as rows from (${query}) as found`,
    );
    return result?.rows ?? [];
  }

  /** Refuses SQL that does not bind this organisation's id. */
  protected run<Row>(statement: SQL): Promise<Row[]> {
    const { sql: text, params } = compile(statement);
    if (!params.includes(this.orgId)) {
      throw new Error(`SQL is not kept to an organisation: ${text}`);
    }
    return this.connection.query(text, params);
  }

  #refinable<Row>(builder: unknown): JoinableQuery<Row> {
    const query = builder as PgSelect;
    const refined = (next: unknown) => this.#refinable<Row>(next);
    return {
      then: query.then.bind(query) as PromiseLike<Row[]>['then'],
      orderBy: (...terms) => refined(query.orderBy(...terms)),
      groupBy: (...terms) => refined(query.groupBy(...terms)),
      limit: (rows) => refined(query.limit(rows)),
      innerJoin: (table, on) =>
        refined(query.innerJoin(table, this.owns(table, on))),
      leftJoin: (table, on) =>
        refined(query.leftJoin(table, this.owns(table, on))),
    };
  }
}
