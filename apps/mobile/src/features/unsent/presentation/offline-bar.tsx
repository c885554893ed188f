import { router, usePathname } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Press, Row, Text } from '@/core/components';
import { isWaiting, useQueuedWrites, useUnreadableIds } from '@/core/sync';
import {
  CONTROL_FONT_SCALE,
  makeStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '@/core/theme';

import { useHasWaitedLong } from './use-has-waited-long';
import { useStaleText } from './use-stale-text';

const UNSENT_PATH = '/unsent';

/** Shows while the data is not live, or work is refused or slow to leave. */
export function OfflineBar() {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { colors } = useTheme();
  const pathname = usePathname();
  const staleText = useStaleText();
  const writes = useQueuedWrites();
  const waiting = writes.filter(isWaiting);
  const refused = writes.length - waiting.length;
  const needsAttention = useUnreadableIds().length + refused > 0;
  const hasWaitedLong = useHasWaitedLong(waiting[0]);

  if (!staleText && !needsAttention && !hasWaitedLong) return null;

  const [icon, text] = staleText
    ? [CloudOff, staleText]
    : needsAttention
      ? [TriangleAlert, t('bar.attention')]
      : [CloudUpload, t('bar.sending')];
  const counts = [
    refused > 0 && t('bar.refused', { count: refused }),
    waiting.length > 0 && t('bar.queued', { count: waiting.length }),
  ].filter(Boolean);

  return (
    <View aria-live="polite" style={styles.frame}>
      <Press
        accessibilityHint={t('bar.hint')}
        onPress={() => pathname === UNSENT_PATH || router.push(UNSENT_PATH)}
        style={styles.bar}
      >
        <Icon icon={icon} size="sm" color={colors.onOffline} />
        <Row fill wrap style={styles.texts}>
          <Text
            variant="caption"
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
            style={styles.text}
          >
            {text}
          </Text>
          {counts.length > 0 && (
            <Text
              variant="caption"
              strong
              maxFontSizeMultiplier={CONTROL_FONT_SCALE}
              style={styles.text}
            >
              {counts.join(' · ')}
            </Text>
          )}
        </Row>
        <Icon icon={ChevronRight} size="sm" color={colors.onOffline} />
      </Press>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.pageWidth,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.block,
    backgroundColor: colors.offline,
  },
  texts: { justifyContent: 'space-between', rowGap: 0 },
  text: { flexShrink: 1, color: colors.onOffline },
}));
