import { useState, type ReactElement } from 'react';
import { Screen } from '@/components';
import { ReadFallback } from '@/components/data';
import { useBranchLabel, useRead } from '@/services';
import { ResultEntry } from './ResultEntry';

export function SampleScreen({ id }: { id: string }): ReactElement {
  const [openedAt] = useState(Date.now);
  const read = useRead('getSample', { params: { id } });
  const branch = useBranchLabel();
  if (read.data)
    return <ResultEntry read={read} latest={read.data} fresh={read.updatedAt >= openedAt} />;
  return (
    <Screen compact back title="Sample" subtitle={branch}>
      <ReadFallback read={read} />
    </Screen>
  );
}
