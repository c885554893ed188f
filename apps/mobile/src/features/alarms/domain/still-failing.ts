import { type Alarm, faultKey, isStillFailing } from '@fault-tracker/contract';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { newestFirst } from '@/core/sync/replica/alarm-order';

import type { FindAsset } from './alarm-search';

/** The newest closed alarm of each fault that an asset in service still has. */
export const stillFailingFaults = (
  closed: readonly Alarm[],
  findAsset: FindAsset,
) =>
  uniqBy(
    closed
      .filter(isStillFailing)
      .filter(({ assetId }) => !findAsset(assetId)?.retired)
      .sort(newestFirst),
    ({ assetId, faultCode }) => JSON.stringify([assetId, faultKey(faultCode)]),
  );
