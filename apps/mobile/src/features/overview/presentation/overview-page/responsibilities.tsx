import { untakenSince } from '@fault-tracker/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Section, SEVERITY_LOOKS } from '@/core/components';
import { useFormat, useNow } from '@/core/translations';
import { AlarmRow } from '@/features/alarms/presentation/alarm-row';
import { useAlarmsIn } from '@/features/alarms/presentation/use-standing';

import { openAlarms } from './open-alarms';

const SHOWN = 3;

export function UntakenBanner() {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const now = useNow();
  const untaken = useAlarmsIn('untaken');
  const [worst] = untaken;
  if (!worst) return null;
  const since = untaken.reduce(
    (earliest, alarm) => Math.min(earliest, Date.parse(untakenSince(alarm))),
    now,
  );
  return (
    <Banner
      tone={SEVERITY_LOOKS[worst.severity].tone}
      icon={BellRing}
      title={t('untaken', { count: untaken.length })}
      message={`\n${t('longestWait', { time: format.elapsed(now - since) })}`}
      onPress={() => openAlarms({ scope: 'untaken' })}
    />
  );
}

export function YourAlarms() {
  const { t } = useTranslation('overview');
  const alarms = useAlarmsIn('mine');
  if (alarms.length === 0) return null;
  return (
    <Section title={t('yours')}>
      {alarms.slice(0, SHOWN).map((alarm) => (
        <AlarmRow key={alarm.id} alarm={alarm} />
      ))}
      {alarms.length > SHOWN && (
        <Button
          compact
          variant="plain"
          label={t('allYours', { value: alarms.length })}
          onPress={() => openAlarms({ scope: 'mine' })}
        />
      )}
    </Section>
  );
}
