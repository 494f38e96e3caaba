import type { PaymentMode, ResultStage, Sex } from '@pathlab/domain';
import { date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { clients } from './catalog';
import { instant, labId, labRecord, money, refersTo, rowId } from './columns';
import { branches, users } from './labs';

export const patients = pgTable(
  'patients',
  {
    labId: labId(),
    id: rowId(),
    name: text().notNull(),
    birthDate: date().notNull(),
    sex: text().$type<Sex>().notNull(),
    phone: text().notNull().default(''),
    version: integer().notNull().default(1),
  },
  labRecord,
);

export const bills = pgTable(
  'bills',
  {
    labId: labId(),
    id: rowId(),
    number: text().notNull(),
    branchId: uuid().notNull(),
    patientId: uuid().notNull(),
    clientId: uuid(),
    referrer: text().notNull(),
    day: date().notNull(),
    createdAt: instant().notNull(),
    createdBy: uuid().notNull(),
    gross: money().notNull(),
    discount: money().notNull(),
    net: money().notNull(),
    paid: money().notNull(),
    due: money().notNull(),
    advance: money().notNull(),
    status: text().$type<'unpaid' | 'partial' | 'settled'>().notNull(),
    /** Distinct tests, after opening panels and packages. */
    testCount: integer().notNull(),
    cancelledAt: instant(),
    version: integer().notNull().default(1),
    // The report's progress changes without raising the bill's version.
    resultStage: text().$type<ResultStage>().notNull().default('pending'),
    reportRevision: integer().notNull().default(0),
    sentRevision: integer(),
  },
  (t) => [
    ...labRecord(t),
    unique('bills_number').on(t.labId, t.number),
    index('bills_by_day').on(t.labId, t.branchId, t.day, t.id),
    index('bills_by_patient').on(t.labId, t.patientId, t.day),
    refersTo('bills_branch', [t.labId, t.branchId], branches),
    refersTo('bills_patient', [t.labId, t.patientId], patients),
    refersTo('bills_client', [t.labId, t.clientId], clients),
    refersTo('bills_creator', [t.labId, t.createdBy], users),
  ],
);

export const payments = pgTable(
  'payments',
  {
    labId: labId(),
    id: rowId(),
    billId: uuid().notNull(),
    branchId: uuid().notNull(),
    kind: text().$type<'receipt' | 'refund' | 'reversal' | 'transfer'>().notNull(),
    /** Signed: a bill's `paid` is the sum of its rows. */
    amount: money().notNull(),
    /** Null on a transfer, which stays out of collections. */
    mode: text().$type<PaymentMode>(),
    ref: text().notNull().default(''),
    /** The day on which it counts. A correction counts on the original's day. */
    day: date().notNull(),
    at: instant().notNull(),
    userId: uuid().notNull(),
  },
  (t) => [
    ...labRecord(t),
    index('payments_by_bill').on(t.labId, t.billId),
    index('payments_by_day').on(t.labId, t.branchId, t.day, t.mode, t.amount),
    refersTo('payments_bill', [t.labId, t.billId], bills),
    refersTo('payments_branch', [t.labId, t.branchId], branches),
    refersTo('payments_user', [t.labId, t.userId], users),
  ],
);
