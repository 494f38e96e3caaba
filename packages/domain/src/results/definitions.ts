import type { Age } from '../age';
import type { Flag } from './flags';
import type { FormulaName } from './formulas';

export const PARAMETER_KINDS = ['numeric', 'text'] as const;
export type ParameterKind = (typeof PARAMETER_KINDS)[number];

export const MAX_RESULT_LENGTH = 10_000;
export const MAX_PARAMETERS_PER_TEST = 100;

export interface ReferenceRange {
  /** Null fits everyone. */
  sex: 'M' | 'F' | null;
  /** From this age on. Null is from birth. */
  fromAge: Age | null;
  /** Until this age is reached. */
  belowAge: Age | null;
  /** The limits themselves are normal. */
  low: number | null;
  high: number | null;
  /** The critical limits themselves are critical. */
  criticalLow: number | null;
  criticalHigh: number | null;
  /** Shown in place of the limits, if given. */
  text: string;
}

export interface Preset {
  value: string;
  flag: Flag;
  aliases: string[];
}

export interface TextTemplate {
  name: string;
  text: string;
}

export interface ParameterDefinition {
  /** Unique within its test. */
  code: string;
  name: string;
  kind: ParameterKind;
  unit: string;
  ranges: ReferenceRange[];
  /** A number beyond these is more likely a slip than a result. */
  plausibleLow: number | null;
  plausibleHigh: number | null;
  presets: Preset[];
  /** Several presets may be chosen. */
  multiple: boolean;
  /** Paragraphs rather than one line. */
  long: boolean;
  /** The limits are dilutions: a high of 80 means 1:80. */
  titre: boolean;
  templates: TextTemplate[];
  /** Left blank, it neither holds the report back nor is printed. */
  optional: boolean;
  formula: FormulaName | null;
  /** Codes of typed parameters of the same test, in the order that the formula names them. */
  inputs: string[];
  /** One of the test's percentages that must total 100. */
  differential: boolean;
}

export interface TestDefinition {
  department: string;
  /** Tests on a bill share a tube when their specimen and timing are the same. */
  specimen: string;
  /** "Fasting", say. Blank for any time. */
  timing: string;
  method: string;
  /** Allows "Fill blanks with normal". */
  fillNormal: boolean;
  /** The lab's pathologist has yet to review the ranges. */
  needsReview: boolean;
  parameters: ParameterDefinition[];
}

export const RANGE_DEFAULTS: ReferenceRange = {
  sex: null,
  fromAge: null,
  belowAge: null,
  low: null,
  high: null,
  criticalLow: null,
  criticalHigh: null,
  text: '',
};

export const PARAMETER_DEFAULTS: Omit<ParameterDefinition, 'code' | 'name' | 'kind'> = {
  unit: '',
  ranges: [],
  plausibleLow: null,
  plausibleHigh: null,
  presets: [],
  multiple: false,
  long: false,
  titre: false,
  templates: [],
  optional: false,
  formula: null,
  inputs: [],
  differential: false,
};

/**
 * Whether a value entered under one definition means the same under the other. If not, samples
 * already billed must keep the old one: 5.5 mmol/L must never become 5.5 mg/dL.
 */
export const keepsMeaning = (before: ParameterDefinition, after: ParameterDefinition): boolean =>
  (['kind', 'unit', 'titre', 'optional', 'formula', 'inputs', 'differential'] as const).every(
    (field) => String(before[field]) === String(after[field]),
  );
