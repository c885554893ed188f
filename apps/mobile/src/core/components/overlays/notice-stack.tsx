import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/core/theme';

import { NoticeCard } from './notice-card';
import type { ShownNotice } from './overlay-store';

/** Many notices scroll, and leave the screen's main action in reach. */
const MAX_SHARE_OF_SCREEN = 0.65;

export function NoticeStack({ notices }: { notices: ShownNotice[] }) {
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View style={[styles.frame, { top }]}>
      <ScrollView
        style={[styles.list, { maxHeight: height * MAX_SHARE_OF_SCREEN }]}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {notices.map((notice) => (
          <NoticeCard key={notice.key} notice={notice} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  list: { width: '100%', maxWidth: sizes.pageWidth, flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.lg },
});
