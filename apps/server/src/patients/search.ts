import { phoneFragment } from '@pathlab/domain';
import { sql, type SQL } from 'drizzle-orm';
import { MAX } from 'uuid';
import type { Tx } from '../db/database';

/** How many of the latest patients are read directly, before the index is asked. */
const LATEST = 2000;

/**
 * What a patient's search text must hold: part of a phone number, or every typed word. A word of one
 * or two letters matches only the start of a word.
 */
export function searchFragments(typed: string): string[] {
  const digits = phoneFragment(typed);
  const words = digits === null ? typed.split(/[\s.,/-]+/) : [digits];
  return words.filter(Boolean).map((word) => ([...word].length < 3 ? ` ${word}` : word));
}

/** A condition on a row that has `search_text`. */
export const holdsAll = (fragments: string[]): SQL =>
  sql`search_text like all ((select search_patterns(${sql.param(fragments)}))::text[])`;

/** Every match's id, as an array. Quick unless the matches run to many thousands. */
export const allMatches = (fragments: string[]): SQL =>
  sql`(select patients_holding(${sql.param(fragments)}))::uuid[]`;

async function ids(tx: Tx, query: SQL): Promise<string[]> {
  return (await tx.execute<{ id: string }>(query)).map(({ id }) => id);
}

/** Matches among the latest patients. A common name fills `count` here, sparing the index. */
export const latestMatches = (
  tx: Tx,
  fragments: string[],
  count: number,
  beforeId: string = MAX,
): Promise<string[]> =>
  ids(
    tx,
    sql`select id from (
      select id, search_text from patients where id < ${beforeId}
      order by id desc limit ${sql.raw(String(LATEST))}
    ) latest where ${holdsAll(fragments)} order by id desc limit ${count}`,
  );

/** The ids of up to `count` matches, the most recently registered first. */
export async function findPatientIds(
  tx: Tx,
  fragments: string[],
  count: number,
  beforeId: string = MAX,
): Promise<string[]> {
  const latest = await latestMatches(tx, fragments, count, beforeId);
  if (latest.length === count || fragments.length === 0) return latest;
  return ids(
    tx,
    sql`select id from unnest(${allMatches(fragments)}) id
      where id < ${beforeId} order by id desc limit ${count}`,
  );
}
