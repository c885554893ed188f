import { useIsFocused } from 'expo-router';
import { type ReactNode, startTransition, useEffect, useState } from 'react';

interface BuiltAheadProps {
  afterMs: number;
  children: ReactNode;
}

/** A tab that is built in the background, unless the user gets there first. */
export function BuiltAhead({ afterMs, children }: BuiltAheadProps) {
  const [isBuilt, setBuilt] = useState(false);
  if (useIsFocused() && !isBuilt) setBuilt(true);
  useEffect(() => {
    const build = () => startTransition(() => setBuilt(true));
    const timer = setTimeout(build, afterMs);
    return () => clearTimeout(timer);
  }, [afterMs]);
  return isBuilt && children;
}
