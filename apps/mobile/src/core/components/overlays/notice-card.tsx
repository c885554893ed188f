import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import {
  CONTROL_FONT_SCALE,
  durations,
  HAS_ROOM_FOR_ICONS,
  makeStyles,
  radii,
  spacing,
} from '@/core/theme';
import { dotted } from '@/core/translations';

import { RoundIcon } from '../basics/icon';
import { Column, Row } from '../basics/stacks';
import { Text } from '../basics/text';
import { Button } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { dismissNotice, type ShownNotice } from './overlay-store';

/** Keeps the button on screen, whatever the message. */
const MAX_MESSAGE_LINES = 10;

const ICONS = {
  critical: TriangleAlert,
  major: TriangleAlert,
  minor: Info,
  action: Info,
  neutral: Info,
  success: CircleCheck,
};

export function NoticeCard({ notice }: { notice: ShownNotice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { key, tone, title, message, action } = notice;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      dotted(notice.title, notice.message),
    );
    if (notice.action || notice.tone === 'critical') return;
    const timer = setTimeout(() => dismissNotice(notice.key), durations.notice);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View role="alert" style={styles.card}>
      <Row gap="md">
        {HAS_ROOM_FOR_ICONS && <RoundIcon icon={ICONS[tone]} tone={tone} />}
        <Column fill>
          <Text strong maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
            {title}
          </Text>
        </Column>
        <IconButton
          plain
          icon={X}
          tone="neutral"
          label={t('action.dismiss')}
          onPress={() => dismissNotice(key)}
        />
      </Row>
      {!!message && (
        <Text
          variant="detail"
          muted
          numberOfLines={MAX_MESSAGE_LINES}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        >
          {message}
        </Text>
      )}
      {action && (
        <Button
          compact
          label={action.label}
          onPress={() => {
            dismissNotice(key);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
    boxShadow: `0 ${spacing.sm}px ${spacing.lg}px ${colors.shadow}`,
  },
}));
