import {
  APP_LANGUAGES,
  type AppLanguage,
  appLanguageOf,
} from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/core/components';
import { useOrgConfig, useUser } from '@/core/sync';
import { useUpdateSettings } from '@/features/alerts/presentation/use-settings';

/** Each in its own language, so that its speakers can find it. */
const NAMES: Record<AppLanguage, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
};

export function LanguageChoice() {
  const { t } = useTranslation('more');
  const update = useUpdateSettings();
  const current = appLanguageOf(useUser().language);
  const offered = (useOrgConfig()?.languages ?? APP_LANGUAGES).map(
    appLanguageOf,
  );
  return (
    <ChoiceChips
      label={t('language')}
      options={APP_LANGUAGES.filter(
        (value) => value === current || offered.includes(value),
      ).map((value) => ({ value, label: NAMES[value] }))}
      value={current}
      onChange={(language) => update({ language })}
    />
  );
}
