import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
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
  const [isUnfolded, setUnfolded] = useState(false);
  const start = value ?? max ?? min;
  const picker = {
    value: start ? parseISO(start) : startOfToday(),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange(_event: unknown, date: Date) {
      setUnfolded(false);
      onChange(formatISO(date, { representation: 'date' }));
    },
  };
  return (
    <>
      <SelectField
        label={label}
        value={value && format.date(parseISO(value))}
        placeholder={t('anyDate')}
        // As a component, Android's dialog would start over at each render.
        onPress={() =>
          Platform.OS === 'android'
            ? DateTimePickerAndroid.open(picker)
            : setUnfolded(!isUnfolded)
        }
      />
      {isUnfolded && (
        <DateTimePicker {...picker} display="inline" locale={format.locale} />
      )}
    </>
  );
}
