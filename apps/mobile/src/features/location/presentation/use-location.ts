import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/wiring';

import type { LocationFix, LocationState } from '../domain/location';

export interface Location {
  status: LocationState['status'];
  /** The last one, which outlives a loss of signal. */
  fix: LocationFix | undefined;
  /** Asks for permission, and looks for the position anew. */
  request: (onChange?: (state: LocationState) => void) => void;
}

/** Watches the position while the screen is in front. */
export function useLocation({ ask }: { ask: boolean }): Location {
  const { location } = useServices();
  const [state, setState] = useState<Omit<Location, 'request'>>({
    status: 'searching',
    fix: undefined,
  });
  const stop = useRef<() => void>(null);

  const watch = useCallback(
    (options: { ask: boolean }, onChange?: (state: LocationState) => void) => {
      stop.current?.();
      stop.current = location.watch((next) => {
        setState(({ fix }) => ({
          status: next.status,
          fix: next.status === 'found' ? next.fix : fix,
        }));
        onChange?.(next);
      }, options);
    },
    [location],
  );

  useFocusEffect(
    useCallback(() => {
      watch({ ask });
      // Back from the settings. Asking here would loop: Android's permission
      // dialog also leaves the app and returns to it.
      const subscription = AppState.addEventListener('change', (next) => {
        if (next === 'active') watch({ ask: false });
      });
      return () => {
        subscription.remove();
        stop.current?.();
      };
    }, [watch, ask]),
  );

  return {
    status: state.status,
    fix: state.status === 'denied' ? undefined : state.fix,
    request: (onChange) => watch({ ask: true }, onChange),
  };
}
