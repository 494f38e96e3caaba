import type { KnownPatient } from '@pathlab/contract';
import { findSamePatient, normalisePhone } from '@pathlab/domain';
import { callApi, useRead } from '@/services';
import type { TypedPatient } from './typedPatient';

function phoneOf(typed: TypedPatient | null): string {
  const phone = normalisePhone(typed?.phone ?? '');
  return phone.ok ? phone.value : '';
}

/** Everyone already known on a new patient's phone number. */
export function usePatientsOnPhone(typed: TypedPatient): KnownPatient[] {
  const phone = phoneOf(typed);
  const found = useRead('listPatients', { query: { q: phone } }, { enabled: phone !== '' });
  return found.data?.items.filter((patient) => phone !== '' && patient.phone === phone) ?? [];
}

/** The known patient with this name and phone. Offline, or with no phone, nobody is found. */
export async function findKnownPatient(typed: TypedPatient): Promise<KnownPatient | undefined> {
  const phone = phoneOf(typed);
  if (phone === '') return undefined;
  const found = await callApi('listPatients', { query: { q: phone } }).catch(() => undefined);
  return findSamePatient({ name: typed.name, phone }, found?.items ?? []);
}
