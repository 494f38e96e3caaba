import type { Day } from './labDay';
import { accountForMode, checkEntry, type Account, type Voucher } from './ledger';
import { paise, type Paise, type PaymentMode } from './money';
import { accept, refuse, type Outcome } from './outcome';

export const SUPPLIER_KINDS = ['supplier', 'motherLab'] as const;
export type SupplierKind = (typeof SUPPLIER_KINDS)[number];

export const SUPPLIER_ENTRY_KINDS = ['purchase', 'payment'] as const;
export type SupplierEntryKind = (typeof SUPPLIER_ENTRY_KINDS)[number];

export interface SupplierEntry {
  kind: SupplierEntryKind;
  /** Negative on a reversal. */
  amount: Paise;
  /** Only a payment has one. */
  mode: PaymentMode | null;
  date: Day;
  note: string;
}

interface SupplierSums {
  openingBalance: Paise;
  purchases: Paise;
  payments: Paise;
}

interface NamedSupplier {
  id: string;
  name: string;
}

export const supplierAccount = (supplierId: string): Account => `supplier:${supplierId}`;

/** Negative when the lab has paid ahead. */
export const supplierOutstanding = (sums: SupplierSums): Paise =>
  paise(sums.openingBalance + sums.purchases - sums.payments);

/** How much more the lab owes after an entry. */
export const owedChange = ({ kind, amount }: Pick<SupplierEntry, 'kind' | 'amount'>): Paise =>
  paise(kind === 'purchase' ? amount : -amount);

export function sumsAfter(
  before: SupplierSums,
  { kind, amount }: SupplierEntry,
): SupplierSums & { outstanding: Paise } {
  const sums = {
    openingBalance: before.openingBalance,
    purchases: paise(before.purchases + (kind === 'purchase' ? amount : 0)),
    payments: paise(before.payments + (kind === 'payment' ? amount : 0)),
  };
  return { ...sums, outstanding: supplierOutstanding(sums) };
}

export function checkSupplierEntry(entry: SupplierEntry, today: Day): Outcome<SupplierEntry> {
  const checked = checkEntry(entry, today);
  if (!checked.ok) return checked;
  if (entry.kind === 'purchase') return accept({ ...entry, mode: null });
  return entry.mode === null
    ? refuse('mode_missing', 'Choose how it was paid: cash, UPI or card.', 'mode')
    : accept(entry);
}

/** The entry that undoes a mistaken one. It is dated today, so that past days stay as closed. */
export function reverseSupplierEntry(
  mistake: SupplierEntry & { reversed: boolean },
  reason: string,
  today: Day,
): Outcome<SupplierEntry> {
  if (mistake.amount < 0) {
    return refuse('is_reversal', 'A reversal cannot be reversed. Add the entry again.');
  }
  if (mistake.reversed) return refuse('already_reversed', 'This entry is already reversed.');
  const { kind, mode } = mistake;
  return accept({ kind, mode, amount: paise(-mistake.amount), date: today, note: reason });
}

export function supplierEntryVoucher(supplier: NamedSupplier, entry: SupplierEntry): Voucher {
  const account = supplierAccount(supplier.id);
  const posting: Pick<Voucher, 'kind' | 'debit' | 'credit'> =
    entry.mode === null
      ? { kind: 'purchase', debit: 'purchases', credit: account }
      : { kind: 'supplierPayment', debit: account, credit: accountForMode(entry.mode) };
  return {
    ...posting,
    kind: entry.amount < 0 ? 'supplierReversal' : posting.kind,
    day: entry.date,
    amount: entry.amount,
    narration: entry.note ? `${supplier.name}: ${entry.note}` : supplier.name,
  };
}

/** Posts a new opening balance, or the difference when it is corrected. */
export const supplierOpeningVoucher = (
  supplier: NamedSupplier,
  change: Paise,
  today: Day,
): Voucher => ({
  kind: 'opening',
  day: today,
  debit: 'opening',
  credit: supplierAccount(supplier.id),
  amount: change,
  narration: supplier.name,
});
