import { useState, type ReactElement } from 'react';
import { PickerSheet, SelectField } from '@/components';
import { chooseBranch, useSession } from '@/stores/session';

/** Sets the branch that every screen shows, from those that the user may open. */
export function BranchSheet(sheet: { visible: boolean; onClose: () => void }): ReactElement {
  const { branch, branches } = useSession();
  return (
    <PickerSheet
      {...sheet}
      title="Branch"
      options={branches.map(({ id, name }) => ({ value: id, label: name }))}
      value={branch.id}
      onChange={chooseBranch}
    />
  );
}

export function BranchPicker(): ReactElement {
  const { branch } = useSession();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField label="Branch" value={branch.name} onPress={() => setOpen(true)} />
      <BranchSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
