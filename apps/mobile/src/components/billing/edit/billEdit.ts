import type { ApiRequest, Bill, PricedItem } from '@pathlab/contract';
import { accept, DEFAULT_REFERRER, type BillLine, type Outcome } from '@pathlab/domain';
import { readSurplus, UNDECIDED, type TypedSurplus } from '@/components/payments/surplus';
import { hasItem, quoteOf, toggled, type Quote } from '../contents/quote';
import { typedFromRule, type TypedDiscount } from '../contents/typedDiscount';

/** Only what the user changed, so that after a conflict it does not undo someone else's edit. */
export interface BillEdit extends TypedSurplus {
  version: number;
  added: BillLine[];
  removed: BillLine[];
  discount: TypedDiscount | null;
  referrer: string | null;
}

export const startEdit = ({ version }: Bill): BillEdit => ({
  version,
  added: [],
  removed: [],
  discount: null,
  referrer: null,
  ...UNDECIDED,
});

export interface EditedBill {
  chosen: BillLine[];
  discount: TypedDiscount;
  referrer: string;
  quote: Quote;
}

export function applyEdit(edit: BillEdit, bill: Bill, catalog: readonly PricedItem[]): EditedBill {
  const kept = bill.items.filter(({ itemId }) => !hasItem(edit.removed, itemId));
  const chosen = [...kept, ...edit.added.filter(({ itemId }) => !hasItem(bill.items, itemId))];
  const discount = edit.discount ?? typedFromRule(bill.discountRule);
  return {
    chosen,
    discount,
    referrer: edit.referrer ?? (bill.referrer === DEFAULT_REFERRER ? '' : bill.referrer),
    quote: quoteOf({ chosen, discount }, catalog, bill.items),
  };
}

export const toggleItem = (edit: BillEdit, bill: Bill, line: BillLine): Partial<BillEdit> =>
  hasItem(bill.items, line.itemId)
    ? { removed: toggled(edit.removed, line) }
    : { added: toggled(edit.added, line) };

/** The request, or the refusal that the server would give it. */
export function readEdit(
  edit: BillEdit,
  bill: Bill,
  { basket, discounted, expectedNet }: Quote,
): Outcome<ApiRequest<'editBill'>['body']> {
  if (!discounted.ok) return discounted;
  const surplus = readSurplus(edit, bill, discounted.value.net);
  if (!surplus.ok) return surplus;
  return accept({
    version: edit.version,
    itemIds: basket.lines.map(({ itemId }) => itemId),
    discount: edit.discount ? discounted.value.rule : undefined,
    referrer: edit.referrer ?? undefined,
    expectedNet,
    surplus: surplus.value,
  });
}

/** The user's side of a conflict. */
export const describeEdit = ({ added, removed, discount, referrer }: BillEdit): string =>
  [
    ...added.map(({ name }) => `Add ${name}`),
    ...removed.map(({ name }) => `Remove ${name}`),
    discount && 'Change the discount',
    referrer !== null && 'Change the referrer',
  ]
    .filter(Boolean)
    .join('\n') || 'No changes yet';
