import type { Dashboard, PeriodVisit } from '@pathlab/contract';
import { describePatient } from '@pathlab/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { describeRange, EmptyState, ListRow, Text, type DayRange } from '@/components';
import { PagedScreen, useRoutePeriod } from '@/components/data';
import { countOf, dayHeading } from '@/lib/wording';
import {
  useBranchLabel,
  useCan,
  useList,
  useRead,
  useSession,
  useToday,
  type ListRead,
} from '@/services';

type Query = DayRange & { branchId: string };

const useRouteQuery = (): Query => ({ branchId: useSession().branch.id, ...useRoutePeriod() });

export function PeriodPatientsScreen(): ReactElement {
  const query = useRouteQuery();
  return (
    <VisitList
      title="Patients"
      query={query}
      list={useList('listPeriodPatients', { query })}
      summary={({ patients }) => countOf(patients, 'patient')}
      describe={({ patient, day }) => ({ subtitle: describePatient(patient, day) })}
    />
  );
}

export function PeriodTestsScreen(): ReactElement {
  const query = useRouteQuery();
  return (
    <VisitList
      title="Tests billed"
      query={query}
      list={useList('listPeriodTests', { query })}
      summary={({ testsBilled, bills }) =>
        `${countOf(testsBilled, 'test')} on ${countOf(bills, 'bill')}`
      }
      describe={({ tests }) => ({
        subtitle: tests.join(', '),
        value: countOf(tests.length, 'test'),
      })}
    />
  );
}

interface VisitListProps<Visit> {
  title: string;
  query: Query;
  list: ListRead<Visit>;
  summary: (figures: Dashboard) => string;
  describe: (visit: Visit) => { subtitle: string; value?: string };
}

function VisitList<Visit extends PeriodVisit>(props: VisitListProps<Visit>): ReactElement {
  const { title, query, list, summary, describe } = props;
  const figures = useRead('getDashboard', { query }).data;
  const dates = describeRange(query, useToday());
  const opensBills = useCan('viewBills');
  return (
    <PagedScreen
      back
      title={title}
      subtitle={`${dates} · ${useBranchLabel()}`}
      list={list}
      header={!!figures?.bills && <Text variant="heading">{summary(figures)}</Text>}
      keyOf={({ billId }) => billId}
      sectionOf={({ day }) => dayHeading(day)}
      renderItem={(visit) => (
        <ListRow
          chevron
          title={visit.patient.name}
          {...describe(visit)}
          onPress={() =>
            router.push(opensBills ? `/bills/${visit.billId}` : `/report/${visit.billId}`)
          }
        >
          <Text variant="mono" color="faint">
            {visit.billNumber}
          </Text>
        </ListRow>
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title="No bills in this period"
          message="Go back to choose another day or range."
        />
      }
    />
  );
}
