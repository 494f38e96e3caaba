import { formatRupees, type SupplierKind } from '@pathlab/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, HeroFigure, ListRow } from '@/components';
import { PagedScreen } from '@/components/data';
import { useBranchLabel, useCan, useList } from '@/services';
import { describeOwed, KIND_NOUNS } from './wording';

export const SuppliersScreen = (): ReactElement => (
  <SupplierList kind="supplier" title="Suppliers" />
);
export const MotherLabsScreen = (): ReactElement => (
  <SupplierList kind="motherLab" title="Mother Labs" />
);

function SupplierList({ kind, title }: { kind: SupplierKind; title: string }): ReactElement {
  const list = useList('listSuppliers', { query: { kind } });
  const mayEdit = useCan('editSuppliers');
  const noun = KIND_NOUNS[kind];
  const add = (): void => router.push({ pathname: '/suppliers/new', params: { kind } });
  return (
    <PagedScreen
      back
      title={title}
      subtitle={useBranchLabel()}
      actions={
        mayEdit ? [{ icon: 'add', label: `Add ${noun}`, variant: 'primary', onPress: add }] : []
      }
      list={list}
      header={
        !!list.data?.items.length && (
          <HeroFigure
            label="Outstanding"
            value={formatRupees(list.data.outstanding)}
            caption="Owed by all branches together"
          />
        )
      }
      keyOf={({ id }) => id}
      renderItem={({ id, name, outstanding }) => (
        <ListRow
          chevron
          title={name}
          value={describeOwed(outstanding)}
          valueColor={outstanding > 0 ? 'text' : 'secondary'}
          onPress={() => router.push(`/suppliers/${id}`)}
        />
      )}
      empty={
        <EmptyState
          icon={kind === 'supplier' ? 'cube-outline' : 'business-outline'}
          title={`No ${noun}s yet`}
          action={mayEdit ? { label: `Add the first ${noun}`, onPress: add } : undefined}
          message={
            mayEdit
              ? 'Add one, with what the lab owes it today.'
              : 'They appear here once Accounts adds them.'
          }
        />
      }
    />
  );
}
