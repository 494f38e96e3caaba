import { readLabel } from '@pathlab/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { askUser, Button, showToast, Text } from '@/components';
import { SaveNotice } from '@/components/data';
import { useAction, useFormStatus } from '@/services';
import { Scanner } from './Scanner';

interface Props {
  sampleId: string;
  /** Its specimen and barcode, since a bill can have several tubes. */
  tube?: string;
  /** The label that the tube has now. */
  linked?: string;
}

export function LinkLabelScreen({ sampleId, tube, linked }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const linking = useAction({
    endpoint: 'linkLabel',
    record: sampleId,
    title: 'Tube label',
    onSaved({ label }) {
      showToast(label === null ? 'Label unlinked' : `Label ${label} linked`);
      if (router.canGoBack()) router.back();
      else router.replace('/');
    },
  });
  const { frozen } = useFormStatus(linking);

  const link = async (code: string): Promise<void> => {
    const label = readLabel(code);
    if (!label.ok) return linking.refuse([label.refusal]);
    setAsking(true);
    // The camera takes whichever label it sees first, which may be on the next tube in the rack.
    const sure = await askUser({
      title: `Link ${label.value}?`,
      message: "Check that this is the label on this patient's tube.",
      confirmLabel: 'Link label',
    });
    setAsking(false);
    if (sure) await linking.save({ params: { id: sampleId }, body: { label: label.value } });
  };

  return (
    <Scanner
      title="Link a label"
      fieldLabel="Label number"
      submitLabel="Link"
      busy={asking || frozen}
      onCode={(code) => void link(code)}
      notice={
        <>
          <SaveNotice form={linking} />
          {!!tube && <Text variant="rowTitle">{`For ${tube}`}</Text>}
          {!!linked && (
            <Button
              variant="quiet"
              label={`Unlink ${linked}`}
              disabled={frozen}
              onPress={() => void linking.save({ params: { id: sampleId }, body: { label: null } })}
            />
          )}
        </>
      }
    />
  );
}
