import '@/core/translations/i18n';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';

import { useSession } from '@/core/session';
import { FormatProvider } from '@/core/translations';
import { ServicesProvider } from '@/wiring';

import { AppFrame } from './app-frame';
import { useAppLanguage } from './use-app-language';
import { useOfflineStart } from './use-offline-start';

export function RootLayout() {
  return (
    <ServicesProvider>
      <FormatProvider>
        <Screens />
      </FormatProvider>
    </ServicesProvider>
  );
}

/** The splash screen stays until the navigator is rendered. */
function Screens() {
  useAppLanguage();
  useOfflineStart();
  const { status } = useSession();
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
  });
  if (status === 'starting' || !(hasFonts || fontError)) return null;
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </AppFrame>
  );
}
