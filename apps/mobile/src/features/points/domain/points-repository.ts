import type { PointsAnalysis } from '@fault-tracker/contract';

import type { Outcome } from '@/core/failures';

export interface PointsRepository {
  /** For the last so many days, by the server's clock. */
  analyse(assetId: string, days: number): Outcome<PointsAnalysis>;
}
