import { LIMITS, type SupplierTransaction } from '@pathlab/contract';
import { formatDay, formatRupees } from '@pathlab/domain';
import { useState, type ReactElement } from 'react';
import { Field, Sheet, showToast, Text } from '@/components';
import { SaveButton, SaveNotice } from '@/components/data';
import { useFieldError, useForm, useFormValue } from '@/services';
import { entryTitle } from './wording';

interface Props<Entry> {
  supplierId: string;
  entry: Entry;
  onClose: () => void;
}

/** Open while `entry` is given. */
export function ReverseSheet(props: Props<SupplierTransaction | null>): ReactElement | null {
  // The sheet goes on showing its entry while it slides away.
  const [shown, setShown] = useState(props.entry);
  if (props.entry && props.entry !== shown) setShown(props.entry);
  return shown && <ReverseForm {...props} entry={shown} visible={!!props.entry} />;
}

function ReverseForm(props: Props<SupplierTransaction> & { visible: boolean }): ReactElement {
  const { supplierId, entry, visible, onClose } = props;
  const form = useForm({
    endpoint: 'reverseSupplierTransaction',
    record: entry.id,
    title: 'Supplier reversal',
    initial: { reason: '' },
    onSaved() {
      showToast('Entry reversed');
      onClose();
    },
  });
  const { reason } = useFormValue(form);
  const reverse = (): void =>
    void form.save({ params: { id: supplierId, transactionId: entry.id }, body: { reason } });
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Reverse this entry"
      subtitle={`${entryTitle(entry)} of ${formatRupees(entry.amount)} on ${formatDay(entry.date)}`}
      footer={
        <>
          <SaveNotice form={form} />
          <SaveButton form={form} variant="danger" label="Reverse entry" onPress={reverse} />
        </>
      }
    >
      <Text color="secondary">An opposite entry is added today. Both stay in the ledger.</Text>
      <Field
        label="Reason"
        value={reason}
        maxLength={LIMITS.noteLength}
        error={useFieldError(form, 'reason')}
        onChangeText={(text) => form.set({ reason: text })}
      />
    </Sheet>
  );
}
