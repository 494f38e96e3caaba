import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuRow, Screen, SectionLabel } from '@/components';
import { useBranchLabel, useCan, useSession } from '@/services';
import { SignOutRow } from './SignOutRow';

const SUPPLIER_ROWS = [
  {
    href: '/suppliers',
    icon: 'cube-outline',
    title: 'Suppliers',
    subtitle: 'Purchases, payments and what is owed',
  },
  {
    href: '/mother-labs',
    icon: 'business-outline',
    title: 'Mother Labs',
    subtitle: 'Test prices and ledgers',
  },
] as const;

const BOOK_ROWS = [
  {
    href: '/mis',
    icon: 'stats-chart-outline',
    title: 'MIS',
    subtitle: "A month's billing, day by day",
  },
  {
    href: '/books',
    icon: 'book-outline',
    title: 'Books',
    subtitle: 'Day, cash, bank, vouchers and ledger',
  },
  {
    href: '/settlement',
    icon: 'checkmark-done-outline',
    title: 'Settlement',
    subtitle: 'Settled and unsettled bills',
  },
] as const;

export function MoreScreen(): ReactElement {
  const { org } = useSession();
  const rows = [
    ...(useCan('viewSuppliers') ? SUPPLIER_ROWS : []),
    ...(useCan('viewBooks') ? BOOK_ROWS : []),
  ];
  return (
    <Screen title="More" subtitle={useBranchLabel()}>
      {rows.map(({ href, ...row }) => (
        <MenuRow key={href} {...row} onPress={() => router.push(href)} />
      ))}
      <SectionLabel>{org.name}</SectionLabel>
      <MenuRow
        icon="settings-outline"
        title="Settings"
        subtitle="Branch, unlock and password"
        onPress={() => router.push('/settings')}
      />
      <SignOutRow />
    </Screen>
  );
}
