import { formatRupees, type BillBalance } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { KeyValue } from '@/components';

export function BalanceLines({ balance }: { balance: BillBalance }): ReactElement {
  const { paid, due, advance } = balance;
  return (
    <>
      <KeyValue testID="paid" label="Paid" value={formatRupees(paid)} />
      <KeyValue testID="due" label="Due" value={formatRupees(due)} strong={due > 0} />
      {advance > 0 && (
        <KeyValue testID="advance" label="Advance" value={formatRupees(advance)} strong />
      )}
    </>
  );
}
