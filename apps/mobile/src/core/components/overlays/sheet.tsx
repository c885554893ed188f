import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  durations,
  makeStyles,
  radii,
  sizes,
  spacing,
  TIGHT_FONT_SCALE,
} from '@/core/theme';

import { DoubleTapGuard } from '../basics/double-tap-guard';
import { animation, MovingView } from '../basics/motion';
import { Column, Row } from '../basics/stacks';
import { Text } from '../basics/text';
import { IconButton } from '../controls/icon-button';
import { Body } from '../layout/body';
import { OverlayHost } from './overlay-host';

interface SheetProps {
  title: string;
  subtitle?: string | undefined;
  onClose: () => void;
  /** False for a `List`; the sheet then takes the whole height. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

const rise = animation({
  animationName: {
    from: { transform: `translateY(${spacing.xxl}px)` },
    to: { transform: 'translateY(0px)' },
  },
  animationDuration: `${durations.enter}ms`,
  animationTimingFunction: 'ease-out',
});

/** Open for as long as it is rendered. */
export function Sheet({
  title,
  subtitle,
  onClose,
  scroll = true,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // A modal would also cover the alarm that a tapped notification opens.
  const isInFront = useIsFocused();
  if (!isInFront) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <DoubleTapGuard style={StyleSheet.absoluteFill}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { paddingTop: top + spacing.lg }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <MovingView
            style={[
              styles.sheet,
              !scroll && styles.tall,
              { paddingBottom: bottom },
              rise,
            ]}
          >
            <Row gap="md" style={styles.header}>
              <Column fill>
                <Text
                  headingLevel={2}
                  variant="heading"
                  maxFontSizeMultiplier={TIGHT_FONT_SCALE}
                >
                  {title}
                </Text>
                {!!subtitle && (
                  <Text
                    variant="detail"
                    muted
                    numberOfLines={2}
                    maxFontSizeMultiplier={TIGHT_FONT_SCALE}
                  >
                    {subtitle}
                  </Text>
                )}
              </Column>
              <IconButton
                icon={X}
                label={t('action.cancel')}
                onPress={onClose}
              />
            </Row>
            <Body scroll={scroll}>{children}</Body>
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </MovingView>
        </KeyboardAvoidingView>
      </DoubleTapGuard>
      <OverlayHost />
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.pageWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tall: { flexGrow: 1 },
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  footer: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.sm },
}));
