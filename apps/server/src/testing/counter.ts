import type { Bill, LabApi } from '@pathlab/contract';
import type { Day, PaymentMode } from '@pathlab/domain';
import { randomInt } from 'node:crypto';
import { itemIdsOf } from './billing';
import type { TestUser } from './testServer';

interface Line {
  mode: PaymentMode;
  amount: number;
  ref?: string;
}

export const rs = (rupees: number): number => Math.round(rupees * 100);

const freshReference = (): string => String(randomInt(1e11, 1e12));

export const cash = (rupees: number): Line => ({ mode: 'cash', amount: rs(rupees) });
export const upi = (rupees: number, ref = freshReference()): Line => ({
  mode: 'upi',
  amount: rs(rupees),
  ref,
});
export const card = (rupees: number, ref = freshReference()): Line => ({
  ...upi(rupees, ref),
  mode: 'card',
});

type BillWrite =
  'addPayments' | 'applyAdvance' | 'refundAdvance' | 'correctPayment' | 'editBill' | 'cancelBill';
type BodyOf<Name extends BillWrite> = Omit<Parameters<LabApi[Name]>[0]['body'], 'version'>;

/** Sends a write about `bill`, at the version that it has. */
export function writeBill<Name extends BillWrite>(
  { api }: TestUser,
  name: Name,
  { id, version }: Bill,
  body: BodyOf<Name>,
  writeKey?: string,
): Promise<Bill> {
  const send = api[name] as (request: unknown, options: unknown) => Promise<Bill>;
  return send({ params: { id }, body: { version, ...body } }, { writeKey });
}

export async function editItems(
  user: TestUser,
  bill: Bill,
  codes: string[],
  body: Partial<BodyOf<'editBill'>> = {},
): Promise<Bill> {
  return writeBill(user, 'editBill', bill, { itemIds: await itemIdsOf(user, codes), ...body });
}

export const reload = ({ api }: TestUser, { id }: Bill): Promise<Bill> =>
  api.getBill({ params: { id } });

export const oneDay = (
  { branchId }: TestUser,
  day: Day,
): { branchId: string; from: Day; to: Day } => ({ branchId, from: day, to: day });

/** For `rejects.toMatchObject`. */
export const refusal = (code: string, field?: string): object => ({
  status: 422,
  body: { code, ...(field && { field }) },
});

export const question = (...confirm: string[]): object => ({
  status: 422,
  body: { code: 'needs_confirmation', confirm },
});
