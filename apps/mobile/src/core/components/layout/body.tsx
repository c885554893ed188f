import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme';

import { FormScrollView } from '../forms/form-scroll-view';

export interface BodyProps {
  /** False where the children hold a `List`, which scrolls by itself. */
  scroll?: boolean | undefined;
  onRefresh?: (() => void) | undefined;
  refreshing?: boolean | undefined;
  children?: ReactNode;
}

/** The content of a page or sheet, with the gutter around and between. */
export function Body({
  scroll = true,
  onRefresh,
  refreshing = false,
  children,
}: BodyProps) {
  if (!scroll)
    return <View style={[styles.content, styles.fixed]}>{children}</View>;
  return (
    <FormScrollView
      // A keyboard can then scroll a page that has no button in it.
      tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
      contentContainerStyle={styles.content}
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
        )
      }
    >
      {children}
    </FormScrollView>
  );
}

interface ListProps<Item> extends FlashListProps<Item> {
  /** When it changes, the list goes back to its top. A `key` would rebuild it. */
  subject?: unknown;
}

/** How far beyond the screen rows are kept ready: a phone's default. */
const DRAW_DISTANCE = 250;

/** A virtualised list that fills the rest of a body with `scroll={false}`. */
export function List<Item>({ subject, ...props }: ListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [subject]);
  return (
    <View style={styles.list}>
      <FlashList
        ref={list}
        keyboardShouldPersistTaps="handled"
        // A row that arrives at the top must be seen, not scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={styles.rows}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, gap: spacing.gutter },
  fixed: { flex: 1, paddingBottom: 0, gap: spacing.sm },
  list: { flex: 1, marginHorizontal: -spacing.gutter },
  rows: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
