import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useFormat } from '@/core/translations';

import { SelectField } from './select-field';

/** Every day is written as yyyy-mm-dd. */
export interface DateFieldProps {
  label: string;
  value: string | undefined;
  min?: string | undefined;
  max?: string | undefined;
  onChange: (day: string | undefined) => void;
}

export function DateField({
  label,
  value,
  min,
  max,
  onChange,
}: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState<Date | null>(null);
  const start = value ?? max ?? min;
  return (
    <>
      <SelectField
        label={label}
        value={value && format.date(parseISO(value))}
        placeholder={t('anyDate')}
        onPress={() =>
          setShown(shown ? null : start ? parseISO(start) : new Date())
        }
      />
      {shown && (
        <DateTimePicker
          value={shown}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={format.locale}
          minimumDate={min ? parseISO(min) : undefined}
          maximumDate={max ? parseISO(max) : undefined}
          onDismiss={() => setShown(null)}
          onValueChange={(_event, date) => {
            setShown(null);
            onChange(formatISO(date, { representation: 'date' }));
          }}
        />
      )}
    </>
  );
}
