import Big from 'big.js';
import type { Sex } from '../age';

export const FORMULA_NAMES = [
  'ldl',
  'vldl',
  'nonHdl',
  'globulin',
  'agRatio',
  'indirectBilirubin',
  'ratio',
  'eag',
  'egfr',
] as const;
export type FormulaName = (typeof FORMULA_NAMES)[number];

export interface FormulaSubject {
  sex: Sex;
  years: number;
}

interface Formula {
  inputs: string[];
  /** The unit that its constants and rounding assume, or `same` if the inputs need only agree. */
  unit: 'mg/dL' | '%' | 'same' | 'any';
  decimals: number;
  /** A string is the reason why there is no answer. */
  apply(subject: FormulaSubject, ...inputs: Big[]): Big | string;
}

const FRIEDEWALD_LIMIT = 400;
const TOO_LIPAEMIC = `Triglycerides are above ${FRIEDEWALD_LIMIT} mg/dL`;
const ZERO_DIVISOR = 'The divisor is zero';

const divide = (top: Big, bottom: Big): Big | string =>
  bottom.eq(0) ? ZERO_DIVISOR : top.div(bottom);

const CKD_EPI = {
  F: { kappa: 0.7, alpha: -0.241, factor: 1.012 },
  M: { kappa: 0.9, alpha: -0.302, factor: 1 },
};

/** CKD-EPI 2021. Its fractional powers have no exact decimal, so this one uses floats. */
function estimateGfr({ sex, years }: FormulaSubject, creatinine: Big): Big | string {
  if (years < 18) return 'The equation is for ages 18 and over';
  if (sex === 'O') return 'The equation is defined for male or female sex';
  if (creatinine.eq(0)) return ZERO_DIVISOR;
  const { kappa, alpha, factor } = CKD_EPI[sex];
  const ratio = creatinine.toNumber() / kappa;
  return Big(142 * ratio ** (ratio < 1 ? alpha : -1.2) * 0.9938 ** years * factor);
}

export const FORMULAS: Record<FormulaName, Formula> = {
  ldl: {
    inputs: ['total cholesterol', 'HDL', 'triglycerides'],
    unit: 'mg/dL',
    decimals: 0,
    apply: (_, total, hdl, tg) =>
      tg.gt(FRIEDEWALD_LIMIT) ? TOO_LIPAEMIC : total.minus(hdl).minus(tg.div(5)),
  },
  vldl: {
    inputs: ['triglycerides'],
    unit: 'mg/dL',
    decimals: 0,
    apply: (_, tg) => (tg.gt(FRIEDEWALD_LIMIT) ? TOO_LIPAEMIC : tg.div(5)),
  },
  nonHdl: {
    inputs: ['total cholesterol', 'HDL'],
    unit: 'mg/dL',
    decimals: 0,
    apply: (_, total, hdl) => total.minus(hdl),
  },
  globulin: {
    inputs: ['total protein', 'albumin'],
    unit: 'same',
    decimals: 1,
    apply: (_, protein, albumin) => protein.minus(albumin),
  },
  agRatio: {
    inputs: ['total protein', 'albumin'],
    unit: 'same',
    decimals: 1,
    apply: (_, protein, albumin) => divide(albumin, protein.minus(albumin)),
  },
  indirectBilirubin: {
    inputs: ['total bilirubin', 'direct bilirubin'],
    unit: 'same',
    decimals: 1,
    apply: (_, total, direct) => total.minus(direct),
  },
  ratio: {
    inputs: ['numerator', 'denominator'],
    unit: 'any',
    decimals: 1,
    apply: (_, top, bottom) => divide(top, bottom),
  },
  eag: {
    inputs: ['HbA1c'],
    unit: '%',
    decimals: 0,
    apply: (_, hba1c) => hba1c.times('28.7').minus('46.7'),
  },
  egfr: { inputs: ['creatinine'], unit: 'mg/dL', decimals: 0, apply: estimateGfr },
};

/** The answer, rounded half up once, or why there is none. `inputs` are plain decimals. */
export function calculate(
  name: FormulaName,
  inputs: string[],
  subject: FormulaSubject,
): { value: string } | { reason: string } {
  const numbers = inputs.map((input) => Big(input));
  if (numbers.some((number) => number.lt(0))) return { reason: 'An input is negative' };
  const { apply, decimals } = FORMULAS[name];
  const answer = apply(subject, ...numbers);
  if (typeof answer === 'string') return { reason: answer };
  if (answer.lt(0)) return { reason: 'The answer is negative' };
  return { value: answer.toFixed(decimals, Big.roundHalfUp) };
}
