import { Stack } from 'expo-router';

import { SignedInGuard } from './signed-in-guard';

export function SignedInLayout() {
  return (
    <SignedInGuard>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedInGuard>
  );
}
