import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { birthDateFromAge, type Sex } from './age';
import { unitsBetween, type Day } from './labDay';
import { accept, refuse, type Confirmation, type Outcome } from './outcome';
import { matchKey, tidyLine } from './typedText';

export const MAX_AGE_YEARS = 125;

/** An Indian number as its ten digits, any other with its country code, and none as ''. */
export function normalisePhone(typed: string): Outcome<string> {
  const text = tidyLine(typed);
  if (text === '') return accept('');
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'IN', extract: false });
  const indian = phone?.country === 'IN';
  if (!phone?.isValid() || (indian && phone.nationalNumber.length !== 10)) {
    return refuse('phone_invalid', 'Enter 10 digits, or a foreign number with its + code.');
  }
  return accept(indian ? phone.nationalNumber : phone.number);
}

/** The digits to look for when search text is a phone number or part of one, otherwise null. */
export function phoneFragment(typed: string): string | null {
  const text = tidyLine(typed);
  if (!/^[\d ()+-]+$/.test(text)) return null;
  const whole = normalisePhone(text);
  const number = whole.ok ? whole.value : text.replace(/^(?:\+91|0(?=[1-9]\d{4}))/, '');
  return number.replace(/\D/g, '');
}

/** "98765 43210". */
export const formatPhone = (phone: string): string => phone.replace(/^(\d{5})(\d{5})$/, '$1 $2');

export const ageInYears = (birthDate: Day, today: Day): number =>
  unitsBetween(birthDate, today, 'year');

/** The birth date to keep. A given date wins over an age in years. */
export function birthDateOf(
  { birthDate, ageYears }: { birthDate?: Day; ageYears?: number },
  today: Day,
  fieldPrefix = '',
): Outcome<Day> {
  const field = fieldPrefix + (birthDate === undefined ? 'ageYears' : 'birthDate');
  const born =
    birthDate ??
    (ageYears === undefined ? null : birthDateFromAge({ count: ageYears, unit: 'year' }, today));
  if (born === null) return refuse('age_missing', "Enter the patient's age.", field);
  if (born > today) return refuse('born_in_future', 'The birth date is in the future.', field);
  return ageInYears(born, today) > MAX_AGE_YEARS
    ? refuse('age_too_great', `An age is at most ${MAX_AGE_YEARS} years.`, field)
    : accept(born);
}

const nameKey = (name: string): string => matchKey(name).replace(/[.'’]/g, '');

/** The known patient to offer in place of a new one. Both phones are normalised. */
export const findSamePatient = <Known extends { name: string; phone: string }>(
  typed: { name: string; phone: string },
  known: readonly Known[],
): Known | undefined =>
  known.find(
    ({ name, phone }) =>
      phone !== '' && phone === typed.phone && nameKey(name) === nameKey(typed.name),
  );

interface PrintedPatient {
  name: string;
  birthDate: Day;
  sex: Sex;
}

/** What correcting a patient does to their reports. `signed` is whether any result is verified. */
export function correctionEffects(
  before: PrintedPatient,
  after: PrintedPatient,
  signed: boolean,
): { reportsChanged: boolean; questions: Confirmation[] } {
  const rangesMove = before.sex !== after.sex || before.birthDate !== after.birthDate;
  const message =
    'This patient has verified results, whose ranges and flags stay those for the earlier age and sex. Ask the pathologist to check them before a report goes out.';
  return {
    reportsChanged: rangesMove || before.name !== after.name,
    questions: rangesMove && signed ? [{ code: 'verified_flags_stay', message }] : [],
  };
}
