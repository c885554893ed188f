import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles, radii, sizes, spacing } from '@/core/theme';

import { Column } from '../basics/stacks';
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

/** Longer titles are set smaller, so that they fit between two buttons. */
const LONG_TITLE = 13;

export function TitleBlock({
  title,
  subtitle,
  onBack,
  action,
  loading,
}: TitleBlockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.block}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('action.back')}
          onPress={onBack}
        />
      )}
      <Column fill>
        <Text
          headingLevel={1}
          variant={title.length > LONG_TITLE ? 'heading' : 'title'}
          numberOfLines={3}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" muted numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
      {loading && <Shimmer />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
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
