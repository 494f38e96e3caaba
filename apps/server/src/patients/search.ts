import { phoneFragment } from '@pathlab/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { MAX } from 'uuid';
import type { Tx } from '../db/database';
import { only } from '../db/queries';
import { patients } from '../db/schema';

/** From this many matches in each sample of 500, checking rows in turn beats the index. */
const COMMON_NAME = 7;

// The signs that the column `search_text` turns into spaces. An iPhone types ’ for '.
const WORD_BREAKS = /[\s.,/()'’-]+/;

/**
 * What a patient's search text must hold: part of a phone number, or every typed word. A word of one
 * or two letters matches only the start of a word.
 */
export function searchFragments(typed: string): string[] {
  const digits = phoneFragment(typed);
  const words = digits === null ? typed.split(WORD_BREAKS) : [digits];
  return words.filter(Boolean).map((word) => ([...word].length < 3 ? ` ${word}` : word));
}

/** A condition on `patients`: the `count` most recently registered matches. */
export const amongLatestMatches = (
  fragments: string[],
  count: number,
  beforeId: string = MAX,
): SQL =>
  sql`${patients.id} = any((select find_patients(${sql.param(fragments)}, ${beforeId}, ${count}))::uuid[])`;

/** A condition on the rows of any paged list: that the patient whom they name matches. */
export async function patientMatches(
  tx: Tx,
  patientId: SQLWrapper,
  fragments: string[],
): Promise<SQL> {
  const sought = sql.param(fragments);
  const rows = await tx.execute<{ count: number }>(
    sql`select least(newest, oldest) as count from sample_patients(${sought}, ${COMMON_NAME})`,
  );
  return only(rows).count < COMMON_NAME
    ? sql`${patientId} = any((select patients_holding(${sought}))::uuid[])`
    : sql`(
        select search_text like all ((select search_patterns(${sought}))::text[])
        from patients named where named.id = ${patientId})`;
}
