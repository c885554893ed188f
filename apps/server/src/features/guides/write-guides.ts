import { isDeepStrictEqual } from 'node:util';

import {
  findByFaultCode,
  type GuideDraft,
  markOutdatedTranslations,
  mediaIdOf,
} from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { ProblemError } from '../../core/problem';
import type { Scope } from '../../core/scope/scope';
import type { Writer } from '../../core/scope/writer';
import { attachMedia } from '../media/store';
import { dropOutcomesOfRemovedActions } from './outcomes';
import { findGuide, getGuide, selectGuides } from './read-guides';
import { guides } from './tables';

/** Few enough that an alarm does not wait long for a transaction. */
const GUIDES_PER_WRITE = 25;

async function attachGuideMedia(tx: Writer, drafts: GuideDraft[]) {
  const storedMedia = drafts
    .flatMap(({ nodes }) => nodes.flatMap(({ mediaUrl }) => mediaUrl ?? []))
    .filter(mediaIdOf);
  await attachMedia(tx, 'mediaUrl', storedMedia);
}

/** Stores a file's guides a few at a time, once none of them can be refused. */
export async function importGuides(scope: Scope, drafts: GuideDraft[]) {
  await scope.write((tx) => attachGuideMedia(tx, drafts));
  const total = { created: 0, updated: 0, unchanged: 0 };
  for (const some of chunk(drafts, GUIDES_PER_WRITE)) {
    const counts = await scope.write((tx) => upsertGuides(tx, some));
    total.created += counts.created;
    total.updated += counts.updated;
    total.unchanged += counts.unchanged;
  }
  return total;
}

/** Stores guides, and keeps their pictures, in one transaction. */
export async function storeGuides(tx: Writer, drafts: GuideDraft[]) {
  await attachGuideMedia(tx, drafts);
  await upsertGuides(tx, drafts);
}

/** Creates or replaces valid guides. One that is unchanged keeps its version. */
async function upsertGuides(tx: Writer, drafts: GuideDraft[]) {
  const faultCodes = drafts.map(({ faultCode }) => faultCode);
  const rows = await selectGuides(tx, faultCodes);
  const current = rows.filter(({ draft }) => draft);
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const changed = [];

  for (const written of drafts) {
    // A guide keeps the spelling of its code, by which phones know it.
    const { faultCode } =
      findByFaultCode(current, written.faultCode) ?? written;
    const before = rows.find((row) => row.faultCode === faultCode);
    const draft = markOutdatedTranslations(
      { ...written, faultCode },
      before?.draft,
    );
    if (isDeepStrictEqual(before?.draft, draft)) {
      counts.unchanged += 1;
      continue;
    }
    counts[before?.draft ? 'updated' : 'created'] += 1;
    changed.push({
      faultCode,
      draft,
      version: (before?.version ?? 0) + 1,
      tallies: await dropOutcomesOfRemovedActions(
        tx,
        draft,
        before?.tallies ?? [],
      ),
    });
  }

  await tx.insertMany(guides, changed, {
    onConflict: { key: ['orgId', 'faultCode'] },
  });
  return counts;
}

/** Stores a guide, unless another version than `editedVersion` is there. */
export async function saveGuide(
  tx: Writer,
  draft: GuideDraft,
  editedVersion?: number,
) {
  const current = await findGuide(tx, draft.faultCode);
  if (
    current &&
    editedVersion !== undefined &&
    editedVersion !== current.version
  ) {
    const reason =
      editedVersion === 0 ? 'exists already' : 'was changed meanwhile';
    throw new ProblemError(
      'conflict',
      `The guide for ${draft.faultCode} ${reason}`,
      { current },
    );
  }
  await storeGuides(tx, [draft]);
  return getGuide(tx, draft.faultCode);
}

export async function deleteGuide(tx: Writer, writtenCode: string) {
  const { guide, tallies } = await getGuide(tx, writtenCode);
  const { faultCode } = guide;
  await tx.update(guides, eq(guides.faultCode, faultCode), {
    draft: null,
    tallies: await dropOutcomesOfRemovedActions(
      tx,
      { faultCode, actions: [] },
      tallies,
    ),
  });
}
