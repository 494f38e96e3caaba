import { useState, type ReactElement } from 'react';
import { ChoiceCard, Column, PickerSheet } from '@/components';
import { useRead } from '@/services';
import type { NewBill } from './newBill';

interface Props {
  client: NewBill['client'];
  onChange: (client: NewBill['client']) => void;
}

export function RateChoice({ client, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const read = useRead('listClients', {});
  const clients = read.data?.items ?? [];
  const invitation =
    read.data?.items.length === 0 ? 'This lab has none yet' : 'Their own rate list';
  return (
    <Column gap="sm" role="radiogroup" aria-label="Rates">
      <ChoiceCard
        icon="walk-outline"
        title="Walk-in"
        subtitle="The lab's standard rates"
        selected={!client}
        onPress={() => onChange(null)}
      />
      <ChoiceCard
        icon="business-outline"
        title="Business client"
        subtitle={client?.name ?? (!read.data && read.error ? read.error.message : invitation)}
        selected={!!client}
        disabled={clients.length === 0}
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        visible={picking}
        title="Business client"
        options={clients.map(({ id, name }) => ({ value: id, label: name }))}
        value={client?.id}
        onChange={(id) => onChange(clients.find((other) => other.id === id) ?? null)}
        onClose={() => setPicking(false)}
      />
    </Column>
  );
}
