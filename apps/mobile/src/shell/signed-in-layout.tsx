import { Stack } from 'expo-router';

import { OfflineBar } from '@/features/unsent/presentation/offline-bar';

import { SignedInGuard } from './signed-in-guard';

export function SignedInLayout() {
  return (
    <SignedInGuard>
      <OfflineBar />
      <Stack screenOptions={{ headerShown: false }} />
    </SignedInGuard>
  );
}
