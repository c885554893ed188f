import {
  type Alarm,
  isCurrent,
  isStillFailing,
  standingOf,
  untakenSince,
} from '@fault-tracker/contract';
import { router } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AlarmStateBadge,
  ASSET_TYPE_ICONS,
  Badge,
  ListRow,
  Row,
  SEVERITY_LOOKS,
  Strong,
  Text,
} from '@/core/components';
import { alarmHref } from '@/core/routing';
import { useAsset, useUser } from '@/core/sync';
import { spacing } from '@/core/theme';
import { dotted, useFormat } from '@/core/translations';
import { useAreaOf } from '@/features/assets/presentation/use-place';

import { AlarmMarks } from './alarm-marks';
import { usePersonName } from './use-person-name';
import { useStandingContext } from './use-standing';
import { WaitingMarks } from './waiting-marks';

export const openAlarm = (id: string) => router.push(alarmHref(id));

interface AlarmRowProps {
  alarm: Alarm;
  /** Names the fault instead of the asset, where the page is the asset's. */
  ofAsset?: boolean;
  /** How many other alarms were raised with it in its section. */
  relatedCount?: number | undefined;
  /** Makes the row a checkbox, which opens nothing. */
  onToggle?: ((id: string) => void) | undefined;
  isSelected?: boolean;
}

/** What and where on the left, and on the right its state and who has it. */
export const AlarmRow = memo(function AlarmRow({
  alarm,
  ofAsset,
  relatedCount: count,
  onToggle,
  isSelected = false,
}: AlarmRowProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const format = useFormat();
  const asset = useAsset(alarm.assetId);
  const place = useAreaOf(alarm.assetId)?.name;
  const where =
    !ofAsset && (count ? t('related.short', { count, place }) : place);
  const context = useStandingContext();
  const standing = standingOf(alarm, context);
  const when = format.when(alarm.raisedAt);
  const { tone } = SEVERITY_LOOKS[alarm.severity];
  return (
    <ListRow
      icon={ASSET_TYPE_ICONS[asset?.type ?? 'other']}
      tone={tone}
      title={ofAsset ? alarm.description : (asset?.name ?? alarm.assetId)}
      subtitle={
        <>
          <Strong tone={tone}>{t(`common:severity.${alarm.severity}`)}</Strong>
          {` · ${alarm.faultCode}`}
        </>
      }
      badges={
        <>
          <AlarmStateBadge state={alarm.state} />
          {alarm.assigneeId && <Assignee id={alarm.assigneeId} />}
          {standing === 'untaken' && (
            <Text variant="caption" tone="critical" style={styles.wait}>
              {t('row.untaken', {
                age: format.age(
                  context.nowMs - Date.parse(untakenSince(alarm)),
                ),
              })}
            </Text>
          )}
        </>
      }
      onPress={() => (onToggle ?? openAlarm)(alarm.id)}
      {...(onToggle && {
        role: 'checkbox',
        'aria-checked': isSelected,
        icon: isSelected ? SquareCheck : Square,
        tone: isSelected ? 'action' : 'neutral',
      })}
    >
      <Text variant="detail" muted>
        {alarm.resolutionCode
          ? [where, dotted(when, format.resolution(alarm.resolutionCode))]
              .filter(Boolean)
              .join('\n')
          : dotted(where, when)}
      </Text>
      <Row wrap gap="xs" style={styles.marks}>
        {!isCurrent(alarm) && isStillFailing(alarm) && (
          <Badge tone="major" label={t('stillFailing')} />
        )}
        <WaitingMarks alarm={alarm} context={context} />
        <AlarmMarks alarm={alarm} />
      </Row>
    </ListRow>
  );
});

function Assignee({ id }: { id: string }) {
  const { t } = useTranslation('alarms');
  const nameOf = usePersonName();
  const isMine = id === useUser().id;
  return (
    <Text variant="caption" muted={!isMine} strong={isMine} numberOfLines={1}>
      {isMine ? t('row.yours') : nameOf(id)}
    </Text>
  );
}

const styles = StyleSheet.create({
  marks: { marginTop: spacing.hair },
  wait: { textAlign: 'right' },
});
