import { isOffDuty, MAX_OFF_DUTY_DAYS } from '@fault-tracker/contract';
import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow, TimeSheet } from '@/core/components';
import { useUser } from '@/core/sync';
import { timeSlots } from '@/core/time/time-slots';
import { dotted, useFormat, useNow } from '@/core/translations';

import { useIsSettingQueued, useUpdateSettings } from './use-settings';

const HOURLY_DAYS = 2;
const MORNING_HOUR = 6;

/** Each hour of the next two days, then each morning. */
function endsAfter(now: number) {
  const hours = timeSlots(now, millisecondsInHour, HOURLY_DAYS * 24);
  const morning = setHours(startOfDay(now), MORNING_HOUR);
  const mornings = Array.from({ length: MAX_OFF_DUTY_DAYS }, (_, days) =>
    addDays(morning, days).getTime(),
  );
  return [...hours, ...mornings.slice(HOURLY_DAYS + 1)];
}

export function OffDutySwitch() {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const update = useUpdateSettings();
  const user = useUser();
  const now = useNow();
  const [isChoosing, setChoosing] = useState(false);
  const until = isOffDuty(user, now) ? user.offDutyUntil : null;
  const isQueued = useIsSettingQueued('offDutyUntil');
  const setEnd = (end: number | null) =>
    update({ offDutyUntil: end === null ? null : new Date(end).toISOString() });

  return (
    <>
      <SwitchRow
        icon={Moon}
        tone={until ? 'major' : 'action'}
        title={t('offDuty.title')}
        subtitle={dotted(
          until && t('offDuty.until', { time: format.when(until) }),
          isQueued ? t('choices.queued') : t('offDuty.effect'),
        )}
        value={!!until}
        onChange={(isOn) => (isOn ? setChoosing(true) : setEnd(null))}
      />
      {isChoosing && (
        <TimeSheet
          title={t('offDuty.choose')}
          subtitle={t('offDuty.effect')}
          since={now}
          times={endsAfter(now)}
          onPick={setEnd}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
