import { checkTestDefinition, keepsMeaning, type TestDefinition } from '@pathlab/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../db/database';
import { parameters, tests } from '../db/schema';
import { newId } from '../db/schema/columns';
import { allowed } from '../http/context';

/** Every test's definition, by its catalogue item's id. */
export async function loadTestDefinitions(tx: Tx): Promise<Map<string, TestDefinition>> {
  const [testRows, parameterRows] = await Promise.all([
    tx.select().from(tests),
    tx.select().from(parameters).where(eq(parameters.active, true)).orderBy(parameters.position),
  ]);
  const definitions = new Map<string, TestDefinition>(
    testRows.map(({ id, labId: _labId, ...test }) => [id, { ...test, parameters: [] }]),
  );
  for (const { testId, definition } of parameterRows) {
    definitions.get(testId)?.parameters.push(definition);
  }
  return definitions;
}

/**
 * Creates or replaces the definition of a catalogue item. Parameters are matched by code. One that
 * is left out, or whose values would change meaning, is deactivated and stays on earlier samples.
 */
export async function saveTestDefinition(
  tx: Tx,
  testId: string,
  test: TestDefinition,
): Promise<void> {
  const { parameters: wanted, ...details } = allowed(checkTestDefinition(test));
  await tx
    .insert(tests)
    .values({ ...details, id: testId })
    .onConflictDoUpdate({ target: [tests.labId, tests.id], set: details });
  const earlier = await tx
    .update(parameters)
    .set({ active: false })
    .where(and(eq(parameters.testId, testId), eq(parameters.active, true)))
    .returning();
  if (wanted.length === 0) return;

  const rows = wanted.map((definition, position) => {
    const same = earlier.find(
      (row) => row.definition.code === definition.code && keepsMeaning(row.definition, definition),
    );
    return { id: same?.id ?? newId(), position, definition };
  });
  await tx.execute(sql`
    insert into parameters (id, test_id, position, definition)
    select id, ${testId}, position, definition
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
      as given (id uuid, position int, definition jsonb)
    on conflict (lab_id, id) do update
    set active = true, position = excluded.position, definition = excluded.definition`);
}
