import Big from 'big.js';
import { financialYear, type Day } from './labDay';
import { formatRupees, paise, type Paise } from './money';
import { accept, refuse, type Confirmation, type Outcome } from './outcome';

export const DISCOUNT_KINDS = ['amount', 'percent'] as const;

/** As it was entered, so that a percentage stays a percentage when the items change. */
export interface DiscountRule {
  kind: (typeof DISCOUNT_KINDS)[number];
  /** Paise, or a percentage with up to two decimals. */
  value: number;
  /** Adds the net's odd paise to the discount. */
  roundOff?: boolean;
}

export const NO_DISCOUNT: DiscountRule = { kind: 'amount', value: 0 };

const DISCOUNT_FIELD = 'discount.value';

function checkPercent(value: number): Outcome<number> {
  if (value < 0 || value > 100) {
    return refuse('percent_out_of_range', 'A percentage is between 0 and 100.', DISCOUNT_FIELD);
  }
  return Big(value).round(2).eq(value)
    ? accept(value)
    : refuse('percent_too_fine', 'A percentage has at most two decimals.', DISCOUNT_FIELD);
}

/** Reads "15", "12.5" or "10 %". */
export function parsePercent(typed: string): Outcome<number> {
  const text = typed.trim().replace(/\s*%$/, '');
  return /^-?(?:\d+\.?\d*|\.\d+)$/.test(text)
    ? checkPercent(Number(text))
    : refuse('percent_malformed', 'Enter a percentage, such as 10 or 12.5.', DISCOUNT_FIELD);
}

function discountOn(gross: Paise, { kind, value }: DiscountRule): Outcome<Paise> {
  if (kind === 'percent') {
    const percent = checkPercent(value);
    if (!percent.ok) return percent;
    return accept(paise(Big(gross).times(value).div(100).round(0, Big.roundHalfUp).toNumber()));
  }
  if (!Number.isSafeInteger(value) || value < 0) {
    return refuse('discount_invalid', 'A discount is whole paise, 0 or more.', DISCOUNT_FIELD);
  }
  if (value > gross) {
    const [off, total] = [formatRupees(paise(value)), formatRupees(gross)];
    const message = `The ${off} discount is more than the ${total} total. Enter it again.`;
    return refuse('discount_exceeds_gross', message, DISCOUNT_FIELD);
  }
  return accept(paise(value));
}

export interface Charge {
  gross: Paise;
  discount: Paise;
  net: Paise;
}

export const NO_CHARGE: Charge = { gross: paise(0), discount: paise(0), net: paise(0) };

/** What "Round off" would take from a net. */
export const oddPaise = (net: Paise): Paise => paise(net % 100);

export function applyDiscount(gross: Paise, rule: DiscountRule = NO_DISCOUNT): Outcome<Charge> {
  const off = discountOn(gross, rule);
  if (!off.ok) return off;
  const discount = paise(off.value + (rule.roundOff ? oddPaise(paise(gross - off.value)) : 0));
  return accept({ gross, discount, net: paise(gross - discount) });
}

export const BILL_STATUSES = ['unpaid', 'partial', 'settled'] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];

export const BILL_STATUS_LABELS: Record<BillStatus, string> = {
  unpaid: 'Unpaid',
  partial: 'Partial',
  settled: 'Settled',
};

export interface BillBalance {
  paid: Paise;
  due: Paise;
  advance: Paise;
  status: BillStatus;
}

export function billBalance(net: Paise, paid: Paise): BillBalance {
  const due = paise(Math.max(0, net - paid));
  const status = due === 0 ? 'settled' : paid === 0 ? 'unpaid' : 'partial';
  return { paid, due, advance: paise(Math.max(0, paid - net)), status };
}

/** Prices may have changed since the user last saw the total. */
export function changedTotalQuestions(expected: Paise | undefined, net: Paise): Confirmation[] {
  if (expected === undefined || expected === net) return [];
  const message = `Prices have changed: the total was ${formatRupees(expected)} and is now ${formatRupees(net)}. Save at the new total?`;
  return [{ code: 'total_changed', message }];
}

/** "MN/26-27/000123". */
export const billNumber = (branchCode: string, day: Day, serial: number): string =>
  `${branchCode}/${financialYear(day)}/${String(serial).padStart(6, '0')}`;

export const DEFAULT_REFERRER = 'Self';
