import type { BillSummary } from '@pathlab/contract';
import { BILL_STATUS_LABELS, type BillStatus } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components';
import type { Tone } from '@/theme';

const TONES: Record<BillStatus, Tone> = { unpaid: 'red', partial: 'amber', settled: 'green' };

export function BillBadge({
  bill,
}: {
  bill: Pick<BillSummary, 'status' | 'cancelledAt'>;
}): ReactElement {
  if (bill.cancelledAt) return <Badge label="Cancelled" />;
  return <Badge label={BILL_STATUS_LABELS[bill.status]} tone={TONES[bill.status]} />;
}
