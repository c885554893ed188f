import { useTranslation } from 'react-i18next';

import { Section } from '@/core/components';
import { useCurrentAlarms } from '@/core/sync';
import { newestFirst } from '@/core/sync/replica/alarm-order';
import { AlarmRow } from '@/features/alarms/presentation/alarm-row';
import { NoActiveAlarms } from '@/features/alarms/presentation/no-active-alarms';

const SHOWN = 5;

export function NewestAlarms() {
  const { t } = useTranslation('overview');
  const newest = [...useCurrentAlarms()].sort(newestFirst).slice(0, SHOWN);
  if (newest.length === 0) return <NoActiveAlarms />;
  return (
    <Section title={t('newest')}>
      {newest.map((alarm) => (
        <AlarmRow key={alarm.id} alarm={alarm} />
      ))}
    </Section>
  );
}
