import type { Bill, EndpointName } from '@pathlab/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useToday } from '@/services';
import { billNow } from '../detail/history';
import { FormSheet, type SheetControl } from './FormSheet';

export interface BillSheetProps extends SheetControl {
  bill: Bill;
}

type Props<Name extends EndpointName, Values> = { bill: Bill; typed: string } & Omit<
  ComponentProps<typeof FormSheet<Name, Values>>,
  'theirs' | 'mine'
>;

/** A `FormSheet` that changes a bill. `typed` sums up the user's input in a line. */
export function BillSheet<Name extends EndpointName, Values>({
  bill,
  typed,
  ...sheet
}: Props<Name, Values>): ReactElement {
  return (
    <FormSheet
      {...sheet}
      theirs={billNow(bill, useToday())}
      mine={{ label: 'Your input', value: typed }}
    />
  );
}
