import type { Supplier } from '@pathlab/contract';
import type { ReactElement } from 'react';
import { Screen } from '@/components';
import { ReadFallback } from '@/components/data';
import { useRouteSupplier } from './route';

interface Props {
  title: string;
  children: (supplier: Supplier) => ReactElement;
}

/** Holds a form back until the route's supplier has loaded. */
export function WithSupplier({ title, children }: Props): ReactElement {
  const read = useRouteSupplier();
  if (read.data) return children(read.data);
  return (
    <Screen back compact title={title}>
      <ReadFallback read={read} />
    </Screen>
  );
}
