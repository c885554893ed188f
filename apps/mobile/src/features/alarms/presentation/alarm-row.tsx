import { type Alarm, isCurrent, isStillFailing } from '@fault-tracker/contract';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AlarmStateBadge,
  ASSET_TYPE_ICONS,
  ListRow,
  SEVERITY_LOOKS,
  Strong,
  Text,
} from '@/core/components';
import { useAsset } from '@/core/sync';
import { dotted, useFormat, useNow } from '@/core/translations';

import { WriteMark } from './write-mark';

export const openAlarm = (id: string) =>
  router.push({ pathname: '/alarm/[id]', params: { id } });

interface AlarmRowProps {
  alarm: Alarm;
  /** Names the fault instead of the asset, where the page is the asset's. */
  ofAsset?: boolean;
}

export const AlarmRow = memo(function AlarmRow({
  alarm,
  ofAsset,
}: AlarmRowProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const format = useFormat();
  const now = useNow();
  const asset = useAsset(alarm.assetId);
  const { tone } = SEVERITY_LOOKS[alarm.severity];
  const age = isCurrent(alarm) && format.age(now - Date.parse(alarm.raisedAt));
  return (
    <ListRow
      icon={ASSET_TYPE_ICONS[asset?.type ?? 'other']}
      tone={tone}
      title={ofAsset ? alarm.description : (asset?.name ?? alarm.assetId)}
      subtitle={
        <>
          <Strong tone={tone}>{t(`common:severity.${alarm.severity}`)}</Strong>
          {` · ${dotted(alarm.faultCode, age)}`}
        </>
      }
      badges={
        <>
          <AlarmStateBadge state={alarm.state} />
          <WriteMark alarmId={alarm.id} />
        </>
      }
      onPress={() => openAlarm(alarm.id)}
    >
      {alarm.resolutionCode && (
        <Text variant="detail" muted>
          {dotted(
            format.when(alarm.raisedAt),
            format.resolution(alarm.resolutionCode),
          )}
        </Text>
      )}
      {!isCurrent(alarm) && isStillFailing(alarm) && (
        <Text variant="caption" strong tone="major">
          {t('stillFailing')}
        </Text>
      )}
    </ListRow>
  );
});
