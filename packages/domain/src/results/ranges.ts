import type { AgeUnit, Sex } from '../age';
import { labDay, unitsBetween, type Day, type Instant } from '../labDay';
import type { ParameterDefinition, ReferenceRange } from './definitions';
import type { Flag } from './flags';
import type { TypedNumber } from './numbers';

/** The patient as they were when the sample was taken. */
export interface Subject {
  sex: Sex;
  age: Record<AgeUnit, number>;
}

export function subjectAt(patient: { birthDate: Day; sex: Sex }, collectedAt: Instant): Subject {
  const day = labDay(collectedAt);
  // A corrected age can put the birth after the collection.
  const since = (unit: AgeUnit): number => Math.max(0, unitsBetween(patient.birthDate, day, unit));
  const month = since('month');
  return { sex: patient.sex, age: { day: since('day'), month, year: Math.floor(month / 12) } };
}

export interface AppliedRange {
  refLow: number | null;
  refHigh: number | null;
  /** The range in words, ready to show. */
  refText: string;
  criticalLow: number | null;
  criticalHigh: number | null;
}

export const NO_RANGE = 'No range set';

const fits = ({ sex, fromAge, belowAge }: ReferenceRange, subject: Subject): boolean =>
  (sex === null || sex === subject.sex) &&
  (fromAge === null || subject.age[fromAge.unit] >= fromAge.count) &&
  (belowAge === null || subject.age[belowAge.unit] < belowAge.count);

function describeRange(definition: ParameterDefinition, range?: ReferenceRange): string {
  const { low = null, high = null, text } = range ?? {};
  const show = (limit: number): string => `${definition.titre ? '1:' : ''}${limit}`;
  if (text) return text;
  if (low !== null && high !== null) return `${show(low)}${low < 0 ? ' to ' : '–'}${show(high)}`;
  if (high !== null) return `Up to ${show(high)}`;
  if (low !== null) return `${show(low)} or more`;
  if (definition.kind === 'numeric' || definition.ranges.length > 0) return NO_RANGE;
  const normal = definition.presets.filter(({ flag }) => flag === 'normal');
  return normal.map(({ value }) => value).join(' / ');
}

export function rangeFor(definition: ParameterDefinition, subject: Subject): AppliedRange {
  const range = definition.ranges.find((candidate) => fits(candidate, subject));
  return {
    refLow: range?.low ?? null,
    refHigh: range?.high ?? null,
    refText: describeRange(definition, range),
    criticalLow: range?.criticalLow ?? null,
    criticalHigh: range?.criticalHigh ?? null,
  };
}

/** A span that was seen, such as 4-6 cells, is out of range if either end is. */
export function flagSpan(least: number, most: number, range: AppliedRange): Flag {
  const { refLow, refHigh, criticalLow, criticalHigh } = range;
  if (least <= (criticalLow ?? -Infinity) || most >= (criticalHigh ?? Infinity)) return 'critical';
  if (most > (refHigh ?? Infinity)) return 'high';
  if (least < (refLow ?? -Infinity)) return 'low';
  return refLow === null && refHigh === null ? 'unassessed' : 'normal';
}

/** "<5" gets a flag only if every value that it could stand for is on the same side of the range. */
export function flagNumber({ comparator, digits }: TypedNumber, range: AppliedRange): Flag {
  const number = Number(digits);
  if (comparator === '') return flagSpan(number, number, range);
  const { refLow, refHigh, criticalLow, criticalHigh } = range;
  const strict = !comparator.endsWith('=');
  if (comparator.startsWith('<')) {
    if (number <= (criticalLow ?? -Infinity)) return 'critical';
    if (refLow !== null && (number < refLow || (strict && number === refLow))) return 'low';
    const reachesBottom = refLow === 0 || (refLow === null && refHigh !== null);
    return reachesBottom && number <= (refHigh ?? Infinity) ? 'normal' : 'unassessed';
  }
  if (number >= (criticalHigh ?? Infinity)) return 'critical';
  if (refHigh !== null && (number > refHigh || (strict && number === refHigh))) return 'high';
  return refHigh === null && refLow !== null && number >= refLow ? 'normal' : 'unassessed';
}
