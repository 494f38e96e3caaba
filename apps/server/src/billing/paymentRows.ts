import type { BillPayment } from '@pathlab/contract';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { reusable, type Tx } from '../db/database';
import { payments } from '../db/schema';

export const nameOfUser = (userId: SQLWrapper): SQL<string> =>
  sql`(select display_name from users where users.id = ${userId})`;

export const isCorrected = sql<boolean>`(
  select count(*) > 0 from payments reversal
  where reversal.kind = 'reversal' and reversal.corrects_id = payments.id)`;

/** A receipt, or the reversal of one. Any other row with a mode is a refund or its reversal. */
export const isMoneyIn = sql`(kind = 'receipt' or (kind = 'reversal' and amount < 0))`;

export const paymentColumns = {
  id: payments.id,
  billId: payments.billId,
  kind: payments.kind,
  amount: payments.amount,
  mode: payments.mode,
  ref: payments.ref,
  cardLast4: payments.cardLast4,
  day: payments.day,
  at: payments.at,
  userId: payments.userId,
  userName: nameOfUser(sql`payments.user_id`),
  collectorId: payments.collectorId,
  correctsId: payments.correctsId,
  reason: payments.reason,
  corrected: isCorrected,
  otherBillId: payments.otherBillId,
  otherBillNumber: sql<string | null>`(
    select number from bills other where other.id = payments.other_bill_id)`,
};

export type PaymentRow = BillPayment & { collectorId: string };

const billsPayments = reusable((db) =>
  db
    .select(paymentColumns)
    .from(payments)
    .where(eq(payments.billId, sql.placeholder('billId')))
    .orderBy(payments.at, payments.id),
);

export const paymentsOfBill = (tx: Tx, billId: string): Promise<PaymentRow[]> =>
  billsPayments(tx, { billId });
