import { coveringLine, formatRupees, type BillLine } from '@pathlab/domain';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '@/components';
import { haptics } from '@/lib/haptics';
import { describeCover, describeItem } from './itemWords';
import { hasItem } from './quote';

interface Props {
  line: BillLine;
  chosen: readonly BillLine[];
  onToggle: (line: BillLine) => void;
  trailing?: ReactNode;
  last?: boolean;
}

/** An item to tick. One that a chosen panel or package holds says so in place of its price. */
export function ItemRow({ line, chosen, onToggle, trailing, last }: Props): ReactElement {
  const cover = coveringLine(line, chosen);
  return (
    <ListRow
      trailing={trailing}
      last={last}
      title={line.name}
      subtitle={cover ? describeCover(cover) : describeItem(line)}
      value={cover ? 'Included' : formatRupees(line.price)}
      valueColor={cover ? 'secondary' : 'text'}
      checked={hasItem(chosen, line.itemId)}
      onPress={() => {
        haptics.select();
        onToggle(line);
      }}
    />
  );
}
