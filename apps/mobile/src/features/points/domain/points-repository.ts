import type {
  Page,
  PointsAnalysis,
  PointsPrediction,
} from '@fault-tracker/contract';

import type { Outcome } from '@/core/failures';

export interface PointsRepository {
  /** For the last so many days, by the server's clock. */
  analyse(assetId: string, days: number): Outcome<PointsAnalysis>;
  /** Fails as `notFound` while there is none. */
  prediction(assetId: string): Outcome<PointsPrediction>;
  atRisk(cursor: string | undefined): Outcome<Page<PointsPrediction>>;
}
