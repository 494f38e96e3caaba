import type { SampleTest } from '@pathlab/contract';
import { NOT_PERFORMED } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow, Sheet } from '@/components';
import { entryOf, withEntry } from '../draft';
import { useBench } from '../form/bench';
import { COMMON_REASONS } from '../form/Shortcuts';

interface Props {
  test: SampleTest | null;
  onClose: () => void;
}

/** A spoilt tube spoils a whole test, so one reason can go to all of its blanks. */
export function NotPerformedSheet({ test, onClose }: Props): ReactElement {
  const { form } = useBench();

  const mark = (reason: string): void => {
    form.set((draft) =>
      (test?.parameters ?? [])
        .filter((it) => !it.calculated && !it.optional && entryOf(draft, it).value.trim() === '')
        .reduce((next, it) => withEntry(next, it, { value: NOT_PERFORMED, reason }), draft),
    );
    onClose();
  };

  return (
    <Sheet
      visible={!!test}
      onClose={onClose}
      title="Not performed"
      subtitle={`Marks every blank of ${test?.name ?? ''}. Choose the reason.`}
    >
      <View>
        {COMMON_REASONS.map((reason) => (
          <OptionRow key={reason} label={reason} onPress={() => mark(reason)} />
        ))}
        <OptionRow
          label="Another reason"
          subtitle="Type it under each value"
          onPress={() => mark('')}
        />
      </View>
    </Sheet>
  );
}
