import { fields } from '@pathlab/contract';
import type { Day } from '@pathlab/domain';
import { and, between, desc, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor } from '../db/queries';
import { bills } from '../db/schema';

export interface Period {
  branchId: string;
  from: Day;
  to: Day;
}

export const billsDatedIn = ({ branchId, from, to }: Period): SQL | undefined =>
  and(eq(bills.branchId, branchId), between(bills.day, from, to));

/** A cancelled bill leaves all counts. */
export const notCancelled = isNull(bills.cancelledAt);

export const billsCountedIn = (period: Period): SQL | undefined =>
  and(billsDatedIn(period), notCancelled);

export const NEWEST_BILL_FIRST = [desc(bills.day), desc(bills.id)];

/** The rows that follow a cursor of `[day, id]`, going newest first. */
export function olderThanCursor(
  table: Record<'day' | 'id', SQLWrapper>,
  cursor: string | undefined,
): SQL | undefined {
  const last = readCursor(cursor, z.tuple([fields.day, fields.id]));
  if (!last) return undefined;
  const [day, id] = last;
  // PostgreSQL may start its index scan from a plain bound, so there is one of those too.
  return sql`${table.day} <= ${day} and (${table.day}, ${table.id}) < (${day}, ${id})`;
}

export const billsAfterCursor = (query: Period & { cursor?: string }): SQL | undefined =>
  and(billsCountedIn(query), olderThanCursor(bills, query.cursor));
