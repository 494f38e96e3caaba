import type { AppliedRange, Flag, ResultChange } from '@pathlab/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bills } from './billing';
import { instant, labId, labRecord, ownLabOnly, refersTo, rowId } from './columns';
import { tests } from './tests';

/** One tube or container. */
export const samples = pgTable(
  'samples',
  {
    labId: labId(),
    id: rowId(),
    billId: uuid().notNull(),
    branchId: uuid().notNull(),
    barcode: text().notNull(),
    /** A pre-printed label that also finds this tube. */
    label: text(),
    specimen: text().notNull(),
    timing: text().notNull(),
    collectedAt: instant().notNull(),
    version: integer().notNull().default(1),
    /** Set once its last test has left the bill. */
    voidedAt: instant(),
    // Counts of parameters. A blank optional one is in none of them.
    total: integer().notNull(),
    filled: integer().notNull().default(0),
    verified: integer().notNull().default(0),
    /** 0 while a critical value awaits verification, else 1: a queue is one ascending index. */
    priority: smallint().notNull().default(1),
  },
  (t) => [
    ...labRecord(t),
    unique('samples_barcode').on(t.labId, t.barcode),
    uniqueIndex('samples_label')
      .on(t.labId, t.label)
      .where(sql`label is not null`),
    index('samples_by_bill').on(t.labId, t.billId),
    index('samples_to_enter')
      .on(t.labId, t.branchId, t.priority, t.collectedAt, t.id)
      .where(sql`filled < total`),
    index('samples_to_verify')
      .on(t.labId, t.branchId, t.priority, t.collectedAt, t.id)
      .where(sql`verified < filled`),
    refersTo('samples_bill', [t.labId, t.billId], bills),
  ],
);

/** A test on a tube, as it was when billed, so that later masters do not reshape its report. */
export const sampleTests = pgTable(
  'sample_tests',
  {
    labId: labId(),
    sampleId: uuid().notNull(),
    testId: uuid().notNull(),
    /** Its place among all the tests of the bill. */
    position: integer().notNull(),
    name: text().notNull(),
    department: text().notNull(),
    method: text().notNull(),
    parameterIds: uuid().array().notNull(),
    comment: text().notNull().default(''),
    /** When a verified result of it was last reopened. */
    amendedAt: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.labId, t.sampleId, t.testId] }),
    ownLabOnly(t.labId),
    refersTo('sample_tests_sample', [t.labId, t.sampleId], samples),
    refersTo('sample_tests_test', [t.labId, t.testId], tests),
  ],
);

/** What a verified value was judged and printed with. */
export interface FrozenParameter extends AppliedRange {
  name: string;
  unit: string;
}

const resultColumns = {
  labId: labId(),
  sampleId: uuid().notNull(),
  parameterId: uuid().notNull(),
  value: text().notNull(),
  /** Why it was not performed or not calculated. */
  reason: text().notNull(),
  flag: text().$type<Flag>().notNull(),
  enteredBy: uuid().notNull(),
  enteredAt: instant().notNull(),
  verifiedBy: uuid(),
  verifiedAt: instant(),
};

/** The present values. A blank parameter has no row. */
export const results = pgTable(
  'results',
  {
    ...resultColumns,
    markedAbnormal: boolean().notNull(),
    frozen: jsonb().$type<FrozenParameter>(),
    /** With `verifiedBy`, the row of `signatories` that it was signed as. */
    signatoryVersion: integer(),
  },
  (t) => [
    primaryKey({ columns: [t.labId, t.sampleId, t.parameterId] }),
    ownLabOnly(t.labId),
    refersTo('results_sample', [t.labId, t.sampleId], samples),
  ],
);

/** Each value as it stood when it was replaced, cleared, voided or reopened. */
export const resultHistory = pgTable(
  'result_history',
  {
    ...resultColumns,
    id: rowId(),
    change: text().$type<ResultChange>().notNull(),
    changeReason: text().notNull(),
    changedBy: uuid().notNull(),
    changedAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.labId, t.sampleId, t.parameterId, t.id] }),
    ownLabOnly(t.labId),
    refersTo('result_history_sample', [t.labId, t.sampleId], samples),
  ],
);
