import type { BillPayment } from '@pathlab/contract';
import { PAYMENT_MODE_LABELS } from '@pathlab/domain';

/** "Cash payment", "UPI refund", "Advance from MN/26-27/000123". */
export function paymentTitle({
  kind,
  mode,
  amount,
  correctsId,
  otherBillNumber,
}: BillPayment): string {
  if (mode === null) return `Advance ${amount > 0 ? 'from' : 'moved to'} ${otherBillNumber}`;
  const label = PAYMENT_MODE_LABELS[mode];
  if (kind === 'reversal') return `${label} ${amount < 0 ? 'payment' : 'refund'} reversed`;
  return `${label} ${kind === 'refund' ? 'refund' : 'payment'}${correctsId ? ', as corrected' : ''}`;
}

/** "Ref 482913 · card ending 4242". Empty for cash. */
export const paymentReference = ({ ref, cardLast4 }: BillPayment): string =>
  [ref && `Ref ${ref}`, cardLast4 && `card ending ${cardLast4}`].filter(Boolean).join(' · ');
