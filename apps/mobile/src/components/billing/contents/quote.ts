import type { PricedItem } from '@pathlab/contract';
import {
  lineOfItem,
  paise,
  priceBasket,
  type Basket,
  type BillLine,
  type Charge,
  type Outcome,
  type Paise,
} from '@pathlab/domain';
import { readDiscount, type Discounted, type TypedDiscount } from './typedDiscount';

/** Each line at the catalogue's price. One that has left the catalogue stays as it was. */
export const repriced = (lines: readonly BillLine[], catalog: readonly PricedItem[]): BillLine[] =>
  lines.map((line) => {
    const item = catalog.find(({ id }) => id === line.itemId);
    return item ? lineOfItem(item) : line;
  });

export const hasItem = (lines: readonly BillLine[], itemId: string): boolean =>
  lines.some((line) => line.itemId === itemId);

export const toggled = (lines: readonly BillLine[], line: BillLine): BillLine[] =>
  hasItem(lines, line.itemId)
    ? lines.filter(({ itemId }) => itemId !== line.itemId)
    : [...lines, line];

export interface Quote {
  basket: Basket;
  discounted: Outcome<Discounted>;
  /** What to show. It is undiscounted while the discount is refused. */
  charge: Charge;
  /** The net at the prices of when the items were chosen, which a restored draft may have outlived. */
  expectedNet: Paise | undefined;
}

/** What the chosen items come to today. In an edit, the lines in `saved` keep their prices. */
export function quoteOf(
  { chosen, discount }: { chosen: readonly BillLine[]; discount: TypedDiscount },
  catalog: readonly PricedItem[],
  saved: readonly BillLine[] = [],
): Quote {
  const basket = priceBasket(repriced(chosen, catalog), saved);
  const { gross } = basket;
  const discounted = readDiscount(discount, gross);
  const asChosen = readDiscount(discount, priceBasket(chosen, saved).gross);
  return {
    basket,
    discounted,
    charge: discounted.ok ? discounted.value : { gross, discount: paise(0), net: gross },
    expectedNet: asChosen.ok ? asChosen.value.net : undefined,
  };
}
