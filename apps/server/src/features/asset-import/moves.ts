import { addToGroup } from '@fault-tracker/contract';
import type { Area } from '@fault-tracker/contract/admin';
import { difference, memoize, sumBy, uniqBy } from 'es-toolkit';

import type { Reader } from '../../core/scope/reader';
import { readAssetCounts } from '../assets/rollup';
import type { ImportPlan } from './plan';

/** Some assets in service that go from one path in the tree to another. */
interface Move {
  from: string[];
  to: string[];
  assets: number;
}

/**
 * Where an import takes the assets of each node. A node's id follows from its
 * path, so one that is renamed or moved becomes another node.
 */
export class Moves {
  readonly #byPaths = new Map<string, Move>();
  readonly #leaving = new Map<string, Move[]>();
  readonly #arriving = new Map<string, Move[]>();
  readonly #labels = new Map<string, string>();
  /** The assets in service below each node, before the import. */
  #counts = new Map<string, number>();

  add({ parents, leaves }: ImportPlan) {
    for (const { id, name, parentId } of parents) {
      const above = this.#labels.get(parentId ?? '');
      this.#labels.set(id, above ? `${above} › ${name}` : name);
    }
    for (const { before, after } of leaves) {
      if (!before || before.retired || before.parentId === after.parentId)
        continue;
      this.#moveOf(before.ancestorIds, after.ancestorIds).assets++;
    }
  }

  /** Call it after the last `add`, and before anything is stored. */
  async readCounts(scope: Reader) {
    this.#counts = await readAssetCounts(scope, [
      ...this.#leaving.keys(),
      ...this.#arriving.keys(),
    ]);
  }

  leaving = (nodeId: string) => this.#leaving.get(nodeId) ?? [];

  /** Whether every asset that the node has now goes elsewhere. */
  empties = (nodeId: string) =>
    this.leaving(nodeId).length > 0 &&
    sumBy(this.leaving(nodeId), (move) => move.assets) >=
      (this.#counts.get(nodeId) ?? 0);

  /**
   * The nodes that keep an area's assets covered: whatever takes over all of it,
   * or the widest new node, no wider than the area, that takes a part. Assets
   * that join an existing node are handed over to those who cover that.
   */
  successorsOfArea(nodeId: string): Area[] {
    const empties = this.empties(nodeId);
    return this.#successors(nodeId, (id) => empties || this.#isNew(id));
  }

  /** Planned work silences alarms, so it follows only to nodes with nobody else's assets. */
  successorsOfWork(nodeId: string): Area[] {
    return this.#successors(
      nodeId,
      (id) =>
        this.#isNew(id) &&
        !!this.#arriving.get(id)?.every(({ from }) => from.includes(nodeId)),
    );
  }

  #successors(nodeId: string, fits: (id: string) => boolean) {
    const isFit = memoize(fits);
    const found = this.leaving(nodeId).flatMap(({ from, to }) => {
      const id = to.slice(from.indexOf(nodeId)).find((id) => isFit(id));
      return id ? { id, label: this.#labels.get(id) ?? id } : [];
    });
    return uniqBy(found, ({ id }) => id);
  }

  #isNew = (nodeId: string) => !this.#counts.get(nodeId);

  #moveOf(from: string[], to: string[]) {
    const key = `${from.at(-1)} ${to.at(-1)}`;
    const known = this.#byPaths.get(key);
    if (known) return known;
    const move = { from, to, assets: 0 };
    this.#byPaths.set(key, move);
    for (const id of difference(from, to)) addToGroup(this.#leaving, id, move);
    for (const id of difference(to, from)) addToGroup(this.#arriving, id, move);
    return move;
  }
}
