import type { LocationPort } from '../domain/location';

export const deviceLocation: LocationPort = {
  watch(onChange, { ask }) {
    let isStopped = false;
    let watchId: number | undefined;

    async function start() {
      const { state } = await navigator.permissions.query({
        name: 'geolocation',
      });
      if (isStopped) return;
      if (state !== 'granted' && !ask) return onChange({ status: 'denied' });

      watchId = navigator.geolocation.watchPosition(
        ({ coords }) =>
          onChange({
            status: 'found',
            fix: {
              lat: coords.latitude,
              lng: coords.longitude,
              accuracyM: coords.accuracy,
            },
          }),
        ({ code, PERMISSION_DENIED }) =>
          onChange({
            status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
        { enableHighAccuracy: true },
      );
    }

    start().catch(() => onChange({ status: 'unavailable' }));
    return () => {
      isStopped = true;
      if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    };
  },
};
