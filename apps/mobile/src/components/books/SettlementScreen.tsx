import type { ApiReply, SettlementRow } from '@pathlab/contract';
import { formatRupees } from '@pathlab/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Card,
  DateRangeControl,
  Divider,
  EmptyState,
  KeyValue,
  ListRow,
  Segments,
  Text,
} from '@/components';
import { PagedScreen, useChosenPeriod } from '@/components/data';
import { dayHeading, formatCount, joinParts } from '@/lib/wording';
import { useBranchLabel, useList, useSession, useToday } from '@/services';

const STATUSES = [
  { value: 'unsettled', label: 'Unsettled' },
  { value: 'settled', label: 'Settled' },
] as const;

export function SettlementScreen(): ReactElement {
  const branchId = useSession().branch.id;
  const today = useToday();
  const [status, setStatus] = useState<(typeof STATUSES)[number]['value']>('unsettled');
  const [range, setRange] = useChosenPeriod();
  const list = useList('getSettlement', { query: { branchId, ...range, status } });
  const totals = list.data?.totals;
  return (
    <PagedScreen
      back
      title="Settlement"
      subtitle={useBranchLabel()}
      pinned={<Segments label="Bills" options={STATUSES} value={status} onChange={setStatus} />}
      list={list}
      header={
        <>
          <DateRangeControl value={range} today={today} onChange={setRange} />
          {!!totals?.bills && <Totals {...totals} />}
        </>
      }
      keyOf={({ id }) => id}
      sectionOf={({ day }) => dayHeading(day)}
      renderItem={(bill) => <RegisterRow {...bill} />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={`No ${status} bills in this period`}
          message="Choose another day or range."
        />
      }
    />
  );
}

function Totals(totals: NonNullable<ApiReply<'getSettlement'>['totals']>): ReactElement {
  return (
    <Card>
      <KeyValue label="Bills" value={formatCount(totals.bills)} />
      <KeyValue label="Net" value={formatRupees(totals.net)} />
      <KeyValue label="Paid" value={formatRupees(totals.paid)} />
      {totals.advance > 0 && (
        <KeyValue label="Held as advance" value={formatRupees(totals.advance)} />
      )}
      <Divider />
      <KeyValue strong testID="total-due" label="Due" value={formatRupees(totals.due)} />
    </Card>
  );
}

function RegisterRow(bill: SettlementRow): ReactElement {
  const { due, advance } = bill;
  return (
    <ListRow
      title={bill.patientName}
      subtitle={joinParts(bill.clientName, `Paid ${formatRupees(bill.paid)}`)}
      value={formatRupees(bill.net)}
      onPress={() => router.push(`/bills/${bill.id}`)}
      trailing={
        due > 0 ? (
          <Badge tone="amber" label={`Due ${formatRupees(due)}`} />
        ) : (
          <Badge
            tone="green"
            label={advance > 0 ? `Advance ${formatRupees(advance)}` : 'Settled'}
          />
        )
      }
    >
      <Text variant="mono" color="faint">
        {bill.number}
      </Text>
    </ListRow>
  );
}
