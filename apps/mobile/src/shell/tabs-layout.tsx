import { Tabs } from 'expo-router/js-tabs';

import { restingLayout } from './resting-screen';
import { TabBar } from './tab-bar';

export function TabsLayout() {
  return (
    <Tabs
      screenLayout={restingLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
