import { router, useSegments } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** The screen that the user came from, and its picture if one could be taken. */
export const useOrigin = create<{ screen: string; picture?: string }>(() => ({
  screen: '/feedback',
}));

export const forgetOrigin = () =>
  useOrigin.setState(useOrigin.getInitialState(), true);

/** Pictures the screen in front, and opens the feedback form. */
export async function openFeedbackOn(screen: string) {
  if (screen === '/feedback') return;
  const origin = { screen };
  useOrigin.setState(origin, true);
  // On the web this library is large, so it loads only when it is needed.
  const viewShot = await import('react-native-view-shot').catch(() => null);
  const pictured = viewShot
    ?.captureScreen({ format: 'jpg', result: 'data-uri' })
    .then((picture) => {
      if (useOrigin.getState() === origin) useOrigin.setState({ picture });
    })
    .catch(() => undefined);
  // A browser has copied the page by now, and takes seconds to draw the copy.
  if (Platform.OS !== 'web') await pictured;
  router.navigate('/feedback');
}

/** For whichever screen is in front. Its user renders on every navigation. */
export function useOpenFeedback() {
  const path = useSegments().filter((segment) => !segment.startsWith('('));
  const screen = useRef('');
  useEffect(() => {
    screen.current = `/${path.join('/')}`;
  });
  return useCallback(() => openFeedbackOn(screen.current), []);
}
