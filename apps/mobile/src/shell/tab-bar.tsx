import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import Map from 'lucide-react-native/icons/map';
import Network from 'lucide-react-native/icons/network';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Press, Text } from '@/core/components';
import { makeStyles, sizes, spacing, TIGHT_FONT_SCALE } from '@/core/theme';

const TABS = [
  { route: 'index', name: 'overview', icon: Gauge },
  { route: 'alarms', name: 'alarms', icon: Bell },
  { route: 'map', name: 'map', icon: Map },
  { route: 'equipment', name: 'assets', icon: Network },
  { route: 'more', name: 'more', icon: Ellipsis },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab
            key={tab.route}
            {...tab}
            isCurrent={tab.route === current}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

type TabProps = (typeof TABS)[number] &
  Pick<BottomTabBarProps, 'navigation'> & { isCurrent: boolean };

function Tab({ route, name, icon, isCurrent, navigation }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isCurrent ? 'action' : 'neutral';
  return (
    <Press
      role="tab"
      aria-selected={isCurrent}
      onPress={() => navigation.navigate(route)}
      style={styles.tab}
    >
      <Icon icon={icon} tone={tone} />
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Press>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.pageWidth },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    minHeight: sizes.mainAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.hair,
    paddingTop: spacing.xs,
  },
}));
