import { Tabs } from 'expo-router/js-tabs';

import { screenLayout } from './screen-layout';
import { TabBar } from './tab-bar';

export function TabsLayout() {
  return (
    <Tabs
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
