import type { SampleParameter } from '@pathlab/contract';
import { mayMarkAbnormal, NOT_PERFORMED, type Entry, type Flag } from '@pathlab/domain';
import { useFormValue } from '@/services';
import { entryOf, evaluationOf, withEntry } from '../draft';
import { useBench } from './bench';

/** Flat, so that a row is redrawn only when something that it shows has changed. */
export interface RowState extends Required<Entry> {
  flag: Flag | undefined;
  refusal: string | undefined;
  /** Why saving this value will ask first. */
  question: string | undefined;
  unsaved: boolean;
  notPerformed: boolean;
  mayMark: boolean;
}

export function useRow(parameter: SampleParameter): [RowState, (entry: Entry) => void] {
  const { sample, form } = useBench();
  const row = useFormValue(form, (draft): RowState => {
    const { reading, refusal, question } = evaluationOf(sample, draft).rows.get(parameter.id) ?? {};
    const entry = parameter.calculated
      ? { value: reading?.value ?? '', reason: reading?.reason ?? '', markedAbnormal: false }
      : entryOf(draft, parameter);
    return {
      ...entry,
      flag: reading && !reading.reason ? reading.flag : undefined,
      refusal: refusal?.message,
      question: question?.message,
      unsaved: parameter.id in draft.entries,
      notPerformed: reading?.value === NOT_PERFORMED || refusal?.code === 'reason_missing',
      mayMark: !!reading && mayMarkAbnormal(reading),
    };
  });
  return [row, (entry) => form.set((draft) => withEntry(draft, parameter, entry))];
}
