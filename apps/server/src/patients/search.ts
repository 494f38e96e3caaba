import { phoneFragment } from '@pathlab/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { reusableSql, type Tx } from '../db/database';
import { only } from '../db/queries';
import { patients } from '../db/schema';

/** From this many matches in each sample of 500, checking rows in turn beats the index. */
const COMMON_NAME = 4;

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

/** A condition on `patients`: the `count` most recently registered matches, before `beforeId`. */
export const AMONG_LATEST_MATCHES = sql`${patients.id} = any((select find_patients(
  ${sql.placeholder('fragments')}, ${sql.placeholder('beforeId')}, ${sql.placeholder('count')}))::uuid[])`;

const isCommon = reusableSql<{ common: boolean }>(sql`
  select least(newest, oldest) >= ${COMMON_NAME} as common
  from sample_patients(${sql.placeholder('fragments')}, ${COMMON_NAME})`);

/** A condition on the rows of any paged list: that the patient whom they name matches. */
export async function patientMatches(
  tx: Tx,
  patientId: SQLWrapper,
  fragments: string[],
): Promise<SQL> {
  const sought = sql.param(fragments);
  return only(await isCommon(tx, { fragments })).common
    ? sql`(
        select search_text like all ((select search_patterns(${sought}))::text[])
        from patients named where named.id = ${patientId})`
    : sql`${patientId} = any((select patients_holding(${sought}))::uuid[])`;
}
