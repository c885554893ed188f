import { MAX_PLANNED_WORK_HOURS } from '@fault-tracker/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, TimeSheet } from '@/core/components';
import { timeSlots } from '@/core/time/time-slots';
import { useFormat, useNow } from '@/core/translations';

const STEP_MS = 30 * millisecondsInMinute;
const STEPS_PER_HOUR = 2;
/** Enough to plan a weekend's work on the Friday. */
const START_WITHIN_HOURS = 72;

export interface Period {
  /** Null starts the work at once. */
  from: number | null;
  until: number | null;
}

interface PeriodFieldsProps {
  value: Period;
  error: string | undefined;
  onChange: (period: Period) => void;
}

export function PeriodFields({ value, error, onChange }: PeriodFieldsProps) {
  const { t } = useTranslation('plannedWork');
  const format = useFormat();
  const now = useNow();
  const [open, setOpen] = useState<keyof Period | null>(null);
  const { from, until } = value;
  const start = from ?? now;
  const endsAfter = (time: number) =>
    timeSlots(time, STEP_MS, MAX_PLANNED_WORK_HOURS * STEPS_PER_HOUR);

  function changeStart(from: number | null) {
    const stillFits = until !== null && endsAfter(from ?? now).includes(until);
    onChange({ from, until: stillFits ? until : null });
  }

  return (
    <>
      <SelectField
        label={t('form.from')}
        placeholder={t('form.now')}
        value={from === null ? t('form.now') : format.when(from)}
        onPress={() => setOpen('from')}
      />
      <SelectField
        label={t('form.until')}
        placeholder={t('form.chooseEnd')}
        value={until === null ? undefined : format.when(until)}
        detail={until === null ? undefined : format.elapsed(until - start)}
        hint={t('form.untilHint', { value: MAX_PLANNED_WORK_HOURS })}
        error={error}
        onPress={() => setOpen('until')}
      />
      {open === 'from' && (
        <TimeSheet
          title={t('form.from')}
          since={now}
          times={timeSlots(now, STEP_MS, START_WITHIN_HOURS * STEPS_PER_HOUR)}
          emptyLabel={t('form.now')}
          onPick={changeStart}
          onClose={() => setOpen(null)}
        />
      )}
      {open === 'until' && (
        <TimeSheet
          title={t('form.until')}
          since={start}
          times={endsAfter(start)}
          onPick={(until) => onChange({ from, until })}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
