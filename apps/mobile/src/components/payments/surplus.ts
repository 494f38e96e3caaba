import type { Bill } from '@pathlab/contract';
import {
  accept,
  billBalance,
  formatRupees,
  heldByMode,
  PAYMENT_MODE_LABELS,
  PAYMENT_MODES,
  planSurplus,
  type Outcome,
  type Paise,
  type PaymentLine,
  type SurplusChoice,
} from '@pathlab/domain';
import { planPayments, type TypedPayment } from './typedPayments';

export const SURPLUS_REFUNDS = 'surplus.refunds';

/** What happens to money paid beyond a bill's new total. Nothing is chosen beforehand. */
export interface TypedSurplus {
  action: SurplusChoice['action'] | null;
  lines: TypedPayment[] | null;
}

export const UNDECIDED: TypedSurplus = { action: null, lines: null };

type SurplusRequest = { action: SurplusChoice['action']; refunds?: PaymentLine[] } | undefined;

/** The choice to send with an edit or a cancellation that leaves the bill at `net`. */
export function readSurplus(
  { action, lines }: TypedSurplus,
  { paid, payments }: Bill,
  net: Paise,
): Outcome<SurplusRequest> {
  const surplus = billBalance(net, paid).advance;
  if (surplus === 0) return accept(undefined);
  const refunds = planPayments(action === 'refund' ? lines : [], surplus, SURPLUS_REFUNDS, (read) =>
    planSurplus(action ? { action, refunds: read } : undefined, { net, payments }),
  );
  return refunds.ok ? accept(action ? { action, refunds: refunds.value } : undefined) : refunds;
}

/** "Paid so far: Cash ₹400 + Card ₹100", to guide the mode of a refund. */
export function describeHeld({ payments }: Bill): string {
  const held = PAYMENT_MODES.filter((mode) => heldByMode(payments, mode) > 0).map(
    (mode) => `${PAYMENT_MODE_LABELS[mode]} ${formatRupees(heldByMode(payments, mode))}`,
  );
  return `Paid so far: ${held.join(' + ') || 'advance'}`;
}
