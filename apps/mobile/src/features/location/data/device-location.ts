import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationPort, LocationState } from '../domain/location';

/** In a tunnel the system reports no error: the positions just stop. */
const STALE_AFTER_MS = 20_000;
/** With approximate location, the system gives a few positions an hour. */
const APPROXIMATE_STALE_AFTER_MS = 30 * 60_000;

/** A state with a lifetime gives way to `searching` when that is over. */
type Report = (state: LocationState, lifetimeMs?: number) => void;

/**
 * iOS begins a watch with its cached position, however old. Android does not,
 * and its times may be the satellites', which the phone's clock need not match.
 */
const ageOf = ({ timestamp }: Location.LocationObject) =>
  Platform.OS === 'ios' ? Math.max(0, Date.now() - timestamp) : 0;

async function start(report: Report, ask: boolean) {
  const { granted, ios, android } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) {
    report({ status: 'denied' });
    return undefined;
  }
  const isApproximate =
    ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  const staleAfterMs = isApproximate
    ? APPROXIMATE_STALE_AFTER_MS
    : STALE_AFTER_MS;

  // The watch starts either way: location can be switched on while it runs.
  const isOn = await Location.hasServicesEnabledAsync();
  report({ status: isOn ? 'searching' : 'unavailable' });
  return Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.Highest,
      timeInterval: 1000,
      // Also while standing still, so that silence means no position.
      distanceInterval: 0,
      mayShowUserSettingsDialog: ask,
    },
    (location) => {
      const { latitude, longitude, accuracy } = location.coords;
      const lifetimeMs = staleAfterMs - ageOf(location);
      // iOS marks an invalid position with a negative accuracy.
      if (lifetimeMs <= 0 || (accuracy ?? 0) < 0) return;
      const fix = { lat: latitude, lng: longitude, accuracyM: accuracy };
      report({ status: 'found', fix }, lifetimeMs);
    },
    () => report({ status: 'unavailable' }),
  );
}

export const deviceLocation: LocationPort = {
  watch(onChange, { ask }) {
    let isStopped = false;
    let expiry: ReturnType<typeof setTimeout> | undefined;
    const report: Report = (state, lifetimeMs) => {
      if (isStopped) return;
      clearTimeout(expiry);
      if (lifetimeMs) {
        expiry = setTimeout(() => report({ status: 'searching' }), lifetimeMs);
      }
      onChange(state);
    };
    const subscription = start(report, ask).catch(() =>
      report({ status: 'unavailable' }),
    );
    return () => {
      isStopped = true;
      clearTimeout(expiry);
      void subscription.then((running) => running?.remove());
    };
  },
};
