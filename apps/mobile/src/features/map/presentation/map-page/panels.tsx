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

import type { Inset } from '../canvas/props';

/** The search field with the margins around it. */
const SEARCH_HEIGHT = sizes.search + 2 * spacing.gutter;
const HANDLE_HEIGHT = spacing.lg;
const SNAPS = { low: 0.3, middle: 0.6 };

export interface PanelLayout {
  isWide: boolean;
  /** The heights at which the sheet rests. */
  snaps: [number, number, number];
  inset: Inset;
}

/** The sheet rests high enough to show its head whole, if the screen allows. */
export function layOutPanels(
  { width, height }: { width: number; height: number },
  headHeight: number,
): PanelLayout {
  const isWide = width >= sizes.wide;
  const full = Math.max(height - SEARCH_HEIGHT, sizes.touch);
  const head = HANDLE_HEIGHT + headHeight + spacing.gutter;
  const low = Math.min(Math.max(height * SNAPS.low, head), full * 0.75);
  const middle = Math.min(Math.max(height * SNAPS.middle, low + 1), full - 1);
  const edge = spacing.xl;
  return {
    isWide,
    snaps: [low, middle, full],
    inset: isWide
      ? {
          top: edge,
          right: edge,
          bottom: edge,
          left: sizes.sidePanel + 2 * edge,
        }
      : {
          top: SEARCH_HEIGHT + edge,
          right: edge,
          bottom: low + 2 * edge,
          left: edge,
        },
  };
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <FrostedPanel style={[style, styles.sheet]} />;
}

/** A tap does what a drag does, for a mouse and a screen reader. */
function SheetHandle() {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const sheet = useBottomSheet();
  return (
    <Press
      aria-label={t('resizeSheet')}
      hitSlop={(sizes.touch - HANDLE_HEIGHT) / 2}
      style={styles.handle}
      onPress={() =>
        sheet.animatedIndex.get() > 0.5 ? sheet.collapse() : sheet.expand()
      }
    >
      <View style={styles.grip} />
    </Press>
  );
}

interface PanelsProps {
  layout: PanelLayout;
  search: ReactNode;
  controls: ReactNode;
  /** When it changes, the sheet drops back to uncover the map. */
  subject: string;
  children: ReactNode;
}

/** What floats over the map: a sheet on a phone, a side panel when wide. */
export function Panels(props: PanelsProps) {
  const { layout, search, controls, subject, children } = props;
  const styles = useStyles();
  if (layout.isWide) {
    return (
      <>
        <View style={[styles.controls, styles.besidePanel]}>{controls}</View>
        <Column gap="sm" style={[styles.top, styles.side]}>
          {search}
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
    inset: spacing.gutter,
    pointerEvents: 'box-none',
  },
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
