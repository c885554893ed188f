import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  type AccessibilityProps,
  useWindowDimensions,
  View,
} from 'react-native';

import { makeStyles, sizes, spacing, type Tone } from '@/core/theme';

import { type Glyph, Icon, RoundIcon } from '../basics/icon';
import { Press } from '../basics/press';
import { Column } from '../basics/stacks';
import { Text } from '../basics/text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Text, which may hold `Strong` parts. */
  subtitle?: ReactNode;
  icon?: Glyph | undefined;
  tone?: Tone | undefined;
  /** Beside the title, or below it where there is no room. */
  badges?: ReactNode;
  /** A chevron, where the row can be pressed and nothing else is given. */
  trailing?: ReactNode;
  onPress?: (() => void) | undefined;
  /** More below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  badges,
  trailing,
  onPress,
  children,
  ...access
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <RoundIcon icon={icon} tone={tone} />}
      <Column fill>
        {badges ? (
          <BadgedTitle title={title}>{badges}</BadgedTitle>
        ) : (
          <Text strong>{title}</Text>
        )}
        {!!subtitle && (
          <Text variant="detail" muted>
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing ??
        (onPress && !badges && <Icon icon={ChevronRight} tone="neutral" />)}
    </>
  );
  return onPress ? (
    <Press {...access} onPress={() => onPress()} style={styles.row}>
      {content}
    </Press>
  ) : (
    <View {...access} style={styles.row}>
      {content}
    </View>
  );
}

/** The width that a title keeps for itself: a long word's. */
const TITLE_WIDTH = 100;

function BadgedTitle({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.badged}>
      <Text
        strong
        style={{
          flexGrow: 1,
          flexShrink: 1,
          flexBasis: TITLE_WIDTH * fontScale,
        }}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A label and its value, for the facts of a record. */
export function Fact({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.fact]}>
      <Text variant="detail" muted>
        {label}
      </Text>
      <Text variant="detail" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainAction,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  badged: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.hair,
  },
  fact: {
    minHeight: 0,
    flexWrap: 'wrap',
    rowGap: 0,
    justifyContent: 'space-between',
  },
  value: { flexShrink: 1 },
}));
