import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  HAS_ROOM_FOR_ICONS,
  radii,
  sizes,
  spacing,
  type Tone,
  useTheme,
} from '@/core/theme';

import { type Glyph, Icon } from '../basics/icon';
import { Press } from '../basics/press';
import { Column, Row } from '../basics/stacks';
import { Strong, Text } from '../basics/text';
import { Button, type ButtonProps } from '../controls/button';

export function Card({
  tone = 'neutral',
  children,
}: {
  tone?: Tone;
  children: ReactNode;
}) {
  const { tones } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: tones[tone].tint }]}>
      {children}
    </View>
  );
}

interface BannerProps {
  tone: Tone;
  icon: Glyph;
  /** The bold opening of the text; end it with a full stop if a message follows. */
  title: string;
  message?: string | undefined;
  /** A button below the text. */
  action?: ButtonProps | undefined;
  /** Makes the whole banner a button; not together with `action`. */
  onPress?: (() => void) | undefined;
  /** Screen readers announce it when it appears. */
  alert?: boolean;
  maxLines?: number;
}

/** Something the user should know before going on. */
export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  onPress,
  alert,
  maxLines,
}: BannerProps) {
  const card = (
    <Card tone={tone}>
      <Row
        gap="md"
        align="flex-start"
        {...(alert && { role: 'alert', 'aria-live': 'polite' })}
      >
        {HAS_ROOM_FOR_ICONS && <Icon icon={icon} tone={tone} />}
        <Column fill>
          <Text variant="detail" numberOfLines={maxLines}>
            <Strong>{title}</Strong>
            {!!message && ` ${message}`}
          </Text>
        </Column>
        {onPress && <Icon icon={ChevronRight} tone="neutral" />}
      </Row>
      {action && <Button compact {...action} />}
    </Card>
  );
  return onPress ? <Press onPress={() => onPress()}>{card}</Press> : card;
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touch,
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.block,
  },
});
