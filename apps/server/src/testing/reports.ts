import type { Bill } from '@pathlab/contract';
import { billPatient } from './billing';
import { fillSample, verifySample, type ValuesByCode } from './results';
import type { TestUser } from './testServer';

/** A free bill for one test, wholly verified: normal values, but for those given. */
export async function verifiedBill(
  user: TestUser,
  code: string,
  values: ValuesByCode = {},
  body: Parameters<typeof billPatient>[2] = {},
): Promise<Bill> {
  const bill = await billPatient(user, [code], {
    discount: { kind: 'percent', value: 100 },
    ...body,
  });
  await fillSample(user, bill.samples[0]!, values);
  await verifySample(user, bill.samples[0]!);
  return bill;
}
