// The compiler would depend on `layout.assets`, which changes in place.
'use no memo';

import { memoize } from 'es-toolkit/function/memoize';
import { useMemo } from 'react';

import { useAssetLayout, useCurrentAlarms, useHasAllAlarms } from '@/core/sync';

import { relatedAlarmsIn } from '../domain/related';

/** Finds the current alarms that were raised together with a given one. */
export function useRelatedAlarms() {
  const alarms = useCurrentAlarms();
  const hasAll = useHasAllAlarms();
  const layout = useAssetLayout();
  const findSection = useMemo(
    () =>
      memoize((assetId: string) =>
        layout.assets
          .ancestors(assetId)
          .find(({ level }) => level === 'section'),
      ),
    [layout],
  );
  return useMemo(
    () => relatedAlarmsIn(hasAll ? alarms : [], findSection),
    [alarms, hasAll, findSection],
  );
}
