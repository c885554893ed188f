import {
  faultCodeSchema,
  faultKey,
  findByFaultCode,
  type PageQuery,
  publishGuide,
} from '@fault-tracker/contract';
import type { StoredGuide } from '@fault-tracker/contract/admin';
import { and, gt, isNotNull } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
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

/** Letter case does not matter. Keys are compared here, as SQL's differ by locale. */
export async function selectGuides(scope: Reader, faultCodes: string[]) {
  const keys = new Set(faultCodes.map(faultKey));
  const stored = await scope.selectFields(
    { faultCode: guides.faultCode },
    guides,
  );
  const spellings = stored
    .map((row) => row.faultCode)
    .filter((code) => keys.has(faultKey(code)));
  return scope.select(guides, anyOf(guides.faultCode, spellings));
}

export async function findGuide(scope: Reader, faultCode: string) {
  const rows = await selectGuides(scope, [faultCode]);
  const row = findByFaultCode(
    rows.filter(({ draft }) => draft),
    faultCode,
  );
  return row && unlessDeleted([row])[0];
}

export async function getGuide(scope: Reader, faultCode: string) {
  const stored = await findGuide(scope, faultCode);
  if (!stored) throw notFound('Guide');
  return stored;
}

export async function readGuidesAfter(
  scope: Reader,
  after: string,
  limit: number,
) {
  const rows = await scope
    .select(guides, and(isNotNull(guides.draft), gt(guides.faultCode, after)))
    .orderBy(guides.faultCode)
    .limit(limit);
  return unlessDeleted(rows);
}

export async function listGuides(scope: Reader, { cursor, limit }: PageQuery) {
  const after = decodeCursor(cursor, faultCodeSchema) ?? '';
  const stored = await readGuidesAfter(scope, after, limit + 1);
  return toPage(stored, limit, ({ guide }) => guide.faultCode);
}

export async function readGuideChanges(scope: Reader, since: number) {
  // A first sync gets its guides in pages, after the alarms.
  if (since === 0) return {};
  const rows = await scope.select(guides, gt(guides.revision, since));
  return {
    guides: unlessDeleted(rows).map(published),
    removedGuides: rows.flatMap(({ draft, faultCode }) =>
      draft ? [] : faultCode,
    ),
  };
}
