import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { reusableSql, type Tx } from './database';

/**
 * A `reusable` insert of any number of rows. They travel as one JSON value, so it does not suit
 * binary columns. The database fills in the lab.
 */
export function inserter<Table extends PgTable>(
  table: Table,
): (tx: Tx, rows: Table['$inferInsert'][]) => Promise<void> {
  const columns = Object.entries(getTableColumns(table as PgTable)).filter(
    ([key, { generated }]) => key !== 'labId' && !generated,
  );
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`);
  const types = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  const insert = reusableSql(sql`
    insert into ${table} (${sql.raw(names.join())})
    select * from jsonb_to_recordset(${sql.placeholder('rows')}::text::jsonb)
      as given (${sql.raw(types.join())})`);
  const withDefaults = (row: Record<string, unknown>): object =>
    Object.fromEntries(
      columns.map(([key, column]) => [key, row[key] ?? column.defaultFn?.() ?? column.default]),
    );
  return async (tx, rows) => {
    if (rows.length > 0) await insert(tx, { rows: JSON.stringify(rows.map(withDefaults)) });
  };
}
