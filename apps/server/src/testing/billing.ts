import type { ApiRequest, Bill } from '@pathlab/contract';
import type { TestUser } from './testServer';

/** The catalogue's ids for codes such as `CBC`. */
export async function itemIdsOf({ api }: TestUser, codes: string[]): Promise<string[]> {
  const { items } = await api.getCatalog({ query: {} });
  return codes.map((code) => {
    const item = items.find((each) => each.code === code);
    if (!item) throw new Error(`The catalogue has no ${code}`);
    return item.id;
  });
}

/** Bills `codes` to a new woman of 34 in the user's first branch, unless `body` says otherwise. */
export async function billPatient(
  user: TestUser,
  codes: string[],
  body: Partial<ApiRequest<'createBill'>['body']> = {},
): Promise<Bill> {
  return user.api.createBill({
    body: {
      branchId: user.branchId,
      itemIds: await itemIdsOf(user, codes),
      patient: body.patientId ? undefined : { name: 'Asha Verma', ageYears: 34, sex: 'F' },
      ...body,
    },
  });
}
