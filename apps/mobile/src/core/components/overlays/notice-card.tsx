import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, makeStyles, radii, sizes, spacing } from '@/core/theme';
import { dotted } from '@/core/translations';

import { RoundIcon } from '../basics/icon';
import { Column, Row } from '../basics/stacks';
import { Text } from '../basics/text';
import { Button } from '../controls/button';
import { IconButton } from '../controls/icon-button';
import { dismissNotice, type Notice } from './overlay-store';

const ICONS = {
  critical: TriangleAlert,
  major: TriangleAlert,
  minor: Info,
  action: Info,
  neutral: Info,
  success: CircleCheck,
};

export function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { tone, title, message, action } = notice;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      dotted(notice.title, notice.message),
    );
    if (notice.action || notice.tone === 'critical') return;
    const timer = setTimeout(dismissNotice, durations.notice);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View style={[styles.frame, { top }]}>
      <View role="alert" style={styles.card}>
        <Row gap="md">
          <RoundIcon icon={ICONS[tone]} tone={tone} />
          <Column fill>
            <Text strong>{title}</Text>
            {!!message && (
              <Text variant="detail" muted>
                {message}
              </Text>
            )}
          </Column>
          <IconButton
            plain
            icon={X}
            tone="neutral"
            label={t('action.dismiss')}
            onPress={dismissNotice}
          />
        </Row>
        {action && (
          <Button
            compact
            label={action.label}
            onPress={() => {
              dismissNotice();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: sizes.pageWidth,
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
    boxShadow: `0 ${spacing.sm}px ${spacing.lg}px ${colors.shadow}`,
  },
}));
