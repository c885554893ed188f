import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import {
  makeStyles,
  radii,
  sizes,
  spacing,
  TIGHT_FONT_SCALE,
} from '@/core/theme';

import { Text } from '../basics/text';
import { Shimmer } from '../content/shimmer';
import { IconButton } from '../controls/icon-button';

export interface TitleBlockProps {
  title: string;
  subtitle?: string | undefined;
  onBack?: (() => void) | undefined;
  /** An icon button. */
  action?: ReactNode;
  loading?: boolean | undefined;
}

/** What a long press on any title does. */
export const TitleHoldContext = createContext<(() => void) | null>(null);

const LARGE_LETTER_WIDTH = 17;
/** What two buttons and the margins take of the window's width. */
const SIDES_WIDTH = 2 * (spacing.gutter + sizes.touch + 2 * spacing.sm);

export function TitleBlock({
  title,
  subtitle,
  onBack,
  action,
  loading,
}: TitleBlockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const letterWidth =
    LARGE_LETTER_WIDTH * Math.min(fontScale, TIGHT_FONT_SCALE);
  const fitsLarge = title.length * letterWidth <= width - SIDES_WIDTH;
  const onHold = use(TitleHoldContext);
  return (
    <View
      style={[
        styles.block,
        onBack && styles.withBack,
        !!action && styles.withAction,
      ]}
    >
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('action.back')}
          onPress={onBack}
        />
      )}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={onHold}
        style={styles.words}
      >
        <Text
          headingLevel={1}
          variant={fitsLarge ? 'title' : 'heading'}
          numberOfLines={3}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="detail"
            muted
            numberOfLines={3}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Pressable>
      {action}
      {loading && <Shimmer />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  words: { flex: 1, cursor: 'auto' },
  // Room for the accents on capitals, which a line limit would clip.
  title: { paddingTop: spacing.hair, marginTop: -spacing.hair },
  withBack: { paddingLeft: spacing.sm },
  withAction: { paddingRight: spacing.sm },
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch + 2 * spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.block,
    backgroundColor: colors.block,
  },
}));
