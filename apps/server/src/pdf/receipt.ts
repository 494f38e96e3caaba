import {
  band,
  carrying,
  gap,
  kept,
  note,
  row,
  ruledRow,
  type Cell,
  type Span,
  type Strip,
} from './strips';
import { STYLES, WIDTH } from './styles';
import type { Doc } from './text';
import type { ReceiptView } from './views';

type Column = [head: string, span: Span];

const AMOUNT: Span = { x: WIDTH - 98, width: 92, align: 'right' };
const TOTAL_LABEL: Span = { x: 200, width: AMOUNT.x - 206, align: 'right' };

const ITEM_COLUMNS: Column[] = [
  ['No.', { x: 6, width: 24 }],
  ['Test', { x: 34, width: AMOUNT.x - 40 }],
  ['Amount', AMOUNT],
];

const PAYMENT_COLUMNS: Column[] = [
  ['Date', { x: 6, width: 96 }],
  ['Payment', { x: 106, width: 104 }],
  ['Reference', { x: 214, width: 104 }],
  ['Taken by', { x: 324, width: 90 }],
  ['Amount', AMOUNT],
];

function table(doc: Doc, columns: Column[], rows: string[][]): Strip[] {
  const heads = band(
    doc,
    columns.map(([head, span]) => [head, span, STYLES.columnHead]),
  );
  const body = rows.flatMap((texts) =>
    ruledRow(
      doc,
      columns.map(([, span], index): Cell => [texts[index] ?? '', span, STYLES.body]),
    ),
  );
  return [...heads, ...carrying(heads, body)];
}

export function receiptBody(doc: Doc, view: ReceiptView): Strip[] {
  const items = view.items.map(({ name, price }, index) => [String(index + 1), name, price]);
  const payments = view.payments.map((p) => [p.at, p.what, p.reference, p.takenBy, p.amount]);
  const totals = view.totals.flatMap(({ label, amount, strong }) => {
    const cells: Cell[] = [
      [label, TOTAL_LABEL, strong ? STYLES.strong : STYLES.soft],
      [amount, AMOUNT, strong ? STYLES.strong : STYLES.body],
    ];
    return row(doc, cells, 1.5);
  });
  return [
    ...table(doc, ITEM_COLUMNS, items),
    ...kept(gap(5), ...totals),
    { height: 12 },
    ...(payments.length > 0 ? table(doc, PAYMENT_COLUMNS, payments) : []),
    gap(8),
    ...view.notes.flatMap((fact) => note(doc, fact)),
  ];
}
