import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { dismissOverlays } from '@/core/components';
import { AlertListener } from '@/features/alerts/presentation/alert-listener';
import { FeedbackShortcut } from '@/features/feedback/presentation/feedback-shortcut';
import { OfflineBar } from '@/features/unsent/presentation/offline-bar';

import { STACK_OPTIONS } from './covered-screens';
import { screenLayout } from './screen-layout';
import { SignedInGuard } from './signed-in-guard';

export function SignedInLayout() {
  return (
    <SignedInGuard>
      <Screens />
    </SignedInGuard>
  );
}

function Screens() {
  // A notice may name an alarm, and the next user may be of another railway.
  useEffect(() => dismissOverlays, []);
  return (
    <>
      <OfflineBar />
      <FeedbackShortcut>
        <Stack
          screenLayout={screenLayout}
          screenOptions={{ headerShown: false, ...STACK_OPTIONS }}
        />
      </FeedbackShortcut>
      <AlertListener />
    </>
  );
}
