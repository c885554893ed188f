import { Tabs } from 'expo-router/js-tabs';

import { durations } from '@/core/theme';

import { BuiltAhead } from './built-ahead';
import { screenLayout } from './screen-layout';
import { TabBar } from './tab-bar';

/** Spread out, so that the work leaves room for the user's first taps. */
const WAITS: Record<string, number> = { map: 4, equipment: 8, more: 10 };

export function TabsLayout() {
  return (
    <Tabs
      screenLayout={({ route, navigation, children }) =>
        screenLayout({
          navigation,
          children: (
            <BuiltAhead afterMs={(WAITS[route.name] ?? 1) * durations.buildTab}>
              {children}
            </BuiltAhead>
          ),
        })
      }
      screenOptions={{ headerShown: false, lazy: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
