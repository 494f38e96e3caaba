import type { MisFigures } from '@pathlab/contract';
import { formatRupees } from '@pathlab/domain';
import { formatCount } from '@/lib/wording';

export const MIS_COLUMNS: readonly { label: string; read: (figures: MisFigures) => string }[] = [
  { label: 'Bills', read: ({ bills }) => formatCount(bills) },
  { label: 'Tests', read: ({ tests }) => formatCount(tests) },
  { label: 'Gross', read: ({ gross }) => formatRupees(gross) },
  { label: 'Discount', read: ({ discount }) => formatRupees(discount) },
  { label: 'Net', read: ({ net }) => formatRupees(net) },
  { label: 'Paid', read: ({ paid }) => formatRupees(paid) },
  { label: 'Advance', read: ({ advance }) => formatRupees(advance) },
  { label: 'Outstanding', read: ({ outstanding }) => formatRupees(outstanding) },
];
