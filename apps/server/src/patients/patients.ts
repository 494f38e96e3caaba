import type { Patient, PatientDetails } from '@pathlab/contract';
import { ageInYears, birthDateOf, type Day } from '@pathlab/domain';
import { only } from '../db/queries';
import { patients } from '../db/schema';
import { allowed, type Context } from '../http/context';

export const patientColumns = {
  id: patients.id,
  name: patients.name,
  birthDate: patients.birthDate,
  sex: patients.sex,
  phone: patients.phone,
  version: patients.version,
};

export const toPatient = <Row extends Omit<Patient, 'ageYears'>>(
  row: Row,
  today: Day,
): Row & Patient => ({ ...row, ageYears: ageInYears(row.birthDate, today) });

/** Gives the new patient's id. */
export async function addPatient(ctx: Context, details: PatientDetails): Promise<string> {
  const { name, sex, phone } = details;
  const birthDate = allowed(birthDateOf(details, ctx.today, 'patient.'));
  const rows = await ctx.tx
    .insert(patients)
    .values({ name, sex, phone, birthDate })
    .returning({ id: patients.id });
  return only(rows).id;
}
