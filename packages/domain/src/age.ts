import { shiftDay, unitsBetween, type Day } from './labDay';

export const SEXES = ['M', 'F', 'O'] as const;
export type Sex = (typeof SEXES)[number];

export const SEX_LABELS: Record<Sex, string> = { M: 'Male', F: 'Female', O: 'Other' };

export const AGE_UNITS = ['year', 'month', 'day'] as const;
export type AgeUnit = (typeof AGE_UNITS)[number];

export interface Age {
  count: number;
  unit: AgeUnit;
}

/** Until this age a child's age is told in months. */
const INFANT_YEARS = 2;

/** How long before its bill a sample may have been collected. */
export const MAX_DAYS_BEFORE_BILL = 30;

/** Someone who says "18" was also 18 when their sample was collected, so the birthday goes before that. */
export function birthDateFromAge({ count, unit }: Age, today: Day): Day {
  const inYears = unit === 'year' && count >= INFANT_YEARS;
  return shiftDay(inYears ? shiftDay(today, -MAX_DAYS_BEFORE_BILL) : today, -count, unit);
}

/** Days under a month, months under two years, then years. */
export function ageOn(birthDate: Day, day: Day): Age {
  const months = unitsBetween(birthDate, day, 'month');
  if (months >= INFANT_YEARS * 12) return { count: Math.floor(months / 12), unit: 'year' };
  if (months >= 1) return { count: months, unit: 'month' };
  return { count: Math.max(0, unitsBetween(birthDate, day, 'day')), unit: 'day' };
}

export const formatAge = ({ count, unit }: Age): string =>
  `${count} ${unit}${count === 1 ? '' : 's'}`;

/** "42 years · Female", as of `day`. */
export const describePatient = (patient: { birthDate: Day; sex: Sex }, day: Day): string =>
  `${formatAge(ageOn(patient.birthDate, day))} · ${SEX_LABELS[patient.sex]}`;
