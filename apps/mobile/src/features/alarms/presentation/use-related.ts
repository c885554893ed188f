// The compiler would depend on `layout.assets`, which changes in place.
'use no memo';

import { useMemo } from 'react';

import { useAssetLayout, useCurrentAlarms, useHasAllAlarms } from '@/core/sync';

import { relatedAlarmsIn } from '../domain/related';

/** Finds the current alarms that were raised together with a given one. */
export function useRelatedAlarms() {
  const alarms = useCurrentAlarms();
  const hasAll = useHasAllAlarms();
  const layout = useAssetLayout();
  return useMemo(
    () =>
      relatedAlarmsIn(hasAll ? alarms : [], (assetId) =>
        layout.assets
          .ancestors(assetId)
          .find(({ level }) => level === 'section'),
      ),
    [alarms, hasAll, layout],
  );
}
