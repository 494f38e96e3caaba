import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components';
import { admits, TABS } from '@/navigation/access';
import { COVERING } from '@/navigation/covering';
import { useSession } from '@/services';

export default function TabsLayout(): ReactElement {
  const { roles } = useSession().user;
  const tabs = TABS.filter(({ access }) => admits(roles, access));
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={COVERING.screenLayout}
      tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}
    >
      {TABS.map((tab) => (
        <Tabs.Protected key={tab.name} guard={tabs.includes(tab)}>
          <Tabs.Screen name={tab.name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
