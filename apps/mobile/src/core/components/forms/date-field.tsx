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
  const choose = (date: Date) =>
    onChange(formatISO(date, { representation: 'date' }));
  const picker = {
    value: start ? parseISO(start) : startOfToday(),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange(_event: unknown, date: Date) {
      setUnfolded(false);
      choose(date);
    },
  };

  function open() {
    // As a component, Android's dialog would start over at each render.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports no tap on the day that it shows as chosen.
    if (!isUnfolded) choose(picker.value);
    setUnfolded(!isUnfolded);
  }

  return (
    <>
      <SelectField
        label={label}
        value={value && format.date(parseISO(value))}
        placeholder={t('anyDate')}
        onPress={open}
      />
      {isUnfolded && (
        <DateTimePicker {...picker} display="inline" locale={format.locale} />
      )}
    </>
  );
}
