import Big from 'big.js';
import type { Sex } from '../age';
import type { Day, Instant } from '../labDay';
import { accept, type Confirmation, type Outcome, type Refusal } from '../outcome';
import {
  NOT_CALCULATED,
  NOT_PERFORMED,
  questionAbout,
  readEntry,
  withoutValue,
  type Entry,
  type Parameter,
  type Reading,
} from './entries';
import { calculate, type FormulaName } from './formulas';
import { splitComparator } from './numbers';
import { countProgress, type Progress } from './progress';
import { flagNumber, subjectAt, type Subject } from './ranges';

export interface WorksheetParameter extends Parameter {
  result: (Reading & { verifiedAt: Instant | null }) | null;
}

export interface WorksheetTest {
  id: string;
  fillNormal: boolean;
  parameters: WorksheetParameter[];
}

/** A sample as the server has it. The API's sample fits this shape. */
export interface Worksheet {
  patient: { birthDate: Day; sex: Sex };
  collectedAt: Instant;
  tests: WorksheetTest[];
}

/** Unsaved input, by parameter id. A parameter that is left out keeps its saved value. */
export type Entries = Readonly<Record<string, Entry | undefined>>;

export interface EvaluatedRow {
  parameter: WorksheetParameter;
  /** What saving would store. Null when blank or refused. */
  reading: Reading | null;
  refusal: Refusal | null;
  /** It differs from what is saved. */
  changed: boolean;
  /** Set for a changed value that is critical or implausible. */
  question: Confirmation | null;
}

export interface Evaluation {
  /** By parameter id, in the order of the form. */
  rows: Map<string, EvaluatedRow>;
  /** By test id: why its differential count cannot be verified. */
  notices: Map<string, string>;
  progress: Progress;
}

export const isVerified = ({ result }: WorksheetParameter): boolean => Boolean(result?.verifiedAt);

const sameReading = (a: Reading | null, b: Reading | null): boolean =>
  a?.value === b?.value && a?.reason === b?.reason && a?.markedAbnormal === b?.markedAbnormal;

function toRow(parameter: WorksheetParameter, outcome: Outcome<Reading | null>): EvaluatedRow {
  if (!outcome.ok) {
    return { parameter, reading: null, refusal: outcome.refusal, changed: true, question: null };
  }
  const reading = outcome.value;
  const isNew = reading !== null && reading.value !== parameter.result?.value;
  return {
    parameter,
    reading,
    refusal: null,
    changed: !sameReading(reading, parameter.result),
    question: isNew ? questionAbout(parameter, reading) : null,
  };
}

function readTyped(parameter: WorksheetParameter, entry?: Entry): Outcome<Reading | null> {
  const { result } = parameter;
  if (!entry) {
    // A saved value is judged afresh, as the patient or the range may have been corrected.
    const again = result && readEntry(parameter, result);
    return accept(
      result && again?.ok && again.value ? { ...again.value, value: result.value } : result,
    );
  }
  const kept = entry.value === result?.value ? result : null;
  return readEntry(parameter, {
    value: entry.value,
    reason: entry.reason ?? kept?.reason,
    markedAbnormal: entry.markedAbnormal ?? kept?.markedAbnormal,
  });
}

const isPlain = ({ value }: Reading): boolean =>
  value !== NOT_PERFORMED && splitComparator(value)[0] === '';

function derive(
  parameter: Parameter,
  formula: FormulaName,
  inputs: (EvaluatedRow | undefined)[],
  { sex, age }: Subject,
): Reading | null {
  const filled = inputs.flatMap((row) =>
    row?.reading ? { ...row.reading, name: row.parameter.name } : [],
  );
  if (filled.length < inputs.length) return null;
  const vague = filled.find((input) => !isPlain(input));
  if (vague) {
    const why = vague.value === NOT_PERFORMED ? 'was not performed' : 'is not an exact number';
    return withoutValue(NOT_CALCULATED, `${vague.name} ${why}`);
  }
  const answer = calculate(
    formula,
    filled.map(({ value }) => value),
    { sex, years: age.year },
  );
  if ('reason' in answer) return withoutValue(NOT_CALCULATED, answer.reason);
  const flag = flagNumber({ comparator: '', digits: answer.value }, parameter);
  return { value: answer.value, reason: '', flag, markedAbnormal: false };
}

const LOCKED: Refusal = {
  code: 'result_locked',
  message: 'This result is verified and locked. A pathologist can reopen it on the desktop.',
};
const CALCULATED: Refusal = {
  code: 'result_calculated',
  message: 'This value is calculated. Change its inputs instead.',
};

function evaluateTest(
  { parameters }: WorksheetTest,
  entries: Entries,
  subject: Subject,
): EvaluatedRow[] {
  const typed = new Map<string, EvaluatedRow>();
  const rowOf = (parameter: WorksheetParameter): EvaluatedRow => {
    const { id, formula, inputs, result } = parameter;
    const entry = entries[id];
    if (isVerified(parameter)) {
      const attempt = entry && toRow(parameter, readTyped(parameter, entry));
      const repeats = !attempt?.changed || (formula !== null && entry?.value === result?.value);
      return { ...toRow(parameter, accept(result)), refusal: repeats ? null : LOCKED };
    }
    if (formula === null) return toRow(parameter, readTyped(parameter, entry));
    const reading = derive(
      parameter,
      formula,
      inputs.map((code) => typed.get(code)),
      subject,
    );
    // A client that sends every row back may repeat a calculated value, but not set it.
    const repeats = [undefined, '', result?.value, reading?.value].includes(entry?.value);
    return { ...toRow(parameter, accept(reading)), refusal: repeats ? null : CALCULATED };
  };
  for (const parameter of parameters) {
    if (parameter.formula === null) typed.set(parameter.code, rowOf(parameter));
  }
  return parameters.map((parameter) => typed.get(parameter.code) ?? rowOf(parameter));
}

function differentialNotice(rows: EvaluatedRow[]): string | null {
  const parts = rows.flatMap(({ parameter, reading }) =>
    parameter.differential && reading && reading.value !== NOT_PERFORMED ? reading : [],
  );
  if (parts.length === 0) return null;
  if (!parts.every(isPlain)) return 'The differential count needs exact numbers, without < or >.';
  const total = parts.reduce((sum, { value }) => sum.plus(value), Big(0));
  return total.eq(100)
    ? null
    : `The differential count totals ${total.toFixed()}. It must total 100 to be verified.`;
}

/** Everything that follows from a sample and the user's input, for the form and for the server. */
export function evaluateSample(sheet: Worksheet, entries: Entries = {}): Evaluation {
  const subject = subjectAt(sheet.patient, sheet.collectedAt);
  const rows = new Map<string, EvaluatedRow>();
  const notices = new Map<string, string>();
  for (const test of sheet.tests) {
    const evaluated = evaluateTest(test, entries, subject);
    for (const row of evaluated) rows.set(row.parameter.id, row);
    const notice = differentialNotice(evaluated);
    if (notice) notices.set(test.id, notice);
  }
  const progress = countProgress(
    [...rows.values()].map(({ parameter, reading }) => ({
      optional: parameter.optional,
      filled: reading !== null,
      verified: isVerified(parameter),
    })),
  );
  return { rows, notices, progress };
}

/** The entries that "Fill blanks with normal" adds: each blank's first normal preset. */
export function fillBlanksWithNormal(test: WorksheetTest, entries: Entries): Record<string, Entry> {
  if (!test.fillNormal) return {};
  return Object.fromEntries(
    test.parameters.flatMap(({ id, result, presets, optional }) => {
      const blank = ((entries[id] ?? result)?.value ?? '').trim() === '';
      const normal = presets.find(({ flag }) => flag === 'normal');
      return blank && normal && !optional ? [[id, { value: normal.value }]] : [];
    }),
  );
}
