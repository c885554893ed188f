import { doneSchema } from '@fault-tracker/contract';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { ProblemError } from '../../core/problem';
import type { Runtime } from '../../core/runtime';

const health = {
  method: 'GET',
  path: '/health',
  summary: 'Whether the server and its database are ready',
  access: 'public',
  response: doneSchema,
} as const;

export const healthFeature = ({ database }: Runtime): Feature => ({
  routes: [
    route(health, async () => {
      await database.query('select 1').catch(() => {
        throw new ProblemError('unavailable', 'The database does not answer');
      });
      return { ok: true } as const;
    }),
  ],
});
