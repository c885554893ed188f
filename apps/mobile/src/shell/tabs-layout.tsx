import { Tabs } from 'expo-router/js-tabs';

import { BuiltAhead } from './built-ahead';
import { screenLayout } from './screen-layout';
import { TabBar } from './tab-bar';

/** Not the map, which would ask for the position and fetch tiles. */
const BUILT_AFTER_MS: Record<string, number> = {
  alarms: 0,
  equipment: 1500,
  more: 2000,
};

export function TabsLayout() {
  return (
    <Tabs
      screenLayout={({ route, navigation, children }) => {
        const afterMs = BUILT_AFTER_MS[route.name];
        return screenLayout({
          navigation,
          children:
            afterMs === undefined ? (
              children
            ) : (
              <BuiltAhead afterMs={afterMs}>{children}</BuiltAhead>
            ),
        });
      }}
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !(route.name in BUILT_AFTER_MS),
      })}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
