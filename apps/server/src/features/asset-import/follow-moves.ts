import { randomUUID } from 'node:crypto';

import type { AreaChange } from '@fault-tracker/contract/admin';
import { and, eq, sql } from 'drizzle-orm';
import { difference, sumBy, union, uniq, uniqBy } from 'es-toolkit';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { users } from '../accounts/tables';
import { readAreas } from '../assets/places';
import { assets } from '../assets/tables';
import { plannedWork } from '../planned-work/tables';
import type { Moves } from './moves';

/** The users who have assets in their areas that move out of them. */
async function affectedUsers(scope: Reader, moves: Moves) {
  const { id, displayName, areaIds } = users;
  const all = await scope
    .selectFields({ id, displayName, areaIds }, users, sql`${areaIds} <> '{}'`)
    .orderBy(displayName, id);
  return all.flatMap((user) => {
    const gained = uniqBy(
      user.areaIds.flatMap((area) => moves.successorsOfArea(area)),
      (area) => area.id,
    ).filter((area) => !user.areaIds.includes(area.id));
    const covered = new Set([
      ...user.areaIds,
      ...gained.map((area) => area.id),
    ]);
    const lost = uniq(user.areaIds.flatMap(moves.leaving)).filter(
      ({ to }) => !to.some((node) => covered.has(node)),
    );
    const emptied = user.areaIds.filter(moves.empties);
    const assetsLost = sumBy(lost, (move) => move.assets);
    return gained.length + emptied.length + assetsLost > 0
      ? { ...user, gained, emptied, assetsLost }
      : [];
  });
}

async function affectedWork(scope: Reader, moves: Moves) {
  const all = await scope.select(plannedWork, eq(plannedWork.concluded, false));
  return all.flatMap((work) => {
    const leaving = moves.leaving(work.nodeId);
    if (leaving.length === 0) return [];
    const gained = moves.successorsOfWork(work.nodeId);
    const lost = leaving.filter(
      ({ to }) => !gained.some(({ id }) => to.includes(id)),
    );
    const emptied = [work.nodeId].filter(moves.empties);
    return {
      work,
      gained,
      emptied,
      assetsLost: sumBy(lost, (move) => move.assets),
    };
  });
}

/** Who and what an import's moves affect, for its preview. */
export async function describeAreaChanges(
  scope: Reader,
  moves: Moves,
): Promise<AreaChange[]> {
  const affected = [
    ...(await affectedUsers(scope, moves)).map((user) => ({
      ...user,
      name: user.displayName,
    })),
    ...(await affectedWork(scope, moves)).map((found) => ({
      ...found,
      name: `Planned work: ${found.work.reason}`,
    })),
  ];
  const old = await readAreas(
    scope,
    affected.flatMap(({ emptied }) => emptied),
  );
  return affected.map(({ name, gained, emptied, assetsLost }) => ({
    name,
    gained: gained.map(({ label }) => label),
    emptied: emptied.flatMap((id) => old.get(id)?.label ?? []),
    assetsLost,
  }));
}

/**
 * Gives users the areas that their assets go to. It runs before the first asset
 * moves, so that no alarm is missed during an import or after one is cut off.
 */
export async function addSuccessorAreas(tx: Writer, moves: Moves) {
  for (const { id, areaIds, gained } of await affectedUsers(tx, moves)) {
    if (gained.length === 0) continue;
    await tx.update(users, eq(users.id, id), {
      areaIds: union(
        areaIds,
        gained.map((area) => area.id),
      ),
    });
  }
}

/** After the last asset has moved: drops the areas that are now empty, and moves planned work. */
export async function leaveEmptiedNodes(tx: Writer, moves: Moves) {
  const people = await affectedUsers(tx, moves);
  const works = await affectedWork(tx, moves);
  const candidates = [...people, ...works].flatMap(({ emptied }) => emptied);
  const retired = await tx.selectFields(
    { id: assets.id },
    assets,
    and(anyOf(assets.id, candidates), eq(assets.retired, true)),
  );
  const empty = retired.map(({ id }) => id);

  for (const { id, areaIds } of people) {
    const kept = difference(areaIds, empty);
    if (kept.length < areaIds.length)
      await tx.update(users, eq(users.id, id), { areaIds: kept });
  }
  for (const { work, gained } of works) {
    const nodeIds = gained.map(({ id }) => id);
    const nodeId = empty.includes(work.nodeId) && nodeIds.shift();
    if (nodeId)
      await tx.update(plannedWork, eq(plannedWork.id, work.id), { nodeId });
    await tx.insertMany(
      plannedWork,
      nodeIds.map((nodeId) => ({ ...work, id: randomUUID(), nodeId })),
    );
  }
}
