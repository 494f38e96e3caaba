import { LineBreaker } from 'linebreak';
import { splitIntoRuns, type Run } from './fonts';

export type Doc = PDFKit.PDFDocument;

export interface TextStyle {
  size: number;
  color: string;
  bold?: boolean;
}

export interface Line {
  runs: (Run & { width: number })[];
  width: number;
}

const graphemes = new Intl.Segmenter();

// PDFKit accepts a font that fontkit has already parsed, though its typings do not say so.
const useFont = (doc: Doc, run: Run, style: TextStyle): Doc =>
  doc.font(run.font as unknown as Uint8Array, style.size);

export function setLine(doc: Doc, text: string, style: TextStyle): Line {
  const runs = splitIntoRuns(text, style.bold ?? false).map((run) => ({
    ...run,
    width: useFont(doc, run, style).widthOfString(run.text),
  }));
  return { runs, width: runs.reduce((total, run) => total + run.width, 0) };
}

/** Breaks text at its own line breaks, then between words, and inside a word only if it must. */
export function wrap(doc: Doc, text: string, style: TextStyle, width: number): Line[] {
  const widthOf = (piece: string): number => setLine(doc, piece, style).width;
  const lines: string[] = [];
  for (const paragraph of text.replaceAll('\t', '    ').split(/\r\n|[\n\r\u2028\u2029]/)) {
    let line = '';
    let used = 0;
    for (const { substring: word } of new LineBreaker(paragraph)) {
      const wordWidth = widthOf(word);
      const tooLong = wordWidth > width && widthOf(word.trimEnd()) > width;
      const pieces = tooLong ? Array.from(graphemes.segment(word), (s) => s.segment) : [word];
      for (const piece of pieces) {
        const advance = tooLong ? widthOf(piece) : wordWidth;
        // The space after a word may hang over the edge.
        if (line !== '' && used + advance > width && used + widthOf(piece.trimEnd()) > width) {
          lines.push(line);
          [line, used] = ['', 0];
        }
        line += piece;
        used += advance;
      }
    }
    lines.push(line);
  }
  return lines.map((line) => setLine(doc, line.trimEnd(), style));
}

export function drawLine(
  doc: Doc,
  line: Line,
  style: TextStyle,
  x: number,
  baseline: number,
): void {
  if (line.width === 0) return;
  doc.fillColor(style.color);
  for (const run of line.runs) {
    // Shaping reorders the glyphs, so the letters as typed are kept for search and copying.
    if (run.indian) doc.markContent('Span', { actual: run.text });
    useFont(doc, run, style).text(run.text, x, baseline, {
      baseline: 'alphabetic',
      lineBreak: false,
    });
    if (run.indian) doc.endMarkedContent();
    x += run.width;
  }
}
