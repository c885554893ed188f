import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { makeStyles, radii, sizes, spacing } from '@/core/theme';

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

/** The window width that each letter of a large title needs, beside two buttons. */
const WIDTH_PER_LETTER = 30;

export function TitleBlock({
  title,
  subtitle,
  onBack,
  action,
  loading,
}: TitleBlockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fitsLarge =
    title.length * WIDTH_PER_LETTER <= useWindowDimensions().width;
  const onHold = use(TitleHoldContext);
  return (
    <View style={styles.block}>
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
          style={styles.title}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" muted numberOfLines={2}>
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
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch + 2 * spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.block,
    backgroundColor: colors.block,
  },
}));
