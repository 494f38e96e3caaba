import type { BillSample } from '@pathlab/contract';
import { barcodeFor, checkTestRemoval, isVerified, resultStageOf, tubeKey } from '@pathlab/domain';
import { sql } from 'drizzle-orm';
import { isAnyOf, only, recordsOf } from '../db/queries';
import { newId } from '../db/schema/columns';
import { allowed, type Context } from '../http/context';
import { loadSamples, onBill, type StoredSample } from './loadSamples';
import { storeBillStage, storeSample } from './storeSample';

interface BillRef {
  id: string;
  branchId: string;
}

type OrderedTest = {
  id: string;
  name: string;
  department: string;
  specimen: string;
  timing: string;
  method: string;
  parameterIds: string[];
  required: number;
};

/** The columns of a BillSample, for a sample `s`. */
export const TUBE_COLUMNS = sql`
  s.id, s.barcode, s.label, s.specimen, s.timing, s.collected_at as "collectedAt",
  array(select name from sample_tests where sample_id = s.id order by position) as "testNames"`;

/** The bill's tubes, less any that were voided. */
export const samplesOfBill = async (ctx: Context, billId: string): Promise<BillSample[]> =>
  ctx.tx.execute<BillSample>(sql`
    select ${TUBE_COLUMNS} from samples s
    where s.bill_id = ${billId} and s.voided_at is null order by s.barcode`);

/** An item with no definition, such as a home visit, needs no tube and is left out. */
const loadOrderedTests = async (ctx: Context, testIds: readonly string[]): Promise<OrderedTest[]> =>
  ctx.tx.execute<OrderedTest>(sql`
    select t.id, (select name from catalog_items where id = t.id), t.department, t.specimen,
      t.timing, t.method, live.*
    from tests t
    cross join lateral (
      select coalesce(json_agg(id order by position), '[]') as "parameterIds",
        count(*) filter (where definition -> 'optional' = 'false') as required
      from parameters where test_id = t.id and active
    ) live
    where ${isAnyOf(sql`t.id`, testIds)}
    order by array_position(${sql.param(testIds)}::uuid[], t.id)`);

/** Puts each test on the bill's tube for its specimen and timing. Gives the tubes that it made. */
async function addTests(
  ctx: Context,
  bill: BillRef,
  testIds: readonly string[],
  existing: StoredSample[],
): Promise<BillSample[]> {
  const tests = await loadOrderedTests(ctx, testIds);
  const tubeIds = new Map(existing.map((sample) => [tubeKey(sample), sample.id]));
  const fresh: OrderedTest[] = [];
  for (const test of tests) {
    if (tubeIds.has(tubeKey(test))) continue;
    tubeIds.set(tubeKey(test), newId());
    fresh.push(test);
  }
  const serials = await ctx.tx.execute<{ serial: number }>(sql`
    select nextval('barcode_serial') as serial from generate_series(1, ${fresh.length}::int)`);
  const tubes = [...tubeIds].slice(tubeIds.size - fresh.length).map(([key, id], index) => {
    const onTube = tests.filter((test) => tubeKey(test) === key);
    const { specimen, timing } = only(onTube);
    return {
      id,
      barcode: barcodeFor(only(serials.slice(index)).serial),
      label: null,
      specimen,
      timing,
      collectedAt: ctx.now,
      testNames: onTube.map(({ name }) => name),
      total: onTube.reduce((sum, { required }) => sum + required, 0),
    };
  });

  const start =
    Math.max(-1, ...existing.flatMap((it) => it.tests.map(({ position }) => position))) + 1;
  const placed = tests.map((test, index) => ({
    ...test,
    sampleId: tubeIds.get(tubeKey(test)),
    position: start + index,
  }));
  await ctx.tx.execute(sql`
    with made as (
      insert into samples (bill_id, branch_id, collected_at, id, barcode, specimen, timing, total)
      select ${bill.id}, ${bill.branchId}, ${ctx.now}, given.*
      from ${recordsOf(tubes)}
        as given (id uuid, barcode text, specimen text, timing text, total int)
    )
    insert into sample_tests (sample_id, test_id, position, name, department, method, parameter_ids)
    select * from ${recordsOf(placed)} as given ("sampleId" uuid, id uuid,
      position int, name text, department text, method text, "parameterIds" uuid[])`);
  return tubes;
}

/** Makes the tubes of a bill that has just been inserted. */
export const createSamples = (
  ctx: Context,
  bill: BillRef,
  testIds: readonly string[],
): Promise<BillSample[]> => addTests(ctx, bill, testIds, []);

/** Makes a locked bill's samples hold exactly these tests. A cancelled bill has none. */
export async function syncSamples(
  ctx: Context,
  bill: BillRef,
  testIds: readonly string[],
): Promise<void> {
  const samples = await loadSamples(ctx, onBill(bill.id));
  const current = samples.flatMap(({ tests }) => tests);
  const removed = current.filter(({ id }) => !testIds.includes(id));
  const added = testIds.filter((id) => !current.some((test) => test.id === id));
  const states = removed.map(({ name, parameters }) => ({
    name,
    filled: parameters.some(({ result }) => result),
    verified: parameters.some(isVerified),
  }));
  ctx.ask(...allowed(checkTestRemoval(states)));
  if (removed.length + added.length === 0) return;

  await addTests(ctx, bill, added, samples);
  const widened = await loadSamples(ctx, onBill(bill.id));
  const shapeOf = (sample?: StoredSample): string => String(sample?.tests.map(({ id }) => id));
  const settled = await Promise.all(
    widened.map(async (sample) => {
      const kept = { ...sample, tests: sample.tests.filter(({ id }) => testIds.includes(id)) };
      const original = samples.find(({ id }) => id === sample.id);
      const touched = original && shapeOf(original) !== shapeOf(kept);
      return touched ? storeSample(ctx, sample, kept) : sample;
    }),
  );
  await ctx.tx.execute(sql`
    delete from sample_tests
    where ${isAnyOf(
      sql`sample_id`,
      samples.map(({ id }) => id),
    )}
      and ${isAnyOf(
        sql`test_id`,
        removed.map(({ id }) => id),
      )}`);
  const reportChanged =
    removed.length > 0 || widened.flatMap(({ tests }) => tests).length > current.length;
  await storeBillStage(
    ctx,
    bill.id,
    resultStageOf(settled.map(({ progress }) => progress)),
    reportChanged,
  );
}
