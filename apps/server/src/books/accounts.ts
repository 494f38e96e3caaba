import { ACCOUNT_LABELS, FIXED_ACCOUNTS, supplierAccount, type Account } from '@pathlab/domain';
import type { Tx } from '../db/database';
import { suppliers } from '../db/schema';

/** Every account's name: the fixed accounts, then one for each supplier. */
export async function readAccountNames(tx: Tx): Promise<Map<Account, string>> {
  const named = await tx
    .select({ id: suppliers.id, name: suppliers.name })
    .from(suppliers)
    .orderBy(suppliers.name, suppliers.id);
  return new Map([
    ...FIXED_ACCOUNTS.map((account) => [account, ACCOUNT_LABELS[account]] as const),
    ...named.map(({ id, name }) => [supplierAccount(id), name] as const),
  ]);
}
