import { Stack } from 'expo-router';

import { AlertListener } from '@/features/alerts/presentation/alert-listener';
import { OfflineBar } from '@/features/unsent/presentation/offline-bar';

import { SignedInGuard } from './signed-in-guard';

export function SignedInLayout() {
  return (
    <SignedInGuard>
      <OfflineBar />
      <Stack screenOptions={{ headerShown: false }} />
      <AlertListener />
    </SignedInGuard>
  );
}
