import type { Supplier } from '@pathlab/contract';
import { paise } from '@pathlab/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ConflictBoxes } from '@/components';
import { useForm, useFormStatus, useFormValue } from '@/services';
import { showSupplier } from './route';
import { SupplierForm, typeDetails, type TypedDetails } from './SupplierForm';
import { WithSupplier } from './WithSupplier';
import { KIND_NOUNS } from './wording';

export function NewSupplierScreen(): ReactElement {
  const kind = useLocalSearchParams().kind === 'motherLab' ? 'motherLab' : 'supplier';
  const title = `New ${KIND_NOUNS[kind]}`;
  const form = useForm({
    endpoint: 'createSupplier',
    record: kind,
    title,
    initial: typeDetails({ name: '', openingBalance: paise(0) }),
    onSaved: ({ id }) => router.replace(`/suppliers/${id}`),
  });
  return (
    <SupplierForm
      title={title}
      form={form}
      onSave={(details) => form.save({ body: { kind, ...details } })}
    />
  );
}

export const EditSupplierScreen = (): ReactElement => (
  <WithSupplier title="Edit">{(supplier) => <EditSupplier supplier={supplier} />}</WithSupplier>
);

const side = (label: string, { name, opening, paidAhead }: TypedDetails) => ({
  label,
  value: name,
  caption: `Opening ₹${opening || 0}${paidAhead ? ' paid ahead' : ''}`,
});

function EditSupplier({ supplier }: { supplier: Supplier }): ReactElement {
  const { id, kind, version } = supplier;
  const title = `Edit ${KIND_NOUNS[kind]}`;
  const form = useForm({
    endpoint: 'editSupplier',
    record: id,
    title,
    initial: { ...typeDetails(supplier), version },
    onSaved: showSupplier,
  });
  const typed = useFormValue(form);
  const { conflict } = useFormStatus(form);
  return (
    <SupplierForm
      title={title}
      form={form}
      onSave={(details) =>
        form.save({ params: { id }, body: { ...details, version: typed.version } })
      }
    >
      {conflict && (
        <ConflictBoxes
          theirs={side('Keep the saved one', form.initial)}
          mine={side('Use mine', typed)}
          onChoose={(chosen) => {
            form.set(chosen === 'mine' ? { version } : form.initial);
            form.clearConflict();
          }}
        />
      )}
    </SupplierForm>
  );
}
