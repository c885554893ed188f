import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Column, FrostedPanel, Press } from '@/core/components';
import { makeStyles, radii, sizes, spacing } from '@/core/theme';

import { HANDLE_HEIGHT, type PanelLayout, SEARCH_HEIGHT } from './panel-layout';

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <FrostedPanel style={[style, styles.sheet]} />;
}

/** A tap does what a drag does, for a mouse and a screen reader. */
function SheetHandle() {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const sheet = useBottomSheet();
  function toggle() {
    const index = sheet.animatedIndex.get();
    // In a browser the end of a drag is a click too, between two snaps.
    if (Math.abs(index - Math.round(index)) > 0.01) return;
    if (index > 0.5) sheet.collapse();
    else sheet.expand();
  }
  return (
    <Press
      aria-label={t('resizeSheet')}
      hitSlop={(sizes.touch - HANDLE_HEIGHT) / 2}
      style={styles.handle}
      onPress={toggle}
    >
      <View style={styles.grip} />
    </Press>
  );
}

interface PanelsProps {
  layout: PanelLayout;
  search: ReactNode;
  banner: ReactNode;
  controls: ReactNode;
  /** When it changes, the sheet drops back to uncover the map. */
  subject: string;
  children: ReactNode;
}

/** What floats over the map: a sheet on a phone, a side panel when wide. */
export function Panels(props: PanelsProps) {
  const { layout, search, banner, controls, subject, children } = props;
  const styles = useStyles();
  if (layout.isWide) {
    return (
      <>
        <View style={[styles.controls, styles.besidePanel]}>{controls}</View>
        <Column gap="sm" style={[styles.top, styles.side]}>
          {search}
          {banner}
          <FrostedPanel style={styles.docked}>
            <ScrollView key={subject} contentContainerStyle={styles.padded}>
              {children}
            </ScrollView>
          </FrostedPanel>
        </Column>
      </>
    );
  }
  return (
    <>
      <View style={[styles.controls, { bottom: layout.snaps[0] }]}>
        {controls}
      </View>
      <View style={[styles.top, styles.belowSearch]}>{banner}</View>
      <BottomSheet
        key={subject}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animateOnMount={false}
        enableDynamicSizing={false}
        snapPoints={layout.snaps}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView contentContainerStyle={styles.content}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
      <Column gap="sm" style={styles.top}>
        {search}
      </Column>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  top: {
    position: 'absolute',
    top: spacing.gutter,
    bottom: spacing.gutter,
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  belowSearch: { top: SEARCH_HEIGHT - spacing.xs },
  side: { right: 'auto', width: sizes.sidePanel },
  docked: { flexShrink: 1, borderRadius: radii.panel },
  padded: { padding: spacing.gutter },
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  besidePanel: {
    left: sizes.sidePanel + 2 * spacing.gutter,
    bottom: spacing.sm,
  },
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: spacing.xxl,
    height: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
}));
