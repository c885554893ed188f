import type { Position, RoadRoute } from '@fault-tracker/contract';

import type { Outcome } from '@/core/failures';

export interface RouteRepository {
  find(from: Position, to: Position, language: string): Outcome<RoadRoute>;
}
