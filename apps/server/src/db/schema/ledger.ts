import type { Account, VoucherKind } from '@pathlab/domain';
import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, labId, money, ownLabOnly, refersTo } from './columns';
import { branches } from './labs';

/** Two rows for each voucher: its debit and its credit. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    labId: labId(),
    branchId: uuid().notNull(),
    day: date().notNull(),
    /** Counts vouchers within a branch and financial year. */
    serial: integer().notNull(),
    account: text().$type<Account>().notNull(),
    otherAccount: text().$type<Account>().notNull(),
    kind: text().$type<VoucherKind>().notNull(),
    debit: money().notNull(),
    credit: money().notNull(),
    narration: text().notNull(),
    billId: uuid(),
    at: instant().notNull(),
    userId: uuid().notNull(),
  },
  (t) => [
    primaryKey({
      name: 'ledger_entries_pk',
      columns: [t.labId, t.branchId, t.day, t.serial, t.account],
    }),
    index('ledger_entries_by_account').on(t.labId, t.branchId, t.account, t.day, t.serial),
    ownLabOnly(t.labId),
    refersTo('ledger_entries_branch', [t.labId, t.branchId], branches),
  ],
);

/** Each account's movements by day, kept by a trigger, so a balance need not sum all entries. */
export const accountDays = pgTable(
  'account_days',
  {
    labId: labId(),
    branchId: uuid().notNull(),
    account: text().$type<Account>().notNull(),
    day: date().notNull(),
    debit: money().notNull(),
    credit: money().notNull(),
  },
  (t) => [primaryKey({ columns: [t.labId, t.branchId, t.account, t.day] }), ownLabOnly(t.labId)],
);
