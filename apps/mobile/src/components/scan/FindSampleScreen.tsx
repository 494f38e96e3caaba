import type { ApiError } from '@pathlab/contract';
import { cleanBarcode, looksMistyped } from '@pathlab/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components';
import { haptics } from '@/lib/haptics';
import { callApi, useCan } from '@/services';
import { Scanner } from './Scanner';

export function FindSampleScreen(): ReactElement {
  const entersResults = useCan('enterResults');
  const lookup = useMutation({
    networkMode: 'always',
    mutationFn: (barcode: string) => callApi('lookUpSample', { query: { barcode } }),
  });

  // Callbacks given here are dropped if the user leaves before the answer comes.
  const find = (code: string): void =>
    lookup.mutate(cleanBarcode(code), {
      onError: haptics.refusal,
      onSuccess({ id, billId }) {
        haptics.success();
        // Going back to a camera that still sees the tube would only open it again.
        router.replace(entersResults ? `/samples/${id}` : `/bills/${billId}`);
      },
    });

  return (
    <Scanner
      title="Scan a tube"
      fieldLabel="Sample ID"
      submitLabel="Open"
      busy={lookup.isPending}
      onCode={find}
      notice={lookup.isError && <Miss code={lookup.variables} error={lookup.error} retry={find} />}
    />
  );
}

const SHOWN_LENGTH = 40;

interface MissProps {
  code: string;
  error: ApiError;
  retry: (code: string) => void;
}

function Miss({ code, error, retry }: MissProps): ReactElement {
  // A stray QR code can hold a page of text.
  const shown = code.length > SHOWN_LENGTH ? `${code.slice(0, SHOWN_LENGTH)}…` : code;
  if (error.code === 'not_found') {
    const message = looksMistyped(code)
      ? `${shown} has a wrong digit. Check it against the tube.`
      : `${shown} is not on any bill. Check the label, or ask the front desk to link it.`;
    return <Banner tone="red" title="No bill for this sample" message={message} />;
  }
  const actions = error.outcomeUnknown ? [{ label: 'Try again', onPress: () => retry(code) }] : [];
  if (error.code === 'unreachable') {
    const message = `Looking up ${shown} needs a connection.`;
    return <Banner icon="cloud-offline-outline" title="Offline" {...{ message, actions }} />;
  }
  return (
    <Banner
      tone="red"
      title={`Could not open ${shown}`}
      message={error.message}
      actions={actions}
    />
  );
}
