import {
  ASSET_LEVELS,
  assetIdSchema,
  searchWordsOf,
  text,
  type PageQuery,
} from '@fault-tracker/contract';
import {
  assetAdminApi,
  type AssetDetails,
} from '@fault-tracker/contract/admin';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';

import { route } from '../../core/http/route';
import { decodeCursor, toPage } from '../../core/paging';
import { invalidField, ProblemError } from '../../core/problem';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { alarmIsOpen, alarms } from '../alarms/tables';
import { readPathNames, toAreas } from '../assets/places';
import {
  readAsset,
  readNode,
  readNodes,
  toAsset,
  type TreeNode,
} from '../assets/records';
import { rollUp } from '../assets/rollup';
import { idsWithWords, storeSearchTexts, textHas } from '../assets/search';
import { assets } from '../assets/tables';
import { requireOwnMedia } from '../media/store';
import { readUncovered } from './coverage';

const AREA_LEVELS = ASSET_LEVELS.filter((level) => level !== 'asset');

const keySchema = z.tuple([z.int32().min(0), text(0, 500), assetIdSchema]);

/** A page of the nodes in several groups: group after group, each by name. */
async function findPage(
  scope: Reader,
  groups: (SQL | undefined)[],
  { cursor, limit }: PageQuery,
) {
  const [first = 0, ...after] = decodeCursor(cursor, keySchema) ?? [];
  const order = sql`${assets.name}, ${assets.id}`;
  const found: (TreeNode & { group: number })[] = [];
  for (
    let group = first;
    group < groups.length && found.length <= limit;
    group++
  ) {
    const rest =
      group === first && cursor ? sql`(${order}) > ${after}` : undefined;
    const nodes = await readNodes(scope, and(groups[group], rest), {
      order,
      limit: limit + 1 - found.length,
    });
    found.push(...nodes.map((node) => ({ ...node, group })));
  }
  return toPage(found, limit, ({ group, name, id }) => [group, name, id]);
}

const hasWords = (scope: Reader, words: string[]) =>
  words.length > 0
    ? sql`${assets.id} in (${idsWithWords(scope, words)})`
    : undefined;

/** Nodes with the words side by side come before those with them apart. */
function bestFirst(scope: Reader, search: string) {
  const words = searchWordsOf(search);
  if (words.length < 2) return [hasWords(scope, words)];
  const phrase = words.join('');
  return [
    hasWords(scope, [phrase]),
    sql`${assets.id} in (${idsWithWords(scope, words)} and not ${textHas(phrase)})`,
  ];
}

async function updateAsset(
  tx: Writer,
  id: string,
  { accessPoint, ...changes }: Partial<AssetDetails & { retired: boolean }>,
) {
  const before = await readNode(tx, id);
  if (before.level !== 'asset') {
    throw invalidField(
      'id',
      `A ${before.level} follows from the assets below it`,
    );
  }
  await requireOwnMedia(tx, 'guidePhotos', changes.guidePhotos ?? []);
  const { retired = before.retired } = changes;
  if (retired && !before.retired) {
    const open = await tx.find(
      alarms,
      and(eq(alarms.assetId, id), alarmIsOpen),
    );
    if (open) {
      throw new ProblemError(
        'conflict',
        `${before.name} has an open alarm (${open.faultCode}). Close it in the app first.`,
        { current: toAsset(before) },
      );
    }
  }

  await tx.update(assets, eq(assets.id, id), {
    ...changes,
    ...(accessPoint !== undefined && {
      accessLat: accessPoint?.lat ?? null,
      accessLng: accessPoint?.lng ?? null,
    }),
  });
  await storeSearchTexts(tx, [before]);
  await rollUp(tx, [{ before, after: { ...before, retired } }]);
  return readAsset(tx, id);
}

export const assetRoutes = [
  route(assetAdminApi.search, async ({ scope, query }) => {
    const passes = and(
      eq(assets.level, 'asset'),
      eq(assets.retired, query.service === 'retired'),
      query.type && eq(assets.type, query.type),
    );
    const groups = bestFirst(scope, query.search).map((group) =>
      and(passes, group),
    );
    const page = await findPage(scope, groups, query);
    const nameOf = await readPathNames(scope, page.items);
    const items = page.items.map((row) => ({
      ...toAsset(row),
      place: nameOf(row.ancestorIds),
    }));
    return { ...page, items };
  }),

  route(assetAdminApi.areas, async ({ scope, query }) => {
    const groups = bestFirst(scope, query.search).flatMap((group) =>
      AREA_LEVELS.map((level) =>
        and(eq(assets.level, level), eq(assets.retired, false), group),
      ),
    );
    const page = await findPage(scope, groups, query);
    return { ...page, items: await toAreas(scope, page.items) };
  }),

  route(assetAdminApi.uncovered, ({ scope }) => readUncovered(scope)),

  route(assetAdminApi.update, ({ commit, params, body }) =>
    commit((tx) => updateAsset(tx, params.id, body)),
  ),
];
