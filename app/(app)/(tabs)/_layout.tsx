import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/app/TabBar';
import { TABS } from '@/constants/tabs';

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} options={{ title: tab.label }} />
      ))}
    </Tabs>
  );
}
