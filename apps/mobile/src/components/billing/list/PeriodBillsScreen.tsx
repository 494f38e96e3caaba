import { formatRupees } from '@pathlab/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { describeRange, EmptyState, HeroFigure } from '@/components';
import { useRoutePeriod } from '@/components/data';
import { countOf } from '@/lib/wording';
import { useBranchLabel, useList, useRead, useSession, useToday } from '@/services';
import { BillList } from './BillList';

/** The bills behind the dashboard's Billed, Bills and Due tiles. */
export function PeriodBillsScreen(): ReactElement {
  const dueOnly = useLocalSearchParams().filter === 'due';
  const query = { branchId: useSession().branch.id, ...useRoutePeriod() };
  const list = useList('listBills', { query: { ...query, status: dueOnly ? 'due' : undefined } });
  const figures = useRead('getDashboard', { query }).data;
  const total = dueOnly ? figures?.due : figures?.billed;
  return (
    <BillList
      back
      title={dueOnly ? 'Bills due' : 'Bills'}
      subtitle={`${describeRange(query, useToday())} · ${useBranchLabel()}`}
      list={list}
      header={
        figures &&
        total !== undefined && (
          <HeroFigure
            testID="period-total"
            label={dueOnly ? 'Due' : 'Billed'}
            value={formatRupees(total)}
            caption={dueOnly ? undefined : countOf(figures.bills, 'bill')}
          />
        )
      }
      empty={
        <EmptyState
          icon={dueOnly ? 'checkmark-done' : 'calendar-outline'}
          title={dueOnly ? 'Nothing is due' : 'No bills in this period'}
          message="Go back to choose another day or range."
        />
      }
    />
  );
}
