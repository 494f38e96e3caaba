import type { Sample, SampleParameter, SampleResult, SampleTest } from '@pathlab/contract';
import {
  ageInYears,
  isAbnormal,
  rangeFor,
  resultStageOf,
  subjectAt,
  type Flag,
  type ParameterDefinition,
  type Progress,
  type Subject,
} from '@pathlab/domain';
import { sql, type SQL } from 'drizzle-orm';
import type { FrozenParameter } from '../db/schema';
import type { Context } from '../http/context';

/** A sample with its stored flags, and what a write needs to know of its bill. */
export interface StoredSample extends Sample {
  tests: (SampleTest & { position: number })[];
  /** The progress of the bill's other samples. */
  siblings: Progress[];
}

type TestRow = Omit<StoredSample, 'tests' | 'stage' | 'patient'> & {
  patient: Omit<Sample['patient'], 'ageYears'>;
  test: Omit<StoredSample['tests'][number], 'parameters' | 'amendedAt'>;
  amendedAt: string | null;
};

type ParameterRow = Omit<SampleResult, 'abnormal' | 'value'> & {
  sampleId: string;
  testId: string;
  id: string;
  definition: ParameterDefinition;
  frozen: FrozenParameter | null;
  /** Null when nothing is entered, and then so is the rest of the result. */
  value: string | null;
};

/** Which samples to load: a condition on `s`, the sample. */
export const withId = (id: string): SQL => sql`s.id = ${id}`;
export const onBill = (billId: string): SQL => sql`s.bill_id = ${billId}`;

export const progressOf = (sample: 's' | 'other'): SQL =>
  sql.raw(
    `json_build_object('total', ${sample}.total, 'filled', ${sample}.filled, 'verified', ${sample}.verified)`,
  );

const testsQuery = (which: SQL): SQL => sql`
  select s.id, s.barcode, s.label, s.specimen, s.timing, s.version, s.collected_at as "collectedAt",
    s.bill_id as "billId", s.branch_id as "branchId", b.number as "billNumber",
    b.created_at as "billedAt", b.referrer, st.amended_at as "amendedAt",
    ${progressOf('s')} as progress,
    (select coalesce(json_agg(${progressOf('other')}), '[]') from samples other
      where other.bill_id = s.bill_id and other.id <> s.id) as siblings,
    (select json_build_object('id', p.id, 'name', p.name, 'birthDate', p.birth_date, 'sex', p.sex,
        'phone', p.phone, 'version', p.version)
      from patients p where p.id = b.patient_id) as patient,
    (select json_build_object('id', t.id, 'code', item.code, 'name', st.name,
        'position', st.position, 'department', st.department, 'method', st.method,
        'fillNormal', t.fill_normal, 'needsReview', t.needs_review, 'comment', st.comment)
      from tests t join catalog_items item on item.id = t.id where t.id = st.test_id) as test
  from samples s
  join bills b on b.id = s.bill_id
  join sample_tests st on st.sample_id = s.id
  where ${which}
  order by st.position`;

const parametersQuery = (which: SQL): SQL => sql`
  select s.id as "sampleId", st.test_id as "testId", slot.id,
    (select definition from parameters where id = slot.id),
    r.value, r.reason, r.flag, r.marked_abnormal as "markedAbnormal", r.frozen,
    r.entered_by as "enteredBy", r.entered_at as "enteredAt",
    r.verified_by as "verifiedBy", r.verified_at as "verifiedAt",
    (select display_name from users where id = r.entered_by) as "enteredByName",
    (select display_name from users where id = r.verified_by) as "verifiedByName"
  from samples s
  join sample_tests st on st.sample_id = s.id
  cross join unnest(st.parameter_ids) with ordinality as slot (id, position)
  left join results r on r.sample_id = s.id and r.parameter_id = slot.id
  where ${which}
  order by slot.position`;

function toParameter(row: ParameterRow, subject: Subject): SampleParameter {
  const { sampleId: _sampleId, id, testId, definition, frozen, value, ...result } = row;
  return {
    ...definition,
    ...rangeFor(definition, subject),
    ...frozen,
    id,
    testId,
    options: definition.presets.map((preset) => preset.value),
    calculated: definition.formula !== null,
    result: value === null ? null : { ...result, value, abnormal: isAbnormal(result.flag) },
    previous: null,
  };
}

/** A voided sample has no tests, and so is never among them. */
export async function loadSamples(ctx: Context, which: SQL): Promise<StoredSample[]> {
  const [testRows, parameterRows] = await Promise.all([
    ctx.tx.execute<Pick<TestRow, keyof TestRow>>(testsQuery(which)),
    ctx.tx.execute<Pick<ParameterRow, keyof ParameterRow>>(parametersQuery(which)),
  ]);
  const samples = new Map<string, StoredSample>();
  for (const { test, amendedAt, patient, ...head } of testRows) {
    const sample = samples.get(head.id) ?? {
      ...head,
      patient: { ...patient, ageYears: ageInYears(patient.birthDate, ctx.today) },
      stage: resultStageOf([head.progress]),
      tests: [],
    };
    samples.set(head.id, sample);
    const subject = subjectAt(patient, head.collectedAt);
    const parameters = parameterRows
      .filter(({ sampleId, testId }) => sampleId === head.id && testId === test.id)
      .map((row) => toParameter(row, subject));
    sample.tests.push({ ...test, amendedAt, parameters });
  }
  return [...samples.values()];
}

/** How many earlier samples of a test are searched for a previous value. */
const LOOK_BACK = sql.raw('10');

export async function loadPreviousValues(
  ctx: Context,
  sampleId: string,
): Promise<Map<string, SampleParameter['previous']>> {
  const branchIds = ctx.caller.branches.map(({ id }) => id);
  const rows = await ctx.tx.execute<{
    id: string;
    value: string;
    flag: Flag;
    collectedAt: string;
  }>(sql`
    select distinct on (r.parameter_id)
      r.parameter_id as id, r.value, r.flag, earlier.collected_at as "collectedAt"
    from samples s
    join bills b on b.id = s.bill_id
    join sample_tests st on st.sample_id = s.id
    cross join lateral (
      select es.id, es.collected_at
      from bills eb
      join samples es on es.bill_id = eb.id
      join sample_tests et on et.sample_id = es.id and et.test_id = st.test_id
      where eb.patient_id = b.patient_id and es.branch_id = any(${sql.param(branchIds)})
        and es.verified > 0 and (es.collected_at, es.id) < (s.collected_at, s.id)
      order by es.collected_at desc limit ${LOOK_BACK}
    ) earlier
    join results r on r.sample_id = earlier.id and r.parameter_id = any(st.parameter_ids)
    where s.id = ${sampleId} and r.verified_at is not null and r.reason = ''
    order by r.parameter_id, earlier.collected_at desc, earlier.id desc`);
  return new Map(rows.map(({ id, ...previous }) => [id, previous]));
}
