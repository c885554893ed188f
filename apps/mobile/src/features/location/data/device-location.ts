import * as Location from 'expo-location';

import type { LocationPort, LocationState } from '../domain/location';

/** In a tunnel the system reports no error: the positions just stop. */
const STALE_AFTER_MS = 20_000;

async function start(report: (state: LocationState) => void, ask: boolean) {
  const { granted } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) {
    report({ status: 'denied' });
    return undefined;
  }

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
    ({ coords }) =>
      report({
        status: 'found',
        fix: {
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        },
      }),
    () => report({ status: 'unavailable' }),
  );
}

export const deviceLocation: LocationPort = {
  watch(onChange, { ask }) {
    let isStopped = false;
    let expiry: ReturnType<typeof setTimeout> | undefined;
    const report = (state: LocationState) => {
      if (isStopped) return;
      clearTimeout(expiry);
      if (state.status === 'found') {
        expiry = setTimeout(
          () => report({ status: 'searching' }),
          STALE_AFTER_MS,
        );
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
