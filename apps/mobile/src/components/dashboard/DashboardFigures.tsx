import type { Dashboard } from '@pathlab/contract';
import { formatDay, formatRupees, unitsBetween, type Day, type Paise } from '@pathlab/domain';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { HeroFigure, SectionLabel, StatTile, TileGrid, type DayRange } from '@/components';
import { countOf, formatCount } from '@/lib/wording';
import { useToday } from '@/services';
import { TrendChart } from './TrendChart';

type Tile = ComponentProps<typeof StatTile>;
type List = '/bills' | '/collections' | '/pending-reports' | `/period/${'patients' | 'tests'}`;

function periodCaption({ from, to }: DayRange, today: Day, bills: number): string {
  if (from !== to) {
    const days = countOf(unitsBetween(from, to, 'day') + 1, 'day');
    return bills === 0 ? `No bills in these ${days}` : `Over ${days}`;
  }
  const day = formatDay(from, 'dddd, D MMMM');
  if (bills > 0) return day;
  return from === today ? 'No bills yet today' : `No bills on ${day}`;
}

/** The eight tiles. The first is what was billed, or for the bench, the reports still to finish. */
export function DashboardFigures(props: { figures: Dashboard; range: DayRange }): ReactElement {
  const { figures, range } = props;
  const { billed, cash, online, due } = figures;
  const seesMoney = billed !== undefined;
  const caption = periodCaption(range, useToday(), figures.bills);

  const opens = (pathname: List, filter?: Record<string, string>) => () =>
    router.push({ pathname, params: { ...range, ...filter } });
  const moneyTile = (amount: Paise | undefined, tile: Omit<Tile, 'value'>): ReactElement | null =>
    amount === undefined ? null : <StatTile {...tile} value={formatRupees(amount)} />;
  const pending: Tile = {
    label: 'Reports pending',
    icon: 'time-outline',
    value: formatCount(figures.reportsPending),
    onPress: opens('/pending-reports'),
  };

  return (
    <>
      {seesMoney ? (
        <HeroFigure
          label="Billed"
          value={formatRupees(billed)}
          caption={caption}
          onPress={opens('/bills')}
        />
      ) : (
        <HeroFigure {...pending} caption={caption} />
      )}
      {range.from !== range.to && figures.bills > 0 && (
        <TrendChart key={range.from + range.to} {...props} />
      )}
      {seesMoney && (
        <TileGrid>
          {moneyTile(cash, {
            label: 'Cash',
            icon: 'cash-outline',
            onPress: opens('/collections', { mode: 'cash' }),
          })}
          {moneyTile(online, {
            label: 'Online',
            icon: 'card-outline',
            onPress: opens('/collections', { mode: 'online' }),
          })}
          {moneyTile(due, {
            label: 'Due',
            wide: true,
            icon: 'hourglass-outline',
            color: due ? 'amber' : undefined,
            onPress: opens('/bills', { filter: 'due' }),
          })}
        </TileGrid>
      )}
      <SectionLabel>Workload</SectionLabel>
      <TileGrid>
        <StatTile
          label="Patients"
          icon="people-outline"
          value={formatCount(figures.patients)}
          onPress={opens('/period/patients')}
        />
        <StatTile
          label="Bills"
          icon="receipt-outline"
          value={formatCount(figures.bills)}
          // The list of tests also has a row for each bill, and shows no money.
          onPress={opens(seesMoney ? '/bills' : '/period/tests')}
        />
        <StatTile
          label="Tests billed"
          icon="flask-outline"
          value={formatCount(figures.testsBilled)}
          onPress={opens('/period/tests')}
        />
        {seesMoney && <StatTile {...pending} />}
      </TileGrid>
    </>
  );
}
