import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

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
        <Text strong>{title}</Text>
        {!!subtitle && (
          <Text variant="detail" muted>
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} tone="neutral" />)}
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
