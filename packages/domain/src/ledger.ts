import type { Day } from './labDay';
import type { Paise, PaymentMode } from './money';

export const FIXED_ACCOUNTS = [
  'cash',
  'bank',
  'receivables',
  'sales',
  'purchases',
  'expenses',
  'opening',
] as const;
export type FixedAccount = (typeof FIXED_ACCOUNTS)[number];
export type Account = FixedAccount | `supplier:${string}`;

export const accountForMode = (mode: PaymentMode): FixedAccount =>
  mode === 'cash' ? 'cash' : 'bank';

export const VOUCHER_KINDS = [
  'sale',
  'billEdit',
  'receipt',
  'refund',
  'correction',
  'purchase',
  'supplierPayment',
  'supplierReversal',
  'expense',
  'contra',
  'opening',
] as const;
export type VoucherKind = (typeof VOUCHER_KINDS)[number];

/** One debit and one credit of the same amount, so it always balances. A negative swaps them. */
export interface Voucher {
  kind: VoucherKind;
  day: Day;
  debit: Account;
  credit: Account;
  amount: Paise;
  narration: string;
}
