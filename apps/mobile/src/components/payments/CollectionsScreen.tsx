import { paymentTitle } from '@pathlab/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow, DateRangeControl, EmptyState } from '@/components';
import { whoAndWhen } from '@/components/billing/detail/history';
import { PagedScreen, useRoutePeriod } from '@/components/data';
import { dayHeading } from '@/lib/wording';
import { useBranchLabel, useList, useSession, useToday } from '@/services';
import { PaymentRow } from './PaymentRow';
import { TakingsSummary } from './TakingsSummary';

const MODES = [
  { value: 'all', label: 'All modes' },
  { value: 'cash', label: 'Cash' },
  { value: 'online', label: 'Online' },
] as const;

export function CollectionsScreen(): ReactElement {
  const today = useToday();
  const period = useRoutePeriod();
  const asked = useLocalSearchParams().mode;
  const mode = MODES.find(({ value }) => value === asked)?.value ?? 'all';
  const [collectorId, setCollectorId] = useState<string>();
  const query = { branchId: useSession().branch.id, ...period };
  const list = useList('getCollections', {
    query: { ...query, collectorId, mode: mode === 'all' ? undefined : mode },
  });
  // Every filter has the same summary. Reading it unfiltered keeps it on show while one loads.
  const summary = useList('getCollections', { query }).data?.summary;

  return (
    <PagedScreen
      back
      title="Collections"
      subtitle={useBranchLabel()}
      list={list}
      header={
        <>
          <DateRangeControl
            value={period}
            today={today}
            onChange={(range) => {
              setCollectorId(undefined);
              router.setParams({ ...range });
            }}
          />
          <ChipRow>
            {MODES.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                selected={value === mode}
                onPress={() => router.setParams({ mode: value })}
              />
            ))}
          </ChipRow>
          {!!summary?.byUser.length && (
            <TakingsSummary {...{ summary, mode, collectorId }} onCollector={setCollectorId} />
          )}
        </>
      }
      keyOf={({ id }) => id}
      sectionOf={({ day }) => dayHeading(day)}
      renderItem={(payment) => (
        <PaymentRow
          payment={payment}
          title={payment.patientName}
          subtitle={`${paymentTitle(payment)}\n${whoAndWhen(payment, today)}`}
          billNumber={payment.billNumber}
          onPress={() => router.push(`/bills/${payment.billId}`)}
        />
      )}
      empty={
        <EmptyState
          icon="wallet-outline"
          title="Nothing collected"
          message="Payments and refunds of this period appear here."
        />
      }
    />
  );
}
