import type {
  AlarmState,
  AssetStatus,
  Severity,
} from '@fault-tracker/contract';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  radii,
  spacing,
  TIGHT_FONT_SCALE,
  type Tone,
  useToneTints,
} from '@/core/theme';

import { type Glyph, Icon } from '../basics/icon';
import {
  ALARM_STATE_LOOKS,
  ASSET_STATUS_LOOKS,
  SEVERITY_LOOKS,
} from '../basics/looks';
import { Text } from '../basics/text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph | undefined;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const tints = useToneTints();
  return (
    <View style={[styles.badge, tints[tone]]}>
      {icon && <Icon icon={icon} tone={tone} size="sm" />}
      <Text
        variant="caption"
        strong
        tone={tone}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function SeverityBadge({ severity }: { severity: Severity }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`severity.${severity}`)} {...SEVERITY_LOOKS[severity]} />
  );
}

export function AlarmStateBadge({ state }: { state: AlarmState }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`alarmState.${state}`)}
      tone={ALARM_STATE_LOOKS[state].tone}
    />
  );
}

export function AssetStatusBadge({ status }: { status: AssetStatus }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`assetStatus.${status}`)} {...ASSET_STATUS_LOOKS[status]} />
  );
}

/** Marks work that is stored on the phone and not yet on the server. */
export function QueuedBadge() {
  const { t } = useTranslation();
  return <Badge label={t('queued')} tone="minor" icon={Clock} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
