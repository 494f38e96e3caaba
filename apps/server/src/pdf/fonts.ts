import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { assetPath, runsFromSource } from '../assets';
import { fontFile, INDIAN_SCRIPTS } from './fontFiles';

/** A stretch of text that one font can draw. */
export interface Run {
  text: string;
  font: Font;
  /** Set in an Indian script, whose glyphs are taller and reordered. */
  indian: boolean;
}

const LATIN = '';
const SYMBOLS = 'Math';
const UNKNOWN_CHARACTER = '\ufffd';

const SCRIPT_TESTS = INDIAN_SCRIPTS.map(
  (script) => [script, new RegExp(`\\p{Script=${script}}`, 'u')] as const,
);
// Joiners, combining marks and the danda belong to no one script, so they follow their neighbour.
const FOLLOWS_NEIGHBOUR = /[\p{Script=Inherited}\u0964\u0965]/u;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}]/u;
const PLAIN_ASCII = /^[ -~]*$/;

const opened = new Map<string, Font>();

/** Parsing a font costs more than drawing a report, so each is opened once, when first needed. */
export function fontOf(family: string, bold: boolean): Font {
  const key = `${family}${bold}`;
  let font = opened.get(key);
  if (!font) {
    const { file } = fontFile(family, bold);
    const path = runsFromSource
      ? createRequire(import.meta.url).resolve(file)
      : assetPath(`fonts/${file}`);
    font = create(readFileSync(path)) as Font;
    opened.set(key, font);
  }
  return font;
}

function familyFor(character: string, previous: string, bold: boolean): string | undefined {
  const script = SCRIPT_TESTS.find(([, test]) => test.test(character))?.[0];
  const neighbour = FOLLOWS_NEIGHBOUR.test(character) ? previous : LATIN;
  return [script ?? neighbour, LATIN, SYMBOLS].find((family) =>
    fontOf(family, bold).hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

/** PDFKit has no font fallback, so text is split by the font that has its glyphs. */
export function splitIntoRuns(text: string, bold: boolean): Run[] {
  if (PLAIN_ASCII.test(text)) return [{ text, font: fontOf(LATIN, bold), indian: false }];
  const runs: Run[] = [];
  let family = LATIN;
  for (const character of text) {
    const found = familyFor(character, family, bold);
    if (found === undefined && INVISIBLE.test(character)) continue;
    family = found ?? LATIN;
    const font = fontOf(family, bold);
    const drawn = found === undefined ? UNKNOWN_CHARACTER : character;
    const last = runs.at(-1);
    if (last?.font === font) last.text += drawn;
    else runs.push({ text: drawn, font, indian: INDIAN_SCRIPTS.includes(family) });
  }
  return runs;
}
