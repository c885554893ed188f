import type { Alarm } from '@fault-tracker/contract';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ListRow,
  Section,
  SEVERITY_LOOKS,
  Strong,
} from '@/core/components';
import { newestFirst } from '@/core/sync/replica/alarm-order';
import { dotted, useFormat, useNow } from '@/core/translations';

import {
  recurrenceOf,
  REPEAT_WINDOW_DAYS,
} from '@/features/alarms/domain/history';
import { openAlarm } from '@/features/alarms/presentation/alarm-row';
import { useHistory } from '@/features/alarms/presentation/use-history';

const SHOWN_FIRST = 3;
const SHOWN_NEXT = 10;

interface EarlierProps {
  alarm: Alarm;
  earlier: Alarm[];
}

/** The closed alarms on the same asset that were raised before this one. */
export function useEarlierFaults(alarm: Alarm) {
  const { assetId } = alarm;
  const { alarms } = useHistory(useMemo(() => ({ assetId }), [assetId]));
  return alarms.filter(
    (each) => each.id !== alarm.id && newestFirst(each, alarm) > 0,
  );
}

export function RepeatBanner({ alarm, earlier }: EarlierProps) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  const now = useNow();
  const recurrence = recurrenceOf(alarm, earlier);
  if (!recurrence) return null;
  const { last, timesInWindow: count } = recurrence;
  return (
    <Banner
      tone={count > 1 ? 'major' : 'neutral'}
      icon={Repeat}
      title={
        count > 1
          ? t('earlier.repeat', {
              count,
              ordinal: true,
              days: REPEAT_WINDOW_DAYS,
            })
          : t('earlier.seenBefore')
      }
      message={t('earlier.lastFix', {
        age: format.age(now - Date.parse(last.closedAt ?? last.raisedAt)),
        how:
          last.resolutionNote ?? format.resolution(last.resolutionCode ?? ''),
      })}
      maxLines={4}
      onPress={() => openAlarm(last.id)}
    />
  );
}

export function EarlierFaults({ earlier }: Pick<EarlierProps, 'earlier'>) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_FIRST);
  if (earlier.length === 0) return null;
  return (
    <Section title={t('earlier.title')}>
      {earlier.slice(0, shown).map((alarm) => (
        <ListRow
          key={alarm.id}
          {...SEVERITY_LOOKS[alarm.severity]}
          title={alarm.description}
          subtitle={
            <>
              <Strong>{format.resolution(alarm.resolutionCode ?? '')}</Strong>
              {` · ${dotted(format.date(alarm.raisedAt), alarm.resolutionNote)}`}
            </>
          }
          onPress={() => openAlarm(alarm.id)}
        />
      ))}
      {earlier.length > shown && (
        <Button
          compact
          variant="plain"
          label={t('earlier.more')}
          onPress={() => setShown(shown + SHOWN_NEXT)}
        />
      )}
    </Section>
  );
}
