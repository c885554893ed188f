import '@/core/translations';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';

import { AppFrame } from './app-frame';

export function RootLayout() {
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
  });
  if (!hasFonts && !fontError) return null;
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </AppFrame>
  );
}
