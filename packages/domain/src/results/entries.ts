import { accept, refuse, type Confirmation, type Outcome } from '../outcome';
import { matchKey } from '../typedText';
import { MAX_RESULT_LENGTH, type ParameterDefinition } from './definitions';
import type { Flag } from './flags';
import { parseNumber } from './numbers';
import { flagNumber, type AppliedRange } from './ranges';
import { readText } from './text';

export const NOT_PERFORMED = 'Not performed';
export const NOT_CALCULATED = 'Not calculated';

/** A parameter with the range that applies to one patient. */
export interface Parameter extends Omit<ParameterDefinition, 'ranges'>, AppliedRange {
  id: string;
}

/** What the user has typed for one parameter. */
export interface Entry {
  value: string;
  /** Goes with the value "Not performed". */
  reason?: string;
  /** Counts only for a value that the lab's ranges and presets cannot judge. */
  markedAbnormal?: boolean;
}

/** A value as it is stored. */
export interface Reading {
  value: string;
  reason: string;
  flag: Flag;
  markedAbnormal: boolean;
}

export const withoutValue = (value: string, reason: string): Reading => ({
  value,
  reason,
  flag: 'unassessed',
  markedAbnormal: false,
});

/** Whether to offer the switch that marks a value abnormal. */
export const mayMarkAbnormal = ({ flag, markedAbnormal, reason }: Reading): boolean =>
  markedAbnormal || (flag === 'unassessed' && reason === '');

function judge(parameter: Parameter, typed: string): Outcome<{ value: string; flag: Flag }> {
  if (parameter.kind === 'text') return accept(readText(parameter, typed));
  const number = parseNumber(typed);
  if (!number.ok) return number;
  const { comparator, digits } = number.value;
  return accept({ value: comparator + digits, flag: flagNumber(number.value, parameter) });
}

/** Parses and flags one entry. A blank one gives null. */
export function readEntry(parameter: Parameter, entry: Entry): Outcome<Reading | null> {
  const key = matchKey(entry.value);
  if (key === '') return accept(null);
  if (entry.value.length > MAX_RESULT_LENGTH) {
    return refuse('result_too_long', `Use at most ${MAX_RESULT_LENGTH} characters.`);
  }
  if (key === matchKey(NOT_PERFORMED)) {
    const reason = entry.reason?.trim();
    return reason
      ? accept(withoutValue(NOT_PERFORMED, reason))
      : refuse('reason_missing', 'Give the reason why it was not performed.');
  }
  const judged = judge(parameter, entry.value);
  if (!judged.ok) return judged;
  const { value, flag } = judged.value;
  const markedAbnormal = flag === 'unassessed' && entry.markedAbnormal === true;
  return accept({ value, reason: '', flag: markedAbnormal ? 'abnormal' : flag, markedAbnormal });
}

function isImplausible(parameter: Parameter, value: string): boolean {
  const parsed = parameter.kind === 'numeric' ? parseNumber(value) : null;
  if (!parsed?.ok) return false;
  const number = Number(parsed.value.digits);
  // Unless its limits say otherwise, nothing that a lab measures is negative.
  const floor = parameter.plausibleLow ?? ((parameter.refLow ?? 0) < 0 ? -Infinity : 0);
  return number < floor || number > (parameter.plausibleHigh ?? Infinity);
}

/** What to ask before a new value is saved, if anything. */
export function questionAbout(parameter: Parameter, { value, flag }: Reading): Confirmation | null {
  const stated = `${parameter.name} ${value} ${parameter.unit}`.trim();
  if (isImplausible(parameter, value)) {
    return {
      code: 'implausible_value',
      message: `${stated} is unlikely. Check the digits and the unit.`,
    };
  }
  return flag === 'critical'
    ? { code: 'critical_value', message: `${stated} is a critical value. Check it before saving.` }
    : null;
}
