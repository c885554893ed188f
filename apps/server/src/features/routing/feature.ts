import { readFileSync } from 'node:fs';

import {
  appLanguageOf,
  MAX_ROAD_DISTANCE_M,
  routingApi,
} from '@fault-tracker/contract';

import type { Config } from '../../core/config';
import { OperatorError } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { ProblemError } from '../../core/problem';
import { createRouter, type Router } from './router';

function loadRouter(file: string): Router {
  try {
    return createRouter(readFileSync(file, 'utf8'));
  } catch (error) {
    const reason = (error as Error).message;
    throw new OperatorError(`ROADS_FILE ${file} cannot be used: ${reason}`);
  }
}

export function routingFeature({ roadsFile }: Config): Feature {
  const router = roadsFile ? loadRouter(roadsFile) : undefined;

  const findRoute = route(routingApi.route, ({ query, user }) => {
    if (!router) {
      throw new ProblemError('no_road_map', 'The server has no ROADS_FILE');
    }
    const language = appLanguageOf(query.language ?? user.language);
    const outcome = router(query.from, query.to, language);
    if (outcome.kind === 'found') return outcome.route;
    throw new ProblemError(
      outcome.kind,
      outcome.kind === 'no_road_nearby'
        ? `${outcome.end}: No road within ${MAX_ROAD_DISTANCE_M} m`
        : 'No road connects the two places',
    );
  });
  return { routes: [findRoute] };
}
