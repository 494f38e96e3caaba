import type { SupplierTransaction } from '@pathlab/contract';
import {
  formatRupees,
  paise,
  PAYMENT_MODE_LABELS,
  type Paise,
  type SupplierKind,
} from '@pathlab/domain';

export const KIND_NOUNS: Record<SupplierKind, string> = {
  supplier: 'supplier',
  motherLab: 'mother lab',
};

/** A balance without a sign: "₹800", or "₹200 paid ahead". */
export const describeOwed = (balance: Paise): string =>
  balance < 0 ? `${formatRupees(paise(-balance))} paid ahead` : formatRupees(balance);

/** "Purchase", "UPI payment", "Reversal of purchase". */
export function entryTitle({ kind, mode, amount }: SupplierTransaction): string {
  if (amount < 0) return `Reversal of ${kind}`;
  return mode ? `${PAYMENT_MODE_LABELS[mode]} payment` : 'Purchase';
}
