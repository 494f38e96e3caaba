import { formatRupees, paise, type Book, type Paise } from '@pathlab/domain';

/** Debits less credits. The Ledger writes it as Dr or Cr, and the money books with a sign. */
export function describeBalance(book: Book, balance: Paise): string {
  if (book !== 'ledger' || balance === 0) return formatRupees(balance);
  return `${formatRupees(paise(Math.abs(balance)))} ${balance > 0 ? 'Dr' : 'Cr'}`;
}
