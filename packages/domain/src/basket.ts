import { ITEM_KINDS, type ItemKind } from './catalog';
import { sumPaise, type Paise } from './money';
import type { Confirmation } from './outcome';

/** An item at the price that a bill charges for it. Once saved, it no longer follows the catalogue. */
export interface BillLine {
  itemId: string;
  name: string;
  kind: ItemKind;
  price: Paise;
  /** A client's bill, but the client has no rate for this item. */
  walkinFallback: boolean;
  testIds: string[];
}

export interface Basket {
  /** What is charged. */
  lines: BillLine[];
  /** What was chosen but is not charged, since a panel or package holds all of it. */
  covered: { line: BillLine; by: BillLine }[];
  /** Each test once. */
  testIds: string[];
  gross: Paise;
  questions: Confirmation[];
}

export const lineOfItem = (item: Omit<BillLine, 'itemId'> & { id: string }): BillLine => ({
  itemId: item.id,
  name: item.name,
  kind: item.kind,
  price: item.price,
  walkinFallback: item.walkinFallback,
  testIds: item.testIds,
});

type Contents = Pick<BillLine, 'kind' | 'testIds'>;

const breadth = ({ kind }: Contents): number => ITEM_KINDS.indexOf(kind);

/** The broadest panel or package among `lines` that holds every test of `item`. */
export const coveringLine = (item: Contents, lines: readonly BillLine[]): BillLine | undefined =>
  lines
    .filter(
      (line) =>
        breadth(line) > breadth(item) &&
        item.testIds.length > 0 &&
        item.testIds.every((id) => line.testIds.includes(id)),
    )
    .sort((a, b) => breadth(b) - breadth(a))[0];

function overlapQuestions(lines: BillLine[], isNew: (line: BillLine) => boolean): Confirmation[] {
  const overlapping = lines.filter((line) =>
    lines.some(
      (other) =>
        other !== line &&
        (isNew(line) || isNew(other)) &&
        other.testIds.some((id) => line.testIds.includes(id)),
    ),
  );
  if (overlapping.length === 0) return [];
  const names = overlapping.map(({ name }) => name).join(' and ');
  const message = `${names} share tests. Charge each in full? A shared test is run once.`;
  return [{ code: 'items_overlap', message }];
}

/** Prices the chosen items. In an edit, a line in `saved` keeps its name, price and tests. */
export function priceBasket(chosen: readonly BillLine[], saved: readonly BillLine[] = []): Basket {
  const kept = new Map(saved.map((line) => [line.itemId, line]));
  const distinct = [
    ...new Map(chosen.map((line) => [line.itemId, kept.get(line.itemId) ?? line])).values(),
  ];
  const lines: BillLine[] = [];
  const covered: Basket['covered'] = [];
  for (const line of distinct) {
    const by = coveringLine(line, distinct);
    if (by) covered.push({ line, by });
    else lines.push(line);
  }
  return {
    lines,
    covered,
    testIds: [...new Set(lines.flatMap(({ testIds }) => testIds))],
    gross: sumPaise(lines.map(({ price }) => price)),
    questions: overlapQuestions(lines, ({ itemId }) => !kept.has(itemId)),
  };
}
