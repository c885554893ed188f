import { Stack } from 'expo-router';

import { AlertListener } from '@/features/alerts/presentation/alert-listener';
import { FeedbackShortcut } from '@/features/feedback/presentation/feedback-shortcut';
import { OfflineBar } from '@/features/unsent/presentation/offline-bar';

import { SignedInGuard } from './signed-in-guard';

export function SignedInLayout() {
  return (
    <SignedInGuard>
      <OfflineBar />
      <FeedbackShortcut>
        <Stack screenOptions={{ headerShown: false }} />
      </FeedbackShortcut>
      <AlertListener />
    </SignedInGuard>
  );
}
