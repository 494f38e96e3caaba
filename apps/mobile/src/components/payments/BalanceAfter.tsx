import { billBalance, formatRupees, type Paise } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components';

/** Where the bill will stand once `paying` is recorded against `due`. */
export function BalanceAfter({ due, paying }: { due: Paise; paying: Paise }): ReactElement {
  const after = billBalance(due, paying);
  if (after.due > 0) return <Badge tone="amber" label={`${formatRupees(after.due)} stays due`} />;
  if (after.advance > 0) {
    return <Badge tone="blue" label={`${formatRupees(after.advance)} extra, as advance`} />;
  }
  return <Badge tone="green" icon="checkmark" label="Settles the bill" />;
}
