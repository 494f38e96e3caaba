import { useState, type ReactElement } from 'react';
import { DateRangeControl, Screen } from '@/components';
import { BranchSheet, Loaded, useChosenPeriod } from '@/components/data';
import { useBranchLabel, useRead, useSession, useToday } from '@/services';
import { DashboardFigures } from './DashboardFigures';

export function DashboardScreen(): ReactElement {
  const { branch } = useSession();
  const today = useToday();
  const [range, setRange] = useChosenPeriod();
  const [choosingBranch, setChoosingBranch] = useState(false);
  const dashboard = useRead('getDashboard', { query: { branchId: branch.id, ...range } });
  return (
    <Screen
      title="Dashboard"
      subtitle={useBranchLabel()}
      actions={[
        {
          icon: 'location-outline',
          label: 'Change branch',
          onPress: () => setChoosingBranch(true),
        },
      ]}
      pinned={<DateRangeControl value={range} today={today} onChange={setRange} />}
      onRefresh={dashboard.refresh}
    >
      <Loaded read={dashboard}>
        {(figures) => <DashboardFigures figures={figures} range={range} />}
      </Loaded>
      <BranchSheet visible={choosingBranch} onClose={() => setChoosingBranch(false)} />
    </Screen>
  );
}
