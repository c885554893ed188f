import { sql } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import { assets } from './tables';

/**
 * A FROM item named `assets`, with the nodes that have these ids. Given a list,
 * the embedded database would search the index of types, once for each type.
 */
export const assetsWithIds = (scope: Reader, ids: Iterable<string>) => sql`
  unnest(${sql.param([...new Set(ids)].sort())}::text[]) as wanted,
  lateral (select * from ${assets}
    where ${scope.owns(assets, sql`id = wanted`)} offset 0) as ${assets}`;
