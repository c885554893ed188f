import type { Alarm } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { Section } from '@/core/components';
import { useCurrentAlarms } from '@/core/sync';
import { newestFirst } from '@/core/sync/replica/alarm-order';
import { AlarmRow } from '@/features/alarms/presentation/alarm-row';
import { NoActiveAlarms } from '@/features/alarms/presentation/no-active-alarms';
import { useAlarmsIn } from '@/features/alarms/presentation/use-standing';

const SHOWN = 5;

export function NewestAlarms() {
  const { t } = useTranslation('overview');
  const newest = [...useCurrentAlarms()].sort(newestFirst);
  if (newest.length === 0) return <NoActiveAlarms />;
  return <TopAlarms title={t('newest')} alarms={newest} />;
}

/** Stands in for the counts while a first sync is still bringing alarms. */
export function FirstAlarms() {
  const { t } = useTranslation('overview');
  return <TopAlarms title={t('firstAlarms')} alarms={useAlarmsIn('all')} />;
}

function TopAlarms({ title, alarms }: { title: string; alarms: Alarm[] }) {
  return (
    <Section title={title}>
      {alarms.slice(0, SHOWN).map((alarm) => (
        <AlarmRow key={alarm.id} alarm={alarm} />
      ))}
    </Section>
  );
}
