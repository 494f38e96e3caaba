import { formatRupees, type BillBalance } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { KeyValue } from '@/components';

interface Props {
  balance: BillBalance;
  /** Money paid beyond the net is an advance only once the user has chosen to keep it. */
  extra?: 'Advance' | 'Surplus';
}

export function BalanceLines({ balance, extra = 'Advance' }: Props): ReactElement {
  const { paid, due, advance } = balance;
  return (
    <>
      <KeyValue testID="paid" label="Paid" value={formatRupees(paid)} />
      <KeyValue testID="due" label="Due" value={formatRupees(due)} strong={due > 0} />
      {advance > 0 && (
        <KeyValue testID="advance" label={extra} value={formatRupees(advance)} strong />
      )}
    </>
  );
}
