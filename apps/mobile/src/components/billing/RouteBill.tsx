import type { Bill } from '@pathlab/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components';
import { ReadFallback } from '@/components/data';
import { useBranchLabel, useRead, type Read } from '@/services';

export interface LoadedBill {
  read: Read<Bill>;
  bill: Bill;
}

interface Props {
  /** Heads the screen until the bill has loaded. */
  title: string;
  children: (loaded: LoadedBill) => ReactElement;
}

/** Loads the bill that the route names. */
export function RouteBill({ title, children }: Props): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead('getBill', { params: { id } });
  const branch = useBranchLabel();
  if (read.data) return children({ read, bill: read.data });
  return (
    <Screen back compact title={title} subtitle={branch}>
      <ReadFallback read={read} />
    </Screen>
  );
}
