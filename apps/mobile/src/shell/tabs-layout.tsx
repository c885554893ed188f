import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from './tab-bar';

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
