import { type Position, routingApi } from '@fault-tracker/contract';

import type { Api } from '@/core/http';

import type { RouteRepository } from '../domain/route-repository';

const textOf = ({ lat, lng }: Position) =>
  `${lat.toFixed(6)},${lng.toFixed(6)}`;

export const createRouteRepository = (api: Api): RouteRepository => ({
  find: (from, to, language) =>
    api.call(routingApi.route, {
      query: { from: textOf(from), to: textOf(to), language },
    }),
});
