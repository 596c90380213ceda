import { Tabs } from 'expo-router/js-tabs';

import { useUser } from '@/features/account/presentation/account-context';

import { TabBar, type TabName } from './tab-bar';

const PILOT_TABS: readonly TabName[] = ['index', 'weather', 'flights', 'team', 'settings'];
const CREW_TABS: readonly TabName[] = ['index', 'team', 'settings'];

export function TabNavigator() {
  const tabNames = useUser().role === 'crew' ? CREW_TABS : PILOT_TABS;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(barProps) => <TabBar {...barProps} tabNames={tabNames} />}
    >
      {PILOT_TABS.map((name) => (
        <Tabs.Protected key={name} guard={tabNames.includes(name)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
