import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  type AccessibilityProps,
  useWindowDimensions,
  View,
} from 'react-native';

import {
  HAS_ROOM_FOR_ICONS,
  makeStyles,
  sizes,
  spacing,
  type Tone,
} from '@/core/theme';

import { type Glyph, Icon, RoundIcon } from '../basics/icon';
import { Press } from '../basics/press';
import { Column, Row } from '../basics/stacks';
import { Text } from '../basics/text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Text, which may hold `Strong` parts. */
  subtitle?: ReactNode;
  icon?: Glyph | undefined;
  tone?: Tone | undefined;
  /** At the row's end, or below its text where the text is large. */
  badges?: ReactNode;
  /** A chevron, where the row can be pressed and nothing else is given. */
  trailing?: ReactNode;
  onPress?: (() => void) | undefined;
  /** More below the subtitle. */
  children?: ReactNode;
}

/** Window widths, at the usual text size, below which a row with badges changes. */
const DROPS_ICON_BELOW = 360;
const STACKS_BELOW = 300;
/** Badges take this share of the page, or what the longest word in one needs. */
const BADGES_SHARE = 0.39;
const WIDEST_BADGE = 130;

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
  const { width, fontScale } = useWindowDimensions();
  const room = badges ? width / fontScale : Infinity;
  // These icons show a state, so they stay even where there is little room.
  const keepsIcon = access.role === 'checkbox' || 'aria-expanded' in access;
  const showsIcon =
    keepsIcon || (HAS_ROOM_FOR_ICONS && room >= DROPS_ICON_BELOW);
  const isStacked = room < (keepsIcon ? DROPS_ICON_BELOW : STACKS_BELOW);
  const maxWidth = Math.max(
    WIDEST_BADGE * fontScale,
    BADGES_SHARE * Math.min(width, sizes.pageWidth),
  );
  const content = (
    <>
      {icon && showsIcon && <RoundIcon icon={icon} tone={tone} />}
      <Column fill>
        <Text strong>{title}</Text>
        {!!subtitle && (
          <Text variant="detail" muted>
            {subtitle}
          </Text>
        )}
        {children}
        {isStacked && <Row wrap>{badges}</Row>}
      </Column>
      {!!badges && !isStacked && (
        <Column gap="hair" align="flex-end" style={{ maxWidth }}>
          {badges}
        </Column>
      )}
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
  fact: {
    minHeight: 0,
    flexWrap: 'wrap',
    rowGap: 0,
    justifyContent: 'space-between',
  },
  value: { flexShrink: 1 },
}));
