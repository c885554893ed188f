import { useMemo } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Section, Text } from '@/core/components';
import { openTab } from '@/core/routing';
import { useAsset, useCurrentAlarms, useHasAllAlarms } from '@/core/sync';
import { AlarmRow } from '@/features/alarms/presentation/alarm-row';
import { useHistory } from '@/features/alarms/presentation/use-history';

const HISTORY_SHOWN = 3;

export function ActiveAlarms({ assetId }: { assetId: string }) {
  const { t } = useTranslation(['assets', 'common']);
  const hasAll = useHasAllAlarms();
  const alarms = useCurrentAlarms().filter((each) => each.assetId === assetId);
  const isRetired = useAsset(assetId)?.retired;
  return (
    <Section title={t('active.title')}>
      {alarms.map((alarm) => (
        <AlarmRow key={alarm.id} ofAsset alarm={alarm} />
      ))}
      {(!hasAll || alarms.length === 0) && (
        <Text variant="detail" muted>
          {t(hasAll ? 'active.none' : 'common:loading')}
        </Text>
      )}
      {!isRetired && (
        <Button
          compact
          variant="plain"
          label={t('active.report')}
          onPress={() =>
            router.push({ pathname: '/report-fault', params: { assetId } })
          }
        />
      )}
    </Section>
  );
}

export function AlarmHistory({ assetId }: { assetId: string }) {
  const { t } = useTranslation(['assets', 'common']);
  const { alarms, isFetching, isPartial } = useHistory(
    useMemo(() => ({ assetId }), [assetId]),
  );
  return (
    <Section title={t('history.title')}>
      {alarms.slice(0, HISTORY_SHOWN).map((alarm) => (
        <AlarmRow key={alarm.id} ofAsset alarm={alarm} />
      ))}
      {(isPartial || alarms.length === 0) && (
        <Text variant="detail" muted>
          {isPartial
            ? t('history.partial')
            : t(isFetching ? 'common:loading' : 'history.none')}
        </Text>
      )}
      {alarms.length > HISTORY_SHOWN && (
        <Button
          compact
          variant="plain"
          label={t('history.all')}
          onPress={() =>
            openTab({
              pathname: '/alarms',
              params: { view: 'historic', assetId },
            })
          }
        />
      )}
    </Section>
  );
}
