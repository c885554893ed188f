import {
  type Alarm,
  type Asset,
  faultKey,
  isStillFailing,
} from '@fault-tracker/contract';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { newestFirst } from '@/core/sync/replica/alarm-order';

/** The newest closed alarm of each fault that an asset in service still has. */
export const stillFailingFaults = (
  closed: readonly Alarm[],
  findAsset: (id: string) => Asset | undefined,
) =>
  uniqBy(
    closed
      .filter(isStillFailing)
      .filter(({ assetId }) => !findAsset(assetId)?.retired)
      .sort(newestFirst),
    ({ assetId, faultCode }) => JSON.stringify([assetId, faultKey(faultCode)]),
  );
