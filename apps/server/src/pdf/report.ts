import {
  band,
  carrying,
  FULL,
  gap,
  INSET,
  kept,
  note,
  row,
  ruledRow,
  type Cell,
  type Span,
  type Strip,
} from './strips';
import { MARGIN, STYLES, WIDTH } from './styles';
import { wrap, type Doc } from './text';
import type { ReportView, ResultRow, Signatory, TestSection } from './views';

const NAME: Span = { x: 6, width: 168 };
const VALUE: Span = { x: 182, width: 96 };
const FLAG: Span = { x: 284, width: 58 };
const UNIT: Span = { x: 346, width: 68 };
const RANGE: Span = { x: 420, width: WIDTH - 424 };
const WIDE_VALUE: Span = { x: VALUE.x, width: WIDTH - VALUE.x - 6 };
const PARAGRAPH: Span = { x: 18, width: WIDTH - 24 };

// Longer text gets the page's width, and shorter text sits beside its name.
const PARAGRAPH_CHARACTERS = 240;
const SIGNATURE = { width: 120, height: 36 };
const SIGNATORIES_IN_A_ROW = 3;

function resultRow(doc: Doc, result: ResultRow): Strip[] {
  const { value, flag, unit, range } = result;
  const plainStyle = result.remark ? STYLES.soft : STYLES.body;
  const style = flag ? STYLES.flagged : plainStyle;
  const name: Cell = [result.name, NAME, STYLES.body];
  const beside: Cell[] = [
    [flag, FLAG, STYLES.flagged],
    [unit, UNIT, STYLES.soft],
    [range, RANGE, STYLES.soft],
  ];
  if (value.length <= PARAGRAPH_CHARACTERS) {
    if (!flag && !unit && !range) return ruledRow(doc, [name, [value, WIDE_VALUE, style]]);
    if (wrap(doc, value, style, VALUE.width).length <= 3) {
      return ruledRow(doc, [name, [value, VALUE, style], ...beside]);
    }
  }
  return [
    ...kept(...row(doc, [name, ...beside], 2.2)),
    ...carrying(
      row(doc, [[`${result.name} (continued)`, INSET, STYLES.soft]], 2.2),
      ruledRow(doc, [[value, PARAGRAPH, plainStyle]]),
    ),
  ];
}

function testSection(doc: Doc, test: TestSection): Strip[] {
  const title = (text: string): Strip[] => [gap(5), ...row(doc, [[text, INSET, STYLES.strong]])];
  const details = test.details ? row(doc, [[test.details, INSET, STYLES.small]]) : [];
  return [
    ...kept(...title(test.name), ...details, gap(2)),
    ...carrying(title(`${test.name} (continued)`), [
      ...test.rows.flatMap((result) => resultRow(doc, result)),
      ...test.notes.flatMap((fact) => note(doc, fact)),
    ]),
  ];
}

function signatureRow(doc: Doc, signatories: Signatory[]): Strip[] {
  const width = WIDTH / SIGNATORIES_IN_A_ROW;
  const placed = signatories.map((signatory, index) => {
    const span: Span = { x: WIDTH - (index + 1) * width + 8, width: width - 8, align: 'right' };
    return { ...signatory, span };
  });
  const line = (cell: (signatory: (typeof placed)[number]) => Cell): Strip[] =>
    row(doc, placed.map(cell));
  const images: Strip = {
    height: signatories.some(({ signature }) => signature) ? SIGNATURE.height + 2 : 0,
    draw(top) {
      for (const { signature, span } of placed) {
        if (!signature) continue;
        doc.image(Buffer.from(signature), MARGIN + span.x + span.width - SIGNATURE.width, top, {
          fit: [SIGNATURE.width, SIGNATURE.height],
          align: 'right',
          valign: 'bottom',
        });
      }
    },
  };
  return [
    gap(12),
    ...line(({ span }) => ['Verified by', span, STYLES.small]),
    images,
    ...line(({ name, span }) => [name, span, STYLES.strong]),
    ...line(({ credentials, span }) => [credentials.join('\n'), span, STYLES.small]),
  ];
}

function ending(doc: Doc, signatories: Signatory[]): Strip[] {
  const strips: Strip[] = [];
  for (let start = 0; start < signatories.length; start += SIGNATORIES_IN_A_ROW) {
    strips.push(...signatureRow(doc, signatories.slice(start, start + SIGNATORIES_IN_A_ROW)));
  }
  const end = row(doc, [['End of report', { ...FULL, align: 'center' }, STYLES.columnHead]]);
  return kept(...strips, gap(8), ...end);
}

export function reportBody(doc: Doc, view: ReportView): Strip[] {
  const columnHeads = band(doc, [
    ['Test', NAME, STYLES.columnHead],
    ['Result', VALUE, STYLES.columnHead],
    ['Flag', FLAG, STYLES.columnHead],
    ['Unit', UNIT, STYLES.columnHead],
    ['Reference range', RANGE, STYLES.columnHead],
  ]);
  const results = view.departments.flatMap(({ name, tests }) => [
    ...kept(gap(9), ...row(doc, [[name.toUpperCase(), INSET, STYLES.section]])),
    ...tests.flatMap((test) => testSection(doc, test)),
  ]);
  // A signature alone on a page could be attached to anything, so it takes the last line along.
  return [
    ...columnHeads,
    ...carrying(columnHeads, [...results.slice(0, -1), ...kept(...results.slice(-1))]),
    ...ending(doc, view.signatories),
  ];
}
