// The compiler would depend on `layout.assets`, which changes in place.
'use no memo';

import { useMemo } from 'react';

import { useAssetLayout, useCurrentAlarms } from '@/core/sync';

import { relatedAlarmsIn } from '../domain/related';

/** Finds the current alarms that were raised together with a given one. */
export function useRelatedAlarms() {
  const alarms = useCurrentAlarms();
  const layout = useAssetLayout();
  return useMemo(
    () =>
      relatedAlarmsIn(alarms, (assetId) =>
        layout.assets
          .ancestors(assetId)
          .find(({ level }) => level === 'section'),
      ),
    [alarms, layout],
  );
}
