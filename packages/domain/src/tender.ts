// What the counter shows a payer. None of it is recorded.
import { paise, plainRupees, type Paise } from './money';

/** What to record and what to hand back when `tendered` is offered against `due`. */
export function cashChange(due: Paise, tendered: Paise): { amount: Paise; change: Paise } {
  const amount = paise(Math.min(due, tendered));
  return { amount, change: paise(tendered - amount) };
}

/** The round sums above `due` that a payer is likely to hand over, smallest first. */
export function likelyTenders(due: Paise): Paise[] {
  const roundedUp = [50_00, 100_00, 200_00, 500_00].map((note) => Math.ceil(due / note) * note);
  return [...new Set(roundedUp)]
    .filter((sum) => sum > due)
    .sort((a, b) => a - b)
    .map(paise);
}

/** What a UPI QR holds. It names no patient or test. */
export function upiLink(request: {
  upiId: string;
  payeeName: string;
  amount: Paise;
  billNumber?: string;
}): string {
  // Some UPI apps do not decode an escaped @ in the payee's address.
  const payee = encodeURIComponent(request.upiId).replace('%40', '@');
  const name = encodeURIComponent(request.payeeName);
  const note = request.billNumber ? `&tn=${encodeURIComponent(request.billNumber)}` : '';
  return `upi://pay?pa=${payee}&pn=${name}&am=${plainRupees(request.amount, 'always')}&cu=INR${note}`;
}
