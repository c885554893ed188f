import {
  type Asset,
  ASSET_LEVELS,
  ASSET_STATUSES,
  ASSET_TYPES,
} from '@fault-tracker/contract';

import { JoinedTexts } from './joined-texts';

type Optional<Fields> = { [Key in keyof Fields]?: Fields[Key] | undefined };
type Traits = Pick<Asset, 'level' | 'type' | 'status' | 'retired'>;
export type ListedNode = Traits & Pick<Asset, 'id' | 'parentId' | 'name'>;

export type NodeFilter = Optional<
  Traits & {
    id: string;
    parentId: string;
    /** This node and those below it. */
    areaId: string;
    partOfName: string;
    partOfNameOrId: string;
  }
>;

const NOWHERE = -1;

const BITS = new Map<unknown, number>(
  [...ASSET_LEVELS, ...ASSET_TYPES, ...ASSET_STATUSES, true, false].map(
    (value, place) => [value, 1 << place],
  ),
);

const bitsOf = ({ level, type, status, retired }: Optional<Traits>) =>
  [level, type, status, retired].reduce(
    (bits, value) => bits | (BITS.get(value) ?? 0),
    0,
  );

/**
 * The nodes of a tree by column, each at its own row for good. A scan of as
 * many objects takes ten times as long.
 */
export class NodeTable {
  readonly ids: string[] = [];
  readonly names: string[] = [];
  readonly #traits: number[] = [];
  readonly #parents: number[] = [];
  readonly #rows = new Map<string, number>();
  #joined: { names?: JoinedTexts; ids?: JoinedTexts } = {};

  rowOf(id: string): number {
    return this.#rows.get(id) ?? NOWHERE;
  }

  /** Returns whether the node is new or renamed. */
  put(node: ListedNode): boolean {
    const row = this.#reserve(node.id);
    this.#traits[row] = bitsOf(node);
    this.#parents[row] =
      node.parentId === null ? NOWHERE : this.#reserve(node.parentId);
    if (this.names[row] === node.name) return false;
    this.names[row] = node.name;
    this.#joined = {};
    return true;
  }

  /** For each row, 1 if it passes the filter. */
  select(filter: NodeFilter): Uint8Array {
    const marks = this.#withText(filter);
    const wanted = bitsOf(filter);
    // No node has a row, or a parent, past the end.
    const [only, parent, area] = [
      filter.id,
      filter.parentId,
      filter.areaId,
    ].map((id) => (id ? (this.#rows.get(id) ?? marks.length) : undefined));
    for (let row = 0; row < marks.length; row++) {
      const passes =
        marks[row] === 1 &&
        ((this.#traits[row] ?? 0) & wanted) === wanted &&
        (only === undefined || row === only) &&
        (parent === undefined || this.#parents[row] === parent) &&
        (area === undefined || this.#isWithin(row, area));
      if (!passes) marks[row] = 0;
    }
    return marks;
  }

  #withText({ partOfName, partOfNameOrId }: NodeFilter) {
    const marks = new Uint8Array(this.ids.length);
    const part = partOfName ?? partOfNameOrId;
    if (!part) return marks.fill(1);
    (this.#joined.names ??= new JoinedTexts(this.names)).mark(part, marks);
    if (partOfNameOrId) {
      (this.#joined.ids ??= new JoinedTexts(this.ids)).mark(part, marks);
    }
    return marks;
  }

  #isWithin(row: number, area: number) {
    let at = row;
    while (at !== area && at !== NOWHERE) at = this.#parents[at] ?? NOWHERE;
    return at === area;
  }

  /** A parent can come after its children, and is blank until then. */
  #reserve(id: string): number {
    const known = this.#rows.get(id);
    if (known !== undefined) return known;
    this.#rows.set(id, this.ids.length);
    this.names.push('');
    this.#traits.push(0);
    this.#parents.push(NOWHERE);
    return this.ids.push(id) - 1;
  }
}
