import {
  faultCodeSchema,
  type PageQuery,
  publishGuide,
} from '@fault-tracker/contract';
import type { StoredGuide } from '@fault-tracker/contract/admin';
import { and, eq, gt, isNotNull } from 'drizzle-orm';

import { decodeCursor, toPage } from '../../core/paging';
import { notFound } from '../../core/problem';
import type { Reader, RowOf } from '../../core/scope/reader';
import { guides } from './tables';

const unlessDeleted = (rows: RowOf<typeof guides>[]): StoredGuide[] =>
  rows.flatMap(({ draft, version, tallies }) =>
    draft ? { guide: draft, version, tallies } : [],
  );

export const published = ({ guide, version, tallies }: StoredGuide) =>
  publishGuide(guide, version, tallies);

export async function findGuide(scope: Reader, faultCode: string) {
  const rows = await scope.select(guides, eq(guides.faultCode, faultCode));
  return unlessDeleted(rows)[0];
}

export async function getGuide(scope: Reader, faultCode: string) {
  const stored = await findGuide(scope, faultCode);
  if (!stored) throw notFound('Guide');
  return stored;
}

export async function listGuides(scope: Reader, { cursor, limit }: PageQuery) {
  const after = decodeCursor(cursor, faultCodeSchema) ?? '';
  const rows = await scope
    .select(guides, and(isNotNull(guides.draft), gt(guides.faultCode, after)))
    .orderBy(guides.faultCode)
    .limit(limit + 1);
  return toPage(unlessDeleted(rows), limit, ({ guide }) => guide.faultCode);
}

export async function readGuideChanges(scope: Reader, since: number) {
  const rows = await scope.select(guides, gt(guides.revision, since));
  return {
    guides: unlessDeleted(rows).map(published),
    removedGuides: rows.flatMap(({ draft, faultCode }) =>
      draft ? [] : faultCode,
    ),
  };
}
