import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { durations } from '@/core/theme';

interface DoubleTapGuardProps extends ViewProps {
  /** Names the buttons inside. When it changes, they are guarded again. */
  subject?: string;
}

/** Ignores taps just after it appears: they were meant for what was there before. */
export function DoubleTapGuard({
  subject = '',
  style,
  ...props
}: DoubleTapGuardProps) {
  const [shown, setShown] = useState({ subject, takesTaps: false });
  if (shown.subject !== subject) setShown({ subject, takesTaps: false });
  useEffect(() => {
    const timer = setTimeout(
      () => setShown({ subject, takesTaps: true }),
      durations.doubleTap,
    );
    return () => clearTimeout(timer);
  }, [subject]);
  return <View {...props} style={[style, !shown.takesTaps && styles.inert]} />;
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
