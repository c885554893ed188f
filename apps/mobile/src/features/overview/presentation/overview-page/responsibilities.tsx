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
  // Nobody is expected to hurry to an info alarm.
  const waits = untaken
    .filter(({ severity }) => severity !== 'info')
    .map((alarm) => now - Date.parse(untakenSince(alarm)));
  const time = format.elapsed(Math.max(0, ...waits));
  return (
    <Banner
      tone={SEVERITY_LOOKS[worst.severity].tone}
      icon={BellRing}
      title={t('untaken', { count: untaken.length })}
      message={waits.length > 0 ? `\n${t('longestWait', { time })}` : undefined}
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
