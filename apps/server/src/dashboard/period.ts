import { fields } from '@pathlab/contract';
import type { Day } from '@pathlab/domain';
import { and, between, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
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

/** The counted bills that follow a cursor of `[day, id]`, going newest first. */
export function billsAfterCursor(query: Period & { cursor?: string }): SQL | undefined {
  const last = readCursor(query.cursor, z.tuple([fields.day, fields.id]));
  if (!last) return billsCountedIn(query);
  const [day, id] = last;
  // PostgreSQL may start its index scan from the plain bound, so that moves with the cursor too.
  return and(
    billsCountedIn({ ...query, to: day < query.to ? day : query.to }),
    sql`(${bills.day}, ${bills.id}) < (${day}, ${id})`,
  );
}
