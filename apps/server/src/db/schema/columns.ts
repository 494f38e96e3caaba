import type { Paise } from '@pathlab/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  foreignKey,
  pgPolicy,
  primaryKey,
  timestamp,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type PgPolicy,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

const CURRENT_LAB = sql`current_setting('pathlab.lab')::uuid`;

/** Time-ordered, so that new rows sit together in an index. */
export const newId = (): string => v7();

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from these builders */
export const labId = () => uuid().notNull().default(CURRENT_LAB);
export const rowId = () => uuid().notNull().$defaultFn(newId);
export const money = () => bigint({ mode: 'number' }).$type<Paise>();
export const instant = () => timestamp({ withTimezone: true, mode: 'string', precision: 3 });
/* eslint-enable @typescript-eslint/explicit-module-boundary-types */

export const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Row-level security: a transaction sees and writes only its own lab's rows. */
export const ownLabOnly = (column: AnyPgColumn): PgPolicy =>
  pgPolicy('own_lab', { using: sql`${column} = (select ${CURRENT_LAB})` });

interface LabRecord {
  labId: AnyPgColumn;
  id: AnyPgColumn;
}

/** The key and policy of a table whose rows have an id. */
export const labRecord = (table: LabRecord): PgTableExtraConfigValue[] => [
  primaryKey({ columns: [table.labId, table.id] }),
  ownLabOnly(table.labId),
];

/** A foreign key that includes the lab, so that no row can point into another lab. */
export const refersTo = (
  name: string,
  from: [lab: AnyPgColumn, column: AnyPgColumn],
  target: LabRecord,
): ForeignKeyBuilder =>
  foreignKey({ name: `${name}_fk`, columns: from, foreignColumns: [target.labId, target.id] });
