import type { Asset } from '@fault-tracker/contract';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useIsOnline } from '@/core/sync';
import { useServices } from '@/wiring';

import { createGuidance } from '../../domain/guidance';
import type { LocationFix } from '@/features/location/domain/location';

export function useGuidance(asset: Asset, fix: LocationFix | undefined) {
  const { routes } = useServices();
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const isAccessPoint = asset.accessPoint !== null;
  const { lat, lng } = asset.accessPoint ?? asset;

  const destination = useMemo(() => ({ lat, lng }), [lat, lng]);
  const guidance = useMemo(
    () =>
      createGuidance({
        destination,
        isAccessPoint,
        findRoute: (from) => routes.find(from, destination, language),
      }),
    [routes, destination, isAccessPoint, language],
  );
  useEffect(() => {
    if (fix) guidance.moveTo(fix);
  }, [guidance, fix]);
  useEffect(() => {
    if (isOnline) guidance.retry();
  }, [guidance, isOnline]);

  const state = useStore(guidance.store);
  return { state, destination, retry: guidance.retry };
}
