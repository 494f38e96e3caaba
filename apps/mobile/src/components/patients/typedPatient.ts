import { patientDetails, type Patient, type PatientDetails } from '@pathlab/contract';
import {
  ageOn,
  birthDateFromAge,
  birthDateOf,
  describePatient,
  formatPhone,
  phoneFragment,
  type AgeUnit,
  type Day,
  type Refusal,
  type Sex,
} from '@pathlab/domain';
import { joinParts } from '@/lib/wording';

export interface TypedPatient {
  name: string;
  age: string;
  ageUnit: AgeUnit;
  sex: Sex | null;
  phone: string;
}

/** A new patient, started from the search that did not find them. */
export function patientFromSearch(search: string): TypedPatient {
  const typed = search.trim();
  const isPhone = phoneFragment(typed) !== null;
  const [name, phone] = isPhone ? ['', typed] : [typed, ''];
  return { name, phone, age: '', ageUnit: 'year', sex: null };
}

export function typedFromPatient(
  { name, birthDate, sex, phone }: Patient,
  today: Day,
): TypedPatient {
  const { count, unit } = ageOn(birthDate, today);
  return { name, sex, phone: formatPhone(phone), age: String(count), ageUnit: unit };
}

function readAge({ age, ageUnit }: TypedPatient, today: Day): { birthDate?: Day; error?: string } {
  const text = age.trim();
  if (!/^\d{0,4}$/.test(text)) {
    return { error: 'Enter a whole number. For a baby, choose months or days.' };
  }
  const born = birthDateOf(
    text === ''
      ? {}
      : { birthDate: birthDateFromAge({ count: Number(text), unit: ageUnit }, today) },
    today,
  );
  return born.ok ? { birthDate: born.value } : { error: born.refusal.message };
}

/** The details to send, or what is wrong with each field. */
export function readPatient(
  typed: TypedPatient,
  today: Day,
): { details?: PatientDetails; refusals: Refusal[] } {
  const { birthDate, error } = readAge(typed, today);
  const parsed = patientDetails.safeParse({ ...typed, birthDate });
  const refusals: Refusal[] = (parsed.error?.issues ?? []).map(({ code, message, path }) => ({
    code,
    message,
    field: path.join('.'),
  }));
  if (!error) return { details: parsed.data, refusals };
  return { refusals: [...refusals, { code: 'age_invalid', message: error, field: 'age' }] };
}

/** "42 years · Female · 98765 43210". */
export const patientLine = (
  patient: Pick<Patient, 'birthDate' | 'sex' | 'phone'>,
  today: Day,
): string => joinParts(describePatient(patient, today), formatPhone(patient.phone));
