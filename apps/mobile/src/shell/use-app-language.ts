import { appLanguageOf } from '@fault-tracker/contract';
import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { useOptionalUser } from '@/core/sync';
import { i18n } from '@/core/translations';

/** The app speaks the user's language, and the phone's until someone signs in. */
export function useAppLanguage() {
  const [{ languageTag }] = useLocales();
  const language = appLanguageOf(useOptionalUser()?.language ?? languageTag);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
